import { formatCount, formatNumber } from '@platemark/core/format/counts';
import { sharedInventoryDetailStrings } from '@platemark/core/i18n/inventoryDetail';

export const inventoryDetailStrings = {
  ...sharedInventoryDetailStrings,
  assets: 'Assets',
  results: 'Results',
  addAssetHere: 'Add asset here',
  addNode: 'Add folder or location',
  open: 'Open',
  recentlyDeleted: 'Recently deleted',
  showAllNodes: 'Show all folders and locations',
  filter: {
    type: 'Type',
    condition: 'Condition',
    severalValues: (label: string, count: number): string => `${label} · ${count}`,
    spokenValues: (label: string, values: string[]): string => `${label}: ${values.join(', ')}`,
    clear: 'Clear',
    showResults: (count: number): string => `Show ${formatCount(count, 'asset')}`,
  },
  sort: {
    title: 'Sort by',
    spokenOrder: (label: string): string => `Sort by: ${label}`,
    newest: 'Newest',
    oldest: 'Oldest',
    updated: 'Last changed',
    name: 'Name',
    tag: 'Tag',
    condition: 'Worst condition',
  },
  reorder: {
    title: 'Reorder',
    action: 'Reorder folders and locations',
    moveUp: (name: string): string => `Move ${name} up`,
    moveDown: (name: string): string => `Move ${name} down`,
    sortByName: 'Sort A to Z',
    save: 'Save order',
  },
  selection: {
    start: 'Select',
    startAction: 'Select assets',
    title: (count: number): string => `${formatNumber(count)} selected`,
    selectAll: 'Select all',
    selectNone: 'Select none',
  },
} as const;
