import { getAssetLabelContent, type LabelContent } from '@platemark/core/labels/labelContent';
import { LABEL_PRESETS } from '@platemark/core/labels/presets';
import { layOutPages } from '@platemark/core/labels/sheetLayout';

import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useLabelSharing } from '@/hooks/useLabelSharing';
import { useRecord } from '@/hooks/useRecords';
import { usePublicBaseUrl } from '@/hooks/useWorkspace';
import { labelStrings } from '@/i18n/labels';
import type { LocalAsset } from '@/store/localRecords';

interface AssetLabel {
  content: LabelContent;
  /** Shares the label as a PDF of its own size. */
  sharing: AsyncAction<[]>;
}

export function useAssetLabel(asset: LocalAsset): AssetLabel {
  const shareLabels = useLabelSharing();
  // The base URL arrives with the first page of the first pull, and so before any asset exists.
  const publicBaseUrl = usePublicBaseUrl() ?? '';
  const content = getAssetLabelContent(publicBaseUrl, asset, useRecord('assetTypes', asset.typeId));
  const sharing = useAsyncAction(() => {
    const preset = LABEL_PRESETS.roll62x29;
    const pages = layOutPages([content], { preset });
    return shareLabels({ title: `${labelStrings.label} ${asset.tag}`, pages, preset });
  });
  return { content, sharing };
}
