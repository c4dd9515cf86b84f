import type { AuditOutcome } from '@platemark/core/api/audits';
import type { AuditEvaluation } from '@platemark/core/audits/evaluateAudit';
import { arePathsNested, type NodePath } from '@platemark/core/audits/nodePaths';
import { normalizeText } from '@platemark/core/search/normalizeText';
import type { Searchable } from '@platemark/core/search/searchItems';

/** An asset or an unknown code, whose `id` is its subject key. */
export interface SubjectEntry extends Searchable {
  id: string;
}

export interface SectionEntry {
  id: 'here' | 'elsewhere';
  subjectCount: number;
}

export type ResultEntry = SubjectEntry | SectionEntry;

export function isSubjectEntry(entry: ResultEntry | undefined): entry is SubjectEntry {
  return entry !== undefined && 'searchText' in entry;
}

/** Returns the subjects with `outcome` in the order of `sortedAssets`, then those without an asset. */
export function listSubjects(
  evaluation: AuditEvaluation,
  outcome: AuditOutcome,
  sortedAssets: readonly SubjectEntry[],
): SubjectEntry[] {
  const { counts, expectedPaths, observedResults } = evaluation;
  const hasOutcome = (key: string): boolean =>
    outcome === 'missing'
      ? !observedResults.has(key) && expectedPaths.has(key)
      : observedResults.get(key)?.outcome === outcome;
  const assets = sortedAssets.filter(({ id }) => hasOutcome(id));
  if (assets.length === counts[outcome]) return assets;

  const assetIds = new Set(assets.map(({ id }) => id));
  const keys = outcome === 'missing' ? expectedPaths.keys() : observedResults.keys();
  const otherSubjects = [...keys]
    .filter((key) => !assetIds.has(key) && hasOutcome(key))
    .map((id) => ({
      id,
      searchText: normalizeText(observedResults.get(id)?.observation.code ?? ''),
    }));
  return assets.concat(otherSubjects);
}

/** Puts the subjects that are expected at `currentPath` first. If that is all, there are no sections. */
export function groupByProximity(
  subjects: readonly SubjectEntry[],
  { expectedPaths }: AuditEvaluation,
  currentPath: NodePath,
): readonly ResultEntry[] {
  const here: SubjectEntry[] = [];
  const elsewhere: SubjectEntry[] = [];
  for (const subject of subjects) {
    const isHere = arePathsNested(expectedPaths.get(subject.id) ?? [], currentPath);
    (isHere ? here : elsewhere).push(subject);
  }
  return elsewhere.length === 0
    ? here
    : [...buildSection('here', here), ...buildSection('elsewhere', elsewhere)];
}

function buildSection(id: SectionEntry['id'], subjects: SubjectEntry[]): ResultEntry[] {
  return subjects.length === 0 ? [] : [{ id, subjectCount: subjects.length }, ...subjects];
}
