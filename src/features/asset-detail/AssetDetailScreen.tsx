import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

import { useAssetActionSheet } from '@/components/asset-actions/useAssetActionSheet';
import { useRecord } from '@/hooks/useRecords';
import { usePermissions } from '@/hooks/useWorkspace';
import { assetDetailStrings as strings } from '@/i18n/assetDetail';
import { commonStrings } from '@/i18n/common';
import type { LocalAsset } from '@/store/localRecords';
import { ActionBar } from '@/ui/ActionBar';
import { BackHeader } from '@/ui/Header';
import { MenuSheet } from '@/ui/MenuSheet';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { getFooterActions, useMenuItems } from './assetActions';
import { AssetGate } from './AssetGate';
import { DeletedAssetScreen } from './DeletedAssetScreen';
import { DETAIL_SECTIONS } from './detailSections';

export function AssetDetailScreen({ assetId }: { assetId: string }): ReactNode {
  return (
    <AssetGate assetId={assetId}>
      {(asset) =>
        asset.deletedAt ? (
          <DeletedAssetScreen asset={asset} />
        ) : (
          <ActiveAssetScreen key={asset.id} asset={asset} />
        )
      }
    </AssetGate>
  );
}

function ActiveAssetScreen({ asset }: { asset: LocalAsset }): ReactNode {
  const { canEdit } = usePermissions();
  const name = getAssetDisplayName(asset, useRecord('assetTypes', asset.typeId));
  const { sheet, openSheet } = useAssetActionSheet(asset.inventoryId, [asset]);
  const menuItems = useMenuItems(asset, openSheet);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const headerActions = [
    {
      icon: Pencil,
      label: strings.edit,
      onPress: () => router.navigate(`/asset/${asset.id}/edit`),
    },
    { icon: Ellipsis, label: commonStrings.moreActions, onPress: () => setIsMenuOpen(true) },
  ];
  return (
    <ScrollScreen
      header={<BackHeader actions={canEdit ? headerActions : []} />}
      footer={canEdit && <ActionBar {...getFooterActions(asset)} />}
    >
      {DETAIL_SECTIONS.map((Section, index) => (
        <Section key={index} asset={asset} />
      ))}
      <MenuSheet
        isOpen={isMenuOpen}
        title={name}
        items={menuItems}
        onClose={() => setIsMenuOpen(false)}
      />
      {sheet}
    </ScrollScreen>
  );
}
