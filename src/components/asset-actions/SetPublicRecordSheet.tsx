import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUpdateAssets } from '@/hooks/useUpdateAssets';
import { labelStrings } from '@/i18n/labels';
import { BottomSheet } from '@/ui/BottomSheet';
import { InlineAlert } from '@/ui/InlineAlert';
import { OptionRow } from '@/ui/OptionRow';
import { RowGroup } from '@/ui/RowGroup';

import type { AssetActionSheetProps } from './useAssetActionSheet';
import { useAssetSubject } from './useAssetSubject';

const strings = labelStrings.publicRecord;

const OPTIONS = [
  { isPublic: true, icon: Globe, title: strings.on, subtitle: strings.effect },
  { isPublic: false, icon: Lock, title: strings.off, subtitle: strings.offEffect },
];

export function SetPublicRecordSheet({
  assets,
  onDone,
  onClose,
}: AssetActionSheetProps): ReactNode {
  const updateAssets = useUpdateAssets();
  const title = strings.sheetTitle(useAssetSubject(assets));
  const saving = useAsyncAction(async (isPublic: boolean) => {
    await updateAssets(assets, { isPublic }, strings.state(isPublic));
    onClose();
    onDone?.();
  });

  return (
    <BottomSheet isOpen title={title} onClose={onClose}>
      <InlineAlert tone="danger" message={saving.errorMessage} />
      <RowGroup role="radiogroup" aria-label={title}>
        {OPTIONS.map(({ isPublic, ...rowProps }) => (
          <OptionRow
            key={rowProps.title}
            {...rowProps}
            maxLineCount={0}
            isSelected={assets.every((asset) => asset.isPublic === isPublic)}
            onPress={() => saving.run(isPublic)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
