import { isUnfinishedAnalysis } from '@platemark/core/api/analyses';
import { useState, type ReactNode } from 'react';

import { AssetFormGate, type AssetFormProps } from '@/components/form-drafts/AssetFormGate';
import { LoadBoundary } from '@/components/LoadBoundary';
import { useOpenAnalysis } from '@/hooks/useAnalyses';
import { useStoreQuery, useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { reviewStrings } from '@/i18n/review';
import { getFormDraft } from '@/store/formDrafts';
import { ModalHeader } from '@/ui/Header';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { AnalysisPending } from './AnalysisPending';
import { AnalysisRequest } from './AnalysisRequest';
import { ReviewForm } from './ReviewForm';

const HEADER = <ModalHeader title={reviewStrings.title} />;
const FORMS = ['review', 'retake'] as const;

interface ReviewScreenProps {
  assetId: string;
  /** Set while stepping through To review: the number of assets saved so far. */
  savedCount: number | undefined;
}

export function ReviewScreen({ assetId, savedCount }: ReviewScreenProps): ReactNode {
  return (
    <AssetFormGate key={assetId} assetId={assetId} forms={FORMS} header={HEADER}>
      {(props) => <AnalysisStates {...props} savedCount={savedCount} />}
    </AssetFormGate>
  );
}

function AnalysisStates({
  savedCount,
  ...props
}: Pick<ReviewScreenProps, 'savedCount'> & AssetFormProps): ReactNode {
  const { asset } = props;
  const store = useWorkspaceStore();
  const { analysis, ...loadState } = useOpenAnalysis(asset);
  // An analysis that another device requests does not hide the photos that wait to be saved here.
  const hasRetakenPhotos = useStoreQuery(() => !!getFormDraft(store, 'retake', asset.id));
  // The form keeps its analysis, so that a change from another device does not discard typed text.
  const [formAnalysis, setFormAnalysis] = useState(
    () => getFormDraft(store, 'review', asset.id)?.input.analysis,
  );
  const isDone = analysis?.status === 'done';
  if (isDone && !formAnalysis && !hasRetakenPhotos) setFormAnalysis(analysis);

  if (formAnalysis) {
    return <ReviewForm {...props} analysis={formAnalysis} savedCount={savedCount} />;
  }
  if (loadState.isLoading || loadState.error) {
    return (
      <ScrollScreen header={HEADER}>
        <LoadBoundary loadState={loadState}>{null}</LoadBoundary>
      </ScrollScreen>
    );
  }
  const isUnfinished = analysis !== undefined && isUnfinishedAnalysis(analysis);
  if (isUnfinished && !hasRetakenPhotos) {
    return <AnalysisPending asset={asset} analysis={analysis} />;
  }
  return (
    <AnalysisRequest
      {...props}
      analysis={isUnfinished || isDone ? undefined : analysis}
      onEnterManually={() => setFormAnalysis(analysis)}
    />
  );
}
