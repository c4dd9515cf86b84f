import { formatCount } from '../format/counts';

const EMPTY_DELETION_MESSAGE = 'It holds no assets. You can restore it from Recently deleted.';

export const sharedInventoryDetailStrings = {
  inventory: {
    search: 'Search this inventory',
    edit: 'Edit inventory',
    delete: 'Delete inventory',
  },
  folder: {
    name: 'Folder',
    search: 'Search this folder',
    add: 'Add folder',
    added: 'Folder added.',
    purpose: 'Groups locations and assets, such as a building or a floor',
    maxDepth: (depth: number): string => `Folders can be ${depth} levels deep`,
    edit: 'Rename folder',
    move: 'Move folder',
    delete: 'Delete folder',
  },
  location: {
    name: 'Location',
    search: 'Search this location',
    add: 'Add location',
    added: 'Location added.',
    purpose: 'Where assets stand, such as a room or a line',
    edit: 'Edit location',
    move: 'Move location',
    delete: 'Delete location',
  },
  export: 'Export',
  addAsset: 'Add asset',
  deleteFolder: {
    message: 'You can restore the folder from Recently deleted.',
    messageWithNodes:
      'The folders and locations inside it are deleted too. You can restore them from Recently deleted.',
    choice: 'What happens to its assets',
    keepAssets: (count: number): string => `Keep ${formatCount(count, 'asset')}`,
    keepEffect: (inventoryName: string): string => `Moved to ${inventoryName}, without a location`,
    deleteAssets: (count: number): string => `Delete ${formatCount(count, 'asset')} too`,
    deleteEffect: 'QR labels will read “no longer available”',
  },
  deleteLocationMessage: (assetCount: number, parentName: string): string =>
    assetCount === 0
      ? EMPTY_DELETION_MESSAGE
      : `No asset is deleted: ${formatCount(assetCount, 'asset')} will move to ${parentName}, without a location.`,
  deleteInventoryMessage: (assetCount: number): string =>
    assetCount === 0
      ? EMPTY_DELETION_MESSAGE
      : `The inventory and its ${formatCount(assetCount, 'asset')} leave the workspace for everyone, and their QR labels will read “no longer available”. You can restore it from Recently deleted.`,
  empty: {
    title: 'No assets here yet',
    message: 'Photograph a nameplate to add the first one.',
    viewerMessage: 'Assets appear here as your team adds them.',
  },
  noMatch: {
    title: 'No assets found',
    searchMessage: 'Try part of a name, brand, model, serial number, tag or barcode.',
    filterMessage: 'Nothing here matches these filters.',
    clearFilters: 'Clear filters',
    searchEverywhere: 'Search all inventories',
  },
  missingNode: {
    title: 'This folder or location was deleted',
    message: 'Assets that were kept are still in the inventory.',
    action: 'Open inventory',
  },
} as const;
