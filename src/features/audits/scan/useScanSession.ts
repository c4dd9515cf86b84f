import type { Audit, AuditObservation } from '@platemark/core/api/records';
import { type AuditSubject, getSubjectKey } from '@platemark/core/audits/evaluateAudit';
import type { NodePath } from '@platemark/core/audits/nodePaths';
import { formatError } from '@platemark/core/errors/describeError';
import { useState } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { appendObservation, undoObservations } from '@/store/commands/audits';
import type { LocalAsset } from '@/store/localRecords';
import { getAuditEvaluation } from '@/store/queries/audits';

import { identifyCode } from './identifyCode';

export type ScanResult =
  /** `observation` is null if the user had already observed the subject there. */
  | { kind: 'observed'; subjectKey: string; observation: AuditObservation | null }
  | { kind: 'ambiguous'; assets: LocalAsset[] }
  | { kind: 'unknown'; code: string; otherInventoryId: string | undefined }
  | { kind: 'failed'; message: string };

export interface ScanSession {
  lastResult: ScanResult | null;
  handleScan(text: string): void;
  observeSubject(subject: AuditSubject): void;
  undoObservation(observation: AuditObservation): void;
  clearResult(): void;
}

/** Handles every scan, also while an earlier one is being stored, so that none is dropped. */
export function useScanSession(audit: Audit, nodePath: NodePath): ScanSession {
  const store = useWorkspaceStore();
  const { haptics } = useDependencies();
  const [lastResult, setLastResult] = useState<ScanResult | null>(null);
  const clearResult = (): void => setLastResult(null);

  async function observeSubject(subject: AuditSubject): Promise<void> {
    const subjectKey = getSubjectKey(subject);
    const observation = await appendObservation(store, audit, {
      ...subject,
      kind: 'scan',
      nodePath,
    });
    const outcome = getAuditEvaluation(store, audit).observedResults.get(subjectKey)?.outcome;
    if (outcome !== 'found') haptics.playFeedback('warning');
    setLastResult((previous) => {
      // A label that comes back into view must not replace its own card, which has its undo.
      const isShown = previous?.kind === 'observed' && previous.subjectKey === subjectKey;
      return isShown && !observation ? previous : { kind: 'observed', subjectKey, observation };
    });
  }

  async function handleScan(text: string): Promise<void> {
    const { assets: allAssets, code } = await identifyCode(store, text);
    const assets = allAssets.filter(({ inventoryId }) => inventoryId === audit.inventoryId);
    if (assets.length > 1) {
      haptics.playFeedback('warning');
      setLastResult({ kind: 'ambiguous', assets });
    } else if (assets[0]) {
      await observeSubject({ assetId: assets[0].id, code: null });
    } else if (code !== '') {
      // The camera also reads codes on packaging nearby, so the user decides whether it counts.
      haptics.playFeedback('warning');
      setLastResult({ kind: 'unknown', code, otherInventoryId: allAssets[0]?.inventoryId });
    }
  }

  function showFailure(error: unknown): void {
    haptics.playFeedback('failure');
    setLastResult({ kind: 'failed', message: formatError(error) });
  }

  return {
    lastResult,
    handleScan: (text) => handleScan(text).catch(showFailure),
    observeSubject: (subject) => observeSubject(subject).catch(showFailure),
    undoObservation: (observation) =>
      undoObservations(store, audit, [observation]).then(clearResult, showFailure),
    clearResult,
  };
}
