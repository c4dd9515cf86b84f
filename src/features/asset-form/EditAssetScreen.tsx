import { useAssetForm } from '@platemark/core/fields/useAssetForm';
import { useState, type ReactNode } from 'react';

import { ActiveAssetGate } from '@/components/asset-form/ActiveAssetGate';
import { AssetFields } from '@/components/asset-form/AssetFields';
import { DuplicateWarning } from '@/components/asset-form/DuplicateWarning';
import { TypeAndConditionFields } from '@/components/asset-form/TypeAndConditionFields';
import { useFieldFormContext } from '@/components/asset-form/useFieldFormContext';
import { PhotoSlots } from '@/components/photos/PhotoSlots';
import { usePhotoEditor } from '@/components/photos/usePhotoEditor';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { assetFormStrings } from '@/i18n/assetForm';
import { commonStrings } from '@/i18n/common';
import { saveAsset } from '@/store/commands/saveAsset';
import type { LocalAsset } from '@/store/localRecords';
import { ActionBar } from '@/ui/ActionBar';
import { ModalHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { goBack } from '@/ui/navigation';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { OutdatedAnalysisAlert } from './OutdatedAnalysisAlert';

const HEADER = <ModalHeader title={assetFormStrings.editTitle} />;

export function EditAssetScreen({ assetId }: { assetId: string }): ReactNode {
  return (
    <ActiveAssetGate assetId={assetId} header={HEADER}>
      {(asset) => <EditAssetForm asset={asset} />}
    </ActiveAssetGate>
  );
}

function EditAssetForm({ asset }: { asset: LocalAsset }): ReactNode {
  const store = useWorkspaceStore();
  const { haptics } = useDependencies();
  // A pull must not advance the base, or this edit would overwrite changes that the user never saw.
  const [base] = useState(asset);
  const [typeAndCondition, setTypeAndCondition] = useState({
    typeId: base.typeId,
    condition: base.condition,
  });
  const photoEditor = usePhotoEditor({ savedPhotos: base.photos });
  const context = useFieldFormContext(base, typeAndCondition.typeId);
  const form = useAssetForm({ ...context, hasPhoto: photoEditor.photos.length > 0 });
  const isDirty =
    form.isDirty ||
    photoEditor.hasChanges ||
    typeAndCondition.typeId !== base.typeId ||
    typeAndCondition.condition !== base.condition;
  const { discardSheet, allowExit } = useDiscardGuard(isDirty, {
    onDiscard: photoEditor.clearPhotos,
  });

  async function saveChanges(values: LocalAsset): Promise<void> {
    await photoEditor.commitPhotos((photos) =>
      saveAsset(store, { ...values, ...typeAndCondition, photos }, base),
    );
    haptics.playFeedback('save');
    allowExit();
    goBack();
  }
  const save = useAsyncAction(() => form.submitValues(saveChanges));

  return (
    <ScrollScreen
      header={HEADER}
      footer={
        <ActionBar
          primary={{ label: commonStrings.save, isLoading: save.isPending, onPress: save.run }}
        >
          <DuplicateWarning assetId={base.id} texts={form.texts} />
          <InlineAlert tone="danger" message={save.errorMessage ?? form.errorSummary} />
        </ActionBar>
      }
    >
      <PhotoSlots editor={photoEditor} isCompact />
      <OutdatedAnalysisAlert asset={base} photos={photoEditor.photos} />
      <AssetFields form={form}>
        <TypeAndConditionFields value={typeAndCondition} onChange={setTypeAndCondition} />
      </AssetFields>
      {discardSheet}
    </ScrollScreen>
  );
}
