import type { Option } from '../../ui/FormFields';

export function buildOptions(labelsByValue: Record<string, string>): Option[] {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
