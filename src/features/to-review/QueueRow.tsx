import type { Analysis } from '@platemark/core/api/records';
import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import { formatRelativeTime } from '@platemark/core/format/dates';
import { joinDetails } from '@platemark/core/format/details';
import { hasLowConfidence } from '@platemark/core/review/reviewFields';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssetRow } from '@/components/AssetRow';
import { useFullPathNames } from '@/hooks/useInventoryTree';
import { useRecord } from '@/hooks/useRecords';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { toReviewStrings } from '@/i18n/toReview';
import type { OpenAnalysis } from '@/store/queries/analyses';
import { IconButton } from '@/ui/IconButton';
import { StatusBadge, type StatusBadgeProps } from '@/ui/StatusBadge';

const strings = toReviewStrings.status;

function getStatusBadge(analysis: Analysis, isOnline: boolean): StatusBadgeProps {
  switch (analysis.status) {
    case 'done': {
      const flagged = analysis.proposals.filter(hasLowConfidence);
      return flagged.length > 0
        ? { label: strings.flagged(flagged.length), tone: 'warning', icon: TriangleAlert }
        : { label: strings.ready, tone: 'success', icon: Check };
    }
    case 'failed': {
      const label = analysis.failureReason === 'no_text' ? strings.unreadable : strings.failed;
      return { label, tone: 'danger', icon: CircleAlert };
    }
    case 'no_credit':
      return { label: strings.noCredit, tone: 'warning', icon: Sparkles };
    case 'running':
      return { label: strings.running, tone: 'info', icon: Sparkles };
    case 'queued':
      return isOnline
        ? { label: strings.queued, tone: 'info', icon: Clock }
        : { label: strings.offline, tone: 'info', icon: CloudOff };
  }
}

interface QueueRowProps {
  entry: OpenAnalysis;
  /** Undefined for a row that cannot be selected. */
  isChecked: boolean | undefined;
  onToggle(): void;
  onOpen(): void;
}

export function QueueRow({
  entry: { asset, analysis },
  isChecked,
  onToggle,
  onOpen,
}: QueueRowProps): ReactNode {
  const badge = getStatusBadge(analysis, useIsOnline());
  const proposedName = analysis.proposals.find(({ key }) => key === 'name')?.value ?? '';
  const name = getAssetDisplayName(
    { name: asset.name || proposedName, tag: asset.tag },
    useRecord('assetTypes', asset.typeId),
  );
  const subtitle = joinDetails(
    useFullPathNames(asset.inventoryId, asset).at(-1),
    formatRelativeTime(analysis.createdAt),
  );
  const isSelectable = isChecked !== undefined;

  return (
    <AssetRow
      asset={asset}
      aria-label={[name, subtitle, badge.label].join(', ')}
      title={name}
      subtitle={subtitle}
      badges={<StatusBadge {...badge} />}
      isChecked={isChecked}
      hasChevron={!isSelectable}
      iconAction={
        isSelectable && (
          <IconButton
            icon={ChevronRight}
            label={toReviewStrings.open(name)}
            color="textSecondary"
            onPress={onOpen}
            style={styles.openButton}
          />
        )
      }
      onPress={isSelectable ? onToggle : onOpen}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the icon with the chevrons of the other rows.
  openButton: { marginRight: -14 },
});
