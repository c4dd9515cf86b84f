import type { ReactNode } from 'react';

import type { SingleChoiceProps } from './option';
import { OptionRow } from './OptionRow';
import { RowGroup } from './RowGroup';

interface OptionGroupProps<Value extends string> extends SingleChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
}

export function OptionGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <OptionRow
          key={option.value}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </RowGroup>
  );
}
