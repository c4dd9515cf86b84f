import { hasAnalyzablePhoto } from '@platemark/core/assets/photos';
import { joinDetails } from '@platemark/core/format/details';
import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { CreditsBadge, NoCreditsAlert } from '@/components/Credits';
import { PhotoSlots } from '@/components/photos/PhotoSlots';
import { useAvailableCredits } from '@/hooks/useAnalyses';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFullPathNames } from '@/hooks/useInventoryTree';
import { useRecord } from '@/hooks/useRecords';
import { captureStrings as strings } from '@/i18n/capture';
import { ActionBar } from '@/ui/ActionBar';
import { ModalHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';
import { useSnackbar } from '@/ui/useSnackbar';

import { RestoredDraftAlert } from './RestoredDraftAlert';
import { SettingsFields } from './SettingsFields';
import type { CaptureDraftEditor } from './useCaptureDraft';

interface PhotoStepProps {
  draft: CaptureDraftEditor;
  onEnterManually(): void;
}

function getDisabledReason(draft: CaptureDraftEditor, hasCredit: boolean): string | undefined {
  if (!draft.hasInventory) return strings.needsInventory;
  return hasCredit && !hasAnalyzablePhoto(draft.photoEditor.photos)
    ? strings.needsPhoto
    : undefined;
}

/** What "Save and next" will save, for the camera, where the form is out of sight. */
function useDraftSummary({ settings, savedCount }: CaptureDraftEditor): string {
  const assetType = useRecord('assetTypes', settings.typeId);
  const pathNames = useFullPathNames(settings.inventoryId, settings);
  return joinDetails(
    savedCount > 0 && strings.savedCount(savedCount),
    assetType?.name,
    pathNames.at(-1),
    useAvailableCredits() > 0 ? strings.creditPerAsset : strings.noCredits.title,
  );
}

export function PhotoStep({ draft, onEnterManually }: PhotoStepProps): ReactNode {
  const { photoEditor } = draft;
  const showSnackbar = useSnackbar();
  const hasCredit = useAvailableCredits() > 0;
  const hasPhoto = photoEditor.photos.length > 0;
  const summary = useDraftSummary(draft);
  const { discardSheet, allowExit } = useDiscardGuard(hasPhoto, {
    ...strings.discard,
    onDiscard: draft.discardDraft,
  });

  const save = useAsyncAction(async (nextStep: 'review' | 'camera') => {
    const asset = await draft.saveDraft(draft.asset, { shouldAnalyze: true });
    if (nextStep === 'review') {
      allowExit();
      router.replace(`/asset/${asset.id}/review`);
    } else {
      await draft.startNextDraft();
      if (!photoEditor.cameraSlot) showSnackbar({ message: strings.saved });
      await photoEditor.openCamera('equipment');
    }
  });

  const isLoading = save.isPending;
  const analyzeButton = {
    label: strings.analyze,
    icon: Sparkles,
    isLoading,
    onPress: () => save.run('review'),
  };
  const manualButton = { label: strings.enterManually, onPress: onEnterManually };
  const nextButton = {
    label: strings.saveAndNext,
    isDisabled: !hasPhoto || !draft.hasInventory,
    isLoading,
    onPress: () => save.run('camera'),
  };

  return (
    <ScrollScreen
      header={<ModalHeader title={strings.title} accessory={<CreditsBadge />} />}
      footer={
        <ActionBar
          primary={hasCredit ? analyzeButton : manualButton}
          secondary={hasCredit ? manualButton : nextButton}
          disabledReason={getDisabledReason(draft, hasCredit)}
        >
          <InlineAlert tone="danger" message={save.errorMessage} />
        </ActionBar>
      }
    >
      {draft.isRestored && <RestoredDraftAlert onDiscard={draft.discardDraft} />}
      <NoCreditsAlert />
      <PhotoSlots
        editor={photoEditor}
        cameraSaveAction={
          draft.hasInventory
            ? { button: nextButton, summary, errorMessage: save.errorMessage }
            : undefined
        }
      />
      <SettingsFields draft={draft} />
      {hasCredit && (
        <RowGroup>
          <ListItem
            icon={Layers}
            title={strings.saveAndNext}
            subtitle={strings.saveAndNextHint}
            hasChevron
            isDisabled={nextButton.isDisabled}
            onPress={nextButton.onPress}
          />
        </RowGroup>
      )}
      {discardSheet}
    </ScrollScreen>
  );
}
