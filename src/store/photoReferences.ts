import { getCaptureDraft } from './captureDraft';
import { type FormDraft, listFormDrafts } from './formDrafts';
import type { PhotoReference } from './localRecords';
import { listRecordPhotos } from './recordPhotos';
import type { WorkspaceStore } from './workspaceStore';

export function listLocalPaths(photos: readonly PhotoReference[]): string[] {
  return photos.flatMap(({ localPath }) => localPath ?? []);
}

export function listDraftPhotos({
  base,
  input,
}: Pick<FormDraft, 'base' | 'input'>): PhotoReference[] {
  return [
    ...base.photos,
    ...('photos' in input ? input.photos : []),
    ...('photoLocalPath' in input ? [{ localPath: input.photoLocalPath }] : []),
  ];
}

/** Returns the photos of the unsent changes, the discarded changes and the drafts. */
export function listRetainedPhotos(store: WorkspaceStore): PhotoReference[] {
  const discarded = [...store.discardedChanges.entries.values()].map(({ operation }) => operation);
  const operations = [...store.outbox.listOperations(), ...discarded];
  return [
    ...operations.flatMap(({ record }) => listRecordPhotos(record)),
    ...listFormDrafts(store).flatMap(listDraftPhotos),
    ...(getCaptureDraft(store)?.photos ?? []),
  ];
}

/** Returns the path of every original that anything in the store refers to. */
export function listReferencedPaths(store: WorkspaceStore): string[] {
  return listLocalPaths([...listRetainedPhotos(store), ...store.releasedPhotos.entries.values()]);
}
