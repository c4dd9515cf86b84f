import { addMonths } from 'date-fns/addMonths';

import type { Billing, StoreProduct, StorePurchase } from '@/services/billing';
import type { AppDependencies } from '@/services/dependencies';

export const PAYMENT_CHOICES = ['Pay', 'Leave pending', 'Fail'] as const;
export type PaymentChoice = (typeof PAYMENT_CHOICES)[number] | 'Cancel';

/** Stands in for the store's payment sheet. */
export type PaymentPrompt = (product: StoreProduct) => Promise<PaymentChoice>;

/** The development server's fake verifier accepts it as JSON. */
interface FakeReceipt {
  transactionId: string;
  productId: string;
  workspaceId: string;
  expiresAt?: string;
}

const PRODUCTS: StoreProduct[] = [
  { id: 'credits_50', price: '€4.99' },
  { id: 'credits_250', price: '€19.99' },
  { id: 'credits_1000', price: '€59.99' },
  { id: 'plan_pro_monthly', price: '€29.00' },
  { id: 'plan_business_monthly', price: '€99.00' },
];

/** A store that charges nothing. A pending purchase counts as paid from the next restore on. */
export function createFakeBilling(
  { openStorage, random }: Pick<AppDependencies, 'openStorage' | 'random'>,
  promptForPayment: PaymentPrompt,
): Billing {
  const storage = openStorage('fake-billing');

  function toPurchase(receipt: string): StorePurchase {
    const { transactionId, productId, expiresAt }: FakeReceipt = JSON.parse(receipt);
    return {
      store: 'app_store',
      productId,
      receipt,
      async finishTransaction() {
        if (!expiresAt) await storage.removeItem(transactionId);
      },
    };
  }

  return {
    listProducts: async (productIds) => PRODUCTS.filter(({ id }) => productIds.includes(id)),

    async purchaseProduct(productId, workspaceId) {
      const product = PRODUCTS.find(({ id }) => id === productId);
      const choice = product ? await promptForPayment(product) : 'Fail';
      if (choice === 'Fail') throw new Error(`the payment for productId ${productId} failed`);
      if (choice === 'Cancel') return { status: 'cancelled' };

      const transactionId = random.generateUuid();
      const expiresAt = productId.startsWith('plan_')
        ? addMonths(Date.now(), 1).toISOString()
        : undefined;
      const receipt = JSON.stringify({
        transactionId,
        productId,
        workspaceId,
        expiresAt,
      } satisfies FakeReceipt);
      await storage.setItem(transactionId, receipt);
      return choice === 'Pay'
        ? { status: 'purchased', purchase: toPurchase(receipt) }
        : { status: 'pending' };
    },

    async restorePurchases() {
      const receipts = Object.values(await storage.getMany(await storage.getAllKeys()));
      return receipts.filter((receipt) => receipt !== null).map(toPurchase);
    },
  };
}
