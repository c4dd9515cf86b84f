import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IncidentBadges } from '@/components/IncidentBadges';
import { useAsset } from '@/hooks/useAssets';
import { useRecords } from '@/hooks/useRecords';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { incidentStrings as strings } from '@/i18n/incidents';
import type { LocalIncident } from '@/store/localRecords';
import { getIncidentPhoto } from '@/store/recordPhotos';
import { ActionBar } from '@/ui/ActionBar';
import { EmptyView } from '@/ui/EmptyView';
import { BackHeader } from '@/ui/Header';
import { layoutStyles } from '@/ui/layout';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Text } from '@/ui/Text';

import { IncidentAssetRow } from './IncidentAssetRow';
import { IncidentFields } from './IncidentFields';
import { IncidentPhoto } from './IncidentPhoto';
import { useStatusActions } from './useStatusActions';

export function IncidentDetailScreen({ incidentId }: { incidentId: string }): ReactNode {
  const incident = useRecords('incidents').find(({ id }) => id === incidentId);
  const isFirstPullComplete = useIsFirstPullComplete();
  if (incident) return <IncidentDetail incident={incident} />;
  return (
    <ScrollScreen header={<BackHeader title={strings.incident} />}>
      {isFirstPullComplete ? (
        <EmptyView icon={CircleOff} {...strings.missing} />
      ) : (
        <LoadingPlaceholder />
      )}
    </ScrollScreen>
  );
}

function IncidentDetail({ incident }: { incident: LocalIncident }): ReactNode {
  const { asset } = useAsset(incident.assetId);
  const { listActions, statusSheet } = useStatusActions();
  const [primary, secondary] = listActions(incident).reverse();
  const photo = getIncidentPhoto(incident);

  return (
    <ScrollScreen
      header={<BackHeader title={strings.incident} />}
      footer={primary && <ActionBar primary={primary} secondary={secondary} />}
    >
      {photo && <IncidentPhoto photo={photo} />}
      <View style={layoutStyles.wrappingRow}>
        <IncidentBadges incident={incident} />
      </View>
      <Text variant="heading" weight={500} selectable>
        {incident.description}
      </Text>
      <RowGroup>{asset && <IncidentAssetRow asset={asset} />}</RowGroup>
      <IncidentFields incident={incident} />
      {statusSheet}
    </ScrollScreen>
  );
}
