import { getBlankLabelContent } from '@platemark/core/labels/labelContent';
import { buildLabelUrl } from '@platemark/core/labels/labelUrl';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { LabelCard } from '@/components/labels/LabelCard';
import { LoadBoundary } from '@/components/LoadBoundary';
import { useLoadState } from '@/hooks/useLoadState';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { usePublicBaseUrl } from '@/hooks/useWorkspace';
import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { labelStrings } from '@/i18n/labels';
import { findTokenTarget } from '@/store/queries/labels';
import { BackHeader } from '@/ui/Header';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { BlankLabelActions } from './BlankLabelActions';
import { PublicPageLink } from './PublicPageLink';

const QR_SIZE = 168;

/** Leads from a label's token to its asset, to the choices for a blank label or to the public page. */
export function LabelLinkScreen({ token }: { token: string }): ReactNode {
  const labelLoadState = useLoadState('labels');
  const assetLoadState = useLoadState('assets');
  const header = (
    <>
      <BackHeader title={labelStrings.label} />
      <ConnectionBanner />
    </>
  );
  return (
    <ScrollScreen header={header}>
      <LoadBoundary loadState={labelLoadState}>
        <LoadBoundary loadState={assetLoadState}>
          <TokenTargetView key={token} token={token} />
        </LoadBoundary>
      </LoadBoundary>
    </ScrollScreen>
  );
}

function TokenTargetView({ token }: { token: string }): ReactNode {
  const target = useStoreQuery((store) => findTokenTarget(store, token));
  const isFirstPullComplete = useIsFirstPullComplete();
  const publicBaseUrl = usePublicBaseUrl();

  if (target.kind === 'asset') return <Redirect href={`/asset/${target.asset.id}`} />;
  if (!isFirstPullComplete || !publicBaseUrl) return <LoadingPlaceholder />;
  if (target.kind === 'unknown')
    return <PublicPageLink url={buildLabelUrl(publicBaseUrl, token)} />;
  return (
    <>
      <LabelCard content={getBlankLabelContent(publicBaseUrl, token)} qrSize={QR_SIZE} />
      <BlankLabelActions token={token} />
    </>
  );
}
