import type { Asset } from '@platemark/core/api/records';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { AssetFields } from '@/components/asset-form/AssetFields';
import { DuplicateWarning } from '@/components/asset-form/DuplicateWarning';
import { PhotoSlots } from '@/components/photos/PhotoSlots';
import { useAvailableCredits } from '@/hooks/useAnalyses';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { captureStrings as strings } from '@/i18n/capture';
import { commonStrings } from '@/i18n/common';
import { ActionBar } from '@/ui/ActionBar';
import { Button } from '@/ui/Button';
import { ModalHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';
import { useSnackbar } from '@/ui/useSnackbar';

import { RestoredDraftAlert } from './RestoredDraftAlert';
import { SettingsFields } from './SettingsFields';
import type { CaptureDraftEditor } from './useCaptureDraft';
import { useDraftForm } from './useDraftForm';

interface ManualEntryStepProps {
  draft: CaptureDraftEditor;
  onAnalyzeInstead(): void;
}

export function ManualEntryStep({ draft, onAnalyzeInstead }: ManualEntryStepProps): ReactNode {
  const { photoEditor } = draft;
  const showSnackbar = useSnackbar();
  const hasCredit = useAvailableCredits() > 0;
  const hasPhoto = photoEditor.photos.length > 0;
  const form = useDraftForm(draft);
  const { discardSheet, allowExit } = useDiscardGuard(hasPhoto || form.isDirty, {
    ...strings.discard,
    onDiscard: draft.discardDraft,
  });

  async function saveAndOpen(values: Asset): Promise<void> {
    const asset = await draft.saveDraft(values, { shouldAnalyze: false });
    allowExit();
    router.replace(`/asset/${asset.id}`);
  }

  async function saveAndContinue(values: Asset): Promise<void> {
    await draft.saveDraft(values, { shouldAnalyze: false });
    await draft.startNextDraft();
    showSnackbar({ message: strings.saved });
    if (hasPhoto) await photoEditor.openCamera('equipment');
  }

  const save = useAsyncAction(form.submitValues);
  const analyzeButton = hasCredit && !form.isDirty && (
    <Button
      label={strings.analyzeInstead}
      icon={Sparkles}
      variant="text"
      isCompact
      onPress={onAnalyzeInstead}
    />
  );

  return (
    <ScrollScreen
      header={<ModalHeader title={strings.title} accessory={analyzeButton} />}
      footer={
        <ActionBar
          primary={{
            label: commonStrings.save,
            isLoading: save.isPending,
            onPress: () => save.run(saveAndOpen),
          }}
          secondary={{
            label: strings.saveAndNext,
            isDisabled: !draft.hasInventory,
            onPress: () => save.run(saveAndContinue),
          }}
          disabledReason={draft.hasInventory ? undefined : strings.needsInventory}
        >
          <DuplicateWarning assetId={draft.asset.id} texts={form.texts} />
          <InlineAlert tone="danger" message={save.errorMessage ?? form.errorSummary} />
        </ActionBar>
      }
    >
      {draft.isRestored && <RestoredDraftAlert onDiscard={draft.discardDraft} />}
      <PhotoSlots editor={photoEditor} isCompact />
      <AssetFields form={form}>
        <SettingsFields draft={draft} />
      </AssetFields>
      {discardSheet}
    </ScrollScreen>
  );
}
