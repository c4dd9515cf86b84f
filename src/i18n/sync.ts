import { formatCount, formatNumber } from '@platemark/core/format/counts';
import { sharedConflictStrings } from '@platemark/core/i18n/conflict';

export const syncStrings = {
  badge: {
    synced: 'Synced',
    local: 'On phone',
    uploading: 'Uploading',
    conflict: 'Conflict',
    failed: 'Not uploaded',
    pendingCount: (count: number): string => `${formatNumber(count)} to upload`,
    failedCount: (count: number): string => `${formatNumber(count)} not uploaded`,
    conflictCount: (count: number): string => formatCount(count, 'conflict'),
  },
  banner: {
    offline: 'Offline. Your work is saved on this phone.',
    offlineForViewer: 'Offline. Showing what is on this phone.',
    needsAttention: (count: number): string =>
      count === 1 ? '1 change needs you' : `${formatNumber(count)} changes need you`,
    openStatus: (message: string): string => `${message.replace(/\.$/, '')}. Show details`,
  },
  progress: {
    uploading: (completedCount: number, totalCount: number): string =>
      `Uploading ${formatNumber(Math.min(completedCount + 1, totalCount))} of ${formatNumber(totalCount)}`,
    uploadHint: 'The screen stays on until the upload finishes.',
    downloading: (completedCount: number, totalCount: number): string =>
      `Downloading ${formatNumber(completedCount)} of ${formatNumber(totalCount)}`,
    downloadHint: 'You can start working. If the connection drops, the download continues later.',
  },
  status: {
    title: 'Sync status',
    lastSynced: (time: string): string => `Last synced ${time}`,
    neverSynced: 'Not synced yet',
    syncNow: 'Sync now',
    offline: {
      title: 'You are offline',
      message: 'Your work is saved on this phone and uploads when you have coverage.',
    },
    offlineForViewer: 'You see what this phone last downloaded. It updates when you have coverage.',
    pullFailed: 'The latest changes couldn’t be downloaded',
    planRequired: 'Your work stays on this phone and uploads when the owner renews the plan.',
    empty: { title: 'Everything is synced', message: 'All your work is in the workspace.' },
    nothingWaiting: {
      title: 'Nothing to upload',
      message: 'No changes are waiting on this phone.',
    },
    sections: { attention: 'Needs you', waiting: 'Waiting to upload', discarded: 'Not saved' },
    choose: 'Choose',
    retry: 'Retry',
    dismissAll: 'Dismiss all',
    actionOn: (action: string, subject: string): string => `${action}: ${subject}`,
    serverDidNotAnswer: 'Server did not answer',
    unsentCount: (count: number): string => formatCount(count, 'unsent change'),
    offeredTitle: (count: number): string => `${formatCount(count, 'change')} only on this phone`,
    offeredBadge: 'Missing on the server',
    offeredChanges: 'Changes',
    moreChanges: (count: number): string => `And ${formatNumber(count)} more.`,
    offeredMessage:
      'The server was restored from a backup that doesn’t have these additions and edits. This phone still has them, so you can upload them again.',
  },
  subjects: {
    members: 'Member',
    assetTypes: 'Asset type',
    inventories: 'Inventory',
    folders: 'Folder',
    locations: 'Location',
    assets: 'Asset',
    analyses: 'Analysis',
    incidents: 'Incident',
    labels: 'QR label',
    audits: 'Audit',
    auditChunks: 'Audit list',
    auditObservations: 'Audit entry',
  },
  change: {
    created: (subject: string | null): string => (subject ? `New ${subject.toLowerCase()}` : 'New'),
    deleted: 'Deleted',
    restored: 'Restored',
    finished: 'Finished',
    moved: (destination: string): string => `Moved to ${destination}`,
    changed: (labels: string[]): string =>
      labels.length > 2 ? `${labels.length} values changed` : `${labels.join(', ')} changed`,
    photoCount: (count: number): string => formatCount(count, 'photo'),
    analysisQueued: 'analysis queued',
    reviewed: 'reviewed',
    newLabel: 'new QR label',
    edited: 'Edited',
    blankLabels: (count: number): string => formatCount(count, 'blank label'),
  },
  problem: {
    limitReached:
      'Your plan has no room for this inventory. What you captured in it is safe on this phone. Try again after an upgrade, or send it to another inventory.',
    inventoryDeleted:
      'What you captured in it is safe on this phone. Try again once the owner has restored it, or send the new records to another inventory.',
    redirect: 'Send to another inventory',
    redirectTitle: 'Send to',
    redirectSubtitle: 'Tags, photos and printed labels stay the same.',
    redirected: (inventoryName: string): string => `Sending to ${inventoryName}.`,
    upload: 'Upload again',
    withoutPhoto: 'Upload without this photo',
    editAsset: 'Edit asset',
    discard: 'Discard',
    discardTitle: (count: number): string =>
      count === 1 ? 'Discard this change?' : `Discard ${formatNumber(count)} changes?`,
    discardMessage:
      'Nothing of it will be uploaded. You can still read it under Not saved until you dismiss it.',
  },
  discarded: {
    reasons: {
      no_permission: {
        title: 'No permission',
        message: 'You can’t change this any more, so it was not saved. Ask the owner for access.',
      },
      label_taken: {
        title: 'Label already in use',
        message:
          'Someone gave this label to another asset first. Your asset is saved with its own code and needs a new label.',
      },
      deleted: {
        title: 'Deleted by someone else',
        message: 'You accepted the deletion, so this change was not saved.',
      },
      by_user: { title: 'Discarded', message: 'You discarded this change.' },
    },
    noPermissionNotice: 'No permission. Your change was not saved.',
    labelTakenNotice: 'A label you scanned was already in use.',
    view: 'View',
    openAsset: 'Open asset',
    dismissTitle: (count: number): string =>
      count === 1 ? 'Dismiss this change?' : `Dismiss ${formatNumber(count)} changes?`,
    dismissMessage: 'The values and photos are removed from this phone. This can’t be undone.',
  },
  conflict: {
    ...sharedConflictStrings,
    editedOnBoth: 'Also changed in the workspace before your change was uploaded.',
    deletedOnServer: 'Deleted in the workspace before your change was uploaded.',
    deletedOnPhone: 'You deleted this, but it has since been changed in the workspace.',
    sides: { local: 'This phone', server: 'Workspace' },
    origins: { local: 'from this phone', server: 'from the workspace' },
    restore: 'Restore it',
    acceptDeletion: 'Keep deleted',
    keep: 'Keep it',
    deleteAnyway: 'Delete anyway',
    saved: 'Your choice is saved.',
    remaining: (count: number): string => `${formatNumber(count)} more`,
    none: { title: 'Nothing to choose', message: 'This phone and the workspace agree.' },
  },
} as const;
