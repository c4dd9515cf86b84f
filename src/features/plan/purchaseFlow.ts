import { hasStatus } from '@platemark/core/api/apiError';
import { redeemPurchase } from '@platemark/core/api/billing';

import type { Billing, StorePurchase } from '@/services/billing';
import type { OpenWorkspace } from '@/sync/openWorkspace';

/** `undelivered` means that the server gave no verdict, so the purchase must be sent again. */
export type DeliveryOutcome = 'granted' | 'pending' | 'rejected' | 'undelivered';
export type PurchaseOutcome = DeliveryOutcome | 'cancelled' | 'failed';

/** Finishes `purchase` only after the server has stored it, so that the store keeps it until then. */
export async function deliverPurchase(
  { client, engine }: OpenWorkspace,
  purchase: StorePurchase,
): Promise<DeliveryOutcome> {
  try {
    const status = await redeemPurchase(client, purchase);
    if (status === 'pending') return 'pending';
    // After a failure the store lists the purchase again, and the next delivery finishes it.
    await purchase.finishTransaction().catch(() => undefined);
    await engine.pullChanges();
    return status === 'expired' ? 'rejected' : 'granted';
  } catch (error) {
    return hasStatus(error, 422) ? 'rejected' : 'undelivered';
  }
}

export async function purchaseProduct(
  workspace: OpenWorkspace,
  billing: Billing,
  productId: string,
): Promise<PurchaseOutcome> {
  try {
    const result = await billing.purchaseProduct(productId, workspace.session.workspaceId);
    return result.status === 'purchased'
      ? await deliverPurchase(workspace, result.purchase)
      : result.status;
  } catch {
    return 'failed';
  }
}
