import type { IncidentStatus } from '@platemark/core/api/records';
import { formatNumber } from '@platemark/core/format/counts';

export const incidentStrings = {
  summary: (openCount: number, inProgressCount: number): string =>
    `${formatNumber(openCount)} open, ${formatNumber(inProgressCount)} in progress`,
  status: 'Status',
  priority: 'Priority',
  name: (reference: string): string => `Incident ${reference}`,
  enlargePhoto: 'Enlarge the reporter’s photo',
  contact: 'Contact',
  note: 'Note',
  notePlaceholder: 'What was done',
  resolveTitle: 'Resolve incident',
  moved: (statusLabel: string): string => `Moved to ${statusLabel}.`,
  emptyTitles: {
    open: 'No open incidents',
    in_progress: 'Nothing is in progress',
    resolved: 'No resolved incidents',
  } satisfies Record<IncidentStatus, string>,
  emptyMessage:
    'Anyone who scans an asset’s QR label can report a problem. It appears here at once.',
  filteredMessage: 'Nothing matches these filters.',
} as const;
