import { sortIncidents } from '@platemark/core/incidents/sortIncidents';
import { describeIncidentOrigin } from '@platemark/core/incidents/sources';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { IncidentBadges } from '@/components/IncidentBadges';
import { useRecords } from '@/hooks/useRecords';
import { incidentStrings as strings } from '@/i18n/incidents';
import type { LocalAsset } from '@/store/localRecords';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

export function IncidentsSection({ asset }: { asset: LocalAsset }): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const incidents = sortIncidents(
    useRecords('incidents', asset.inventoryId).filter(({ assetId }) => assetId === asset.id),
  );

  return (
    <>
      <SectionHeading title={strings.title} count={incidents.length} />
      {incidents.length === 0 && (
        <Text variant="secondary" color="textSecondary">
          {strings.none}
        </Text>
      )}
      <RowGroup>
        {incidents.slice(0, rowCount).map((incident) => (
          <ListItem
            key={incident.id}
            title={incident.description}
            subtitle={describeIncidentOrigin(incident)}
            badges={<IncidentBadges incident={incident} />}
            hasChevron
            onPress={() => router.navigate(`/incident/${incident.id}`)}
          />
        ))}
        {incidents.length > rowCount && (
          <ListItem title={strings.showMore} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
        )}
      </RowGroup>
    </>
  );
}
