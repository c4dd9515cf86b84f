import type { Audit, AuditObservation } from '@platemark/core/api/records';
import { getOutcomeBadge } from '@platemark/core/audits/outcomes';
import { joinDetails } from '@platemark/core/format/details';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Package from 'lucide-react-native/icons/package';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useObservationTexts } from '@/hooks/useObservationTexts';
import { useStoreQuery, useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { auditStrings as strings } from '@/i18n/audits';
import { undoObservations } from '@/store/commands/audits';
import { listSubjectObservations } from '@/store/queries/audits';
import { ListItem } from '@/ui/ListItem';
import { MenuSheet } from '@/ui/MenuSheet';
import { RowGroup } from '@/ui/RowGroup';

import { useFailureSnackbar } from '../useFailureSnackbar';
import { useSubject } from '../useSubject';

interface SubjectSheetProps {
  audit: Audit;
  subjectKey: string;
  canCount: boolean;
  onClose(): void;
}

/** Who saw an asset or code, when and where. */
export function SubjectSheet({
  audit,
  subjectKey,
  canCount,
  onClose,
}: SubjectSheetProps): ReactNode {
  const store = useWorkspaceStore();
  const showFailure = useFailureSnackbar();
  const { name, asset, outcome, expectedNodeName } = useSubject(audit, subjectKey);
  const observations = useStoreQuery(() => listSubjectObservations(store, audit, subjectKey));

  return (
    <MenuSheet
      isOpen
      title={name}
      subtitle={joinDetails(
        getOutcomeBadge(outcome, audit).label,
        expectedNodeName && strings.expectedIn(expectedNodeName),
      )}
      items={[
        asset && {
          icon: Package,
          label: strings.openAsset,
          onPress: () => router.navigate(`/asset/${asset.id}`),
        },
        canCount &&
          observations.length > 0 && {
            icon: Undo2,
            label: strings.markNotSeen,
            isDanger: true,
            onPress: () => undoObservations(store, audit, observations).catch(showFailure),
          },
      ]}
      onClose={onClose}
    >
      <RowGroup>
        {observations.map((observation) => (
          <ObservationRow key={observation.id} observation={observation} />
        ))}
      </RowGroup>
    </MenuSheet>
  );
}

function ObservationRow({ observation }: { observation: AuditObservation }): ReactNode {
  const texts = useObservationTexts(observation);
  return (
    <ListItem
      icon={observation.kind === 'scan' ? ScanLine : Check}
      overline={joinDetails(strings.methods[observation.kind], texts?.time)}
      title={texts?.observer}
      subtitle={texts?.nodeName && strings.seenIn(texts.nodeName)}
    />
  );
}
