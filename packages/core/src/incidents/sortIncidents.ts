import type { Incident } from '../api/records';
import { PRIORITIES } from './priorities';

type SortableIncident = Pick<Incident, 'createdAt' | 'priority' | 'status' | 'updatedAt'>;

function compareIncidents(first: SortableIncident, second: SortableIncident): number {
  const isFirstResolved = first.status === 'resolved';
  if (isFirstResolved !== (second.status === 'resolved')) {
    return isFirstResolved ? 1 : -1;
  }
  if (isFirstResolved) {
    return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
  }
  return (
    PRIORITIES.indexOf(second.priority) - PRIORITIES.indexOf(first.priority) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

/** Most urgent first, then newest. Resolved incidents come last, the latest change first. */
export function sortIncidents<T extends SortableIncident>(incidents: readonly T[]): T[] {
  return [...incidents].sort(compareIncidents);
}
