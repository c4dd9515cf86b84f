import type { Member, Workspace } from '@platemark/core/api/records';

/** Increase it, and migrate in `openWorkspaceStore`, when the shape of a stored value changes. */
export const FORMAT_VERSION = 1;

export interface Progress {
  completedCount: number;
  totalCount: number;
}

/** The state of the pull, and the parts of its response that are not collections. */
export interface Metadata {
  formatVersion: number;
  workspace: Workspace | null;
  currentMember: Member | null;
  publicBaseUrl: string | null;
  syncEpoch: string | null;
  /** Kept as a string, because a `Date` would drop its microseconds. */
  cursor: string | null;
  accessibleInventoryIds: string[];
  /** The cursor of each inventory that became accessible and is still being pulled. */
  backfillCursors: Record<string, string | null>;
  /** When a pull last reached the final page; null until the first one has. */
  lastPulledAt: string | null;
  /** Set while a pull of several pages is incomplete. */
  pullProgress: Progress | null;
  /** Whether everything is being pulled again after `syncEpoch` changed. */
  isRecovering: boolean;
  /** Why the server refuses this member's requests. */
  accessProblem: 'membership_revoked' | 'plan_required' | null;
}

export const INITIAL_METADATA: Metadata = {
  formatVersion: FORMAT_VERSION,
  workspace: null,
  currentMember: null,
  publicBaseUrl: null,
  syncEpoch: null,
  cursor: null,
  accessibleInventoryIds: [],
  backfillCursors: {},
  lastPulledAt: null,
  pullProgress: null,
  isRecovering: false,
  accessProblem: null,
};
