import { formatNumber } from '@platemark/core/format/counts';
import type { TreeNode } from '@platemark/core/tree/nodes';
import { formatPath } from '@platemark/core/tree/paths';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { HighlightedText } from '@/components/HighlightedText';
import { SyncBadge } from '@/components/SyncBadge';
import { NODE_ICONS } from '@/components/tree/nodeIcons';
import { getPositionHref } from '@/components/tree/nodeRoutes';
import { useSyncState } from '@/hooks/useSyncStatus';
import { assetStrings } from '@/i18n/assets';
import { inventoryDetailStrings as strings } from '@/i18n/inventoryDetail';
import { syncStrings } from '@/i18n/sync';
import type { NodeRecord } from '@/store/commands/treeNodes';
import { ListItem } from '@/ui/ListItem';
import { useIsLargeText } from '@/ui/theme';

import { findNodeRecord, type Scope } from './scope';

interface NodeRowProps {
  scope: Scope;
  node: TreeNode;
  /** Undefined until the assets are loaded. */
  assetCount: number | undefined;
  searchTerms: readonly string[];
  isDisabled: boolean;
  onOpenMenu?(node: NodeRecord): void;
}

export function NodeRow({
  scope,
  node,
  assetCount,
  searchTerms,
  isDisabled,
  onOpenMenu,
}: NodeRowProps): ReactNode {
  const record = findNodeRecord(scope.tree, node.id);
  const syncState = useSyncState(node.id);
  const needsAttention = syncState === 'failed' || syncState === 'conflict';
  // Large text moves the count below the name, where a bare number is unclear.
  const formatAssetCount = useIsLargeText() ? assetStrings.count : formatNumber;
  const spokenParts = [
    node.name,
    strings[node.kind].name,
    assetCount !== undefined && assetStrings.count(assetCount),
    needsAttention && syncStrings.badge[syncState],
  ];
  return (
    <ListItem
      aria-label={spokenParts.filter(Boolean).join(', ')}
      icon={NODE_ICONS[node.kind]}
      title={<HighlightedText text={node.name} terms={searchTerms} />}
      titleAccessory={needsAttention && <SyncBadge syncState={syncState} />}
      subtitle={searchTerms.length > 0 && formatPath(node.ancestorNames)}
      value={assetCount === undefined ? undefined : formatAssetCount(assetCount)}
      hasChevron
      isDisabled={isDisabled}
      onPress={() => router.push(getPositionHref(scope.inventory.id, node.position))}
      onLongPress={record && onOpenMenu && (() => onOpenMenu(record))}
    />
  );
}
