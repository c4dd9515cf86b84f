import type { Condition } from '@platemark/core/api/records';
import { CONDITION_LABELS, CONDITION_OPTIONS, CONDITIONS } from '@platemark/core/assets/conditions';
import type { ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUpdateAssets } from '@/hooks/useUpdateAssets';
import { assetStrings } from '@/i18n/assets';
import { BottomSheet } from '@/ui/BottomSheet';
import { InlineAlert } from '@/ui/InlineAlert';
import { OptionGroup } from '@/ui/OptionGroup';

import type { AssetActionSheetProps } from './useAssetActionSheet';
import { useAssetSubject } from './useAssetSubject';

export function SetConditionSheet({ assets, onDone, onClose }: AssetActionSheetProps): ReactNode {
  const updateAssets = useUpdateAssets();
  const title = assetStrings.conditionTitle(useAssetSubject(assets));
  const commonCondition = CONDITIONS.find((condition) =>
    assets.every((asset) => asset.condition === condition),
  );

  const saving = useAsyncAction(async (condition: Condition) => {
    await updateAssets(
      assets,
      { condition },
      assetStrings.conditionSet(CONDITION_LABELS[condition]),
    );
    onClose();
    onDone?.();
  });

  return (
    <BottomSheet isOpen title={title} onClose={onClose}>
      <InlineAlert tone="danger" message={saving.errorMessage} />
      <OptionGroup
        label={title}
        options={CONDITION_OPTIONS}
        value={commonCondition ?? null}
        onChange={saving.run}
      />
    </BottomSheet>
  );
}
