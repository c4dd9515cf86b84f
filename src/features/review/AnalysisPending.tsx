import type { Analysis } from '@platemark/core/api/records';
import { getReviewPhoto } from '@platemark/core/review/reviewPhoto';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { CornerGuides } from '@/components/camera/CornerGuides';
import { AssetPhoto } from '@/components/photos/AssetPhoto';
import { useIsOnline, useSyncState } from '@/hooks/useSyncStatus';
import { captureStrings } from '@/i18n/capture';
import { reviewStrings } from '@/i18n/review';
import type { LocalAsset } from '@/store/localRecords';
import { ActionBar } from '@/ui/ActionBar';
import { EmptyView } from '@/ui/EmptyView';
import { ModalHeader } from '@/ui/Header';
import { layoutStyles } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TagBadge } from '@/ui/TagBadge';
import { Text } from '@/ui/Text';
import { createThemedStyles, radii, spacing, useColors } from '@/ui/theme';

const strings = reviewStrings.pending;

interface AnalysisPendingProps {
  asset: LocalAsset;
  analysis: Analysis;
}

/** Shown until the proposals arrive. Leaving it loses nothing. */
export function AnalysisPending({ asset, analysis }: AnalysisPendingProps): ReactNode {
  const styles = useStyles();
  const photo = getReviewPhoto(asset.photos, analysis.textLines);
  return (
    <ScrollScreen
      header={<ModalHeader title={strings.title} accessory={<TagBadge tag={asset.tag} />} />}
      footer={
        <ActionBar
          primary={{
            label: strings.nextAsset,
            icon: Camera,
            onPress: () => router.replace('/capture'),
          }}
          secondary={{ label: reviewStrings.later, onPress: goBack }}
        />
      }
    >
      {photo && (
        <View style={styles.photo}>
          <AssetPhoto photo={photo} />
          <CornerGuides color="accent" style={layoutStyles.fill} />
        </View>
      )}
      <PendingStatus asset={asset} analysis={analysis} />
    </ScrollScreen>
  );
}

function PendingStatus({ asset, analysis }: AnalysisPendingProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const syncState = useSyncState(asset.id);
  const isUnsent = analysis.version === 0;
  const manualAction = {
    label: captureStrings.enterManually,
    onPress: () => router.replace(`/asset/${asset.id}/edit`),
  };

  if (!isOnline) {
    return (
      <EmptyView
        icon={CloudOff}
        title={strings.offlineTitle}
        message={strings.offlineMessage}
        secondaryAction={manualAction}
      />
    );
  }
  if (isUnsent && (syncState === 'failed' || syncState === 'conflict')) {
    return (
      <EmptyView
        isError
        icon={TriangleAlert}
        title={strings.blockedTitle}
        message={strings.blockedMessage}
        secondaryAction={{ label: strings.openSync, onPress: () => router.push('/sync') }}
      />
    );
  }
  return (
    <View role="status" style={styles.status}>
      <View style={styles.statusTitle}>
        <ActivityIndicator aria-hidden color={colors.textPrimary} />
        <Text role="heading" variant="heading" style={layoutStyles.fill}>
          {isUnsent ? strings.uploading : strings.running}
        </Text>
      </View>
      <Text color="textSecondary">{strings.message}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: {
    aspectRatio: 1.6,
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSelected,
  },
  status: { gap: spacing.sm, paddingTop: spacing.md },
  statusTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
