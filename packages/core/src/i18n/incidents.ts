import { formatNumber } from '../format/counts';

export const sharedIncidentStrings = {
  status: 'Status',
  summary: (openCount: number, inProgressCount: number): string =>
    `${formatNumber(openCount)} open, ${formatNumber(inProgressCount)} in progress`,
  empty: {
    open: {
      title: 'No open incidents',
      message: 'Reports arrive here when someone scans a QR label, or reports from an asset.',
    },
    in_progress: {
      title: 'Nothing in progress',
      message: 'An incident moves here when someone starts work on it.',
    },
    resolved: {
      title: 'Nothing resolved yet',
      message: 'Resolved incidents stay here, with their notes.',
    },
  },
  contact: 'Contact',
  note: 'Note',
} as const;
