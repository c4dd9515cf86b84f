import { CONDITION_LABELS, CONDITIONS } from '@platemark/core/assets/conditions';

import type { Option } from '../ui/FormFields';

export const CONDITION_OPTIONS = CONDITIONS.map((value) => ({
  value,
  label: CONDITION_LABELS[value],
}));

export function listRecordOptions(records: readonly { id: string; name: string }[]): Option[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
