import { formatChange } from '../describeChanges';
import { describeAuthor, describeEntry } from '../describeEntry';
import { diffAssets } from '../diffAssets';

const NAMES_BY_ID = { hall: 'Production hall', line: 'Line 1', motor: 'Motor', pump: 'Pump' };

const context = {
  locale: 'en',
  currency: 'EUR',
  assetType: { fieldDefs: [{ key: 'purchaseCost', label: 'Price', kind: 'number' }] },
  getRecordName: (id) => NAMES_BY_ID[id],
};

describe('describeEntry', () => {
  it.each([
    ['Condition: Fair → Out of service', { condition: { old: 'fair', new: 'out_of_service' } }],
    ['Type: Motor → Pump', { typeId: { old: 'motor', new: 'pump' } }],
    ['Serial number: 1635201', { serialNumber: { old: null, new: '1635201' } }],
    ['Description: Noisy → Empty', { description: { old: 'Noisy', new: '' } }],
    ['Price: €0.00 → €27.83', { 'customFields.purchaseCost': { old: 0, new: 27.83 } }],
    ['Rated current: 4 A', { 'customFields.ratedCurrent': { old: null, new: '4 A' } }],
    ['Public record: Off → On', { isPublic: { old: false, new: true } }],
    ['Nameplate photo: Replaced', { 'photos.nameplate': { old: 'key1', new: 'key2' } }],
    ['QR label: Replaced', { qrToken: { old: 'token1', new: 'token2' } }],
    ['Folder: Production hall → Top level', { folderId: { old: 'hall', new: null } }],
    [
      'Location: Top level → Line 1',
      { folderId: { old: null, new: 'hall' }, locationId: { old: null, new: 'line' } },
    ],
  ])('reads %s', (expected, diff) => {
    const { changes } = describeEntry({ action: 'updated', diff }, context);

    expect(changes.map(formatChange)).toEqual([expected]);
  });

  it('counts the photos of a new asset instead of listing its fields', () => {
    const diff = {
      name: { old: null, new: 'Pump' },
      'photos.equipment': { old: null, new: 'key1' },
      'photos.nameplate': { old: null, new: 'key2' },
    };

    expect(describeEntry({ action: 'created', diff }, context)).toEqual({
      title: 'Captured with 2 photos',
      changes: [],
    });
  });
});

describe('describeAuthor', () => {
  it.each([
    ['You', { userId: 'current', userEmail: 'current@example.com' }],
    ['other@example.com', { userId: 'other', userEmail: 'other@example.com' }],
    ['A former member', { userId: 'deleted', userEmail: null }],
  ])('reads %s', (expected, entry) => {
    expect(describeAuthor(entry, 'current')).toBe(expected);
  });
});

describe('diffAssets', () => {
  it('holds only the values that changed', () => {
    const asset = { name: 'Pump', brand: 'Wilo', customFields: { power: '4 kW' }, photos: [] };

    expect(diffAssets(asset, { ...asset, name: 'Pump 2', customFields: {} })).toEqual({
      name: { old: 'Pump', new: 'Pump 2' },
      'customFields.power': { old: '4 kW', new: null },
    });
  });
});
