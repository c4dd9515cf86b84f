import { joinDetails } from '@platemark/core/format/details';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { InventoryLimitSheet } from '@/components/InventoryLimitSheet';
import { useInventoryUsage } from '@/hooks/useInventoryUsage';
import { useInventorySummaries, usePermissions, useWorkspace } from '@/hooks/useWorkspace';
import { inventoriesStrings as strings } from '@/i18n/inventories';
import { TabHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

import { InventoryList } from './InventoryList';

export function InventoriesScreen(): ReactNode {
  const workspace = useWorkspace();
  const summaries = useInventorySummaries();
  const { canEdit } = usePermissions();
  const { isAtLimit } = useInventoryUsage();
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);
  const totalAssetCount = summaries.reduce((total, { assetCount }) => total + assetCount, 0);

  function startNewInventory(): void {
    if (isAtLimit) {
      setIsLimitSheetOpen(true);
    } else {
      router.navigate('/inventory/new');
    }
  }

  return (
    <Screen
      header={
        <TabHeader
          title={strings.title}
          subtitle={joinDetails(
            workspace?.name,
            summaries.length > 0 && strings.assetCount(totalAssetCount),
          )}
          actions={[
            { icon: RefreshCw, label: strings.syncStatus, onPress: () => router.navigate('/sync') },
            {
              icon: Settings,
              label: strings.settings,
              onPress: () => router.navigate('/settings'),
            },
          ]}
        />
      }
    >
      <ConnectionBanner />
      <InventoryList summaries={summaries} onCreate={canEdit ? startNewInventory : undefined} />
      <InventoryLimitSheet isOpen={isLimitSheetOpen} onClose={() => setIsLimitSheetOpen(false)} />
    </Screen>
  );
}
