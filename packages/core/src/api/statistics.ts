import type { ApiClient } from './client';
import type { Schemas } from './records';

export type Statistics = Schemas['Statistics'];

/** Weeks start on Monday in this device's time zone. */
export async function getStatistics(client: ApiClient, inventoryId?: string): Promise<Statistics> {
  const params = { inventoryId, utcOffsetMinutes: -new Date().getTimezoneOffset() };
  return (await client.get<Statistics>('/statistics', { params })).data;
}
