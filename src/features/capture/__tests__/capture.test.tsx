import { act, screen, userEvent, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getStorageName } from '@/store/workspaceStore';
import { buildAsset, buildLocation, INVENTORY_ID } from '@/testing/builders';
import { showCodeToCamera } from '@/testing/fakeCamera';
import { advanceTime } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

import { renderCapture, takePhoto } from './renderCapture';

function pressCameraButton(name) {
  return userEvent.press(within(screen.getByLabelText('Camera')).getByRole('button', { name }));
}

function delayPhotoStorage({ photos }, storePhoto = photos.storePhoto) {
  jest.spyOn(photos, 'storePhoto').mockImplementation(async (uri, slot) => {
    await new Promise((resolve) => setTimeout(resolve, 10_000));
    return storePhoto(uri, slot);
  });
}

describe('Analyse', () => {
  it('saves the asset, queues its analysis and opens Review', async () => {
    const { listSaved, getPathname } = await renderCapture();
    await takePhoto('nameplate');

    await pressButton(/^Analyse/);

    const [asset] = listSaved('assets');
    expect(asset.photos).toMatchObject([{ slot: 'nameplate' }]);
    expect(listSaved('analyses')).toMatchObject([{ assetId: asset.id, status: 'queued' }]);
    expect(getPathname()).toBe(`/asset/${asset.id}/review`);
  });

  it('is disabled with only a detail photo', async () => {
    await renderCapture();

    await takePhoto('detail');

    expect(screen.getByRole('button', { name: /^Analyse/ })).toBeDisabled();
  });

  it('gives way to manual entry without credits', async () => {
    await renderCapture({ workspace: { credits: 0 } });

    expect(screen.queryByRole('button', { name: /^Analyse/ })).toBeNull();
    expect(screen.getByRole('button', { name: 'Enter manually' })).toBeEnabled();
  });
});

describe('the camera', () => {
  it('opens once the user accepts the permission prompt', async () => {
    await renderCapture({ cameraPermission: 'undetermined' });

    await pressButton('Add equipment photo');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('asks again after a one-time permission has expired', async () => {
    await renderCapture({ cameraPermission: 'expired' });

    await pressButton('Add equipment photo');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('does not cover a screen that a link opens', async () => {
    await renderCapture();
    await pressButton('Add equipment photo');

    await act(async () => router.push('/q/token'));

    expect(screen.queryByLabelText('Take photo', { includeHiddenElements: true })).toBeNull();
  });

  it('gives way to the library and a link to Settings when it is denied', async () => {
    await renderCapture({ cameraPermission: 'denied' });

    await pressButton('Add nameplate photo');

    expect(screen.getByRole('button', { name: 'Replace nameplate photo' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('is ready for the next slot while the last shot is being stored', async () => {
    const { dependencies } = await renderCapture();
    delayPhotoStorage(dependencies);
    await pressButton('Add equipment photo');

    await pressButton('Take photo');

    expect(screen.getByRole('radio', { name: 'Nameplate' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('keeps only the last file of a retaken nameplate', async () => {
    const { listPhotoFiles } = await renderCapture();
    await pressButton('Add nameplate photo');
    await pressButton('Take photo');
    const [firstPath] = listPhotoFiles();

    await pressButton('Retake');
    await pressButton('Take photo');

    expect(listPhotoFiles()).toEqual([expect.not.stringContaining(firstPath)]);
  });
});

describe('Save and next', () => {
  it('saves each asset of a run at the same location, with its own photo', async () => {
    const location = buildLocation();
    const url = `/capture?inventoryId=${INVENTORY_ID}&locationId=${location.id}`;
    const { listSaved, listPhotoFiles } = await renderCapture({ url, locations: [location] });
    await pressButton('Add equipment photo');

    for (let count = 0; count < 2; count++) {
      await pressButton('Take photo');
      await pressCameraButton('Save and next');
    }

    expect(listSaved('assets').map(({ locationId }) => locationId)).toEqual([
      location.id,
      location.id,
    ]);
    expect(listSaved('assets').map(({ photos }) => photos[0].localPath)).toEqual(listPhotoFiles());
  });

  it('includes a shot that is still being stored', async () => {
    const { dependencies, listSaved } = await renderCapture();
    delayPhotoStorage(dependencies);
    await pressButton('Add equipment photo');
    await pressButton('Take photo');

    await pressCameraButton('Save and next');
    await advanceTime(10_000);

    expect(listSaved('assets')).toMatchObject([{ photos: [{ slot: 'equipment' }] }]);
  });

  it('disables the shutter while it waits for that shot', async () => {
    const { dependencies } = await renderCapture();
    delayPhotoStorage(dependencies);
    await pressButton('Add equipment photo');
    await pressButton('Take photo');

    await pressCameraButton('Save and next');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('saves nothing when that shot cannot be stored', async () => {
    const { dependencies, listSaved } = await renderCapture();
    delayPhotoStorage(dependencies, () => Promise.reject(new Error('disk full')));
    await pressButton('Add equipment photo');
    await pressButton('Take photo');

    await pressCameraButton('Save and next');
    await advanceTime(10_000);

    expect(listSaved('assets')).toEqual([]);
    expect(screen.getByText(/That photo could not be added/)).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  async function renderManualEntry(options) {
    const app = await renderCapture(options);
    await pressButton('Enter manually');
    return app;
  }

  it('saves a name alone, without an analysis', async () => {
    const { listSaved } = await renderManualEntry();
    await fillField('Name', 'Forklift');

    await pressButton('Save');

    expect([listSaved('assets'), listSaved('analyses')]).toMatchObject([
      [{ name: 'Forklift' }],
      [],
    ]);
  });

  it('needs a name or a photo', async () => {
    await renderManualEntry();

    await pressButton('Save');

    expect(screen.getByText('Add a name or a photo.')).toBeOnTheScreen();
  });

  it('shows an error and keeps its values when the storage write fails', async () => {
    const { dependencies, session, listSaved } = await renderManualEntry();
    await fillField('Name', 'Forklift');
    jest
      .spyOn(dependencies.openStorage(getStorageName(session)), 'setMany')
      .mockRejectedValue(new Error('disk full'));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/not (be )?save/i);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Forklift');
    expect(listSaved('assets')).toEqual([]);
  });

  it('fills the serial number from a barcode', async () => {
    await renderManualEntry();
    await pressButton('Scan serial number');

    await showCodeToCamera('000123\r\n');

    expect(screen.getByLabelText('Serial number')).toHaveProp('value', '000123');
  });

  it('does not take a QR label for the serial number', async () => {
    await renderManualEntry();
    await pressButton('Scan serial number');

    await showCodeToCamera(`https://assets.example.com/q/${'A'.repeat(22)}`);
    await pressButton('Type it instead');

    expect(screen.getByLabelText('Serial number')).toHaveProp('value', '');
  });

  it('links to an asset with the same serial number', async () => {
    const other = buildAsset({ serialNumber: 'AB-123' });
    const { getPathname } = await renderManualEntry({ assets: [other] });
    await fillField('Serial number', 'ab123');

    await userEvent.press(await screen.findByRole('link', { name: /Possible duplicate/ }));

    expect(getPathname()).toBe(`/asset/${other.id}`);
  });
});

it('asks for an inventory when there is none', async () => {
  await renderCapture({ inventories: [] });

  expect(screen.getByRole('button', { name: 'New inventory' })).toBeOnTheScreen();
});
