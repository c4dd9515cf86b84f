import { joinDetails } from '@platemark/core/format/details';
import { SITE_KIND_LABELS } from '@platemark/core/inventories/siteKinds';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SITE_KIND_ICONS } from '@/components/siteKindIcons';
import { SyncSummaryBadge } from '@/components/SyncBadge';
import { inventoriesStrings } from '@/i18n/inventories';
import type { InventorySummary } from '@/store/queries/inventories';
import { IconTile } from '@/ui/IconTile';
import { ListItem } from '@/ui/ListItem';

export function InventoryRow({ summary }: { summary: InventorySummary }): ReactNode {
  const { id, name, clientLabel, siteKind } = summary.inventory;
  return (
    <ListItem
      leading={<IconTile icon={SITE_KIND_ICONS[siteKind]} />}
      title={name}
      titleAccessory={<SyncSummaryBadge summary={summary} />}
      subtitle={joinDetails(
        clientLabel || SITE_KIND_LABELS[siteKind],
        inventoriesStrings.assetCount(summary.assetCount),
      )}
      onPress={() => router.navigate(`/inventory/${id}`)}
    />
  );
}
