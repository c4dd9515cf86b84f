import tokens from '@platemark/core/tokens.json';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';

import type { DatePickerProps } from './dependencies';

function IosDatePicker({ value, onSelect }: DatePickerProps): ReactNode {
  const colors = tokens.colors[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      accentColor={colors.info}
      style={{ alignSelf: 'center' }}
      onValueChange={(_, date) => onSelect(date)}
    />
  );
}

/** Uses the imperative API, because the component resets its dialog on each render. */
function AndroidDatePicker({ value, onSelect, onDismiss }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onDismiss,
      onValueChange: (_, date) => onSelect(date),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
