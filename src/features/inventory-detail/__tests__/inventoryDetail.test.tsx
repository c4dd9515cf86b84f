import { screen, userEvent } from '@testing-library/react-native';

import { buildAsset, buildIncident, INVENTORY_ID } from '@/testing/builders';
import { chooseOption, fillField, pressButton, toggleCheckbox } from '@/testing/userActions';

import { hall, line, listAssetNames, motor, pump, renderInventory } from './renderInventory';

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
