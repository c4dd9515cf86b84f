import { screen, userEvent } from '@testing-library/react-native';

import { getStorageName } from '@/store/workspaceStore';
import {
  buildAsset,
  buildAssetType,
  buildFolder,
  buildIncident,
  buildLocation,
  INVENTORY_ID,
} from '@/testing/builders';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { chooseOption, fillField, pressButton, toggleCheckbox } from '@/testing/userActions';

const pumpType = buildAssetType({ id: 'pump-type', name: 'Pump' });
const hall = buildFolder({ name: 'Hall' });
const yard = buildFolder({ name: 'Yard', sortIndex: 1 });
const line = buildLocation({ name: 'Line 1', folderId: hall.id });
const motor = buildAsset({ name: 'Mixer motor', folderId: hall.id, locationId: line.id });
const pump = buildAsset({
  name: 'Sump pump',
  typeId: pumpType.id,
  condition: 'poor',
  createdAt: '2026-04-01T08:00:00.000Z',
});

async function renderInventory({ query = '', ...options } = {}) {
  const app = await renderApp({
    url: `/inventory/${INVENTORY_ID}${query}`,
    routes: ['inventory/[id]/index'],
    assetTypes: [buildAssetType(), pumpType],
    folders: [hall, yard],
    locations: [line],
    assets: [motor, pump],
    ...options,
  });
  async function getUploaded(collection, id) {
    await advanceTime();
    return app.server.getRecord(collection, id);
  }
  return { ...app, getUploaded };
}

