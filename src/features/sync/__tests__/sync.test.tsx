import { act, screen, userEvent, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveAsset } from '@/store/commands/saveAsset';
import { saveRecord } from '@/store/commands/saveRecords';
import {
  buildAsset,
  buildInventory,
  buildLocalPhoto,
  buildLocation,
  INVENTORY_ID,
  TIMESTAMP,
} from '@/testing/builders';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { chooseOption, pressButton } from '@/testing/userActions';

const ROUTES = ['(tabs)/index', 'sync/index', 'sync/conflict/[id]', 'asset/[id]/conflict'];
const asset = buildAsset({ name: 'Screw compressor 2' });

async function renderOffline(options = {}) {
  const app = await renderApp({ url: '/sync', routes: ROUTES, isOnline: false, ...options });
  return {
    ...app,
    runCommand: (command) => act(() => command(app.getWorkspace().store)),
    async reconnect() {
      act(() => app.dependencies.device.setIsOnline(true));
      await advanceTime();
    },
  };
}

async function renderConflict(localChanges, serverChanges, options = {}) {
  const app = await renderOffline({ assets: [asset], ...options });
  await app.runCommand((store) => saveAsset(store, { ...asset, ...localChanges }, asset));
  app.server.updateRecord('assets', asset.id, serverChanges);
  await app.reconnect();
  return app;
}

