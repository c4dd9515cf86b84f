import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getCaptureDraft, updateCaptureDraft } from '@/store/captureDraft';
import { listRecords } from '@/store/queries/records';
import { openWorkspace } from '@/sync/openWorkspace';
import {
  ASSET_TYPE_ID,
  buildAssetType,
  buildFieldDefinition,
  buildLocalPhoto,
  buildLocation,
  INVENTORY_ID,
} from '@/testing/builders';
import { advanceTime } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

import { renderCapture, takePhoto } from './renderCapture';

describe('the draft', () => {
  it('survives a restart after each shot', async () => {
    const { dependencies, session } = await renderCapture();
    await takePhoto('equipment');

    const { store } = await openWorkspace(dependencies, session);

    expect(getCaptureDraft(store).photos).toMatchObject([{ slot: 'equipment' }]);
  });

  it('is offered on Inventories', async () => {
    const { getWorkspace } = await renderCapture({ url: '/', routes: ['(tabs)/index', 'capture'] });
    const settings = { inventoryId: INVENTORY_ID, typeId: ASSET_TYPE_ID, condition: 'good' };
    await act(() =>
      updateCaptureDraft(getWorkspace().store, settings, { photos: [buildLocalPhoto()] }),
    );

    await pressButton('Continue capture');

    expect(screen.getByRole('button', { name: 'Replace nameplate photo' })).toBeOnTheScreen();
  });

  it('is not shown again after a second Capture screen saved it', async () => {
    await renderCapture();
    await takePhoto('equipment');
    await act(async () => router.push('/capture'));
    await pressButton(/^Analyse/);

    await act(async () => router.back());

    expect(screen.getByRole('button', { name: 'Add equipment photo' })).toBeOnTheScreen();
  });

  it('is deleted with its files after a confirmation', async () => {
    const { getWorkspace, listPhotoFiles } = await renderCapture();
    await takePhoto('equipment');

    await pressButton('Close');
    await pressButton('Discard');

    expect([getCaptureDraft(getWorkspace().store).photos, listPhotoFiles()]).toEqual([[], []]);
  });
});

describe('typed text', () => {
  async function typeAndRestart() {
    const { restartApp } = await renderCapture({ routes: ['(tabs)/index', 'capture'] });
    await pressButton('Enter manually');
    await fillField('Name', 'Forklift');
    const app = await restartApp();
    await pressButton('Continue capture');
    return app;
  }

  it('survives a restart', async () => {
    await typeAndRestart();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Forklift');
  });

  it('is read with the decimal separator that it was typed with', async () => {
    const locale = { languageTag: 'de-DE', decimalSeparator: ',', regionCode: 'DE' };
    const fieldDefs = [buildFieldDefinition({ key: 'mass', label: 'Mass', kind: 'number' })];
    const { restartApp } = await renderCapture({
      assetTypes: [buildAssetType({ fieldDefs })],
      dependencies: { getLocale: () => locale },
    });
    await pressButton('Enter manually');
    await fillField('Name', 'Forklift');
    await fillField('Mass', '1,500');
    locale.decimalSeparator = '.';
    const { getWorkspace } = await restartApp('/capture');

    await pressButton('Save and next');

    expect(listRecords(getWorkspace().store, 'assets')[0].customFields).toEqual({ mass: 1.5 });
  });

  it('is cleared by Start over', async () => {
    await typeAndRestart();

    await pressButton('Start over');
    await pressButton('Discard');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('leaves the draft when the asset is saved', async () => {
    const { getWorkspace } = await typeAndRestart();

    await pressButton('Save and next');

    expect(getCaptureDraft(getWorkspace().store).texts).toEqual({});
  });
});

describe('a restart behind the system camera', () => {
  const location = buildLocation();

  async function restartBehindSystemCamera(recoveredUri) {
    const url = `/capture?inventoryId=${INVENTORY_ID}&locationId=${location.id}`;
    const { dependencies, restartApp } = await renderCapture({ url, locations: [location] });
    jest.spyOn(dependencies.imagePicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
    jest.spyOn(dependencies.imagePicker, 'recoverPhoto').mockResolvedValue(recoveredUri);
    await pressButton('Add nameplate photo');
    await pressButton('System camera');
    return restartApp();
  }

  it('reopens the capture with the shot and its location', async () => {
    const { getWorkspace } = await restartBehindSystemCamera('file:///cache/recovered.jpg');
    await screen.findByRole('button', { name: 'Replace nameplate photo' });

    await pressButton(/^Analyse/);

    expect(listRecords(getWorkspace().store, 'assets')).toMatchObject([
      { locationId: location.id, photos: [{ slot: 'nameplate' }] },
    ]);
  });

  it("keeps the shot's file through the clean-up after the launch", async () => {
    const { dependencies, getWorkspace } = await restartBehindSystemCamera('file:///cache/1.jpg');
    await screen.findByRole('button', { name: 'Replace nameplate photo' });

    await advanceTime(60_000);

    const [{ localPath }] = getCaptureDraft(getWorkspace().store).photos;
    expect(dependencies.files.hasFile(localPath)).toBe(true);
  });

  it('stays on Inventories if the user took no shot', async () => {
    const { getPathname } = await restartBehindSystemCamera(null);

    expect(getPathname()).toBe('/');
  });
});
