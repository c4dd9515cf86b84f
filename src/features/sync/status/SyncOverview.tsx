import { describeError, describeProblem } from '@platemark/core/errors/describeError';
import { formatDateTime } from '@platemark/core/format/dates';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSyncStatus } from '@/hooks/useSyncStatus';
import { usePermissions } from '@/hooks/useWorkspace';
import { useMemoizedQuery } from '@/hooks/useWorkspaceStore';
import { syncStrings } from '@/i18n/sync';
import type { Progress } from '@/store/metadata';
import { Card } from '@/ui/Card';
import { ScreenTitle } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

const strings = syncStrings.status;

interface TransferCardProps {
  progress: Progress;
  formatLabel(completedCount: number, totalCount: number): string;
  hint: string;
}

function TransferCard({ progress, formatLabel, hint }: TransferCardProps): ReactNode {
  const { completedCount, totalCount } = progress;
  const label = formatLabel(completedCount, totalCount);
  return (
    <Card>
      <Text variant="rowTitle">{label}</Text>
      <ProgressBar fraction={completedCount / totalCount} label={label} />
      <Text variant="secondary" color="textSecondary">
        {hint}
      </Text>
    </Card>
  );
}

function ConnectionState(): ReactNode {
  const { isOnline, pullError, uploadProgress } = useSyncStatus();
  const { accessProblem, pullProgress } = useMemoizedQuery((store) => store.getMetadata());
  const { canEdit } = usePermissions();
  const { downloadHint, downloading, uploadHint, uploading } = syncStrings.progress;

  if (!isOnline) {
    const message = canEdit ? strings.offline.message : strings.offlineForViewer;
    return <InlineAlert icon={CloudOff} title={strings.offline.title} message={message} />;
  }
  if (accessProblem) {
    const text = describeProblem({ code: accessProblem });
    const message = accessProblem === 'plan_required' ? strings.planRequired : text.message;
    return <InlineAlert tone="warning" title={text.title} message={message} />;
  }
  return (
    <>
      {pullError !== null && (
        <InlineAlert
          tone="danger"
          title={strings.pullFailed}
          message={describeError(pullError).message}
        />
      )}
      {uploadProgress && (
        <TransferCard progress={uploadProgress} formatLabel={uploading} hint={uploadHint} />
      )}
      {pullProgress && (
        <TransferCard progress={pullProgress} formatLabel={downloading} hint={downloadHint} />
      )}
    </>
  );
}

export function SyncOverview(): ReactNode {
  const lastPulledAt = useMemoizedQuery((store) => store.getMetadata().lastPulledAt);
  const subtitle = lastPulledAt
    ? strings.lastSynced(formatDateTime(lastPulledAt))
    : strings.neverSynced;
  return (
    <View style={styles.overview}>
      <ScreenTitle title={strings.title} subtitle={subtitle} />
      <ConnectionState />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingTop: spacing.xs },
});
