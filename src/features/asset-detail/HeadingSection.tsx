import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConditionBadge } from '@/components/ConditionBadge';
import { PhotoMosaic } from '@/components/photos/PhotoMosaic';
import { RecordSyncBadge } from '@/components/SyncBadge';
import { useRecord } from '@/hooks/useRecords';
import type { LocalAsset } from '@/store/localRecords';
import { ScreenTitle } from '@/ui/Header';
import { layoutStyles } from '@/ui/layout';
import { StatusBadge } from '@/ui/StatusBadge';
import { TagBadge } from '@/ui/TagBadge';

export function HeadingSection({ asset }: { asset: LocalAsset }): ReactNode {
  const assetType = useRecord('assetTypes', asset.typeId);
  return (
    <>
      <PhotoMosaic
        photos={asset.photos}
        onPressPhoto={(slot) => router.navigate(`/asset/${asset.id}/photo?slot=${slot}`)}
      />
      <View style={styles.spaced}>
        <ScreenTitle title={getAssetDisplayName(asset, assetType)} />
        <View style={[layoutStyles.wrappingRow, styles.spaced]}>
          <TagBadge tag={asset.tag} />
          <ConditionBadge condition={asset.condition} />
          {assetType && <StatusBadge label={assetType.name} />}
          <RecordSyncBadge recordId={asset.id} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: 6 },
});
