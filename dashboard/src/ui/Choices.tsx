import { useId, type ComponentProps, type ReactNode } from 'react';

import styles from './Choices.module.css';
import type { Option } from './FormFields';
import text from './text.module.css';

interface ChoiceProps extends ComponentProps<'input'> {
  label: ReactNode;
  description?: ReactNode;
}

function Choice({ label, description, ...props }: ChoiceProps): ReactNode {
  return (
    <label className={styles.choice}>
      <input {...props} />
      <span className={styles.texts}>
        <span className={text.label}>{label}</span>{' '}
        {description && <span className={text.caption}>{description}</span>}
      </span>
    </label>
  );
}

export function CheckboxField(props: ChoiceProps): ReactNode {
  return <Choice type="checkbox" {...props} />;
}

interface GroupProps<Value extends string, Item> {
  label: string;
  options: readonly Item[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

type RichOption<Value> = { value: Value } & Pick<ChoiceProps, 'label' | 'description'>;

export function OptionGroup<Value extends string>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
}: GroupProps<Value, RichOption<Value>> & { isLabelHidden?: boolean }): ReactNode {
  const name = useId();
  return (
    <fieldset>
      <legend className={isLabelHidden ? text.visuallyHidden : styles.legend}>{label}</legend>
      <div className={styles.options}>
        {options.map((option) => (
          <Choice
            key={option.value}
            {...option}
            type="radio"
            name={name}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
        ))}
      </div>
    </fieldset>
  );
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: GroupProps<Value, Option<Value>>): ReactNode {
  return (
    <div role="group" aria-label={label} className={styles.segments}>
      {options.map((option) => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label} <span className={text.caption}>{option.description}</span>
        </button>
      ))}
    </div>
  );
}
