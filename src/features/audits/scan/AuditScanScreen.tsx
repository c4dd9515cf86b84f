import type { Audit } from '@platemark/core/api/records';
import { countSeenAssets } from '@platemark/core/audits/evaluateAudit';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraPermissionGate } from '@/components/camera/CameraPermissionGate';
import { CodeScanner } from '@/components/camera/CodeScanner';
import { NODE_ICONS } from '@/components/tree/nodeIcons';
import { useDependencies } from '@/hooks/useDependencies';
import { auditStrings as strings } from '@/i18n/audits';
import { Button } from '@/ui/Button';
import { EmptyView } from '@/ui/EmptyView';
import { ModalHeader } from '@/ui/Header';
import { goBack } from '@/ui/navigation';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Snackbar } from '@/ui/Snackbar';

import { AuditGate } from '../AuditGate';
import { useAuditEvaluation } from '../useAuditData';
import { useCurrentPosition } from '../useCurrentPosition';
import { ScanResultView } from './ScanResultView';
import { useScanSession } from './useScanSession';

const KEEP_AWAKE_TAG = 'audit';

export function AuditScanScreen({ auditId }: { auditId: string }): ReactNode {
  const header = <ModalHeader title={strings.scan.action} />;
  return (
    <AuditGate auditId={auditId} header={header}>
      {(audit) =>
        audit.finishedAt === null ? (
          <CameraPermissionGate
            header={header}
            alternativeAction={{ label: strings.scan.useList, onPress: goBack }}
          >
            <AuditScanner audit={audit} />
          </CameraPermissionGate>
        ) : (
          <ScrollScreen header={header}>
            <EmptyView
              icon={ClipboardCheck}
              {...strings.scan.finished}
              action={{ label: strings.scan.showResults, onPress: goBack }}
            />
          </ScrollScreen>
        )
      }
    </AuditGate>
  );
}

function AuditScanner({ audit }: { audit: Audit }): ReactNode {
  const { keepAwake } = useDependencies();
  const { counts } = useAuditEvaluation(audit);
  const position = useCurrentPosition(audit);
  const session = useScanSession(audit, position.nodePath);

  // Scanning involves no touch, so the screen would lock between two assets.
  useEffect(() => {
    keepAwake.activate(KEEP_AWAKE_TAG);
    return () => keepAwake.deactivate(KEEP_AWAKE_TAG);
  }, [keepAwake]);

  return (
    <CodeScanner
      title={strings.progress(countSeenAssets(counts), audit.expectedCount)}
      isPaused={position.isPickerOpen || session.lastResult?.kind === 'ambiguous'}
      onScan={session.handleScan}
      onClose={goBack}
    >
      <View style={styles.snackbarArea}>
        <Snackbar />
      </View>
      <ScanResultView audit={audit} session={session} />
      <Button
        variant="overlay"
        icon={NODE_ICONS.location}
        label={strings.position.current(position.name)}
        onPress={position.openPicker}
      />
      {position.picker}
    </CodeScanner>
  );
}

const styles = StyleSheet.create({
  snackbarArea: { position: 'absolute', left: 0, right: 0, bottom: '100%' },
});
