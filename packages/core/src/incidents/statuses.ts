import type { IncidentStatus } from '../api/records';
import type { Tone } from '../format/tone';

export const INCIDENT_STATUSES = ['open', 'in_progress', 'resolved'] as const;

export const INCIDENT_STATUS_LABELS: Record<IncidentStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  resolved: 'Resolved',
};

export const INCIDENT_STATUS_TONES: Record<IncidentStatus, Tone> = {
  open: 'neutral',
  in_progress: 'info',
  resolved: 'success',
};

/** The statuses that an editor can move an incident to, by its current one. */
export const NEXT_INCIDENT_STATUSES: Record<IncidentStatus, readonly IncidentStatus[]> = {
  open: ['in_progress', 'resolved'],
  in_progress: ['open', 'resolved'],
  resolved: ['open'],
};

/** The action that leads to each status. */
export const INCIDENT_ACTION_LABELS: Record<IncidentStatus, string> = {
  open: 'Reopen',
  in_progress: 'Start work',
  resolved: 'Resolve',
};
