import { sharedAuditStrings } from '@platemark/core/i18n/audits';

export const auditStrings = {
  ...sharedAuditStrings,
  audit: 'Audit',
  columns: {
    status: 'Status',
    progress: 'Progress',
    asset: 'Asset',
    tag: 'Tag',
    serialNumber: 'Serial number',
    expectedIn: 'Expected in',
    seenIn: 'Seen in',
    seenBy: 'Seen by',
  },
  receivedLate: 'received after the finish',
  empty: {
    title: 'No audits yet',
    message:
      'Audits are done on site, in the phone app: open an inventory, folder or location and start one from its menu. The results appear here.',
  },
} as const;
