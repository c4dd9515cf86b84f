import { parseCalendarDate } from '@platemark/core/fields/calendarDate';
import { TextInput } from 'react-native';

import type { DatePickerProps, PlatformComponents } from '@/services/dependencies';

/** A test picks a day by changing the text of the input named "Date" to `yyyy-MM-dd`. */
function FakeDatePicker({ onSelect }: DatePickerProps) {
  return <TextInput aria-label="Date" onChangeText={(text) => onSelect(parseCalendarDate(text))} />;
}

export const platformComponents: PlatformComponents = {
  DatePicker: FakeDatePicker,
  SheetTextInput: TextInput,
};
