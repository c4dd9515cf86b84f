import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDate } from '../format/dates';

/** Returns local midnight of `calendarDate`; `new Date('2024-07-13')` would be midnight in UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Returns the local day of `date` as `yyyy-MM-dd`. */
export function serializeCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function formatCalendarDate(calendarDate: string): string {
  return formatDate(parseCalendarDate(calendarDate));
}