function listAssetNames() {
  return screen
    .queryAllByRole('button', { name: /, Tag / })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function openNodeAction(nodeName, actionName) {
  await userEvent.longPress(screen.getByRole('button', { name: new RegExp(`^${nodeName},`) }));
  await pressButton(actionName);
}

describe('browsing', () => {
  it('counts the assets below a folder', async () => {
    await renderInventory();

    expect(screen.getByRole('button', { name: 'Hall, Folder, 1 asset' })).toBeOnTheScreen();
  });

  it('lists only the assets of an opened folder', async () => {
    await renderInventory();

    await pressButton(/^Hall,/);

    expect(listAssetNames()).toEqual(['Mixer motor']);
  });

  it('opens a parent folder from the breadcrumb', async () => {
    await renderInventory({ query: `?locationId=${line.id}` });

    await userEvent.press(screen.getByRole('link', { name: 'Hall' }));

    expect(screen.getByRole('heading', { name: 'Hall' })).toBeOnTheScreen();
  });

  it('starts a capture in the open location', async () => {
    const { getSearchParams } = await renderInventory({ query: `?locationId=${line.id}` });

    await pressButton('Add asset here');

    expect(getSearchParams()).toEqual({
      inventoryId: INVENTORY_ID,
      folderId: hall.id,
      locationId: line.id,
    });
  });

  it('speaks the open incidents of a row', async () => {
    await renderInventory({ incidents: [buildIncident({ assetId: pump.id })] });

    expect(
      screen.getByRole('button', { name: /^Sump pump.*Poor, 1 open incident$/ }),
    ).toBeOnTheScreen();
  });

  it('mounts only the visible rows of a long list', async () => {
    await renderInventory({ assets: Array.from({ length: 600 }, () => buildAsset()) });

    expect(screen.getByRole('heading', { name: /Assets\s+600/ })).toBeOnTheScreen();
    expect(listAssetNames().length).toBeLessThan(50);
  });

  it('gives a viewer no control that changes anything', async () => {
    await renderInventory({ role: 'viewer' });

    expect(listAssetNames()).toHaveLength(2);
    expect(screen.queryByRole('button', { name: /^(Add|Select|More)/ })).toBeNull();
  });

  it.each([
    ['No assets here yet', { assets: [] }],
    ['This folder or location was deleted', { query: '?folderId=unknown' }],
    ['This inventory is not available', { url: '/inventory/unknown' }],
  ])('says "%s"', async (expectedTitle, options) => {
    await renderInventory(options);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('narrowing the list', () => {
  it('searches while offline', async () => {
    await renderInventory({ isOnline: false });

    await fillField('Search this inventory', 'MIXER');

    expect(listAssetNames()).toEqual(['Mixer motor']);
  });

  it.each([
    ['Type', 'Pump'],
    ['Condition', 'Poor'],
  ])('filters by %s', async (filterName, optionName) => {
    await renderInventory();

    await pressButton(filterName);
    await toggleCheckbox(optionName);
    await pressButton('Show 1 asset');

    expect(listAssetNames()).toEqual(['Sump pump']);
  });

  it('sorts by the chosen order', async () => {
    await renderInventory({
      assets: [
        motor,
        ...Array.from({ length: 60 }, () =>
          buildAsset({ name: 'Valve', createdAt: pump.createdAt }),
        ),
      ],
    });
    expect(listAssetNames()).not.toContain('Mixer motor');

    await pressButton('Sort by: Newest');
    await chooseOption('Name');

    expect(listAssetNames()).toContain('Mixer motor');
  });
});

describe('editing the tree', () => {
  async function startNewFolder(name) {
    await pressButton('Add folder or location');
    await pressButton(/^Add folder/);
    await fillField('Name', name);
  }

  it('adds a folder inside the open one', async () => {
    const { server } = await renderInventory({ query: `?folderId=${hall.id}` });

    await startNewFolder('Mezzanine');
    await pressButton('Add folder');
    await advanceTime();

    expect(server.listRecords('folders')).toContainEqual(
      expect.objectContaining({ name: 'Mezzanine', parentId: hall.id }),
    );
  });

  it('keeps a typed name when the phone cannot store it', async () => {
    const { dependencies, session } = await renderInventory();
    const storage = dependencies.openStorage(getStorageName(session));
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('disk full'));

    await startNewFolder('Mezzanine');
    await pressButton('Add folder');

    expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mezzanine');
  });

  it('asks before discarding a typed name', async () => {
    await renderInventory();
    await startNewFolder('Mezzanine');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mezzanine');
  });

  it('renames a folder', async () => {
    const { getUploaded } = await renderInventory();

    await openNodeAction('Yard', 'Rename folder');
    await fillField('Name', 'North yard');
    await pressButton('Save');

    expect(await getUploaded('folders', yard.id)).toMatchObject({ name: 'North yard' });
  });

  it('reorders folders', async () => {
    const { getUploaded } = await renderInventory();

    await pressButton('More actions');
    await pressButton('Reorder folders and locations');
    await pressButton('Move Yard up');
    await pressButton('Save order');

    expect(await getUploaded('folders', yard.id)).toMatchObject({ sortIndex: 0 });
    expect(await getUploaded('folders', hall.id)).toMatchObject({ sortIndex: 1 });
  });

  it('does not offer to move a folder into itself', async () => {
    await renderInventory({
      folders: [hall, yard, buildFolder({ name: 'Mezzanine', parentId: hall.id })],
    });

    await openNodeAction('Hall', 'Move folder');

    expect(screen.getByRole('radio', { name: 'Yard' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Hall|Mezzanine/ })).toBeNull();
  });

  it('keeps the assets of a deleted folder by default', async () => {
    const { getUploaded } = await renderInventory();

    await openNodeAction('Hall', 'Delete folder');
    await pressButton('Delete folder');

    expect(await getUploaded('assets', motor.id)).toMatchObject({
      folderId: null,
      locationId: null,
      deletedAt: null,
    });
  });

  it('deletes the assets of a folder when the user chooses so', async () => {
    await renderInventory({ isOnline: false });

    await openNodeAction('Hall', 'Delete folder');
    await chooseOption(/^Delete 1 asset too/);
    await pressButton('Delete folder');

    expect(listAssetNames()).toEqual(['Sump pump']);
  });

  it('returns assets to their locations when a folder deletion is undone', async () => {
    const { getUploaded } = await renderInventory();
    await openNodeAction('Hall', 'Delete folder');
    await pressButton('Delete folder');

    await pressButton('Undo');

    expect(await getUploaded('assets', motor.id)).toMatchObject({ locationId: line.id });
  });

  it('deletes the inventory after stating how many assets it holds', async () => {
    const { getUploaded } = await renderInventory();
    await pressButton('More actions');
    await pressButton('Delete inventory');
    expect(screen.getByText(/its 2 assets/)).toBeOnTheScreen();

    await pressButton('Delete inventory');

    expect((await getUploaded('inventories', INVENTORY_ID)).deletedAt).not.toBeNull();
  });

  it('does not let an editor delete the inventory', async () => {
    await renderInventory({ role: 'editor' });

    await pressButton('More actions');

    expect(screen.queryByRole('button', { name: 'Delete inventory' })).toBeNull();
  });
});

describe('selecting many assets', () => {
  async function selectAllAssets() {
    await pressButton('Select assets');
    await pressButton('Select all');
  }

  it('sets their condition', async () => {
    await renderInventory();
    await selectAllAssets();

    await pressButton('Set condition');
    await chooseOption('Fair');

    expect(screen.getAllByRole('button', { name: /, Fair/ })).toHaveLength(2);
  });

  it('returns each to its own position when a move is undone', async () => {
    const { getUploaded } = await renderInventory();
    await selectAllAssets();
    await pressButton('Move');
    await chooseOption('Yard');
    expect(screen.getByRole('button', { name: 'Yard, Folder, 2 assets' })).toBeOnTheScreen();

    await pressButton('Undo');

    expect(await getUploaded('assets', motor.id)).toMatchObject({ locationId: line.id });
    expect(await getUploaded('assets', pump.id)).toMatchObject({ folderId: null });
  });

  it('selects only what a search shows', async () => {
    await renderInventory();
    await fillField('Search this inventory', 'sump');
    await selectAllAssets();

    await pressButton('Delete');
    await pressButton('Delete asset');
    await pressButton('Clear search');

    expect(listAssetNames()).toEqual(['Mixer motor']);
  });
});
