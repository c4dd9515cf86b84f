import FolderInput from 'lucide-react-native/icons/folder-input';
import Gauge from 'lucide-react-native/icons/gauge';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentType } from 'react';

import type { AssetActionSheetProps } from '@/components/asset-actions/useAssetActionSheet';
import { DeleteAssetsSheet } from '@/components/asset-actions/DeleteAssetsSheet';
import { MoveAssetsSheet } from '@/components/asset-actions/MoveAssetsSheet';
import { SetConditionSheet } from '@/components/asset-actions/SetConditionSheet';
import { assetStrings } from '@/i18n/assets';
import { commonStrings } from '@/i18n/common';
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
export function listBulkActions({ openSheet }: BulkActionContext): BulkAction[] {
  return [
    { icon: FolderInput, label: assetStrings.move, onPress: () => openSheet(MoveAssetsSheet) },
    {
      icon: Gauge,
      label: assetStrings.condition,
      'aria-label': assetStrings.setCondition,
      onPress: () => openSheet(SetConditionSheet),
    },
    {
      icon: Trash,
      label: commonStrings.delete,
      isDanger: true,
      onPress: () => openSheet(DeleteAssetsSheet),
    },
  ];
}
