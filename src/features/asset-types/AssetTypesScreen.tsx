import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { ASSET_TYPE_ICONS } from '@/components/assetTypeIcons';
import { useAssetTypes } from '@/hooks/useAssetTypes';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { assetTypeStrings as strings } from '@/i18n/assetTypes';
import { ActionBar } from '@/ui/ActionBar';
import { BackHeader, ScreenTitle } from '@/ui/Header';
import { IconTile } from '@/ui/IconTile';
import { ListItem } from '@/ui/ListItem';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';

export function AssetTypesScreen(): ReactNode {
  const assetTypes = useAssetTypes();
  const isFirstPullComplete = useIsFirstPullComplete();
  return (
    <ScrollScreen
      header={<BackHeader />}
      footer={
        <ActionBar
          primary={{
            label: strings.newType,
            icon: Plus,
            onPress: () => router.navigate('/settings/asset-types/new'),
          }}
        />
      }
    >
      <ScreenTitle title={strings.title} subtitle={strings.subtitle} />
      {!isFirstPullComplete && assetTypes.length === 0 && <LoadingPlaceholder />}
      <RowGroup>
        {assetTypes.map(({ id, name, icon, fieldDefs }) => (
          <ListItem
            key={id}
            leading={<IconTile icon={ASSET_TYPE_ICONS[icon]} />}
            title={name}
            subtitle={strings.fieldCount(fieldDefs.length)}
            hasChevron
            onPress={() => router.navigate(`/settings/asset-types/${id}`)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
