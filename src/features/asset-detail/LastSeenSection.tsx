import { joinDetails } from '@platemark/core/format/details';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';

import { useLoadState } from '@/hooks/useLoadState';
import { useObservationTexts } from '@/hooks/useObservationTexts';
import { useMemoizedQuery } from '@/hooks/useWorkspaceStore';
import { auditStrings } from '@/i18n/audits';
import type { LocalAsset } from '@/store/localRecords';
import { getLastObservations } from '@/store/queries/audits';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';

/** Renders nothing for an asset that no audit has observed. */
export function LastSeenSection({ asset }: { asset: LocalAsset }): ReactNode {
  useLoadState('auditObservations', asset.inventoryId);
  const observation = useMemoizedQuery((store) =>
    getLastObservations(store, asset.inventoryId).get(asset.id),
  );
  const texts = useObservationTexts(observation);
  if (!observation || !texts) return null;

  return (
    <RowGroup>
      <ListItem
        icon={ClipboardCheck}
        title={auditStrings.lastSeen(texts.time)}
        subtitle={joinDetails(texts.nodeName, texts.observer)}
        hasChevron
        onPress={() => router.navigate(`/audit/${observation.auditId}`)}
      />
    </RowGroup>
  );
}
