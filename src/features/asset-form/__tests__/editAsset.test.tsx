import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { listFormDrafts } from '@/store/formDrafts';
import { getConflict } from '@/store/queries/conflicts';
import { getStorageName } from '@/store/workspaceStore';
import {
  buildAnalysis,
  buildAsset,
  buildAssetType,
  buildFieldDefinition,
  buildPhoto,
  TIMESTAMP,
} from '@/testing/builders';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { chooseOption, fillField, pressButton } from '@/testing/userActions';

async function renderEditAsset({ field, asset: assetValues, ...options } = {}) {
  const asset = buildAsset(assetValues);
  const app = await renderApp({
    url: `/asset/${asset.id}/edit`,
    routes: ['asset/[id]/edit'],
    assets: [asset],
    assetTypes: [buildAssetType({ fieldDefs: [buildFieldDefinition(field)] })],
    ...options,
  });

  async function saveForm() {
    await pressButton('Save');
    await advanceTime();
    return app.server.getRecord('assets', asset.id);
  }
  return { ...app, asset, saveForm };
}

it('stores a number typed with a decimal comma', async () => {
  const getLocale = () => ({ languageTag: 'de-DE', decimalSeparator: ',', regionCode: 'DE' });
  const { saveForm } = await renderEditAsset({
    field: { key: 'mass', label: 'Mass', kind: 'number' },
    dependencies: { getLocale },
  });

  await fillField('Mass', '27,83');

  expect((await saveForm()).customFields).toEqual({ mass: 27.83 });
});

it('stores a picked day as a calendar date', async () => {
  const { saveForm } = await renderEditAsset({
    field: { key: 'installed', label: 'Installed', kind: 'date' },
  });

  await pressButton('Installed');
  await fillField('Date', '2024-07-13');
  if (Platform.OS === 'ios') await pressButton('Done');

  expect((await saveForm()).customFields).toEqual({ installed: '2024-07-13' });
});

it('names an empty required field and saves nothing', async () => {
  const { saveForm } = await renderEditAsset({ field: { label: 'Voltage', required: true } });
  await fillField('Brand', 'ABB');

  expect((await saveForm()).brand).toBeNull();
  expect(screen.getByText('Check before saving: Voltage.')).toBeOnTheScreen();
});

it('replaces one photo and keeps the others', async () => {
  const photos = [buildPhoto({ slot: 'equipment' }), buildPhoto({ slot: 'nameplate' })];
  const { saveForm } = await renderEditAsset({ asset: { photos } });

  await pressButton('Replace nameplate photo');
  await pressButton('Choose from library');

  const storageKey = expect.not.stringContaining(photos[1].storageKey);
  expect((await saveForm()).photos).toMatchObject([photos[0], { slot: 'nameplate', storageKey }]);
});

it('warns that replacing a photo discards the unreviewed analysis', async () => {
  const asset = buildAsset({ photos: [buildPhoto()] });
  await renderEditAsset({ asset, analyses: [buildAnalysis({ assetId: asset.id })] });

  await pressButton('Replace nameplate photo');
  await pressButton('Choose from library');

  expect(screen.getByRole('alert')).toHaveTextContent(/analyses these photos instead/);
});

it('asks before it discards an edit', async () => {
  await renderEditAsset();
  await fillField('Brand', 'ABB');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('an edit that a restart interrupted', () => {
  async function editAndRestart() {
    const app = await renderEditAsset({ routes: ['(tabs)/index', 'asset/[id]/edit'] });
    await fillField('Brand', 'ABB');
    await pressButton('Library');
    await pressButton('Nameplate photo');
    const { getWorkspace } = await app.restartApp();
    await pressButton('Continue');
    return { ...app, getWorkspace };
  }

  it('continues from Inventories with its text and photo', async () => {
    const { saveForm } = await editAndRestart();

    expect(await saveForm()).toMatchObject({ brand: 'ABB', photos: [{ slot: 'nameplate' }] });
  });

  it('leaves no draft when it is saved', async () => {
    const { getWorkspace, saveForm } = await editAndRestart();

    await saveForm();

    expect(listFormDrafts(getWorkspace().store)).toEqual([]);
  });

  it('returns to the saved values when it is discarded', async () => {
    await editAndRestart();

    await pressButton('Discard changes');
    await pressButton('Discard');

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('');
  });
});

describe('the draft of an edit', () => {
  it('reads a number with the decimal separator that it was typed with', async () => {
    const locale = { languageTag: 'de-DE', decimalSeparator: ',', regionCode: 'DE' };
    const { asset, restartApp, saveForm } = await renderEditAsset({
      field: { key: 'mass', label: 'Mass', kind: 'number' },
      dependencies: { getLocale: () => locale },
    });
    await fillField('Mass', '1,500');
    locale.decimalSeparator = '.';

    await restartApp(`/asset/${asset.id}/edit`);

    expect((await saveForm()).customFields).toEqual({ mass: 1.5 });
  });

  it('warns when it cannot be stored', async () => {
    const { dependencies, session } = await renderEditAsset();
    const storage = dependencies.openStorage(getStorageName(session));
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('disk full'));

    await fillField('Brand', 'ABB');

    expect(await screen.findByText(/would be lost if the app closed/)).toBeOnTheScreen();
  });

  it('reaches the form beneath a second one for the same asset', async () => {
    const { asset } = await renderEditAsset();
    await fillField('Brand', 'ABB');
    act(() => router.push(`/asset/${asset.id}/edit`));
    await fillField('Brand', 'Siemens');

    await pressButton('Save');
    await advanceTime();

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Siemens');
  });

  it('becomes a conflict if its asset was deleted', async () => {
    const { asset, restartApp, saveForm, server } = await renderEditAsset();
    await fillField('Brand', 'ABB');
    server.updateRecord('assets', asset.id, { deletedAt: TIMESTAMP });
    const { getWorkspace } = await restartApp(`/asset/${asset.id}/edit`);

    await saveForm();

    expect(getConflict(getWorkspace().store, asset.id).local.brand).toBe('ABB');
  });

  it('still opens if access to its asset was revoked', async () => {
    const { asset, restartApp, server } = await renderEditAsset({ role: 'editor' });
    await fillField('Brand', 'ABB');
    server.currentMember.inventoryIds = [];

    await restartApp(`/asset/${asset.id}/edit`);

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('ABB');
  });
});

it('switches between the photos of an asset in the viewer', async () => {
  const asset = buildAsset({ photos: [buildPhoto({ slot: 'detail' }), buildPhoto()] });
  await renderApp({
    url: `/asset/${asset.id}/photo?slot=nameplate`,
    routes: ['asset/[id]/photo'],
    assets: [asset],
  });

  await chooseOption('Detail');

  expect(screen.getByLabelText('Detail photo')).toBeOnTheScreen();
});
