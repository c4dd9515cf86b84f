import type { Asset } from '@platemark/core/api/records';
import { joinDetails } from '@platemark/core/format/details';
import { ListChecks, PanelRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { Navigate, useParams } from 'react-router';

import { AssetLink } from '../../components/AssetLink';
import { useAsset, useAssetList } from '../../data/assets';
import { useStatistics } from '../../data/statistics';
import { useWorkspace } from '../../data/workspace';
import { navigationStrings } from '../../i18n/navigation';
import { reviewStrings as strings } from '../../i18n/review';
import { ButtonLink } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { EmptyView, QueryBoundary } from '../../ui/StateViews';
import { buildUrl } from '../../ui/useUrlParameters';
import { AssetReview } from './AssetReview';
import styles from './Review.module.css';

const QUEUE_QUERY = { toReview: true, sort: 'createdAt', direction: 'asc' } as const;
const VISIBLE_QUEUE_LENGTH = 5;

function getReviewUrl(asset: Asset | undefined): string {
  return asset ? `/review/${asset.id}` : '/review';
}

/** The URL names the asset, so that a change to the queue never replaces the form in use. */
export function ReviewPage(): ReactNode {
  const { assetId } = useParams();
  const queueQuery = useAssetList(QUEUE_QUERY);
  if (assetId) return <CapturePage key={assetId} assetId={assetId} queue={queueQuery.data ?? []} />;

  return (
    <Page title={navigationStrings.toReview}>
      <QueryBoundary query={queueQuery} placeholderHeights={[480]}>
        {([firstAsset]) =>
          firstAsset ? (
            !queueQuery.isFetching && <Navigate to={getReviewUrl(firstAsset)} replace />
          ) : (
            <EmptyView icon={ListChecks} {...strings.empty}>
              <ButtonLink to="/assets">{strings.empty.action}</ButtonLink>
            </EmptyView>
          )
        }
      </QueryBoundary>
    </Page>
  );
}

/** Returns the capture after `asset`, which may have left `queue`, or else the first other one. */
function findNextAsset(queue: Asset[], asset: Asset): Asset | undefined {
  const index = queue.findIndex(({ id }) => id === asset.id);
  const laterAsset =
    index >= 0
      ? queue[index + 1]
      : queue.find(({ createdAt }) => Date.parse(createdAt) >= Date.parse(asset.createdAt));
  return laterAsset ?? queue.find(({ id }) => id !== asset.id);
}

function CapturePage({ assetId, queue }: { assetId: string; queue: Asset[] }): ReactNode {
  const { getAssetName } = useWorkspace();
  const assetQuery = useAsset(assetId);
  const queueLength = Math.max(useStatistics().data?.toReviewCount ?? 0, queue.length);
  const index = queue.findIndex(({ id }) => id === assetId);
  const startIndex = Math.max(0, Math.min(index - 1, queue.length - VISIBLE_QUEUE_LENGTH));

  return (
    <Page
      title={navigationStrings.toReview}
      subtitle={joinDetails(
        index >= 0 && strings.position(index + 1, queueLength),
        assetQuery.data && getAssetName(assetQuery.data),
      )}
      actions={
        <ButtonLink
          icon={PanelRight}
          to={buildUrl('/assets', { inventoryId: assetQuery.data?.inventoryId, assetId })}
        >
          {strings.openAsset}
        </ButtonLink>
      }
    >
      {queue.length > 1 && (
        <nav aria-label={strings.queue} className={styles.queue}>
          {queue.slice(startIndex, startIndex + VISIBLE_QUEUE_LENGTH).map((asset) => (
            <AssetLink
              key={asset.id}
              asset={asset}
              to={getReviewUrl(asset)}
              isCurrent={asset.id === assetId}
            />
          ))}
        </nav>
      )}
      <QueryBoundary query={assetQuery} placeholderHeights={[480]}>
        {(asset) => <AssetReview asset={asset} nextAssetId={findNextAsset(queue, asset)?.id} />}
      </QueryBoundary>
    </Page>
  );
}
