import type { Audit } from '@platemark/core/api/records';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { usePermissions } from '@/hooks/useWorkspace';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { auditStrings as strings } from '@/i18n/audits';
import { commonStrings } from '@/i18n/common';
import { exportStrings } from '@/i18n/export';
import { finishAudit } from '@/store/commands/audits';
import { deleteRecords, restoreRecords } from '@/store/commands/deleteRecords';
import { ActionBar } from '@/ui/ActionBar';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { BackHeader } from '@/ui/Header';
import { MenuSheet } from '@/ui/MenuSheet';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useSnackbar } from '@/ui/useSnackbar';

import { AuditGate } from '../AuditGate';
import { useAuditEvaluation } from '../useAuditData';
import { ResultList } from './ResultList';

export function AuditScreen({ auditId }: { auditId: string }): ReactNode {
  return (
    <AuditGate auditId={auditId} header={<BackHeader />}>
      {(audit) => <LoadedAuditScreen key={audit.id} audit={audit} />}
    </AuditGate>
  );
}

function LoadedAuditScreen({ audit }: { audit: Audit }): ReactNode {
  const canCount = usePermissions().canEdit && audit.finishedAt === null;
  const [sheet, setSheet] = useState<'menu' | 'finish' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const reportAction = {
    icon: FileDown,
    label: audit.finishedAt ? exportStrings.start : strings.interimReport,
    onPress: () => router.navigate(`/audit/${audit.id}/report`),
  };
  const scanAction = {
    icon: ScanLine,
    label: strings.scan.action,
    onPress: () => router.navigate(`/audit/${audit.id}/scan`),
  };
  const finishAction = { label: strings.finish.action, onPress: () => setSheet('finish') };
  const menuAction = {
    icon: Ellipsis,
    label: commonStrings.moreActions,
    onPress: () => setSheet('menu'),
  };
  const deleteAction = {
    icon: Trash,
    label: strings.deletion.action,
    isDanger: true,
    onPress: () => setSheet('delete'),
  };

  return (
    <Screen
      header={<BackHeader actions={[canCount && menuAction]} />}
      footer={
        canCount ? (
          <ActionBar secondary={finishAction} primary={scanAction} />
        ) : (
          <ActionBar primary={reportAction} />
        )
      }
    >
      <ConnectionBanner />
      <ResultList audit={audit} canCount={canCount} />
      <MenuSheet
        isOpen={sheet === 'menu'}
        title={audit.name}
        items={[reportAction, deleteAction]}
        onClose={closeSheet}
      />
      {sheet === 'finish' && <FinishSheet audit={audit} onClose={closeSheet} />}
      {sheet === 'delete' && <DeleteSheet audit={audit} onClose={closeSheet} />}
    </Screen>
  );
}

interface AuditSheetProps {
  audit: Audit;
  onClose(): void;
}

function FinishSheet({ audit, onClose }: AuditSheetProps): ReactNode {
  const store = useWorkspaceStore();
  const showSnackbar = useSnackbar();
  const { counts } = useAuditEvaluation(audit);

  async function confirmFinish(): Promise<void> {
    await finishAudit(store, audit);
    showSnackbar({ message: strings.finish.done });
  }

  return (
    <ConfirmationSheet
      isOpen
      title={strings.finish.title}
      message={strings.finish.message(counts.missing)}
      confirmLabel={strings.finish.confirm}
      onConfirm={confirmFinish}
      onClose={onClose}
    />
  );
}

function DeleteSheet({ audit, onClose }: AuditSheetProps): ReactNode {
  const store = useWorkspaceStore();
  const showSnackbar = useSnackbar();

  async function deleteAudit(): Promise<void> {
    await deleteRecords(store, 'audits', [audit]);
    showSnackbar({
      message: strings.deletion.done,
      onUndo: () => restoreRecords(store, 'audits', [audit]),
    });
    goBack();
  }

  return (
    <ConfirmationSheet
      isOpen
      isDanger
      title={strings.deletion.title}
      message={strings.deletion.message}
      confirmLabel={strings.deletion.action}
      onConfirm={deleteAudit}
      onClose={onClose}
    />
  );
}
