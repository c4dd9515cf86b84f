import { randomInt } from 'node:crypto';

import type { Asset } from '@platemark/core/api/records';

import type { WorkspaceClient } from '../server/WorkspaceClient';
import { createDemoAudit } from './audits';
import { drawEquipment } from './drawEquipment';
import { drawNameplate } from './drawNameplate';
import { createDemoIncidents } from './incidents';
import { type Product, PRODUCTS, RATING_CAPTIONS } from './products';
import { DEMO_SITES, type DemoAsset, type DemoSite, UNREVIEWED_PRODUCTS } from './sites';
import { generatePastTimestamp } from './timestamps';

type Survey = Pick<Asset, 'inventoryId' | 'folderId' | 'locationId'> & { weeksAgo: number };

const equipmentPhotos = new Map<Product, Promise<Buffer>>();

/** Draws each product once, because drawing takes most of the time. */
function getEquipmentPhoto(product: Product): Promise<Buffer> {
  const photo = equipmentPhotos.get(product) ?? drawEquipment(product.shape, product.color);
  equipmentPhotos.set(product, photo);
  return photo;
}

function generateSerialNumber(): string {
  return `${randomInt(2000, 2600)}-${randomInt(100_000, 1_000_000)}`;
}

async function addPhotos(client: WorkspaceClient, asset: Asset, product: Product): Promise<Asset> {
  const equipment = await getEquipmentPhoto(product);
  if (product.lacksNameplate) return client.setPhotos(asset, { equipment });
  return client.setPhotos(asset, {
    equipment,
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
  { weeksAgo, ...position }: Survey,
  [name, productKey, condition]: DemoAsset,
): Promise<Asset> {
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
    serialNumber: product.lacksNameplate ? null : generateSerialNumber(),
    customFields: { ...ratings, purchaseCost, purchaseDate },
    capturedAt: generatePastTimestamp(weeksAgo * 7),
    isPublic: product.typeName !== 'IT equipment',
  });
  return addPhotos(client, asset, product);
}

async function createSite(client: WorkspaceClient, site: DemoSite): Promise<string> {
  const { id: inventoryId } = await client.createInventory(site.inventory);
  const createdAssets: Asset[] = [];
  for (const [folderName, locations] of Object.entries(site.folders)) {
    const { id: folderId } = await client.createFolder({ inventoryId, name: folderName });
    for (const { name, surveyedWeeksAgo, assets } of locations) {
      const { id: locationId } = await client.createLocation({ inventoryId, folderId, name });
      const survey = { inventoryId, folderId, locationId, weeksAgo: surveyedWeeksAgo };
      const creations = assets.map((asset) => createDemoAsset(client, survey, asset));
      createdAssets.push(...(await Promise.all(creations)));
    }
  }
  await createDemoIncidents(client, createdAssets);
  if (site.audit) await createDemoAudit(client, inventoryId, createdAssets, site.audit);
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
