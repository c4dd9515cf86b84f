import { drawEquipment } from '../../dev/demo/drawEquipment';
import { generateEmail } from '../../dev/server/signIn';
import { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { pressButton, signIn } from '../support/app';
import { takeAppScreenshots } from '../support/appScreenshots';
import { test } from '../support/fixtures';

test('long names', async ({ page, server }) => {
  const owner = await WorkspaceClient.signIn(server.apiUrl, {
    email: generateEmail('facilities.and.maintenance.coordination'),
    workspaceName: 'Northgate Facilities Management and Engineering Services',
  });
  const { id: inventoryId } = await owner.createInventory({
    name: 'Retrofit of bottling line 3 and the compressed air network',
    clientLabel: 'Harbour Foods and Beverages International Holdings',
  });
  const folder = await owner.createFolder({
    inventoryId,
    name: 'Hochdruckkesselspeisewasseraufbereitung, north wing',
  });
  const location = await owner.createLocation({
    inventoryId,
    folderId: folder.id,
    name: 'Mezzanine above the pasteuriser, behind the cable trays',
  });
  const asset = await owner.createAsset({
    inventoryId,
    locationId: location.id,
    name: 'Variable speed drive motor of the secondary cooling water circulation pump',
    brand: 'Veltrona Antriebstechnik International',
    model: 'M3BP 315SMB 4 IMB3/IM1001 IE4',
    serialNumber: '3G1F2147483647000918273645AB',
    condition: 'out_of_service',
  });
  await owner.setPhotos(asset, { equipment: await drawEquipment('motor', '#2f6f9f') });
  await owner.createIncident({
    assetId: asset.id,
    priority: 'high',
    description: 'The bearing at the drive end whines above half speed. '.repeat(6),
  });

  await signIn(page, owner);
  await page.getByText('1 asset').first().waitFor();
  await takeAppScreenshots(page, 'long-inventories');
  await pressButton(page, 'Settings');
  await takeAppScreenshots(page, 'long-settings');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Incidents' }).click();
  await takeAppScreenshots(page, 'long-incidents');

  await page.getByRole('tab', { name: 'Inventories' }).click();
  await pressButton(page, /^Retrofit/);
  await pressButton(page, /^Hochdruck/);
  await takeAppScreenshots(page, 'long-folder');
  await pressButton(page, /^Variable speed/);
  await takeAppScreenshots(page, 'long-asset');
  await pressButton(page, /^QR label/);
  await takeAppScreenshots(page, 'long-label');

  await page.goto(`/inventory/${inventoryId}/edit`);
  await page.getByRole('textbox', { name: 'Name' }).waitFor();
  await takeAppScreenshots(page, 'long-inventory-edit');
});
