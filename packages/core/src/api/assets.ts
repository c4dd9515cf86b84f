import type { ApiClient } from './client';
import type { Asset, Schemas } from './records';
import type { operations } from './schema';

export type AssetFilter = NonNullable<operations['count_assets']['parameters']['query']>;
export type AssetListQuery = NonNullable<operations['list_assets']['parameters']['query']>;
export type AssetPage = Schemas['AssetPage'];

const MAX_PAGE_SIZE = 1_000;

export async function getAsset(client: ApiClient, assetId: string): Promise<Asset> {
  return (await client.get<Asset>(`/assets/${encodeURIComponent(assetId)}`)).data;
}

export async function getAssetPage(client: ApiClient, params: AssetListQuery): Promise<AssetPage> {
  return (await client.get<AssetPage>('/assets', { params })).data;
}

export async function listAllAssets(client: ApiClient, query: AssetListQuery): Promise<Asset[]> {
  const assets: Asset[] = [];
  let cursor: string | undefined;
  do {
    const page = await getAssetPage(client, { ...query, cursor, limit: MAX_PAGE_SIZE });
    assets.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return assets;
}

export async function countAssets(client: ApiClient, params: AssetFilter): Promise<number> {
  return (await client.get<Schemas['AssetCount']>('/assets/count', { params })).data.count;
}
