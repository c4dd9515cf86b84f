import { formatCount, formatNumber } from '../format/counts';

export const sharedInventoriesStrings = {
  title: 'Inventories',
  newInventory: 'New inventory',
  empty: {
    title: 'Create your first inventory.',
    message: 'An inventory holds the assets of one customer, project, plant, office or warehouse.',
  },
  emptyForViewer: {
    title: 'Nothing is shared with you yet',
    message: 'Inventories appear here when the workspace owner gives you access.',
  },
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
