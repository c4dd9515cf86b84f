import type { Incident } from '@platemark/core/api/records';
import { useState, type ReactNode } from 'react';

import { AssetLink } from '../../components/AssetLink';
import { IncidentCard } from '../../components/incidents/IncidentCard';
import { useAsset } from '../../data/assets';
import { commonStrings } from '../../i18n/common';
import { Button } from '../../ui/Button';
import { ErrorAlert } from '../../ui/InlineAlert';
import { LoadingPlaceholder } from '../../ui/StateViews';
import { buildUrl, useUrlParameters } from '../../ui/useUrlParameters';
import styles from './IncidentList.module.css';

/** Each card requests its asset. */
const BATCH_SIZE = 18;

export function IncidentList({ incidents }: { incidents: Incident[] }): ReactNode {
  const [maxCardCount, setMaxCardCount] = useState(BATCH_SIZE);
  return (
    <>
      <div className={styles.grid}>
        {incidents.slice(0, maxCardCount).map((incident) => (
          <CardWithAsset key={incident.id} incident={incident} />
        ))}
      </div>
      {incidents.length > maxCardCount && (
        <Button onClick={() => setMaxCardCount(maxCardCount + BATCH_SIZE)}>
          {commonStrings.showMore}
        </Button>
      )}
    </>
  );
}

function CardWithAsset({ incident }: { incident: Incident }): ReactNode {
  const [parameters] = useUrlParameters();
  const { data: asset, error, isPending, refetch } = useAsset(incident.assetId);
  if (isPending) return <LoadingPlaceholder heights={[220]} />;
  if (asset?.deletedAt) return null;

  const assetLink = asset ? (
    <AssetLink
      asset={asset}
      to={buildUrl('/incidents', { ...parameters, assetId: asset.id })}
      isCurrent={asset.id === parameters.assetId}
    />
  ) : (
    <ErrorAlert error={error} onRetry={refetch} />
  );
  return <IncidentCard incident={incident} assetLink={assetLink} />;
}
