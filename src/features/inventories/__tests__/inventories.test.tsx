import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { getStorageName } from '@/store/workspaceStore';
import { buildAnalysis, buildAsset, buildInventory, INVENTORY_ID } from '@/testing/builders';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { chooseOption, fillField, pressButton } from '@/testing/userActions';

function renderInventories(options?) {
  return renderApp({
    routes: ['(tabs)/index', 'inventory/new', 'inventory/[id]/edit'],
    ...options,
  });
}

/** Starts before the first pull, and has `handler` answer it. */
async function renderFirstPull(handler) {
  const app = await renderInventories({ hasPulled: false, isOnline: false });
  const stopIntercepting = app.server.interceptRequests(/sync/, handler);
  await act(async () => app.dependencies.device.setIsOnline(true));
  return stopIntercepting;
}

describe('Inventories', () => {
  it('shows the label, asset count and sync state of an inventory', async () => {
    const inventories = [buildInventory({ clientLabel: 'Harbour Foods' })];

    await renderInventories({ inventories, assets: [buildAsset(), buildAsset()] });

    expect(screen.getByRole('button', { name: 'Plant A' })).toHaveTextContent(
      /Synced.*Harbour Foods · 2 assets/,
    );
  });

  it('opens an inventory', async () => {
    const app = await renderInventories();

    await pressButton('Plant A');

    expect(app.getPathname()).toBe(`/inventory/${INVENTORY_ID}`);
  });

  it('invites the owner of an empty workspace to create an inventory', async () => {
    await renderInventories({ inventories: [] });

    expect(screen.getByText('Create your first inventory.')).toBeOnTheScreen();
  });

  it('offers a viewer no new inventory', async () => {
    await renderInventories({ role: 'viewer' });

    expect(screen.getByText('Plant A')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New inventory' })).toBeNull();
  });

  it('counts only finished analyses as ready captures', async () => {
    const assets = [buildAsset(), buildAsset()];
    const analyses = [
      buildAnalysis({ assetId: assets[0].id }),
      buildAnalysis({ assetId: assets[1].id, status: 'queued' }),
    ];

    await renderInventories({ assets, analyses });

    expect(screen.getByText('1 capture is ready')).toBeOnTheScreen();
  });

  it('shows a placeholder during the first pull', async () => {
    await renderFirstPull(() => new Promise(() => {}));

    await advanceTime(200);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('does not present a workspace that was never downloaded as empty', async () => {
    await renderInventories({ hasPulled: false, isOnline: false });

    expect(screen.getByText(/Connect once to download/)).toBeOnTheScreen();
  });

  it('retries a failed first pull', async () => {
    const stopIntercepting = await renderFirstPull(() =>
      Promise.reject(new ProblemResponse(500, 'internal_error')),
    );
    stopIntercepting();

    await pressButton('Try again');

    expect(await screen.findByText('Plant A')).toBeOnTheScreen();
  });
});

describe('New inventory', () => {
  it('sends the entered values to the server', async () => {
    const { server } = await renderInventories({ url: '/inventory/new', inventories: [] });
    await fillField('Name', ' Dock 4 ');
    await chooseOption('Warehouse');

    await pressButton('Create inventory');

    expect(server.listRecords('inventories')).toMatchObject([
      { name: 'Dock 4', clientLabel: null, siteKind: 'warehouse' },
    ]);
  });

  it('lists an inventory created offline as waiting for upload', async () => {
    await renderInventories({ url: '/inventory/new', isOnline: false });
    await fillField('Name', 'Dock 4');

    await pressButton('Create inventory');

    expect(screen.getByRole('button', { name: 'Dock 4' })).toHaveTextContent(
      /1 to upload.*0 assets/,
    );
  });

  it.each([
    ['a blank name', '  ', 'Enter a name for the inventory.'],
    ['a name of 81 characters', 'x'.repeat(81), 'Use at most 80 characters.'],
  ])('refuses %s', async (_, name, expectedError) => {
    await renderInventories({ url: '/inventory/new' });
    await fillField('Name', name);

    await pressButton('Create inventory');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('keeps the entered values when the phone cannot store them', async () => {
    const { dependencies, session } = await renderInventories({ url: '/inventory/new' });
    jest
      .spyOn(dependencies.openStorage(getStorageName(session)), 'setMany')
      .mockRejectedValue(new Error('disk full'));
    await fillField('Name', 'Dock 4');

    await pressButton('Create inventory');

    expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dock 4');
  });

  it.each([
    ['Keep editing', '/inventory/new'],
    ['Discard', '/'],
  ])(
    'asks before closing an edited form, and "%s" ends on %s',
    async (answer, expectedPathname) => {
      const app = await renderInventories({ url: '/inventory/new' });
      await fillField('Name', 'Dock 4');
      await pressButton('Close');

      await pressButton(answer);

      expect(app.getPathname()).toBe(expectedPathname);
    },
  );
});

describe('Inventory limit', () => {
  it('offers the owner an upgrade instead of the form', async () => {
    await renderInventories({ workspace: { inventoryLimit: 1 } });

    await pressButton('New inventory');

    expect(screen.getByRole('button', { name: 'Upgrade plan' })).toBeOnTheScreen();
  });

  it('refers an editor to the owner', async () => {
    await renderInventories({ role: 'editor', workspace: { inventoryLimit: 1 } });

    await pressButton('New inventory');

    expect(screen.getByRole('alert')).toHaveTextContent(/Ask the workspace owner/);
  });

  it('counts an inventory that is not uploaded yet', async () => {
    await renderInventories({
      url: '/inventory/new',
      isOnline: false,
      workspace: { inventoryLimit: 2 },
    });
    await fillField('Name', 'Dock 4');
    await pressButton('Create inventory');

    await pressButton('New inventory');

    expect(screen.getByText('2 of 2 inventories used')).toBeOnTheScreen();
  });

  it('creates nothing from a form that a link opened', async () => {
    const { server } = await renderInventories({
      url: '/inventory/new',
      workspace: { inventoryLimit: 1 },
    });
    await fillField('Name', 'Dock 4');

    await pressButton('Create inventory');

    expect(screen.getByText('Inventory limit reached')).toBeOnTheScreen();
    expect(server.listRequests(/PUT/)).toEqual([]);
  });
});

describe('Edit inventory', () => {
  const url = `/inventory/${INVENTORY_ID}/edit`;

  it('keeps a change that a colleague made to another field meanwhile', async () => {
    const { server } = await renderInventories({ url });
    await act(async () =>
      server.updateRecord('inventories', INVENTORY_ID, { clientLabel: 'Harbour Foods' }),
    );
    await fillField('Name', 'Plant B');

    await pressButton('Save');

    expect(server.getRecord('inventories', INVENTORY_ID)).toMatchObject({
      name: 'Plant B',
      clientLabel: 'Harbour Foods',
    });
  });

  it('says when the inventory does not exist', async () => {
    await renderInventories({ url: `/inventory/${randomUUID()}/edit` });

    expect(screen.getByText('This inventory is not available')).toBeOnTheScreen();
  });
});
