import { formatCount } from '@platemark/core/format/counts';

export const captureStrings = {
  title: 'New asset',
  credits: (count: number): string => formatCount(count, 'credit'),
  inventory: 'Inventory',
  analyze: 'Analyse · 1\u00a0credit',
  analyzeInstead: 'Analyse instead',
  enterManually: 'Enter manually',
  saveAndNext: 'Save and next',
  saveAndNextHint: 'Uses 1 credit. Review it later.',
  savedCount: (count: number): string => `${count} saved`,
  creditPerAsset: '1 credit each',
  saved: 'Saved. Ready for the next asset.',
  needsInventory: 'Choose an inventory first',
  needsPhoto: 'Add an equipment or nameplate photo',
  noCredits: {
    title: 'No credits left',
    message:
      'Enter the details by hand, or keep the photos and analyse them when you have credits.',
  },
  noInventory: {
    title: 'Create an inventory first',
    message: 'Every asset belongs to an inventory, such as a plant, an office or a customer.',
    action: 'New inventory',
  },
  noAssetType: {
    title: 'Create an asset type first',
    message: 'The type of an asset decides which fields it has.',
    action: 'New asset type',
  },
  unfinished: {
    title: 'Unfinished capture',
    message: (photoCount: number, capturedAt: string): string =>
      `${photoCount > 0 ? formatCount(photoCount, 'photo') : 'Details'} from ${capturedAt}, not saved as an asset yet.`,
    continue: 'Continue capture',
    startOver: 'Start over',
  },
  discard: {
    title: 'Discard this capture?',
    message: 'Its photos and details have not been saved, and will be deleted.',
  },
} as const;
