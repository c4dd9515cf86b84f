import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  buildAnalysis,
  buildAsset,
  buildFolder,
  buildLocation,
  buildPhoto,
  TIMESTAMP,
} from '@/testing/builders';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { chooseOption, fillField, pressButton } from '@/testing/userActions';

const HISTORY_ROUTE = /^GET \/assets\/.*\/history/;

const hall = buildFolder({ name: 'Hall' });
const line = buildLocation({ name: 'Line 1', folderId: hall.id });
const workshop = buildLocation({ name: 'Workshop' });
const motor = buildAsset({
  name: 'Mixer motor',
  brand: 'Hyundai',
  serialNumber: '2W057K40-006',
  folderId: hall.id,
  locationId: line.id,
  photos: [buildPhoto()],
});

async function renderAsset({ asset = motor, ...options } = {}) {
  const app = await renderApp({
    url: `/asset/${asset.id}`,
    routes: ['asset/[id]/index', 'asset/[id]/history'],
    folders: [hall],
    locations: [line, workshop],
    assets: [asset],
    ...options,
  });
  return {
    ...app,
    async getUploadedAsset() {
      await advanceTime();
      return app.server.getRecord('assets', asset.id);
    },
    async setIsOnline(isOnline) {
      act(() => app.dependencies.device.setIsOnline(isOnline));
      await advanceTime();
    },
  };
}

async function chooseMenuItem(name) {
  await pressButton('More actions');
  await pressButton(name);
}

describe('content', () => {
  it('shows the fields and the path of the location', async () => {
    await renderAsset();

    expect(screen.getByText('2W057K40-006')).toBeOnTheScreen();
    expect(screen.getByText('Plant A › Hall')).toBeOnTheScreen();
  });

  it('shows values that the current type has no field for', async () => {
    await renderAsset({ asset: buildAsset({ customFields: { refrigerant: 'R410A' } }) });

    expect(screen.getByRole('heading', { name: 'Kept from an earlier type' })).toBeOnTheScreen();
    expect(screen.getByText('R410A')).toBeOnTheScreen();
  });

  it('gives a viewer no control that changes anything', async () => {
    await renderAsset({ role: 'viewer', analyses: [buildAnalysis({ assetId: motor.id })] });

    expect(screen.getByRole('heading', { name: 'Mixer motor' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|More|Move|Reanalyse|Review/ })).toBeNull();
  });

  it('leads to Review when an analysis is ready', async () => {
    const { getPathname } = await renderAsset({ analyses: [buildAnalysis({ assetId: motor.id })] });

    await pressButton('Review now');

    expect(getPathname()).toBe(`/asset/${motor.id}/review`);
  });

  it('leads back to the field picker of an unresolved conflict', async () => {
    const { server, setIsOnline, getPathname } = await renderAsset({ isOnline: false });
    await chooseMenuItem('Set condition');
    await chooseOption('Fair');
    server.updateRecord('assets', motor.id, { condition: 'poor' });

    await setIsOnline(true);
    act(() => router.back());
    await pressButton('Choose');

    expect(getPathname()).toBe(`/asset/${motor.id}/conflict`);
  });

  it('offers photos instead of an analysis when there is none to read', async () => {
    await renderAsset({ asset: buildAsset() });

    expect(screen.getByRole('button', { name: 'Add photos' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reanalyse' })).toBeNull();
  });
});

describe('actions', () => {
  it('undoes a move', async () => {
    const { getUploadedAsset } = await renderAsset();
    await pressButton('Move');
    await chooseOption('Workshop');
    expect(await getUploadedAsset()).toMatchObject({ folderId: null, locationId: workshop.id });

    await pressButton('Undo');

    expect(await getUploadedAsset()).toMatchObject({ folderId: hall.id, locationId: line.id });
  });

  it('moves to a location that is created in the picker while offline', async () => {
    const { server, setIsOnline, getUploadedAsset } = await renderAsset({ isOnline: false });

    await pressButton('Move');
    await fillField('Search or add a location', 'Line 2');
    await pressButton(/^Add location “Line 2”/);
    await setIsOnline(true);

    const { locationId } = await getUploadedAsset();
    expect(server.getRecord('locations', locationId)).toMatchObject({
      name: 'Line 2',
      folderId: hall.id,
    });
  });

  it('opens a duplicate that has no serial number', async () => {
    const { server, getPathname } = await renderAsset();

    await chooseMenuItem(/^Duplicate/);
    await advanceTime();

    const copy = server.listRecords('assets').find(({ id }) => id !== motor.id);
    expect(copy).toMatchObject({ brand: 'Hyundai', serialNumber: null });
    expect(getPathname()).toBe(`/asset/${copy.id}`);
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const { getUploadedAsset } = await renderAsset();

    await chooseMenuItem('Delete asset');
    await pressButton('Cancel');

    expect(await getUploadedAsset()).toMatchObject({ deletedAt: null });
  });

  it('restores an asset that a link opened after its deletion', async () => {
    const { getUploadedAsset } = await renderAsset({ asset: buildAsset({ deletedAt: TIMESTAMP }) });

    await pressButton('Restore');

    expect(await getUploadedAsset()).toMatchObject({ deletedAt: null });
  });
});

describe('history', () => {
  const entry = {
    id: 'entry',
    userId: 'colleague',
    userEmail: 'colleague@example.com',
    action: 'updated',
    diff: { condition: { old: 'fair', new: 'good' } },
    at: TIMESTAMP,
  };
  const entryText = /Condition changed from Fair to Good\. colleague@example\.com · \d Mar 2026/;

  async function renderLoadedHistory() {
    const app = await renderAsset({ isOnline: false });
    app.server.interceptRequests(HISTORY_ROUTE, () => [entry]);
    await app.setIsOnline(true);
    return app;
  }

  it('says who changed what and when', async () => {
    await renderLoadedHistory();

    expect(screen.getByLabelText(entryText)).toBeOnTheScreen();
  });

  it('stays readable offline once it was loaded', async () => {
    const { setIsOnline } = await renderLoadedHistory();

    await setIsOnline(false);
    act(() => router.replace(`/asset/${motor.id}/history`));

    expect(await screen.findByLabelText(entryText)).toBeOnTheScreen();
  });

  it('lists a change that is not uploaded yet', async () => {
    await renderAsset({ isOnline: false });

    await pressButton('Move');
    await chooseOption('Workshop');

    expect(
      screen.getByLabelText(/from Line 1 to Workshop\. You.*Not uploaded yet/),
    ).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    const { server, setIsOnline } = await renderAsset({ isOnline: false });
    const answerRequest = jest
      .fn()
      .mockRejectedValueOnce(new ProblemResponse(503, 'service_unavailable'));
    server.interceptRequests(HISTORY_ROUTE, answerRequest.mockResolvedValue([entry]));
    await setIsOnline(true);

    await pressButton('Try again');

    expect(await screen.findByLabelText(entryText)).toBeOnTheScreen();
  });
});
