import type { ApiClient } from './client';
import type { Schemas } from './records';

export type BillingCatalogue = Schemas['BillingCatalogue'];
export type PlanOffer = Schemas['PlanOffer'];
export type PurchaseInput = Schemas['PurchaseInput'];
export type PurchaseStatus = Schemas['PurchaseStatus'];
export type CreditHistoryPage = Schemas['CreditHistoryPage'];
export type CreditTransaction = Schemas['CreditTransaction'];

export async function getBillingCatalogue(client: ApiClient): Promise<BillingCatalogue> {
  return (await client.get<BillingCatalogue>('/billing')).data;
}

export async function redeemPurchase(
  client: ApiClient,
  { store, productId, receipt }: PurchaseInput,
): Promise<PurchaseStatus> {
  const body = { store, productId, receipt };
  return (await client.post<Schemas['PurchaseResult']>('/billing/purchases', body)).data.status;
}

export async function getCreditHistory(
  client: ApiClient,
  cursor?: string,
): Promise<CreditHistoryPage> {
  return (await client.get<CreditHistoryPage>('/credits/history', { params: { cursor } })).data;
}
