import { hasAnalyzablePhoto } from '@platemark/core/assets/photos';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import type { SlotPhoto } from '@/components/photos/AssetPhoto';
import { useLoadState } from '@/hooks/useLoadState';
import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { assetFormStrings } from '@/i18n/assetForm';
import type { LocalAsset } from '@/store/localRecords';
import { findOutdatedAnalysis } from '@/store/queries/analyses';
import { InlineAlert } from '@/ui/InlineAlert';

const strings = assetFormStrings.outdatedAnalysis;

interface OutdatedAnalysisAlertProps {
  asset: LocalAsset;
  /** The photos that saving would give `asset`. */
  photos: readonly SlotPhoto[];
}

/** Renders nothing unless saving would discard an unreviewed analysis. */
export function OutdatedAnalysisAlert({ asset, photos }: OutdatedAnalysisAlertProps): ReactNode {
  useLoadState('analyses', asset.inventoryId);
  const analysis = useStoreQuery((store) => findOutdatedAnalysis(store, asset, photos));
  if (!analysis) return null;

  return (
    <InlineAlert
      tone="warning"
      icon={Sparkles}
      title={strings.title}
      message={hasAnalyzablePhoto(photos) ? strings.replaced : strings.discarded}
    />
  );
}
