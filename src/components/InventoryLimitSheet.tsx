import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useInventoryUsage } from '@/hooks/useInventoryUsage';
import { usePermissions } from '@/hooks/useWorkspace';
import { inventoriesStrings } from '@/i18n/inventories';
import { BottomSheet, type SheetProps } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { InlineAlert } from '@/ui/InlineAlert';

const strings = inventoriesStrings.limit;

export function InventoryLimitSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const { activeCount, limit } = useInventoryUsage();
  const { isOwner } = usePermissions();

  function openPlan(): void {
    onClose();
    router.navigate('/settings/plan');
  }

  return (
    <BottomSheet isOpen={isOpen} title={strings.title} onClose={onClose}>
      <InlineAlert
        tone="warning"
        title={strings.usage(activeCount, limit)}
        message={isOwner ? strings.ownerMessage : strings.memberMessage}
      />
      {isOwner && <Button label={strings.upgrade} onPress={openPlan} />}
      <Button label={strings.notNow} variant="outlined" onPress={onClose} />
    </BottomSheet>
  );
}
