import type { Option } from '../ui/FormFields';

export function listRecordOptions(records: readonly { id: string; name: string }[]): Option[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
