import type { IconComponent } from './Icon';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
}

/** The props that every single-choice control has. */
export interface SingleChoiceProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}
