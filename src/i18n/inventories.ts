import { formatCount, formatNumber } from '@platemark/core/format/counts';

export const inventoriesStrings = {
  title: 'Inventories',
  assetCount: (count: number): string => formatCount(count, 'asset'),
  syncStatus: 'Sync status',
  settings: 'Settings',
  search: 'Search assets',
  searchPlaceholder: 'Name, serial number or tag',
  listHeading: 'Your inventories',
  newInventory: 'New inventory',
  newShortcut: 'New',
  ready: {
    title: (count: number): string =>
      count === 1 ? '1 capture is ready' : `${formatNumber(count)} captures are ready`,
    message: (count: number): string =>
      `Check what was read from the ${count === 1 ? 'nameplate' : 'nameplates'}.`,
    action: 'Review now',
  },
  empty: {
    title: 'Create your first inventory.',
    message: 'An inventory holds the assets of one customer, project, plant, office or warehouse.',
  },
  emptyForViewer: {
    title: 'Nothing is shared with you yet',
    message: 'Inventories appear here when the workspace owner gives you access.',
  },
  offline: {
    title: 'You are offline',
    message: 'Connect once to download your inventories. After that they work without coverage.',
  },
  loadFailed: 'Your inventories couldn’t be loaded',
  limit: {
    title: 'Inventory limit reached',
    usage: (count: number, limit: number): string =>
      `${formatNumber(count)} of ${formatCount(limit, 'inventory', 'inventories')} used`,
    ownerMessage: 'Upgrade your plan to add another inventory, or delete one you no longer need.',
    memberMessage: 'Ask the workspace owner to upgrade the plan or to delete an inventory.',
    upgrade: 'Upgrade plan',
    notNow: 'Not now',
  },
  form: {
    editTitle: 'Edit inventory',
    name: 'Name',
    namePlaceholder: 'For example, North warehouse',
    clientLabel: 'Client or site label',
    clientLabelHint: 'Shown in your list and on the cover of reports.',
    siteKind: 'Kind of site',
    create: 'Create inventory',
    created: 'Inventory created.',
    open: 'Open',
    saved: 'Inventory saved.',
  },
  missing: {
    title: 'This inventory is not available',
    message: 'It was deleted, or you no longer have access to it.',
  },
} as const;
