import type { Analysis } from '@platemark/core/api/records';
import { hasAnalyzablePhoto } from '@platemark/core/assets/photos';
import Camera from 'lucide-react-native/icons/camera';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { CreditsBadge, NoCreditsAlert } from '@/components/Credits';
import type { AssetFormProps } from '@/components/form-drafts/AssetFormGate';
import { useFormDraft, useOpenedForm } from '@/components/form-drafts/useFormDraft';
import { PhotoSlots } from '@/components/photos/PhotoSlots';
import { usePhotoEditor } from '@/components/photos/usePhotoEditor';
import { useAvailableCredits } from '@/hooks/useAnalyses';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { captureStrings } from '@/i18n/capture';
import { reviewStrings } from '@/i18n/review';
import { saveAsset } from '@/store/commands/saveAsset';
import { ActionBar } from '@/ui/ActionBar';
import { ModalHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { ScrollScreen } from '@/ui/ScrollScreen';

const strings = reviewStrings.request;

interface AnalysisRequestProps extends AssetFormProps {
  /** The last attempt, if it failed or had no credit. */
  analysis: Analysis | undefined;
  onEnterManually(): void;
}

/** Lets the user replace photos and spend a credit: to reanalyse, or after a failed attempt. */
export function AnalysisRequest({
  analysis,
  onEnterManually,
  ...props
}: AnalysisRequestProps): ReactNode {
  const store = useWorkspaceStore();
  const hasCredit = useAvailableCredits() > 0;
  const openedForm = useOpenedForm('retake', props);
  const { base, restoredDraft } = openedForm;
  const photoEditor = usePhotoEditor({
    savedPhotos: base.photos,
    draftPhotos: restoredDraft?.input.photos,
  });
  const { draftAlert, discardSheet, commitDraft } = useFormDraft(openedForm, {
    input: { photos: photoEditor.storedPhotos },
    isDirty: photoEditor.hasChanges,
  });

  const save = useAsyncAction(async (nextStep: 'analysis' | 'form') => {
    const requestAnalysis = nextStep === 'analysis';
    await photoEditor.commitPhotos((photos) =>
      commitDraft((localValues) =>
        saveAsset(store, { ...base, photos }, base, { requestAnalysis, localValues }),
      ),
    );
    if (!requestAnalysis) onEnterManually();
  });

  const needsRetake = analysis?.failureReason === 'no_text' && !photoEditor.hasChanges;
  const retakeButton = {
    label: strings.retake,
    icon: Camera,
    onPress: () => photoEditor.openCamera('nameplate'),
  };
  const analyzeButton = {
    label: captureStrings.analyze,
    icon: Sparkles,
    isLoading: save.isPending,
    onPress: () => save.run('analysis'),
  };
  const manualButton = {
    label: captureStrings.enterManually,
    isDisabled: photoEditor.photos.length === 0 && base.name === '',
    onPress: () => save.run('form'),
  };

  function getDisabledReason(): string | undefined {
    if (needsRetake) return undefined;
    if (!hasCredit) return captureStrings.noCredits.title;
    return hasAnalyzablePhoto(photoEditor.photos) ? undefined : captureStrings.needsPhoto;
  }

  return (
    <ScrollScreen
      header={<ModalHeader title={strings.title} accessory={<CreditsBadge />} />}
      footer={
        <ActionBar
          primary={needsRetake ? retakeButton : analyzeButton}
          secondary={analysis && manualButton}
          disabledReason={getDisabledReason()}
        >
          <InlineAlert tone="danger" message={save.errorMessage} />
        </ActionBar>
      }
    >
      {draftAlert}
      {analysis?.status === 'failed' && (
        <InlineAlert
          tone="warning"
          {...(analysis.failureReason === 'no_text' ? strings.unreadable : strings.failed)}
        />
      )}
      <NoCreditsAlert />
      <PhotoSlots editor={photoEditor} />
      {!analysis && <InlineAlert icon={Sparkles} {...strings.intro} />}
      {discardSheet}
    </ScrollScreen>
  );
}
