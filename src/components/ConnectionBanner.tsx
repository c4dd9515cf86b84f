import { describeProblem } from '@platemark/core/errors/describeError';
import type { Tone } from '@platemark/core/format/tone';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useSyncStatus } from '@/hooks/useSyncStatus';
import { usePermissions } from '@/hooks/useWorkspace';
import { useMemoizedQuery } from '@/hooks/useWorkspaceStore';
import { syncStrings } from '@/i18n/sync';
import { getSubjectId } from '@/store/outbox/operation';
import { getSyncSummary } from '@/store/queries/syncState';
import type { WorkspaceStore } from '@/store/workspaceStore';
import { Icon, type IconComponent } from '@/ui/Icon';
import { layoutStyles } from '@/ui/layout';
import { FontScaleLimit, Text } from '@/ui/Text';
import { radii, sizes, spacing, TONE_COLORS, useColors } from '@/ui/theme';

/** A shorter upload ends before its progress could be read. */
const MIN_ANNOUNCED_UPLOAD_COUNT = 5;
const BANNER_HEIGHT = 36;

interface BannerContent {
  icon: IconComponent;
  tone: Tone;
  message: string;
}

function countRecordsNeedingAttention(store: WorkspaceStore): number {
  const { conflictCount, failedCount } = getSyncSummary(store);
  const refusedIds = [...store.discardedChanges.entries.values()]
    .filter(({ reason }) => reason === 'no_permission' || reason === 'label_taken')
    .map(({ operation }) => getSubjectId(operation));
  return conflictCount + failedCount + new Set(refusedIds).size;
}

function useBannerContent(): BannerContent | null {
  const { isOnline, uploadProgress } = useSyncStatus();
  const { canEdit } = usePermissions();
  const { accessProblem, pullProgress } = useMemoizedQuery((store) => store.getMetadata());
  const attentionCount = useMemoizedQuery(countRecordsNeedingAttention);
  const { banner, progress } = syncStrings;

  if (!isOnline) {
    const message = canEdit ? banner.offline : banner.offlineForViewer;
    return { icon: CloudOff, tone: 'info', message };
  }
  if (accessProblem) {
    const message = describeProblem({ code: accessProblem }).title;
    return { icon: TriangleAlert, tone: 'warning', message };
  }
  if (uploadProgress && uploadProgress.totalCount >= MIN_ANNOUNCED_UPLOAD_COUNT) {
    const message = progress.uploading(uploadProgress.completedCount, uploadProgress.totalCount);
    return { icon: CloudUpload, tone: 'info', message };
  }
  if (pullProgress) {
    const message = progress.downloading(pullProgress.completedCount, pullProgress.totalCount);
    return { icon: CloudDownload, tone: 'info', message };
  }
  return attentionCount > 0
    ? { icon: TriangleAlert, tone: 'warning', message: banner.needsAttention(attentionCount) }
    : null;
}

/**
 * One line under a screen's header while the device is offline, transferring much or waiting for the
 * user. It has its own gutters, and opens Sync status.
 */
export function ConnectionBanner(): ReactNode {
  const colors = useColors();
  const content = useBannerContent();
  if (!content) {
    return null;
  }

  const { foreground, background } = TONE_COLORS[content.tone];
  return (
    <Pressable
      role="button"
      aria-label={syncStrings.banner.openStatus(content.message)}
      hitSlop={(sizes.touchTarget - BANNER_HEIGHT) / 2}
      onPress={() => router.navigate('/sync')}
      style={({ pressed }) => [
        styles.banner,
        { backgroundColor: colors[pressed ? 'surfaceSelected' : background] },
      ]}
    >
      <Icon icon={content.icon} size={18} color={foreground} />
      <FontScaleLimit>
        <Text variant="caption" weight={600} color={foreground} style={layoutStyles.fill}>
          {content.message}
        </Text>
      </FontScaleLimit>
      <Icon icon={ChevronRight} size={16} color={foreground} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: BANNER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: sizes.gutter,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.alert,
  },
});
