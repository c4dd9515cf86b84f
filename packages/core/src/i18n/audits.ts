import type { Audit } from '../api/records';
import { formatCount, formatNumber } from '../format/counts';
import { formatDateTime } from '../format/dates';

export const sharedAuditStrings = {
  title: 'Audits',
  results: 'Results',
  showAll: 'All audits',
  outcomeCount: (count: number, label: string): string =>
    `${formatNumber(count)} ${label.toLowerCase()}`,
  progressLabel: 'Audit progress',
  progress: (seenCount: number, expectedCount: number): string =>
    `${formatNumber(seenCount)} of ${formatNumber(expectedCount)} seen`,
  lastEvent: ({ startedAt, finishedAt }: Audit): string =>
    finishedAt ? `Finished ${formatDateTime(finishedAt)}` : `Started ${formatDateTime(startedAt)}`,
  lastSeen: (time: string): string => `Last seen ${time}`,
  methods: { scan: 'Scanned', manual: 'Ticked off', undo: 'Undone' },
  deletedAccount: 'Deleted account',
  deletedAsset: 'Deleted',
  unknownCode: 'Not in this inventory',
  assetNotUploaded: 'Asset not uploaded yet',
  late: (count: number): string =>
    `${formatCount(count, 'entry', 'entries')} arrived after the audit was finished. The results include ${count === 1 ? 'it' : 'them'}; an earlier report does not.`,
  incompleteList: {
    title: 'The list is not complete yet',
    message: 'The rest arrives once the phone that started this audit has synced.',
  },
  missingAudit: {
    title: 'This audit isn’t available',
    message: 'It was deleted, or you no longer have access to its inventory.',
  },
  noResults: {
    missing: { title: 'Everything was seen', message: 'Every expected asset has been counted.' },
    found: { title: 'Nothing found', message: 'Assets seen where they belong are listed here.' },
    misplaced: {
      title: 'Nothing misplaced',
      message: 'Assets seen somewhere other than their location are listed here.',
    },
    unexpected: {
      title: 'Nothing unexpected',
      message: 'Assets and codes that were seen but are not on the list appear here.',
    },
  },
  report: {
    title: 'Audit report',
    formatDescriptions: {
      pdf: 'Totals, and who saw what and when',
      xlsx: 'One row per asset, and every scan and tick',
    },
    interim: 'This audit is still in progress, so the report is marked as interim.',
  },
} as const;
