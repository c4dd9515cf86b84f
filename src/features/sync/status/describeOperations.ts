import {
  describeField,
  type FieldDescription,
  isEmptyField,
} from '@platemark/core/conflicts/describeField';
import { listChangedKeys } from '@platemark/core/conflicts/merge';
import { listMergeFields } from '@platemark/core/conflicts/mergeFields';
import { joinDetails } from '@platemark/core/format/details';
import type { HistoryContext } from '@platemark/core/history/describeChanges';

import { syncStrings } from '@/i18n/sync';
import { combineOperations } from '@/store/outbox/combineOperations';
import { getReviewedAnalysisId, getSubjectId, type Operation } from '@/store/outbox/operation';
import type { OperationGroup } from '@/store/queries/syncState';
import { listRecordPhotos } from '@/store/recordPhotos';

const strings = syncStrings.change;
const MOVE_KEYS = ['position', 'folderId', 'parentId'];

export type NetChange = Pick<Operation, 'collection' | 'base' | 'record'>;

/** Returns the subject before its first operation and after its last, if any of them writes it. */
export function getNetChange(operations: OperationGroup): NetChange | undefined {
  const [first, ...laterOperations] = operations.filter(
    (each) => each.record.id === getSubjectId(each),
  );
  return first && { ...first, record: combineOperations(first, laterOperations) };
}

function describeNetChange(
  { collection, base, record }: NetChange,
  context: HistoryContext,
): string {
  if (record.deletedAt) {
    return strings.deleted;
  }
  if (!base) {
    const photoCount = listRecordPhotos(record).length;
    const isNamedByTitle = collection === 'assets' || collection === 'labels';
    return joinDetails(
      strings.created(isNamedByTitle ? null : syncStrings.subjects[collection]),
      photoCount > 0 && strings.photoCount(photoCount),
    );
  }
  if (base.deletedAt) {
    return strings.restored;
  }
  const changedKeys = listChangedKeys(collection, base, record);
  if (changedKeys.includes('finishedAt')) {
    return strings.finished;
  }
  const moveKey = changedKeys.find((key) => MOVE_KEYS.includes(key));
  const labels = changedKeys
    .filter((key) => key !== moveKey)
    .map((key) => describeField(key, record, context).label);
  return joinDetails(
    moveKey && strings.moved(describeField(moveKey, record, context).text),
    labels.length > 0 && strings.changed(labels),
  );
}

/** `New · 3 photos · analysis queued` */
export function summarizeOperations(operations: OperationGroup, context: HistoryContext): string {
  const change = getNetChange(operations);
  const hasBinding = operations.some(({ record }) => 'token' in record && record.assetId !== null);
  const hasAnalysisRequest = operations.some(({ collection }) => collection === 'analyses');
  const summary = joinDetails(
    change && describeNetChange(change, context),
    hasAnalysisRequest && strings.analysisQueued,
    !hasAnalysisRequest && operations.some(getReviewedAnalysisId) && strings.reviewed,
    hasBinding && strings.newLabel,
  );
  return summary ? summary.charAt(0).toUpperCase() + summary.slice(1) : strings.edited;
}

/** Returns the values that the user entered, without the photos. */
export function listEnteredValues(
  { collection, base, record }: NetChange,
  context: HistoryContext,
): FieldDescription[] {
  const keys = base
    ? listChangedKeys(collection, base, record)
    : listMergeFields(collection, [record]).map(({ key }) => key);
  return keys
    .filter((key) => collection !== 'labels' && !key.startsWith('photos.'))
    .map((key) => describeField(key, record, context))
    .filter((field) => base !== null || !isEmptyField(field));
}
