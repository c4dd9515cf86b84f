import { formatNumber } from '@platemark/core/format/counts';
import { sharedInventoryDetailStrings } from '@platemark/core/i18n/inventoryDetail';

export const assetListStrings = {
  ...sharedInventoryDetailStrings,
  table: 'Assets',
  scopeActions: 'Organise',
  emptyMessage: 'Add one here, import a spreadsheet, or photograph a nameplate with the phone app.',
  emptyWorkspaceMessage: 'Open or create an inventory to add the first one.',
  countingAssets: 'Counting its assets',
  columnMenu: 'Columns',
  customColumns: 'Fields of asset types',
  columnLabels: {
    name: 'Asset',
    condition: 'Condition',
    type: 'Type',
    location: 'Location',
    inventory: 'Inventory',
    createdAt: 'Added',
    updatedAt: 'Last changed',
  },
  filters: {
    noSerialNumber: 'No serial number',
    addedInWeek: (startDate: string): string => `Added in the week of ${startDate}`,
    remove: (label: string): string => `Remove filter: ${label}`,
  },
  selection: {
    actions: 'Selected assets',
    selectAll: 'Select all',
    select: (assetName: string): string => `Select ${assetName}`,
    count: (count: number): string => `${formatNumber(count)} selected`,
    clear: 'Clear selection',
  },
} as const;
