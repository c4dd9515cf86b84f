export const sharedExportStrings = {
  title: 'Export',
  format: 'Format',
  scope: 'What to export',
  wholeInventory: (inventoryName: string): string => `All of ${inventoryName}`,
  includePhotos: 'Include photos',
  start: 'Create report',
  noAssets: 'There are no assets here yet',
  preparing: 'Creating your report',
  retry: 'Retry',
  jobFailed: {
    title: 'The report couldn’t be created',
    message: 'Your inventory is unchanged. Try again in a moment.',
  },
} as const;
