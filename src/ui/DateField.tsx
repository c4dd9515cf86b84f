import { parseCalendarDate, serializeCalendarDate } from '@platemark/core/fields/calendarDate';
import { formatDate } from '@platemark/core/format/dates';
import { isValid } from 'date-fns/isValid';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useDependencies } from '@/hooks/useDependencies';
import { commonStrings } from '@/i18n/common';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { FormFieldProps } from './FormField';
import { PickerField } from './PickerField';

interface DateFieldProps extends FormFieldProps {
  /** A calendar date such as `2024-07-13`, or an empty string. */
  value: string;
  onChange(value: string): void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const { DatePicker } = useDependencies().components;
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const date = parseCalendarDate(value);

  function closePicker(): void {
    setPickerDate(null);
  }

  function commitDate(selectedDate: Date): void {
    closePicker();
    onChange(serializeCalendarDate(selectedDate));
  }

  function renderPicker(currentDate: Date): ReactNode {
    if (Platform.OS === 'android') {
      return <DatePicker value={currentDate} onSelect={commitDate} onDismiss={closePicker} />;
    }
    return (
      <BottomSheet isOpen title={fieldProps.label} onClose={closePicker}>
        <DatePicker value={currentDate} onSelect={setPickerDate} onDismiss={closePicker} />
        <Button label={commonStrings.done} onPress={() => commitDate(currentDate)} />
      </BottomSheet>
    );
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        value={isValid(date) ? formatDate(date) : value}
        placeholder={commonStrings.chooseDate}
        icon={Calendar}
        onPress={() => setPickerDate(isValid(date) ? date : new Date())}
        onClear={() => onChange('')}
      />
      {pickerDate && renderPicker(pickerDate)}
    </>
  );
}
