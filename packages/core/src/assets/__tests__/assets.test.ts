import { randomBytes, randomUUID } from 'node:crypto';

import tagExamples from '../../../examples/tags.json';
import { getAssetDisplayName } from '../displayName';
import { createAsset, duplicateAsset } from '../newAsset';
import { findEmptySlot, getCoverPhoto, hasAnalyzablePhoto, setPhoto } from '../photos';
import { findPossibleDuplicates } from '../possibleDuplicates';
import { deriveTag, encodeQrToken } from '../qrToken';

function buildIdentity() {
  const qrToken = encodeQrToken(randomBytes(16));
  return { id: randomUUID(), qrToken, createdAt: '2024-07-13T08:00:00Z' };
}

function buildAsset(values = {}) {
  return createAsset(buildIdentity(), { inventoryId: 'inventory', typeId: 'type', ...values });
}

describe('tokens and tags', () => {
  it.each(tagExamples)('derives $tag from $qrToken', ({ qrToken, tag }) => {
    expect(deriveTag(qrToken)).toBe(tag);
  });

  it.each(tagExamples)('encodes the bytes of $qrToken as base64url', ({ qrToken }) => {
    expect(encodeQrToken(Buffer.from(qrToken, 'base64url'))).toBe(qrToken);
  });
});

describe('a new asset', () => {
  it('is private and unsaved', () => {
    expect(buildAsset()).toMatchObject({ isPublic: false, version: 0 });
  });

  it('shows as its type and tag while it has no name', () => {
    const asset = { name: ' ', tag: '7K2M-9QXD' };

    expect(getAssetDisplayName(asset, { name: 'Motor' })).toBe('Motor 7K2M-9QXD');
  });
});

describe('a duplicated asset', () => {
  const original = buildAsset({
    model: 'CR 10',
    serialNumber: 'A1',
    barcode: '000123',
    customFields: { power: '4 kW' },
    photos: [{ slot: 'equipment', storageKey: 'key', width: 4, height: 3 }],
  });

  it('keeps what identical units share', () => {
    const copy = duplicateAsset(original, buildIdentity());

    expect(copy).toMatchObject({ model: 'CR 10', customFields: { power: '4 kW' } });
  });

  it('keeps nothing that identifies the original', () => {
    const copy = duplicateAsset(original, buildIdentity());

    expect(copy).toMatchObject({ serialNumber: null, barcode: null, photos: [] });
    expect(copy.tag).not.toBe(original.tag);
  });

  it('gets a name when the original has only photos', () => {
    expect(duplicateAsset(original, buildIdentity()).name).toBe(`Copy of ${original.tag}`);
  });
});

describe('photo slots', () => {
  const [equipment, nameplate, detail] = ['equipment', 'nameplate', 'detail'].map((slot) => ({
    slot,
  }));

  it('replaces the photo in an occupied slot', () => {
    const retake = { slot: 'nameplate', width: 1 };

    expect(setPhoto([equipment, nameplate, detail], retake)).toEqual([equipment, retake, detail]);
  });

  it('finds the first empty slot', () => {
    expect(findEmptySlot([equipment])).toBe('nameplate');
  });

  it('has no slot for a fourth photo', () => {
    expect(findEmptySlot([equipment, nameplate, detail])).toBeUndefined();
  });

  it('prefers the equipment photo as the cover', () => {
    expect(getCoverPhoto([nameplate, equipment])).toBe(equipment);
  });

  it('cannot analyse a detail photo alone', () => {
    expect(hasAnalyzablePhoto([detail])).toBe(false);
  });
});

describe('possible duplicates', () => {
  it('warns once among 20 assets of which two spell one serial number differently', () => {
    const serialNumbers = ['AB-123', 'ab123', ...Array.from({ length: 18 }, (_, n) => `S${n}`)];
    const assets = serialNumbers.map((serialNumber) => buildAsset({ brand: 'ABB', serialNumber }));

    const warnings = assets.flatMap((asset, index) =>
      findPossibleDuplicates(asset, assets.slice(0, index)),
    );

    expect(new Set(assets.map(({ tag }) => tag)).size).toBe(20);
    expect(warnings).toEqual([{ asset: assets[0], matchingKey: 'serialNumber' }]);
  });

  it.each([null, '', 'N/A', 'n.a.', '-', 'unknown', '0000'])('ignores %p', (serialNumber) => {
    const [candidate, other] = [buildAsset({ serialNumber }), buildAsset({ serialNumber })];

    expect(findPossibleDuplicates(candidate, [other])).toEqual([]);
  });

  it.each([
    ['ABB', 0],
    ['SIEMENS AG', 1],
    [null, 1],
  ])('compares a Siemens serial number with brand %p: %d matches', (brand, expectedCount) => {
    const candidate = buildAsset({ brand: 'Siemens', serialNumber: '1001' });
    const other = buildAsset({ brand, serialNumber: '1001' });

    expect(findPossibleDuplicates(candidate, [other])).toHaveLength(expectedCount);
  });

  it('warns of a tag that another asset has', () => {
    const other = { ...buildAsset(), tag: 'A-1' };

    const duplicates = findPossibleDuplicates({ ...buildAsset(), tag: 'a1' }, [other]);

    expect(duplicates).toEqual([{ asset: other, matchingKey: 'tag' }]);
  });

  it('never matches an asset with itself', () => {
    const asset = buildAsset({ serialNumber: '1001' });

    expect(findPossibleDuplicates(asset, [asset])).toEqual([]);
  });
});
