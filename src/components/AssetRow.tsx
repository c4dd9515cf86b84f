import { CONDITION_LABELS } from '@platemark/core/assets/conditions';
import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import { formatNumber } from '@platemark/core/format/counts';
import { joinDetails } from '@platemark/core/format/details';
import { normalizeText } from '@platemark/core/search/normalizeText';
import { formatPath } from '@platemark/core/tree/paths';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useFullPathNames } from '@/hooks/useInventoryTree';
import { useRecord } from '@/hooks/useRecords';
import { useSyncState } from '@/hooks/useSyncStatus';
import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { assetStrings } from '@/i18n/assets';
import { commonStrings } from '@/i18n/common';
import { syncStrings } from '@/i18n/sync';
import type { LocalAsset } from '@/store/localRecords';
import { countUnresolvedIncidents } from '@/store/queries/incidents';
import { Checkbox } from '@/ui/Checkbox';
import { ListItem, type ListItemProps } from '@/ui/ListItem';
import { StatusBadge } from '@/ui/StatusBadge';
import { TagBadge } from '@/ui/TagBadge';

import { ConditionBadge } from './ConditionBadge';
import { HighlightedText } from './HighlightedText';
import { AssetThumbnail } from './photos/AssetThumbnail';
import { SyncBadge } from './SyncBadge';

interface AssetRowProps extends Partial<ListItemProps> {
  asset: LocalAsset;
  searchTerms?: readonly string[];
  /** Names the inventory too, in a list that spans several. */
  showsInventory?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
}

/** Returns brand and model, preceded by the serial number or barcode if a search matched it. */
function describeIdentity(asset: LocalAsset, searchTerms: readonly string[]): string {
  const hasMatch = (text: string | null): text is string =>
    text !== null && searchTerms.some((term) => normalizeText(text).includes(term));
  return joinDetails(
    hasMatch(asset.serialNumber) && assetStrings.serialNumber(asset.serialNumber),
    hasMatch(asset.barcode) && assetStrings.barcode(asset.barcode),
    [asset.brand, asset.model].filter(Boolean).join(' '),
  );
}

/** Opens Asset detail, unless `itemProps` replace `onPress` or another part of the row. */
export function AssetRow({
  asset,
  searchTerms = [],
  showsInventory = false,
  isChecked,
  ...itemProps
}: AssetRowProps): ReactNode {
  const name = getAssetDisplayName(asset, useRecord('assetTypes', asset.typeId));
  const [inventoryName = '', ...pathNames] = useFullPathNames(asset.inventoryId, asset);
  const syncState = useSyncState(asset.id);
  const incidentCount = useStoreQuery((store) => countUnresolvedIncidents(store, asset.id));

  const identity = describeIdentity(asset, searchTerms);
  const path = formatPath([...(showsInventory ? [inventoryName] : []), ...pathNames.slice(-1)]);
  const spokenParts = [
    name,
    identity,
    path,
    commonStrings.spokenTag(asset.tag),
    CONDITION_LABELS[asset.condition],
    incidentCount > 0 && assetStrings.openIncidents(incidentCount),
    syncState !== 'synced' && syncStrings.badge[syncState],
  ];

  return (
    <ListItem
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      leading={<AssetThumbnail asset={asset} />}
      title={<HighlightedText text={name} terms={searchTerms} />}
      subtitle={
        identity ? (
          <>
            <HighlightedText text={identity} terms={searchTerms} />
            {path && ` · ${path}`}
          </>
        ) : (
          path
        )
      }
      badges={
        <>
          <TagBadge tag={asset.tag}>
            <HighlightedText text={asset.tag} terms={searchTerms} isOnAccent />
          </TagBadge>
          <ConditionBadge condition={asset.condition} />
          {incidentCount > 0 && (
            <StatusBadge tone="danger" icon={TriangleAlert} label={formatNumber(incidentCount)} />
          )}
          {syncState !== 'synced' && <SyncBadge syncState={syncState} />}
        </>
      }
      isSelected={isChecked}
      trailing={isChecked !== undefined && <Checkbox isChecked={isChecked} />}
      onPress={() => router.navigate(`/asset/${asset.id}`)}
      {...itemProps}
    />
  );
}
