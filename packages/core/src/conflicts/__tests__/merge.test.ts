import { compareVersions, mergeVersions } from '../merge';

const asset = {
  name: 'Compressor',
  condition: 'good',
  brand: null,
  folderId: null,
  locationId: null,
  customFields: { voltage: '400 V' },
  photos: [{ slot: 'nameplate', storageKey: 'original' }],
  capturedAt: '2026-03-02T09:15:00.000Z',
};

function createAssetVersions(localChanges, serverChanges) {
  return {
    base: asset,
    local: { ...asset, ...localChanges },
    server: { ...asset, ...serverChanges },
  };
}

function createAssetType(...keys) {
  return { fieldDefs: keys.map((key) => ({ key, label: key, kind: 'text', required: false })) };
}

describe('compareVersions', () => {
  it('names the side that changed each differing field', () => {
    const versions = createAssetVersions(
      { name: 'Mine', condition: 'fair' },
      { brand: 'Mycom', condition: 'poor' },
    );

    expect(compareVersions('assets', versions)).toEqual([
      { key: 'name', changedOn: 'local' },
      { key: 'condition', changedOn: 'both' },
      { key: 'brand', changedOn: 'server' },
    ]);
  });

  it('treats folder and location as one field', () => {
    const versions = createAssetVersions({ folderId: 'folder' }, { locationId: 'location' });

    expect(compareVersions('assets', versions)).toEqual([{ key: 'position', changedOn: 'both' }]);
  });

  it('treats each photo slot as a field', () => {
    const versions = createAssetVersions(
      { photos: [...asset.photos, { slot: 'detail', localPath: 'photos/new.jpg' }] },
      { photos: [] },
    );

    expect(compareVersions('assets', versions)).toEqual([
      { key: 'photos.nameplate', changedOn: 'server' },
      { key: 'photos.detail', changedOn: 'local' },
    ]);
  });

  it('ignores the local path of an uploaded photo', () => {
    const photos = [{ ...asset.photos[0], localPath: 'photos/original.jpg' }];

    expect(compareVersions('assets', createAssetVersions({ photos }, {}))).toEqual([]);
  });

  it('ignores how a timestamp is formatted', () => {
    const versions = createAssetVersions({}, { capturedAt: '2026-03-02T09:15:00Z' });

    expect(compareVersions('assets', versions)).toEqual([]);
  });
});

describe('mergeVersions', () => {
  it('merges custom fields by key, including a removal', () => {
    const versions = createAssetVersions(
      { customFields: {} },
      { customFields: { voltage: '400 V', power: '5 kW' } },
    );

    expect(mergeVersions('assets', versions).customFields).toEqual({ power: '5 kW' });
  });

  it('lets a choice undo a one-sided change', () => {
    const versions = createAssetVersions({ name: 'Mine' }, { brand: 'Mycom' });

    const merged = mergeVersions('assets', versions, { name: 'server', brand: 'local' });

    expect(merged).toMatchObject({ name: 'Compressor', brand: null });
  });

  it.each([
    ['an insertion and an addition', ['a', 'x', 'b'], ['a', 'b', 'y'], ['a', 'x', 'b', 'y']],
    ['a removal and an addition', ['b'], ['a', 'b', 'y'], ['b', 'y']],
    ['a reordering and an addition', ['b', 'a'], ['a', 'b', 'y'], ['b', 'a', 'y']],
    ['a removal and an addition on one side', ['b', 'x'], ['a', 'b'], ['b', 'x']],
  ])('merges %s of field definitions', (_description, localKeys, serverKeys, expectedKeys) => {
    const merged = mergeVersions('assetTypes', {
      base: createAssetType('a', 'b'),
      local: createAssetType(...localKeys),
      server: createAssetType(...serverKeys),
    });

    expect(merged).toEqual(createAssetType(...expectedKeys));
  });
});
