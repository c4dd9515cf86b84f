import { CONDITION_LABELS } from '@platemark/core/assets/conditions';
import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import { formatNumber } from '@platemark/core/format/counts';
import { joinDetails } from '@platemark/core/format/details';
import { normalizeText } from '@platemark/core/search/normalizeText';
import { formatPath } from '@platemark/core/tree/paths';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFullPathNames } from '@/hooks/useInventoryTree';
import { useRecord } from '@/hooks/useRecords';
import { useSyncState } from '@/hooks/useSyncStatus';
import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { assetStrings } from '@/i18n/assets';
import { commonStrings } from '@/i18n/common';
import { syncStrings } from '@/i18n/sync';
import type { LocalAsset } from '@/store/localRecords';
import { getOpenAnalysis } from '@/store/queries/analyses';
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

/** Returns brand and model, after the serial number or barcode if only that explains a match. */
function describeIdentity(asset: LocalAsset, searchTerms: readonly string[]): string {
  const { brand, model, serialNumber, barcode } = asset;
  const hasMatch = (text: string | null, term: string): boolean =>
    normalizeText(text ?? '').includes(term);
  const hiddenTerms = searchTerms.filter(
    (term) => ![asset.name, brand, model, asset.tag].some((text) => hasMatch(text, term)),
  );
  const isNeeded = (text: string | null): text is string =>
    hiddenTerms.some((term) => hasMatch(text, term));
  return joinDetails(
    isNeeded(serialNumber) && assetStrings.serialNumber(serialNumber),
    isNeeded(barcode) && assetStrings.barcode(barcode),
    [brand, model].filter(Boolean).join(' '),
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
  const isToReview = useStoreQuery((store) => getOpenAnalysis(store, asset.id) !== undefined);

  const identity = describeIdentity(asset, searchTerms);
  const path = formatPath([...(showsInventory ? [inventoryName] : []), ...pathNames.slice(-1)]);
  const inlinePath = showsInventory ? '' : path;
  const spokenParts = [
    name,
    identity,
    path,
    commonStrings.spokenTag(asset.tag),
    CONDITION_LABELS[asset.condition],
    isToReview && assetStrings.toReview,
    incidentCount > 0 && assetStrings.openIncidents(incidentCount),
    syncState !== 'synced' && syncStrings.badge[syncState],
  ];

  return (
    <ListItem
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      leading={
        <View>
          <AssetThumbnail asset={asset} />
          {isChecked !== undefined && (
            <View style={styles.checkbox}>
              <Checkbox isChecked={isChecked} />
            </View>
          )}
        </View>
      }
      overline={showsInventory ? path : undefined}
      title={<HighlightedText text={name} terms={searchTerms} />}
      subtitle={
        identity ? (
          <>
            <HighlightedText text={identity} terms={searchTerms} />
            {inlinePath && ` · ${inlinePath}`}
          </>
        ) : (
          inlinePath
        )
      }
      badges={
        <>
          <TagBadge tag={asset.tag}>
            <HighlightedText text={asset.tag} terms={searchTerms} isOnAccent />
          </TagBadge>
          <ConditionBadge condition={asset.condition} />
          {isToReview && <StatusBadge icon={Sparkles} label={assetStrings.toReview} />}
          {incidentCount > 0 && (
            <StatusBadge tone="danger" icon={TriangleAlert} label={formatNumber(incidentCount)} />
          )}
          {syncState !== 'synced' && <SyncBadge syncState={syncState} />}
        </>
      }
      isSelected={isChecked}
      onPress={() => router.navigate(`/asset/${asset.id}`)}
      {...itemProps}
    />
  );
}

const styles = StyleSheet.create({
  // Over the thumbnail, so that starting a selection does not reflow the rows.
  checkbox: { position: 'absolute', top: -6, left: -6 },
});
