import type { Audit } from '@platemark/core/api/records';
import type { NodePath } from '@platemark/core/audits/nodePaths';
import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { auditStrings as strings } from '@/i18n/audits';
import { appendObservation, undoObservations } from '@/store/commands/audits';
import { getAuditEvaluation } from '@/store/queries/audits';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { StatusBadge } from '@/ui/StatusBadge';
import { useSnackbar } from '@/ui/useSnackbar';

import { SubjectActions, SubjectItem } from '../SubjectItem';
import { useFailureSnackbar } from '../useFailureSnackbar';
import { type Subject, useRelocation, useSubject } from '../useSubject';

interface ResultRowProps {
  audit: Audit;
  subjectKey: string;
  /** Where a tick records the asset. Undefined if the user may not add observations. */
  currentPath: NodePath | undefined;
  onOpen(): void;
}

export function ResultRow({ audit, subjectKey, currentPath, onOpen }: ResultRowProps): ReactNode {
  const subject = useSubject(audit, subjectKey);
  const { isMoved, destinationName, moveAsset } = useRelocation(audit, subject);
  const canTick = currentPath && subject.asset && subject.outcome === 'missing';
  const wasSeenHere = subject.observation?.nodePath.at(-1) === currentPath?.at(-1);
  return (
    <>
      <SubjectItem
        subject={subject}
        badges={isMoved && <StatusBadge label={strings.moved} tone="success" icon={Check} />}
        iconAction={
          canTick && <TickButton audit={audit} subject={subject} nodePath={currentPath} />
        }
        onPress={onOpen}
      />
      {moveAsset && (
        <SubjectActions>
          <Button
            variant="outlined"
            isCompact
            label={wasSeenHere ? strings.moveHere : strings.moveTo(destinationName)}
            onPress={moveAsset}
          />
        </SubjectActions>
      )}
    </>
  );
}

interface TickButtonProps {
  audit: Audit;
  subject: Subject;
  nodePath: NodePath;
}

function TickButton({ audit, subject: { key, name }, nodePath }: TickButtonProps): ReactNode {
  const store = useWorkspaceStore();
  const { haptics } = useDependencies();
  const showSnackbar = useSnackbar();
  const showFailure = useFailureSnackbar();

  async function tickAsset(): Promise<void> {
    const observation = await appendObservation(store, audit, {
      kind: 'manual',
      assetId: key,
      code: null,
      nodePath,
    });
    if (!observation) return;
    const isFound = getAuditEvaluation(store, audit).observedResults.get(key)?.outcome === 'found';
    haptics.playFeedback('save');
    showSnackbar({
      message: isFound ? strings.ticked(name) : strings.tickedAsMisplaced(name),
      onUndo: () => undoObservations(store, audit, [observation]),
    });
  }

  return (
    <IconButton
      icon={Square}
      label={strings.tick(name)}
      onPress={() => tickAsset().catch(showFailure)}
    />
  );
}
