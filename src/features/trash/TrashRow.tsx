import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import { formatRelativeTime } from '@platemark/core/format/dates';
import { joinDetails } from '@platemark/core/format/details';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';

import { AssetThumbnail } from '@/components/photos/AssetThumbnail';
import { SITE_KIND_ICONS } from '@/components/siteKindIcons';
import { NODE_ICONS } from '@/components/tree/nodeIcons';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { trashStrings as strings } from '@/i18n/trash';
import { countAssets } from '@/store/queries/inventories';
import { getRecord } from '@/store/queries/records';
import type { WorkspaceStore } from '@/store/workspaceStore';
import { Button } from '@/ui/Button';
import { IconTile } from '@/ui/IconTile';
import { ListItem } from '@/ui/ListItem';
import { sizes } from '@/ui/theme';

import type { TrashItem } from './trashItems';

interface TrashRowProps {
  item: TrashItem;
  onRestore(item: TrashItem, name: string): void;
}

interface RowContent {
  title: string;
  subtitle: string;
  leading: ReactNode;
}

function getRowContent(store: WorkspaceStore, item: TrashItem): RowContent {
  const { id, name } = item.record;
  if (item.collection === 'inventories') {
    return {
      title: name,
      subtitle: strings.withAssets(strings.kinds.inventories, countAssets(store, id)),
      leading: <IconTile icon={SITE_KIND_ICONS[item.record.siteKind]} />,
    };
  }
  const inventoryName = getRecord(store, 'inventories', item.record.inventoryId)?.name;
  if (item.collection === 'assets') {
    return {
      title: getAssetDisplayName(item.record, getRecord(store, 'assetTypes', item.record.typeId)),
      subtitle: joinDetails(item.record.tag, inventoryName),
      leading: <AssetThumbnail asset={item.record} size={sizes.touchTarget} />,
    };
  }
  if (item.collection === 'audits') {
    return {
      title: name,
      subtitle: joinDetails(strings.kinds.audits, inventoryName),
      leading: <IconTile icon={ClipboardList} />,
    };
  }
  const isFolder = item.collection === 'folders';
  const kind = strings.withAssets(strings.kinds[item.collection], isFolder ? item.assetCount : 0);
  return {
    title: name,
    subtitle: joinDetails(kind, inventoryName),
    leading: <IconTile icon={NODE_ICONS[isFolder ? 'folder' : 'location']} />,
  };
}

export function TrashRow({ item, onRestore }: TrashRowProps): ReactNode {
  const content = getRowContent(useWorkspaceStore(), item);
  const { deletedAt, updatedAt } = item.record;
  return (
    <ListItem
      {...content}
      overline={strings.deletedAt(formatRelativeTime(deletedAt ?? updatedAt))}
      action={
        <Button
          variant="outlined"
          isCompact
          label={strings.restore}
          aria-label={strings.restoreNamed(content.title)}
          onPress={() => onRestore(item, content.title)}
        />
      }
    />
  );
}
