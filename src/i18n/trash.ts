import { formatCount } from '@platemark/core/format/counts';

export const trashStrings = {
  title: 'Recently deleted',
  search: 'Search deleted items',
  kinds: { inventories: 'Inventory', folders: 'Folder', locations: 'Location', audits: 'Audit' },
  withAssets: (kind: string, assetCount: number): string =>
    assetCount === 0 ? kind : `${kind} with ${formatCount(assetCount, 'asset')}`,
  deletedAt: (relativeTime: string): string => `Deleted ${relativeTime}`,
  restore: 'Restore',
  restoreNamed: (name: string): string => `Restore ${name}`,
  restored: (name: string): string => `Restored “${name}”.`,
  open: 'Open',
  empty: {
    title: 'Nothing to restore',
    message:
      'Deleted assets, folders, locations, audits and inventories can be restored from here.',
  },
  noMatch: {
    title: 'Nothing found',
    message: 'Try part of a name, serial number or tag.',
  },
} as const;
