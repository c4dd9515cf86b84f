import { useAssetForm } from '@platemark/core/fields/useAssetForm';
import { useState, type ReactNode } from 'react';

import { AssetFields } from '@/components/asset-form/AssetFields';
import { DuplicateWarning } from '@/components/asset-form/DuplicateWarning';
import { TypeAndConditionFields } from '@/components/asset-form/TypeAndConditionFields';
import { useFieldFormContext } from '@/components/asset-form/useFieldFormContext';
import { AssetFormGate, type AssetFormProps } from '@/components/form-drafts/AssetFormGate';
import { useFormDraft, useOpenedForm } from '@/components/form-drafts/useFormDraft';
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

import { OutdatedAnalysisAlert } from './OutdatedAnalysisAlert';

const HEADER = <ModalHeader title={assetFormStrings.editTitle} />;
const FORMS = ['edit'] as const;

export function EditAssetScreen({ assetId }: { assetId: string }): ReactNode {
  return (
    <AssetFormGate assetId={assetId} forms={FORMS} header={HEADER}>
      {(props) => <EditAssetForm {...props} />}
    </AssetFormGate>
  );
}

function EditAssetForm(props: AssetFormProps): ReactNode {
  const store = useWorkspaceStore();
  const { haptics } = useDependencies();
  const openedForm = useOpenedForm('edit', props);
  const { base } = openedForm;
  const restoredInput = openedForm.restoredDraft?.input;
  const { typeId, condition } = restoredInput ?? base;
  const [typeAndCondition, setTypeAndCondition] = useState({ typeId, condition });
  const photoEditor = usePhotoEditor({
    savedPhotos: base.photos,
    draftPhotos: restoredInput?.photos,
  });
  const context = useFieldFormContext(base, typeAndCondition.typeId, restoredInput);
  const form = useAssetForm(
    { ...context, hasPhoto: photoEditor.photos.length > 0 },
    { restoredTexts: restoredInput?.texts },
  );
  const { draftAlert, discardSheet, commitDraft, allowExit } = useFormDraft(openedForm, {
    input: {
      ...typeAndCondition,
      texts: form.texts,
      decimalSeparator: context.decimalSeparator,
      photos: photoEditor.storedPhotos,
    },
    isDirty:
      form.isDirty ||
      photoEditor.hasChanges ||
      typeAndCondition.typeId !== base.typeId ||
      typeAndCondition.condition !== base.condition,
  });

  async function saveChanges(values: LocalAsset): Promise<void> {
    await photoEditor.commitPhotos((photos) =>
      commitDraft((localValues) =>
        saveAsset(store, { ...values, ...typeAndCondition, photos }, base, { localValues }),
      ),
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
      {draftAlert}
      <PhotoSlots editor={photoEditor} isCompact />
      <OutdatedAnalysisAlert asset={base} photos={photoEditor.photos} />
      <AssetFields form={form}>
        <TypeAndConditionFields value={typeAndCondition} onChange={setTypeAndCondition} />
      </AssetFields>
      {discardSheet}
    </ScrollScreen>
  );
}
