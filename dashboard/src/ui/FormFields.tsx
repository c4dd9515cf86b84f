import { ChevronDown, ChevronRight } from 'lucide-react';
import { useId, type ComponentProps, type ReactNode } from 'react';

import styles from './FormFields.module.css';
import text from './text.module.css';

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  /** Drawn at the end of the label's line. */
  labelNote?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Drawn inside the box, after the control. */
  trailing?: ReactNode;
}

interface ControlProps {
  id: string;
  className: string | undefined;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

type FormFieldProps<OtherProps> = FieldProps &
  OtherProps & { renderControl(props: ControlProps): ReactNode };

/** Draws a label, a box and a message around a control, which receives all other props. */
export function FormField<OtherProps extends object>({
  label,
  isLabelHidden,
  labelNote,
  hint,
  error,
  trailing,
  renderControl,
  ...otherProps
}: FormFieldProps<OtherProps>): ReactNode {
  const id = useId();
  const message = error ?? hint;
  return (
    <div className={styles.field}>
      <div className={isLabelHidden ? text.visuallyHidden : styles.labelRow}>
        <label htmlFor={id}>{label}</label>
        {labelNote && <span className={text.caption}>{labelNote}</span>}
      </div>
      <div className={styles.box}>
        {renderControl({
          ...otherProps,
          id,
          className: styles.control,
          'aria-invalid': error !== undefined,
          'aria-describedby': message && `${id}-message`,
        })}
        {trailing}
      </div>
      {message && (
        <p
          id={`${id}-message`}
          role={error && 'alert'}
          className={error ? styles.error : text.caption}
        >
          {message}
        </p>
      )}
    </div>
  );
}

export function TextField(props: FieldProps & ComponentProps<'input'>): ReactNode {
  return (
    <FormField
      {...props}
      renderControl={(controlProps) => <input autoComplete="off" {...controlProps} />}
    />
  );
}

export function TextArea(props: FieldProps & ComponentProps<'textarea'>): ReactNode {
  return (
    <FormField
      {...props}
      renderControl={(controlProps) => <textarea rows={3} {...controlProps} />}
    />
  );
}

export function SelectField({
  options,
  ...props
}: FieldProps & ComponentProps<'select'> & { options: readonly Option[] }): ReactNode {
  return (
    <FormField
      {...props}
      trailing={<ChevronDown size={18} className={styles.chevron} />}
      renderControl={(controlProps) => (
        <select {...controlProps}>
          {options.map(({ value, label }) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      )}
    />
  );
}

/** A field whose value is chosen in a dialog. */
export function PickerField(
  props: FieldProps & ComponentProps<'button'> & { children: string },
): ReactNode {
  return (
    <FormField
      {...props}
      trailing={<ChevronRight size={18} className={styles.chevron} />}
      renderControl={(controlProps) => (
        <button
          type="button"
          aria-haspopup="dialog"
          aria-description={props.children}
          {...controlProps}
        />
      )}
    />
  );
}
