import { router } from 'expo-router';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentType } from 'react';

import type { AssetActionSheetProps } from '@/components/asset-actions/useAssetActionSheet';
import { DeleteAssetsSheet } from '@/components/asset-actions/DeleteAssetsSheet';
import { MoveAssetsSheet } from '@/components/asset-actions/MoveAssetsSheet';
import { SetConditionSheet } from '@/components/asset-actions/SetConditionSheet';
import { SetPublicRecordSheet } from '@/components/asset-actions/SetPublicRecordSheet';
import { assetStrings } from '@/i18n/assets';
import { commonStrings } from '@/i18n/common';
import { labelStrings } from '@/i18n/labels';
import type { LocalAsset } from '@/store/localRecords';
import type { IconComponent } from '@/ui/Icon';

export interface BulkAction {
  icon: IconComponent;
  label: string;
  /** Replaces a `label` that another control on the screen has too. */
  'aria-label'?: string;
  isDanger?: boolean;
  onPress(): void;
}

export interface BulkActionContext {
  inventoryId: string;
  assets: readonly LocalAsset[];
  openSheet(Sheet: ComponentType<AssetActionSheetProps>): void;
}

/** Five actions fit a phone that is 320 wide. */
export function listBulkActions({
  inventoryId,
  assets,
  openSheet,
}: BulkActionContext): BulkAction[] {
  return [
    { icon: FolderInput, label: assetStrings.move, onPress: () => openSheet(MoveAssetsSheet) },
    {
      icon: Gauge,
      label: assetStrings.condition,
      'aria-label': assetStrings.setCondition,
      onPress: () => openSheet(SetConditionSheet),
    },
    {
      icon: QrCode,
      label: labelStrings.labels,
      'aria-label': labelStrings.printLabels,
      onPress: () =>
        router.navigate({
          pathname: '/labels',
          params: { inventoryId, assetIds: assets.map(({ id }) => id).join(',') },
        }),
    },
    {
      icon: Globe,
      label: labelStrings.publicRecord.shortTitle,
      'aria-label': labelStrings.publicRecord.title,
      onPress: () => openSheet(SetPublicRecordSheet),
    },
    {
      icon: Trash,
      label: commonStrings.delete,
      isDanger: true,
      onPress: () => openSheet(DeleteAssetsSheet),
    },
  ];
}
