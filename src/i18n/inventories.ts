import { formatCount, formatNumber } from '@platemark/core/format/counts';
import { sharedInventoriesStrings } from '@platemark/core/i18n/inventories';

export const inventoriesStrings = {
  ...sharedInventoriesStrings,
  assetCount: (count: number): string => formatCount(count, 'asset'),
  syncStatus: 'Sync status',
  settings: 'Settings',
  search: 'Search assets',
  searchPlaceholder: 'Name, serial number or tag',
  listHeading: 'Your inventories',
  newShortcut: 'New',
  ready: {
    title: (count: number): string =>
      count === 1 ? '1 capture is ready' : `${formatNumber(count)} captures are ready`,
    message: (count: number): string =>
      `Check what was read from the ${count === 1 ? 'nameplate' : 'nameplates'}.`,
    action: 'Review now',
  },
  offline: {
    title: 'You are offline',
    message: 'Connect once to download your inventories. After that they work without coverage.',
  },
  loadFailed: 'Your inventories couldn’t be loaded',
} as const;
