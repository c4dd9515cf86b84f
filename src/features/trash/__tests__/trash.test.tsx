import { screen } from '@testing-library/react-native';

import {
  buildAsset,
  buildFolder,
  buildInventory,
  buildLocation,
  TIMESTAMP,
} from '@/testing/builders';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

const deletedAt = TIMESTAMP;
const depot = buildInventory({ id: 'depot', name: 'Depot', deletedAt });
const hall = buildFolder({ name: 'Hall', deletedAt });
const line = buildLocation({ name: 'Line 1', folderId: hall.id, deletedAt });
const motor = buildAsset({ name: 'Mixer motor', locationId: line.id, deletedAt });

function renderTrash(options = {}) {
  return renderApp({
    url: '/settings/deleted',
    routes: ['settings/deleted'],
    inventories: [buildInventory(), depot],
    folders: [hall],
    locations: [line],
    assets: [motor],
    ...options,
  });
}

it.each([
  ['assets', motor],
  ['folders', hall],
  ['inventories', depot],
])('restores one of the %s', async (collection, record) => {
  const { server } = await renderTrash();

  await pressButton(`Restore ${record.name}`);
  await advanceTime();

  expect(server.getRecord(collection, record.id).deletedAt).toBeNull();
});

it('lists a folder instead of the locations that were deleted with it', async () => {
  await renderTrash();

  expect(screen.getByText(/Folder with 1 asset/)).toBeOnTheScreen();
  expect(screen.queryByText('Line 1')).toBeNull();
});

it('restores the contents of a folder while offline', async () => {
  await renderTrash({ isOnline: false, inventories: [buildInventory()] });

  await pressButton('Restore Hall');

  expect(screen.getByRole('heading', { name: 'Nothing to restore' })).toBeOnTheScreen();
});

it('does not restore an inventory beyond the limit of the plan', async () => {
  const { server } = await renderTrash({ workspace: { inventoryLimit: 1 } });

  await pressButton('Restore Depot');

  expect(screen.getByRole('heading', { name: 'Inventory limit reached' })).toBeOnTheScreen();
  expect(server.listRequests(/restore/)).toEqual([]);
});

it('does not offer an editor a deleted inventory', async () => {
  await renderTrash({ role: 'editor' });

  expect(screen.getByRole('button', { name: 'Restore Hall' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore Depot' })).toBeNull();
});
