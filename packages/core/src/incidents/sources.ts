import type { Incident } from '../api/records';

export const INCIDENT_SOURCE_LABELS: Record<Incident['source'], string> = {
  app: 'In the app',
  public: 'QR report',
};
