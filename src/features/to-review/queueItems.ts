import type { AnalysisStatus } from '@platemark/core/api/records';

import type { OpenAnalysis } from '@/store/queries/analyses';

const SECTIONS = ['ready', 'notAnalyzed', 'waiting'] as const;

export type QueueSection = (typeof SECTIONS)[number];

export type QueueItem =
  | { type: 'heading'; key: string; section: QueueSection; count: number }
  | { type: 'row'; key: string; entry: OpenAnalysis; isFirst: boolean; isLast: boolean };

const SECTIONS_BY_STATUS: Record<AnalysisStatus, QueueSection> = {
  done: 'ready',
  failed: 'notAnalyzed',
  no_credit: 'notAnalyzed',
  queued: 'waiting',
  running: 'waiting',
};

export function filterBySection(
  entries: readonly OpenAnalysis[],
  section: QueueSection,
): OpenAnalysis[] {
  return entries.filter(({ analysis }) => SECTIONS_BY_STATUS[analysis.status] === section);
}

/** Flattens the sections that are not empty into the items of one virtualised list. */
export function createQueueItems(entries: readonly OpenAnalysis[]): QueueItem[] {
  return SECTIONS.flatMap((section): QueueItem[] => {
    const rows = filterBySection(entries, section).map((entry, index, { length }): QueueItem => ({
      type: 'row',
      key: entry.asset.id,
      entry,
      isFirst: index === 0,
      isLast: index === length - 1,
    }));
    return rows.length === 0
      ? []
      : [{ type: 'heading', key: section, section, count: rows.length }, ...rows];
  });
}
