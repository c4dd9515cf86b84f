import { screen, userEvent } from '@testing-library/react-native';

import { ASSET_TYPE_ID, buildAssetType, buildFieldDefinition } from '@/testing/builders';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { chooseOption, fillField, pressButton } from '@/testing/userActions';

async function renderAssetTypes() {
  const fieldDefs = [
    buildFieldDefinition(),
    buildFieldDefinition({ key: 'power', label: 'Power' }),
  ];
  const { server } = await renderApp({
    url: '/settings/asset-types',
    routes: ['index', 'new', '[id]'].map((name) => `settings/asset-types/${name}`),
    assetTypes: [buildAssetType({ name: 'Motor', fieldDefs })],
  });

  async function saveType(name) {
    await pressButton('Save');
    await advanceTime();
    return server.listRecords('assetTypes').find((assetType) => assetType.name === name);
  }
  return { server, saveType };
}

it('creates a type with a required choice field', async () => {
  const { saveType } = await renderAssetTypes();
  await pressButton('New asset type');
  await fillField('Name', 'Generator');

  await pressButton('Add field');
  await fillField('Label', 'Fuel');
  await chooseOption('Choice');
  await fillField('Options', 'Diesel\nPetrol');
  await userEvent.press(screen.getByRole('switch'));
  await pressButton('Done');

  expect((await saveType('Generator')).fieldDefs).toEqual([
    { key: 'fuel', label: 'Fuel', kind: 'select', options: ['Diesel', 'Petrol'], required: true },
  ]);
});

it('reorders fields', async () => {
  const { saveType } = await renderAssetTypes();
  await pressButton(/Motor/);

  await pressButton('Move Power up');

  expect((await saveType('Motor')).fieldDefs.map(({ key }) => key)).toEqual(['power', 'voltage']);
});

it('keeps the key of a renamed field', async () => {
  const { saveType } = await renderAssetTypes();
  await pressButton(/Motor/);

  await pressButton(/^Voltage/);
  await fillField('Label', 'Supply');
  await pressButton('Done');

  expect((await saveType('Motor')).fieldDefs[0]).toMatchObject({ key: 'voltage', label: 'Supply' });
});

it('deletes a type after a confirmation', async () => {
  const { server } = await renderAssetTypes();
  await pressButton(/Motor/);

  await pressButton('Delete asset type');
  await pressButton('Delete');
  await advanceTime();

  expect(server.getRecord('assetTypes', ASSET_TYPE_ID).deletedAt).not.toBeNull();
});
