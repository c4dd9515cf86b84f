import { sharedInventoriesStrings } from '@platemark/core/i18n/inventories';

export const inventoriesStrings = {
  ...sharedInventoriesStrings,
  all: 'All inventories',
  filter: 'Inventory',
  upgradeInApp:
    'Upgrade under Plan and credits in the phone app, or delete an inventory you no longer need.',
} as const;
