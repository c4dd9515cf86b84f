import { buildAssetType, buildInventory, buildLocalPhoto } from '@/testing/builders';

import { getInitialSettings } from '../initialSettings';

const LAST_SETTINGS = {
  inventoryId: 'b',
  folderId: null,
  locationId: 'line',
  typeId: 'pump',
  condition: 'poor',
};

function getSettings(overrides) {
  return getInitialSettings({
    target: {},
    draft: { settings: LAST_SETTINGS, photos: [], texts: {}, capturedAt: null },
    inventories: [buildInventory({ id: 'a' }), buildInventory({ id: 'b' })],
    assetTypes: [
      buildAssetType({ id: 'pump' }),
      buildAssetType({ id: 'general', icon: 'general' }),
    ],
    ...overrides,
  });
}

it('continues at the last location and type, with the default condition', () => {
  expect(getSettings()).toEqual({ ...LAST_SETTINGS, condition: 'good' });
});

it('prefers the position that it was opened for', () => {
  expect(getSettings({ target: { inventoryId: 'a' } })).toMatchObject({
    inventoryId: 'a',
    locationId: null,
  });
});

it('keeps the settings of an unfinished capture', () => {
  const draft = { settings: LAST_SETTINGS, photos: [buildLocalPhoto()] };

  expect(getSettings({ draft, target: { inventoryId: 'a' } })).toEqual(LAST_SETTINGS);
});

it('does not guess among several inventories', () => {
  expect(getSettings({ draft: undefined })).toMatchObject({ inventoryId: '', typeId: 'general' });
});

it('takes the only inventory when the last one is gone', () => {
  expect(getSettings({ inventories: [buildInventory({ id: 'a' })] })).toMatchObject({
    inventoryId: 'a',
    locationId: null,
  });
});
