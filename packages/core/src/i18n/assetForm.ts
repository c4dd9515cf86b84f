export const sharedAssetFormStrings = {
  editTitle: 'Edit asset',
  assetType: 'Asset type',
  condition: 'Condition',
  required: 'Required',
  noOption: 'None',
  tagHint: 'Printed on the label. You can use your own asset number.',
  checkFields: (fieldLabels: string[]): string => `Check before saving: ${fieldLabels.join(', ')}.`,
  possibleDuplicate: (assetName: string, fieldLabel: string, otherCount: number): string =>
    `Possible duplicate: ${assetName} has the same ${fieldLabel.toLowerCase()}.` +
    (otherCount > 0 ? ` ${otherCount} more may match too.` : ''),
  missingAsset: {
    title: 'This asset is no longer available',
    message: 'It was deleted, or you no longer have access to its inventory.',
  },
} as const;