describe('Sync status', () => {
  it('says that everything is synced', async () => {
    await renderApp({ url: '/sync', routes: ROUTES });

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  it('names the records that a restored database lacks', async () => {
    const app = await renderApp({ url: '/sync', routes: ROUTES });
    const restoreBackup = app.server.createBackup();
    app.server.setRecord('assets', asset);
    await advanceTime();
    restoreBackup();
    await act(() => app.getWorkspace().engine.pullChanges());

    await pressButton(/only on this phone/);

    expect(screen.getByText('Screw compressor 2')).toBeOnTheScreen();
  });

  it('describes a capture that waits while offline', async () => {
    const app = await renderOffline();

    await app.runCommand((store) =>
      saveAsset(store, buildAsset({ photos: [buildLocalPhoto()] }), null, {
        requestAnalysis: true,
      }),
    );

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByText('New · 1 photo · analysis queued')).toBeOnTheScreen();
  });

  it('names the destination of a move', async () => {
    const location = buildLocation({ name: 'Line 1' });
    const app = await renderOffline({ assets: [asset], locations: [location] });

    await app.runCommand((store) => saveAsset(store, { ...asset, locationId: location.id }, asset));

    expect(screen.getByText('Moved to Line 1')).toBeOnTheScreen();
  });

  it('shows the progress of an upload', async () => {
    const app = await renderOffline();
    for (const id of ['first', 'slow', 'last']) {
      await app.runCommand((store) => saveAsset(store, buildAsset({ id }), null));
    }
    app.server.interceptRequests(/^PUT \/assets\/slow/, () => new Promise(() => {}));

    await app.reconnect();

    expect(screen.getByRole('progressbar', { name: 'Uploading 2 of 3' })).toBeOnTheScreen();
  });

  it('sends a failed item on Retry', async () => {
    const app = await renderOffline();
    const stopFailing = app.server.interceptRequests(/^PUT/, () => {
      throw new ProblemResponse(500, 'internal_error');
    });
    await app.runCommand((store) => saveAsset(store, asset, null));
    await app.reconnect();
    await advanceTime(755_000);
    stopFailing();

    await pressButton('Retry: Screw compressor 2');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('sends the captures of an inventory over the limit to another', async () => {
    const app = await renderOffline({ workspace: { inventoryLimit: 1 } });
    const inventory = buildInventory({ id: 'refused', name: 'Plant B' });
    await app.runCommand((store) => saveRecord(store, 'inventories', inventory, null));
    await app.runCommand((store) => saveAsset(store, { ...asset, inventoryId: 'refused' }, null));
    await app.reconnect();

    await pressButton(/Plant B/);
    await pressButton('Send to another inventory');
    await pressButton('Plant A');
    await advanceTime();

    expect(app.server.listRecords('assets')).toMatchObject([{ inventoryId: INVENTORY_ID }]);
  });
});

describe('a change without permission', () => {
  async function renderDiscardedChange() {
    const app = await renderOffline({ role: 'editor', assets: [asset] });
    await app.runCommand((store) => saveAsset(store, { ...asset, serialNumber: '1635201' }, asset));
    app.server.currentMember = { ...app.server.currentMember, role: 'viewer' };
    await app.reconnect();
  }

  it('is announced', async () => {
    await renderDiscardedChange();

    expect(screen.getByText('No permission. Your change was not saved.')).toBeOnTheScreen();
  });

  it('shows the values that were not saved', async () => {
    await renderDiscardedChange();

    await pressButton(/Screw compressor 2/);

    expect(await screen.findByText('1635201')).toBeOnTheScreen();
  });

  it('leaves the list when the user confirms dismissing it', async () => {
    await renderDiscardedChange();
    await pressButton('Dismiss all');
    const sheet = await screen.findByLabelText('Dismiss this change?');

    await userEvent.press(within(sheet).getByRole('button', { name: 'Dismiss' }));

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('the field picker', () => {
  it('opens on a conflict and requires a choice for a field that both sides changed', async () => {
    await renderConflict({ condition: 'fair' }, { condition: 'out_of_service' });

    expect(await screen.findByRole('button', { name: 'Save these values' })).toBeDisabled();
  });

  it('waits until the user has left a capture', async () => {
    const app = await renderConflict({ name: 'Mine' }, { name: 'Theirs' }, { url: '/capture' });
    const pathnameDuringCapture = app.getPathname();

    act(() => router.back());
    await advanceTime();

    expect(pathnameDuringCapture).toBe('/capture');
    expect(app.getPathname()).toBe(`/asset/${asset.id}/conflict`);
  });

  it('uploads the chosen and the preselected values', async () => {
    const { server } = await renderConflict(
      { condition: 'fair', serialNumber: '1635201' },
      { condition: 'out_of_service', brand: 'Mycom' },
    );

    await chooseOption(/Out of service/);
    await pressButton('Save these values');
    await advanceTime();

    expect(server.getRecord('assets', asset.id)).toMatchObject({
      condition: 'out_of_service',
      serialNumber: '1635201',
      brand: 'Mycom',
    });
  });

  it('lets the user overrule a preselected value', async () => {
    const { server } = await renderConflict({ condition: 'fair' }, { brand: 'Mycom' });

    await pressButton(/Brand · from the workspace/);
    await chooseOption(/This phone/);
    await pressButton('Save these values');
    await advanceTime();

    expect(server.getRecord('assets', asset.id).brand).toBeNull();
  });

  it('offers to restore an edited asset that was deleted', async () => {
    const { server } = await renderConflict({ name: 'Edited' }, { deletedAt: TIMESTAMP });

    await pressButton('Restore it');
    await advanceTime();

    expect(server.getRecord('assets', asset.id)).toMatchObject({ name: 'Edited', deletedAt: null });
  });

  it('leaves the conflict in Sync status when it is closed', async () => {
    await renderConflict({ name: 'Mine' }, { name: 'Theirs' });

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Choose: Mine' })).toBeOnTheScreen();
  });

  it('continues with the next conflict', async () => {
    const assets = [asset, buildAsset({ name: 'Hopper gearmotor' })];
    const app = await renderOffline({ assets });
    for (const base of assets) {
      await app.runCommand((store) => saveAsset(store, { ...base, condition: 'fair' }, base));
      app.server.updateRecord('assets', base.id, { brand: 'Mycom' });
    }
    await app.reconnect();

    await pressButton('Save these values');

    expect(await screen.findByText('Hopper gearmotor')).toBeOnTheScreen();
    expect(app.getPathname()).toBe(`/asset/${assets[1].id}/conflict`);
  });

  it('opens from Sync status for a location that both sides renamed', async () => {
    const location = buildLocation();
    const app = await renderOffline({ locations: [location] });
    await app.runCommand((store) =>
      saveRecord(store, 'locations', { ...location, name: 'Mine' }, location),
    );
    app.server.updateRecord('locations', location.id, { name: 'Theirs' });
    await app.reconnect();

    await pressButton('Choose: Mine');

    expect(await screen.findByRole('radio', { name: /Theirs/ })).toBeOnTheScreen();
  });
});

describe('the connection banner', () => {
  it('says that the device is offline, and opens Sync status', async () => {
    const app = await renderOffline({ url: '/' });

    await pressButton(/^Offline/);

    expect(app.getPathname()).toBe('/sync');
  });

  it('shows the progress of the first pull', async () => {
    const app = await renderOffline({ url: '/', hasPulled: false, assets: [asset] });
    app.server.pageSize = 3;
    app.server.interceptRequests(/sync/, ({ params }, forward) =>
      params.since ? new Promise(() => {}) : forward(),
    );

    await app.reconnect();

    expect(screen.getByText('Downloading 3 of 4')).toBeOnTheScreen();
  });
});
