import type { Incident } from '../api/records';
import { formatRelativeTime } from '../format/dates';
import { joinDetails } from '../format/details';

export const INCIDENT_SOURCE_LABELS: Record<Incident['source'], string> = {
  app: 'In the app',
  public: 'QR report',
};

/** `QR report · 12 min ago` */
export function describeIncidentOrigin(incident: Pick<Incident, 'createdAt' | 'source'>): string {
  return joinDetails(
    INCIDENT_SOURCE_LABELS[incident.source],
    formatRelativeTime(incident.createdAt),
  );
}
