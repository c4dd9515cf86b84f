import { formatCount } from '../counts';
import { formatDateTime, formatRelativeTime } from '../dates';
import { joinDetails } from '../details';

const now = new Date(2024, 6, 13, 14, 30);

it.each([
  [0, '0 assets'],
  [1, '1 asset'],
  [1962, '1,962 assets'],
])('formats the count %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'asset')).toBe(expected);
});

it('omits empty parts from a line of details', () => {
  expect(joinDetails('Harbour Foods', null, '', '412 assets')).toBe('Harbour Foods · 412 assets');
});

it.each([
  ['12 min ago', new Date(2024, 6, 13, 14, 18)],
  ['3 h ago', new Date(2024, 6, 13, 11, 0)],
  ['yesterday', new Date(2024, 6, 12, 9, 0)],
  ['1 Jul 2024', new Date(2024, 6, 1, 9, 0)],
])('formats a relative time as "%s"', (expected, instant) => {
  expect(formatRelativeTime(instant, now)).toBe(expected);
});

it('reads a server time ahead of the device clock as "just now"', () => {
  expect(formatRelativeTime(new Date(2024, 6, 13, 14, 35), now)).toBe('just now');
});

it('names the day of a timestamp from today', () => {
  expect(formatDateTime(new Date(2024, 6, 13, 8, 12), now)).toBe('today at 08:12');
});
