import { isUnfinishedAnalysis } from '@platemark/core/api/analyses';
import type { Analysis, Asset } from '@platemark/core/api/records';
import { ScanText, SearchX } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { useOpenAnalysis } from '../../data/assets';
import { assetFormStrings } from '../../i18n/assets';
import { reviewStrings } from '../../i18n/review';
import { EmptyView, LoadingPlaceholder, QueryBoundary } from '../../ui/StateViews';
import { AnalysisRequest } from './AnalysisRequest';
import { PhotoStage } from './PhotoStage';
import { ReviewForm } from './ReviewForm';
import { ReviewFrame } from './ReviewFrame';

interface AssetReviewProps {
  asset: Asset;
  nextAssetId: string | undefined;
}

export function AssetReview({ asset, nextAssetId }: AssetReviewProps): ReactNode {
  const query = useOpenAnalysis(asset.id);
  // Once open, the form stays, so that a colleague's change cannot discard typed text.
  const [formAnalysis, setFormAnalysis] = useState<Analysis | null>(null);
  if (!formAnalysis && query.data?.status === 'done' && !asset.deletedAt)
    setFormAnalysis(query.data);

  if (formAnalysis)
    return <ReviewForm asset={asset} analysis={formAnalysis} nextAssetId={nextAssetId} />;
  if (asset.deletedAt) return <EmptyView icon={SearchX} {...assetFormStrings.missingAsset} />;
  return (
    <QueryBoundary query={query} placeholderHeights={[480]}>
      {(analysis) =>
        analysis && isUnfinishedAnalysis(analysis) ? (
          <ReviewFrame photo={<PhotoStage photos={asset.photos} />} nextAssetId={nextAssetId}>
            <EmptyView icon={ScanText} {...reviewStrings.pending} />
            <LoadingPlaceholder />
          </ReviewFrame>
        ) : (
          <AnalysisRequest
            asset={asset}
            failedAnalysis={analysis}
            nextAssetId={nextAssetId}
            onEnterManually={setFormAnalysis}
          />
        )
      }
    </QueryBoundary>
  );
}
