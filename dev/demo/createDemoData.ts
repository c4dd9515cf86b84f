import { randomInt } from 'node:crypto';

import type { Asset } from '@platemark/core/api/records';

import type { WorkspaceClient } from '../server/WorkspaceClient';
import { drawEquipment } from './drawEquipment';
import { drawNameplate } from './drawNameplate';
import { type Product, PRODUCTS, RATING_CAPTIONS } from './products';
import {
  DEMO_INCIDENTS,
  DEMO_SITES,
  type DemoAsset,
  type DemoSite,
  UNREVIEWED_PRODUCTS,
} from './sites';

type Position = Pick<Asset, 'inventoryId' | 'folderId' | 'locationId'>;

const DAY_MS = 24 * 60 * 60 * 1000;

function generateSerialNumber(): string {
  return `${randomInt(2000, 2600)}-${randomInt(100_000, 1_000_000)}`;
}

async function addPhotos(client: WorkspaceClient, asset: Asset, product: Product): Promise<Asset> {
  return client.setPhotos(asset, {
    equipment: await drawEquipment(product.shape, product.color),
    nameplate: await drawNameplate({
      brand: product.brand.toUpperCase(),
      product: product.description,
      model: product.model,
      serialNumber: asset.serialNumber ?? generateSerialNumber(),
      ratings: Object.entries(product.ratings).map(([key, value]) => [
        RATING_CAPTIONS[key] ?? key,
        value,
      ]),
      bandColor: product.color,
    }),
  });
}

async function createDemoAsset(
  client: WorkspaceClient,
  position: Position,
  [name, productKey, condition]: DemoAsset,
): Promise<void> {
  const product: Product = PRODUCTS[productKey];
  const { brand, model, description, purchaseCost, ratings } = product;
  const purchaseDate = `${randomInt(2016, 2025)}-0${randomInt(1, 10)}-${randomInt(10, 29)}`;
  const asset = await client.createAsset({
    ...position,
    name,
    brand,
    model,
    description,
    condition,
    typeId: client.getTypeId(product.typeName),
    serialNumber: generateSerialNumber(),
    customFields: { ...ratings, purchaseCost, purchaseDate },
    capturedAt: new Date(Date.now() - randomInt(70 * DAY_MS)).toISOString(),
    isPublic: product.typeName !== 'IT equipment',
  });
  await addPhotos(client, asset, product);
  const incident = DEMO_INCIDENTS[name];
  if (incident) await client.createIncident({ ...incident, assetId: asset.id });
}

async function createSite(client: WorkspaceClient, site: DemoSite): Promise<string> {
  const { id: inventoryId } = await client.createInventory(site.inventory);
  for (const [folderName, locations] of Object.entries(site.folders)) {
    const { id: folderId } = await client.createFolder({ inventoryId, name: folderName });
    for (const [name, assets] of Object.entries(locations)) {
      const { id: locationId } = await client.createLocation({ inventoryId, folderId, name });
      const position = { inventoryId, folderId, locationId };
      await Promise.all(assets.map((asset) => createDemoAsset(client, position, asset)));
    }
  }
  return inventoryId;
}

async function createUnreviewedCaptures(
  client: WorkspaceClient,
  inventoryId: string,
): Promise<void> {
  for (const productKey of UNREVIEWED_PRODUCTS) {
    const product = PRODUCTS[productKey];
    const asset = await client.createAsset({
      inventoryId,
      typeId: client.getTypeId(product.typeName),
    });
    // A capture has no name yet, which is valid only once it has a photo.
    await client.updateAsset(await addPhotos(client, asset, product), { name: '' });
    await client.requestAnalysis(asset.id);
  }
}

/** Fills the client's workspace, and returns the id of the first inventory. */
export async function createDemoData(client: WorkspaceClient): Promise<string> {
  const [firstInventoryId] = await Promise.all(DEMO_SITES.map((site) => createSite(client, site)));
  if (!firstInventoryId) throw new Error('DEMO_SITES is empty');
  await createUnreviewedCaptures(client, firstInventoryId);
  return firstInventoryId;
}
