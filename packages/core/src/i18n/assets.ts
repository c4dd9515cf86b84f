import { formatCount } from '../format/counts';

export const sharedAssetStrings = {
  count: (assetCount: number): string => formatCount(assetCount, 'asset'),
  move: 'Move',
  moveTitle: (subject: string): string => `Move ${subject}`,
  moved: (destination: string): string => `Moved to ${destination}.`,
  condition: 'Condition',
  setCondition: 'Set condition',
  conditionTitle: (subject: string): string => `Condition of ${subject}`,
  conditionSet: (condition: string): string => `Condition set to ${condition}.`,
  quotedName: (name: string): string => `“${name}”`,
  deleteTitle: (subject: string): string => `Delete ${subject}?`,
  deleteMessage: (assetCount: number): string =>
    assetCount === 1
      ? 'It leaves the inventory for everyone, and its QR label will read “no longer available”. You can restore it from Recently deleted.'
      : 'They leave the inventory for everyone, and their QR labels will read “no longer available”. You can restore them from Recently deleted.',
  confirmDelete: (assetCount: number): string =>
    assetCount === 1 ? 'Delete asset' : `Delete ${formatCount(assetCount, 'asset')}`,
  deleted: (subject: string): string => `Deleted ${subject}.`,
} as const;
