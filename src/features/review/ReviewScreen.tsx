import { isUnfinishedAnalysis } from '@platemark/core/api/analyses';
import type { Analysis } from '@platemark/core/api/records';
import { useState, type ReactNode } from 'react';

import { ActiveAssetGate } from '@/components/asset-form/ActiveAssetGate';
import { LoadBoundary } from '@/components/LoadBoundary';
import { useOpenAnalysis } from '@/hooks/useAnalyses';
import { reviewStrings } from '@/i18n/review';
import type { LocalAsset } from '@/store/localRecords';
import { ModalHeader } from '@/ui/Header';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { AnalysisPending } from './AnalysisPending';
import { AnalysisRequest } from './AnalysisRequest';
import { ReviewForm } from './ReviewForm';

const HEADER = <ModalHeader title={reviewStrings.title} />;

interface ReviewScreenProps {
  assetId: string;
  /** Set while stepping through To review: the number of assets saved so far. */
  savedCount: number | undefined;
}

export function ReviewScreen({ assetId, savedCount }: ReviewScreenProps): ReactNode {
  return (
    <ActiveAssetGate key={assetId} assetId={assetId} header={HEADER}>
      {(asset) => <AnalysisStates asset={asset} savedCount={savedCount} />}
    </ActiveAssetGate>
  );
}

function AnalysisStates({
  asset,
  savedCount,
}: Pick<ReviewScreenProps, 'savedCount'> & { asset: LocalAsset }): ReactNode {
  const { analysis, ...loadState } = useOpenAnalysis(asset);
  // The form keeps its analysis, so that a change from another device does not discard typed text.
  const [formAnalysis, setFormAnalysis] = useState<Analysis>();
  if (analysis?.status === 'done' && !formAnalysis) setFormAnalysis(analysis);

  if (formAnalysis) {
    return <ReviewForm asset={asset} analysis={formAnalysis} savedCount={savedCount} />;
  }
  if (loadState.isLoading || loadState.error) {
    return (
      <ScrollScreen header={HEADER}>
        <LoadBoundary loadState={loadState}>{null}</LoadBoundary>
      </ScrollScreen>
    );
  }
  if (analysis && isUnfinishedAnalysis(analysis)) {
    return <AnalysisPending asset={asset} analysis={analysis} />;
  }
  return (
    <AnalysisRequest
      asset={asset}
      analysis={analysis}
      onEnterManually={() => setFormAnalysis(analysis)}
    />
  );
}
