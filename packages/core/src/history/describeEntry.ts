import type { HistoryEntry } from '../api/history';
import { PHOTO_SLOTS } from '../assets/photos';
import { formatCount } from '../format/counts';
import { describeChanges, type ChangeDescription, type HistoryContext } from './describeChanges';

export interface EntryDescription {
  title: string;
  changes: ChangeDescription[];
}

const ACTION_TITLES: Record<HistoryEntry['action'], string> = {
  created: 'Added',
  updated: 'Edited',
  moved: 'Moved',
  reviewed: 'Analysis reviewed',
  deleted: 'Deleted',
  restored: 'Restored',
};

export function describeEntry(
  { action, diff }: Pick<HistoryEntry, 'action' | 'diff'>,
  context: HistoryContext,
): EntryDescription {
  if (action !== 'created') {
    return { title: ACTION_TITLES[action], changes: describeChanges(diff, context) };
  }
  const photoCount = PHOTO_SLOTS.filter((slot) => diff[`photos.${slot}`]).length;
  const capturedTitle = `Captured with ${formatCount(photoCount, 'photo')}`;
  return { title: photoCount > 0 ? capturedTitle : ACTION_TITLES.created, changes: [] };
}

export function describeAuthor(
  { userId, userEmail }: Pick<HistoryEntry, 'userId' | 'userEmail'>,
  currentUserId: string,
): string {
  return userId === currentUserId ? 'You' : (userEmail ?? 'A former member');
}
