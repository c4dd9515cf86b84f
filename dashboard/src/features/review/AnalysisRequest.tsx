import { createAnalysis } from '@platemark/core/api/analyses';
import type { Analysis, Asset, Photo } from '@platemark/core/api/records';
import { hasAnalyzablePhoto } from '@platemark/core/assets/photos';
import { Pencil, Sparkles } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { useAssetSave } from '../../components/asset-form/useAssetSave';
import { PhotoSlots, useIsUploadingPhoto } from '../../components/photos/PhotoSlots';
import { apiClient } from '../../data/apiClient';
import { generateUuid } from '../../data/identifiers';
import type { RecordEdit } from '../../data/saveRecord';
import { useWrite } from '../../data/useWrite';
import { useWorkspace } from '../../data/workspace';
import { assetFormStrings } from '../../i18n/assets';
import { reviewStrings as strings } from '../../i18n/review';
import { Button } from '../../ui/Button';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { ErrorAlert, InlineAlert } from '../../ui/InlineAlert';
import { SubmitButton } from '../../ui/SubmitButton';
import { PhotoStage } from './PhotoStage';
import { ReviewFrame } from './ReviewFrame';

/** Manual entry keeps the failed analysis, which saving a replaced photo may close. */
type NextStep = { name: 'analysis' } | { name: 'manualEntry'; failedAnalysis: Analysis };

interface AnalysisRequestProps {
  asset: Asset;
  failedAnalysis: Analysis | null;
  nextAssetId: string | undefined;
  onEnterManually(failedAnalysis: Analysis): void;
}

/** Offers to replace photos and spend a credit: to reanalyse, or after a failed analysis. */
export function AnalysisRequest({
  asset,
  failedAnalysis,
  nextAssetId,
  onEnterManually,
}: AnalysisRequestProps): ReactNode {
  const { credits } = useWorkspace().workspace;
  const isUploading = useIsUploadingPhoto();
  const [photoEdit, setPhotoEdit] = useState<RecordEdit<Asset>>();
  const [stepAfterSave, setStepAfterSave] = useState<NextStep>({ name: 'analysis' });
  const request = useWrite(() =>
    createAnalysis(apiClient, { id: generateUuid(), assetId: asset.id }),
  );
  const startStep = (step: NextStep): void =>
    step.name === 'analysis' ? request.mutate() : onEnterManually(step.failedAnalysis);
  const save = useAssetSave(() => {
    setPhotoEdit(undefined);
    startStep(stepAfterSave);
  });
  const { photos } = photoEdit?.local ?? asset;
  const isUnreadable = failedAnalysis?.failureReason === 'no_text';

  function changePhotos(updatePhotos: (photos: Photo[]) => Photo[]): void {
    setPhotoEdit(({ base, local } = { base: asset, local: asset }) => ({
      base,
      local: { ...local, photos: updatePhotos(local.photos) },
    }));
  }

  function savePhotosAndStart(step: NextStep): void {
    setStepAfterSave(step);
    if (photoEdit) save.saveEdit(photoEdit);
    else startStep(step);
  }

  function getDisabledReason(): string | undefined {
    if (isUploading) return assetFormStrings.uploading;
    if (credits < 1) return strings.noCredits;
    return hasAnalyzablePhoto(photos) ? undefined : strings.needsPhoto;
  }

  return (
    <ReviewFrame
      photo={<PhotoStage photos={photos} />}
      nextAssetId={nextAssetId}
      alert={<ErrorAlert error={save.error ?? request.error} />}
      submitButton={
        <SubmitButton
          label={strings.analyze}
          icon={Sparkles}
          isLoading={save.isPending || request.isPending}
          disabledReason={getDisabledReason()}
        />
      }
      onSubmit={() => savePhotosAndStart({ name: 'analysis' })}
    >
      {failedAnalysis ? (
        <InlineAlert
          tone="warning"
          {...(isUnreadable ? strings.request.unreadable : strings.request.failed)}
        />
      ) : (
        <InlineAlert {...strings.request.intro} />
      )}
      <PhotoSlots assetId={asset.id} photos={photos} onChange={changePhotos} />
      {failedAnalysis && (
        <Button
          icon={Pencil}
          disabled={isUploading || save.isPending}
          onClick={() => savePhotosAndStart({ name: 'manualEntry', failedAnalysis })}
        >
          {strings.enterManually}
        </Button>
      )}
      {photoEdit && <DiscardGuard />}
      {save.conflictDialog}
    </ReviewFrame>
  );
}
