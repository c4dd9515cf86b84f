import { sharedIncidentStrings } from '@platemark/core/i18n/incidents';

export const incidentStrings = {
  ...sharedIncidentStrings,
  priority: 'Priority',
  name: (reference: string): string => `Incident ${reference}`,
  enlargePhoto: 'Enlarge the reporter’s photo',
  notePlaceholder: 'What was done',
  resolveTitle: 'Resolve incident',
  moved: (statusLabel: string): string => `Moved to ${statusLabel}.`,
  filteredMessage: 'Nothing matches these filters.',
} as const;
