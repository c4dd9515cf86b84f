import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IncrementalList } from '@/components/IncrementalList';
import { useRecord } from '@/hooks/useRecords';
import { assetDetailStrings } from '@/i18n/assetDetail';
import type { LocalAsset } from '@/store/localRecords';
import { BackHeader, ScreenTitle } from '@/ui/Header';
import { GroupedRow } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { spacing } from '@/ui/theme';

import { AssetGate } from '../AssetGate';
import { HistoryRow } from './HistoryRow';
import { HistoryStatus } from './HistoryStatus';
import { useHistory } from './useHistory';

export function HistoryScreen({ assetId }: { assetId: string }): ReactNode {
  return (
    <AssetGate assetId={assetId}>
      {(asset) => <HistoryList key={asset.id} asset={asset} />}
    </AssetGate>
  );
}

function HistoryList({ asset }: { asset: LocalAsset }): ReactNode {
  const name = getAssetDisplayName(asset, useRecord('assetTypes', asset.typeId));
  const history = useHistory(asset);
  return (
    <Screen header={<BackHeader />}>
      <IncrementalList
        data={history.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === history.items.length - 1}>
            <HistoryRow item={item} />
          </GroupedRow>
        )}
        ListHeaderComponent={
          <View style={styles.heading}>
            <ScreenTitle title={assetDetailStrings.history.title} subtitle={name} />
            <HistoryStatus history={history} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingBottom: spacing.md },
});
