import { duplicateAsset } from '@platemark/core/assets/newAsset';
import { hasAnalyzablePhoto } from '@platemark/core/assets/photos';
import { formatError } from '@platemark/core/errors/describeError';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Copy from 'lucide-react-native/icons/copy';
import Gauge from 'lucide-react-native/icons/gauge';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { DeleteAssetsSheet } from '@/components/asset-actions/DeleteAssetsSheet';
import { SetConditionSheet } from '@/components/asset-actions/SetConditionSheet';
import type { OpenAssetActionSheet } from '@/components/asset-actions/useAssetActionSheet';
import { useDependencies } from '@/hooks/useDependencies';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { assetDetailStrings as strings } from '@/i18n/assetDetail';
import { assetStrings } from '@/i18n/assets';
import { commonStrings } from '@/i18n/common';
import { incidentStrings } from '@/i18n/incidents';
import { generateAssetIdentity } from '@/store/assetIdentity';
import { saveAsset } from '@/store/commands/saveAsset';
import type { LocalAsset } from '@/store/localRecords';
import type { ButtonProps } from '@/ui/Button';
import type { MenuItem } from '@/ui/MenuSheet';
import { goBack } from '@/ui/navigation';
import { useSnackbar } from '@/ui/useSnackbar';

// Only owners and editors see these actions.

export function getFooterActions(asset: LocalAsset): {
  primary: ButtonProps;
  secondary: ButtonProps;
} {
  const analysisAction = hasAnalyzablePhoto(asset.photos)
    ? {
        icon: Sparkles,
        label: strings.reanalyze,
        onPress: () => router.navigate(`/asset/${asset.id}/review`),
      }
    : {
        icon: Camera,
        label: strings.addPhotos,
        onPress: () => router.navigate(`/asset/${asset.id}/edit`),
      };
  return {
    secondary: analysisAction,
    primary: {
      variant: 'outlined',
      icon: TriangleAlert,
      label: incidentStrings.report.title,
      onPress: () => router.navigate(`/asset/${asset.id}/report`),
    },
  };
}

export function useMenuItems(asset: LocalAsset, openSheet: OpenAssetActionSheet): MenuItem[] {
  const store = useWorkspaceStore();
  const { random } = useDependencies();
  const showSnackbar = useSnackbar();

  async function openNewCopy(): Promise<void> {
    try {
      const copy = await saveAsset(
        store,
        duplicateAsset(asset, generateAssetIdentity(store, random)),
        null,
      );
      router.push(`/asset/${copy.id}`);
      showSnackbar({
        message: strings.duplicated,
        action: { label: commonStrings.edit, onPress: () => router.push(`/asset/${copy.id}/edit`) },
      });
    } catch (error) {
      showSnackbar({ message: formatError(error) });
    }
  }

  return [
    { icon: Gauge, label: assetStrings.setCondition, onPress: () => openSheet(SetConditionSheet) },
    {
      icon: Copy,
      label: strings.duplicate,
      description: strings.duplicateEffect,
      onPress: openNewCopy,
    },
    {
      icon: Trash,
      label: strings.delete,
      isDanger: true,
      onPress: () => openSheet(DeleteAssetsSheet, goBack),
    },
  ];
}
