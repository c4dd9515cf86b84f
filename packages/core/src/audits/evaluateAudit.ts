import type { AuditCounts, AuditOutcome } from '../api/audits';
import type { AuditObservation } from '../api/records';
import { arePathsNested, type NodePath } from './nodePaths';

/** What an observation is of: an asset, or a code that matches none. */
export type AuditSubject = Pick<AuditObservation, 'assetId' | 'code'>;

export interface ObservedResult {
  outcome: Exclude<AuditOutcome, 'missing'>;
  /** The observation that decides the outcome. */
  observation: AuditObservation;
}

export interface AuditEvaluation {
  /** By asset id. */
  expectedPaths: ReadonlyMap<string, NodePath>;
  /** What was evaluated, undos included. */
  observations: readonly AuditObservation[];
  /** The same, by `getSubjectKey`. An undo has the subject of the observation that it undoes. */
  observationsBySubject: ReadonlyMap<string, readonly AuditObservation[]>;
  /** By `getSubjectKey`. An expected asset without an entry is missing. */
  observedResults: ReadonlyMap<string, ObservedResult>;
  counts: AuditCounts;
  /** The observations that reached the server after the audit was finished. */
  lateCount: number;
}

/** An asset's key is its id. */
export function getSubjectKey({ assetId, code }: AuditSubject): string {
  return assetId ?? `code/${code}`;
}

/** Returns the scans and ticks that nobody has undone. */
export function listActiveObservations(
  observations: readonly AuditObservation[],
): readonly AuditObservation[] {
  const undos = observations.filter(({ kind }) => kind === 'undo');
  if (undos.length === 0) return observations;
  const undoneIds = new Set(undos.map((undo) => undo.undoneObservationId));
  return observations.filter(({ id, kind }) => kind !== 'undo' && !undoneIds.has(id));
}

/** Of two observations with the same time, the lower id counts as later, as on the server. */
function isLaterObservation(first: AuditObservation, second: AuditObservation): boolean {
  const timeDifference = Date.parse(first.observedAt) - Date.parse(second.observedAt);
  return timeDifference === 0 ? first.id < second.id : timeDifference > 0;
}

/** Returns the latest of `observations` for each asset or code, by `getSubjectKey`. */
export function indexLastObservations(
  observations: readonly AuditObservation[],
): Map<string, AuditObservation> {
  const lastObservations = new Map<string, AuditObservation>();
  for (const observation of observations) {
    const key = getSubjectKey(observation);
    const current = lastObservations.get(key);
    if (!current || isLaterObservation(observation, current))
      lastObservations.set(key, observation);
  }
  return lastObservations;
}

function getOutcome(observedPath: NodePath, expectedPath?: NodePath): ObservedResult['outcome'] {
  if (!expectedPath) return 'unexpected';
  return arePathsNested(observedPath, expectedPath) ? 'found' : 'misplaced';
}

/** One agreeing observation makes an asset found, so no outcome depends on a device's clock. */
function hasPrecedence(candidate: ObservedResult, current: ObservedResult): boolean {
  return candidate.outcome === current.outcome
    ? isLaterObservation(candidate.observation, current.observation)
    : candidate.outcome === 'found';
}

/** Returns undefined if every observation of the subject is undone. */
function evaluateSubject(
  observations: readonly AuditObservation[],
  expectedPath: NodePath | undefined,
): ObservedResult | undefined {
  let result: ObservedResult | undefined;
  for (const observation of listActiveObservations(observations)) {
    const candidate = { outcome: getOutcome(observation.nodePath, expectedPath), observation };
    if (!result || hasPrecedence(candidate, result)) result = candidate;
  }
  return result;
}

function createEvaluation(expectedPaths: AuditEvaluation['expectedPaths']): AuditEvaluation {
  return {
    expectedPaths,
    observations: [],
    observationsBySubject: new Map(),
    observedResults: new Map(),
    counts: { found: 0, misplaced: 0, missing: expectedPaths.size, unexpected: 0 },
    lateCount: 0,
  };
}

function getCommonPrefixLength(first: readonly unknown[], second: readonly unknown[]): number {
  const index = first.findIndex((item, itemIndex) => item !== second[itemIndex]);
  return index === -1 ? first.length : index;
}

/**
 * Decides what was found, misplaced, missing and unexpected. The server has the same rule. Given
 * the `previous` evaluation, it repeats only the subjects from the first observation that differs.
 */
export function evaluateAudit(
  expectedPaths: ReadonlyMap<string, NodePath>,
  observations: readonly AuditObservation[],
  previous?: AuditEvaluation,
): AuditEvaluation {
  const base =
    previous?.expectedPaths === expectedPaths ? previous : createEvaluation(expectedPaths);
  const observationsBySubject = new Map(base.observationsBySubject);
  const observedResults = new Map(base.observedResults);
  const counts = { ...base.counts };
  let { lateCount } = base;

  function updateSubject(
    key: string,
    update: (subjectObservations: readonly AuditObservation[]) => AuditObservation[],
  ): void {
    const subjectObservations = update(observationsBySubject.get(key) ?? []);
    observationsBySubject.set(key, subjectObservations);
    const oldResult = observedResults.get(key);
    const result = evaluateSubject(subjectObservations, expectedPaths.get(key));
    if (oldResult) counts[oldResult.outcome] -= 1;
    if (result) {
      counts[result.outcome] += 1;
      observedResults.set(key, result);
    } else {
      observedResults.delete(key);
    }
  }

  const unchangedCount = getCommonPrefixLength(base.observations, observations);
  for (const removed of base.observations.slice(unchangedCount)) {
    updateSubject(getSubjectKey(removed), (list) => list.filter((each) => each !== removed));
    if (removed.isLate) lateCount -= 1;
  }
  for (const added of observations.slice(unchangedCount)) {
    updateSubject(getSubjectKey(added), (list) => [...list, added]);
    if (added.isLate) lateCount += 1;
  }
  counts.missing = expectedPaths.size - countSeenAssets(counts);
  return { expectedPaths, observations, observationsBySubject, observedResults, counts, lateCount };
}

/** Counts the expected assets that have been observed, wherever that was. */
export function countSeenAssets(counts: Pick<AuditCounts, 'found' | 'misplaced'>): number {
  return counts.found + counts.misplaced;
}
