import { useEffect } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { usePermissions } from '@/hooks/useWorkspace';
import { useOpenWorkspace } from '@/hooks/useWorkspaceStore';
import type { Billing } from '@/services/billing';
import type { OpenWorkspace } from '@/sync/openWorkspace';

import { deliverPurchase } from './purchaseFlow';

async function deliverNewPurchases(
  workspace: OpenWorkspace,
  billing: Billing,
  settledReceipts: Set<string>,
): Promise<void> {
  // An unavailable store is asked again on the next return to the foreground.
  const purchases = await billing.restorePurchases().catch(() => []);
  for (const purchase of purchases.filter(({ receipt }) => !settledReceipts.has(receipt))) {
    const outcome = await deliverPurchase(workspace, purchase);
    if (outcome === 'granted' || outcome === 'rejected') settledReceipts.add(purchase.receipt);
  }
}

/** Delivers renewals, approved payments and interrupted purchases without the owner's action. */
export function PurchaseRecovery(): null {
  const { appState, billing } = useDependencies();
  const workspace = useOpenWorkspace();
  const { isOwner } = usePermissions();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!billing || !isOwner || !isOnline) return;
    const settledReceipts = new Set<string>();
    const startDelivery = (): void => void deliverNewPurchases(workspace, billing, settledReceipts);
    startDelivery();
    return appState.subscribe((isForeground) => isForeground && startDelivery());
  }, [appState, billing, workspace, isOwner, isOnline]);

  return null;
}
