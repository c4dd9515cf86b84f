import type { ApiClient } from './client';
import type { Schemas } from './records';

export type BillingCatalog = Schemas['BillingCatalog'];
export type PlanOffer = Schemas['PlanOffer'];
export type PurchaseInput = Schemas['PurchaseInput'];
export type PurchaseStatus = Schemas['PurchaseStatus'];
export type CreditHistoryPage = Schemas['CreditHistoryPage'];
export type CreditTransaction = Schemas['CreditTransaction'];

export async function getBillingCatalog(client: ApiClient): Promise<BillingCatalog> {
  return (await client.get<BillingCatalog>('/billing')).data;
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
