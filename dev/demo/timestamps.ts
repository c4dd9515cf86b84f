import { randomInt } from 'node:crypto';

const HOUR_MS = 60 * 60 * 1000;

/** Returns a time within the hour before this time of day, `dayCount` days ago. */
export function generatePastTimestamp(dayCount: number): string {
  return new Date(Date.now() - dayCount * 24 * HOUR_MS - randomInt(HOUR_MS)).toISOString();
}
