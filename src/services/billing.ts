import type { PurchaseInput } from '@platemark/core/api/billing';

export interface StoreProduct {
  id: string;
  /** Formatted by the store, in the user's currency. */
  price: string;
}

export interface StorePurchase extends PurchaseInput {
  /** Tells the store that the product is delivered. Google Play calls it acknowledge or consume. */
  finishTransaction(): Promise<void>;
}

export type StorePurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' };

/** In-app purchases in the App Store or Google Play. Every method rejects when the store fails. */
export interface Billing {
  /** Omits the products that the store does not offer. */
  listProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Passes `workspaceId` to the store as `appAccountToken` or `obfuscatedAccountId`. */
  purchaseProduct(productId: string, workspaceId: string): Promise<StorePurchaseResult>;
  /** Resolves to the active subscriptions and the unfinished purchases, without a prompt. */
  restorePurchases(): Promise<StorePurchase[]>;
}
