import { parseCalendarDate, serializeCalendarDate } from '@platemark/core/fields/calendarDate';
import type { ReactNode } from 'react';

import type { DatePickerProps } from '@/services/dependencies';
import { radii, spacing, useColors } from '@/ui/theme';
import { getFontFamily } from '@/ui/typography';

export function BrowserDatePicker({ value, onSelect }: DatePickerProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={serializeCalendarDate(value)}
      onChange={({ target }) => target.value && onSelect(parseCalendarDate(target.value))}
      style={{
        padding: spacing.md,
        border: `1px solid ${colors.controlBorder}`,
        borderRadius: radii.control,
        background: colors.surface,
        color: colors.textPrimary,
        font: `17px ${getFontFamily(400)}`,
      }}
    />
  );
}
