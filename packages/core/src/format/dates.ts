import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

/** An ISO 8601 timestamp, epoch milliseconds or a Date; shown in the device's time zone. */
type Instant = string | number | Date;

/** `13 Jul 2024` */
export function formatDate(instant: Instant): string {
  return format(instant, 'd MMM yyyy');
}

function formatRelativeDay(instant: Instant, now: Instant): string {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return formatDate(instant);
}

/** `today at 08:12`, `yesterday at 17:40`, `13 Jul 2024 at 09:15` */
export function formatDateTime(instant: Instant, now: Instant = Date.now()): string {
  return `${formatRelativeDay(instant, now)} at ${format(instant, 'HH:mm')}`;
}

/** `just now`, `12 min ago`, `3 h ago`, `yesterday`, `13 Jul 2024` */
export function formatRelativeTime(instant: Instant, now: Instant = Date.now()): string {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h ago`;
  return formatRelativeDay(instant, now);
}
