import type { AuditCounts, AuditOutcome } from '../api/audits';
import type { Audit } from '../api/records';
import type { Tone } from '../format/tone';
import { sharedAuditStrings } from '../i18n/audits';

/** In display order. */
export const AUDIT_OUTCOMES: AuditOutcome[] = ['missing', 'found', 'misplaced', 'unexpected'];

interface Badge {
  label: string;
  tone: Tone;
}

const OUTCOME_BADGES: Record<AuditOutcome, Badge> = {
  missing: { label: 'Missing', tone: 'danger' },
  found: { label: 'Found', tone: 'success' },
  misplaced: { label: 'Misplaced', tone: 'warning' },
  unexpected: { label: 'Unexpected', tone: 'info' },
};

/** No asset is called missing before the audit is finished. */
export function getOutcomeBadge(outcome: AuditOutcome, { finishedAt }: Audit): Badge {
  return outcome === 'missing' && finishedAt === null
    ? { label: 'To find', tone: 'neutral' }
    : OUTCOME_BADGES[outcome];
}

/** Returns a badge such as `3 misplaced` for each outcome that occurs. */
export function listCountBadges(counts: AuditCounts, audit: Audit): Badge[] {
  return AUDIT_OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => {
    const { label, tone } = getOutcomeBadge(outcome, audit);
    return { label: sharedAuditStrings.outcomeCount(counts[outcome], label), tone };
  });
}

export function getAuditStatusBadge({ finishedAt }: Audit): Badge {
  return finishedAt === null
    ? { label: 'In progress', tone: 'info' }
    : { label: 'Finished', tone: 'neutral' };
}
