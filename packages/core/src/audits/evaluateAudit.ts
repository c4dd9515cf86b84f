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
  /** By `getSubjectKey`. An expected asset without an entry is missing. */
  observedResults: ReadonlyMap<string, ObservedResult>;
  counts: AuditCounts;
}

/** An asset's key is its id. */
export function getSubjectKey({ assetId, code }: AuditSubject): string {
  return assetId ?? `code/${code}`;
}

/** Returns the scans and ticks that nobody has undone. */
export function listActiveObservations(
  observations: readonly AuditObservation[],
): AuditObservation[] {
  const undos = observations.filter(({ kind }) => kind === 'undo');
  const undoneIds = new Set(undos.map((undo) => undo.undoneObservationId));
  return observations.filter(({ id, kind }) => kind !== 'undo' && !undoneIds.has(id));
}

/** Of two observations with the same time, the lower id counts as later, as on the server. */
export function isLaterObservation(first: AuditObservation, second: AuditObservation): boolean {
  const timeDifference = Date.parse(first.observedAt) - Date.parse(second.observedAt);
  return timeDifference === 0 ? first.id < second.id : timeDifference > 0;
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

/** Decides what was found, misplaced, missing and unexpected. The server has the same rule. */
export function evaluateAudit(
  expectedPaths: ReadonlyMap<string, NodePath>,
  activeObservations: readonly AuditObservation[],
): AuditEvaluation {
  const observedResults = new Map<string, ObservedResult>();
  for (const observation of activeObservations) {
    const key = getSubjectKey(observation);
    const candidate = {
      outcome: getOutcome(observation.nodePath, expectedPaths.get(key)),
      observation,
    };
    const current = observedResults.get(key);
    if (!current || hasPrecedence(candidate, current)) observedResults.set(key, candidate);
  }

  const counts = { found: 0, misplaced: 0, unexpected: 0 };
  observedResults.forEach(({ outcome }) => (counts[outcome] += 1));
  const missing = expectedPaths.size - countSeenAssets(counts);
  return { expectedPaths, observedResults, counts: { ...counts, missing } };
}

/** Counts the expected assets that have been observed, wherever that was. */
export function countSeenAssets(counts: Pick<AuditCounts, 'found' | 'misplaced'>): number {
  return counts.found + counts.misplaced;
}
