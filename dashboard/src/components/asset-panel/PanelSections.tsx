import { getAssetHistory, type HistoryEntry } from '@platemark/core/api/history';
import type { Asset } from '@platemark/core/api/records';
import { formatDateTime } from '@platemark/core/format/dates';
import { joinDetails } from '@platemark/core/format/details';
import { formatChange } from '@platemark/core/history/describeChanges';
import { describeAuthor, describeEntry } from '@platemark/core/history/describeEntry';
import { useQuery } from '@tanstack/react-query';
import { ChevronRight, ClipboardCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { apiClient } from '../../data/apiClient';
import { useIncidents } from '../../data/incidents';
import { useLastObservation } from '../../data/observations';
import { LIVE_QUERY_KEY } from '../../data/queryClient';
import { useWorkspace } from '../../data/workspace';
import { assetDetailStrings as strings } from '../../i18n/assets';
import { auditStrings } from '../../i18n/audits';
import { ErrorAlert } from '../../ui/InlineAlert';
import layout from '../../ui/layout.module.css';
import { LoadingPlaceholder } from '../../ui/StateViews';
import text from '../../ui/text.module.css';
import { IncidentCard } from '../incidents/IncidentCard';
import styles from './AssetPanel.module.css';

/** Renders nothing for an asset that no audit has observed. */
export function LastSeenSection({ asset }: { asset: Asset }): ReactNode {
  const { currentMember, getFormatContext } = useWorkspace();
  const { data: observation } = useLastObservation(asset.id);
  if (!observation) return null;

  const { auditId, nodePath, observedAt, observedBy, observerEmail } = observation;
  const nodeName = getFormatContext(asset.typeId).getRecordName(nodePath.at(-1) ?? '');
  const observer = describeAuthor(
    { userId: observedBy, userEmail: observerEmail },
    currentMember.userId ?? '',
  );
  return (
    <Link to={`/audits/${auditId}`} className={styles.lastSeen}>
      <ClipboardCheck />
      <div className={layout.fill}>
        <p className={text.label}>{auditStrings.lastSeen(formatDateTime(observedAt))}</p>
        <p className={text.caption}>{joinDetails(nodeName, observer)}</p>
      </div>
      <ChevronRight size={18} />
    </Link>
  );
}

export function IncidentsSection({ assetId }: { assetId: string }): ReactNode {
  const { data = [], error, isLoadingError, refetch } = useIncidents();
  const incidents = data.filter((incident) => incident.assetId === assetId);
  if (incidents.length === 0 && !isLoadingError) return null;
  return (
    <section className={styles.section}>
      <h3>{strings.incidents}</h3>
      {isLoadingError && <ErrorAlert error={error} onRetry={refetch} />}
      {incidents.map((incident) => (
        <IncidentCard key={incident.id} incident={incident} />
      ))}
    </section>
  );
}

export function HistorySection({ asset }: { asset: Asset }): ReactNode {
  const { data, error, isPending, isLoadingError, refetch } = useQuery({
    queryKey: [LIVE_QUERY_KEY, 'history', asset.id],
    queryFn: () => getAssetHistory(apiClient, asset.id),
  });
  return (
    <section className={styles.section}>
      <h3>{strings.history.title}</h3>
      {isPending && <LoadingPlaceholder heights={[38, 38]} />}
      {isLoadingError && <ErrorAlert error={error} onRetry={refetch} />}
      {data?.map((entry) => (
        <HistoryRow key={entry.id} entry={entry} typeId={asset.typeId} />
      ))}
    </section>
  );
}

function HistoryRow({ entry, typeId }: { entry: HistoryEntry; typeId: string }): ReactNode {
  const { currentMember, getFormatContext } = useWorkspace();
  const { title, changes } = describeEntry(entry, getFormatContext(typeId));
  return (
    <div>
      <p className={text.label}>{title}</p>
      {changes.map((change, index) => (
        <p key={index}>{formatChange(change)}</p>
      ))}
      <p className={text.caption}>
        {joinDetails(describeAuthor(entry, currentMember.userId ?? ''), formatDateTime(entry.at))}
      </p>
    </div>
  );
}
