import { drawNameplate } from '../../dev/demo/drawNameplate';
import type { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { PUMP_NAMEPLATE } from '../support/capture';

/** Creates Plant A, with the location Line 1 in the folder Production hall. */
export async function createPlant(owner: WorkspaceClient) {
  const { id: inventoryId } = await owner.createInventory();
  const { id: folderId } = await owner.createFolder({ inventoryId, name: 'Production hall' });
  const { id: locationId } = await owner.createLocation({ inventoryId, folderId, name: 'Line 1' });
  return { inventoryId, folderId, locationId, listPath: `/assets?inventoryId=${inventoryId}` };
}

/** Creates a photographed asset with `values`, and queues its analysis. */
export async function createCapture(
  owner: WorkspaceClient,
  inventoryId: string,
  values: object = { name: '' },
  nameplate?: Buffer,
) {
  const asset = await owner.createAsset({ inventoryId });
  const photos = { nameplate: nameplate ?? (await drawNameplate(PUMP_NAMEPLATE)) };
  const capture = await owner.updateAsset(await owner.setPhotos(asset, photos), values);
  await owner.requestAnalysis(asset.id);
  return capture;
}

export async function reloadAsset(client: WorkspaceClient, { id }: { id: string }) {
  return (await client.http.get(`/assets/${id}`)).data;
}
