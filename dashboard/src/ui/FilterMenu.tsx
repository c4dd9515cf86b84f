import { joinDetails } from '@platemark/core/format/details';
import { ChevronDown } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

import { Button } from './Button';
import styles from './FilterMenu.module.css';
import type { Option } from './FormFields';
import { Menu, MenuCheckbox } from './Menu';
import { useUrlParameters } from './useUrlParameters';

interface FilterButtonProps extends ComponentProps<'button'> {
  label: string;
  selectedLabels: string[];
}

export function FilterButton({ label, selectedLabels, ...props }: FilterButtonProps): ReactNode {
  const summary = selectedLabels.length > 1 ? String(selectedLabels.length) : selectedLabels[0];
  return (
    <Button {...props} variant={summary ? 'filled' : 'outlined'}>
      <span className={styles.label}>{joinDetails(label, summary)}</span>
      <ChevronDown size={16} />
    </Button>
  );
}

interface FilterMenuProps {
  label: string;
  options: readonly Option[];
  /** The URL parameter that holds the chosen values, separated by commas. */
  parameterName: string;
}

export function FilterMenu({ label, options, parameterName }: FilterMenuProps): ReactNode {
  const [parameters, updateParameters] = useUrlParameters();
  const values = parameters[parameterName]?.split(',') ?? [];
  const setValues = (newValues: string[]): void =>
    updateParameters({ [parameterName]: newValues.join() });
  const selectedLabels = options
    .filter(({ value }) => values.includes(value))
    .map((option) => option.label);
  return (
    <Menu align="start" trigger={<FilterButton label={label} selectedLabels={selectedLabels} />}>
      {options.map((option) => (
        <MenuCheckbox
          key={option.value}
          label={option.label}
          isChecked={values.includes(option.value)}
          onChange={(isChecked) =>
            setValues(
              isChecked
                ? [...values, option.value]
                : values.filter((value) => value !== option.value),
            )
          }
        />
      ))}
    </Menu>
  );
}
