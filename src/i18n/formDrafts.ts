export const formDraftStrings = {
  titles: {
    edit: 'Unfinished edit',
    review: 'Unfinished review',
    retake: 'Unsaved photos',
    report: 'Unfinished incident report',
  },
  restored: (createdAt: string): string => `Kept from ${createdAt}, and not saved yet.`,
  unfinished: (assetName: string, createdAt: string): string => `${assetName} · ${createdAt}`,
  continue: 'Continue',
  discard: 'Discard changes',
  discardMessage: 'What you entered and any new photos have not been saved, and will be deleted.',
  writeFailed: 'Your changes are here, but would be lost if the app closed. Free some space.',
} as const;
