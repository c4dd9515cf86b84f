import { buildSearchText } from '../../search/searchText';
import { findAssetsByCode } from '../findByCode';
import { parseLabelUrl } from '../labelUrl';

const TOKEN = 'PMVE36-_aBcDeFgHiJkLmQ';

function buildAsset(overrides = {}) {
  const fields = {
    name: 'Pump',
    brand: null,
    model: null,
    tag: '7K2M-01XD',
    barcode: '036000291452',
    serialNumber: 'CN-0H7K2-74261',
    ...overrides,
  };
  return { ...fields, searchText: buildSearchText(fields) };
}

it.each([
  `https://labels.example.test/q/${TOKEN}`,
  `http://127.0.0.1:8080/q/${TOKEN}/?source=camera`,
  ` HTTPS://Labels.example.test/q/${TOKEN}\n`,
])('reads the token of %j', (text) => {
  expect(parseLabelUrl(text)?.token).toBe(TOKEN);
});

it.each([
  TOKEN,
  `javascript://x/q/${TOKEN}`,
  `https://example.test/q/${TOKEN}x`,
  `https://example.test/?next=/q/${TOKEN}`,
])('does not take %j for a label', (text) => {
  expect(parseLabelUrl(text)).toBeNull();
});

it.each([
  ['a tag in lower case without its hyphen', '7k2m01xd'],
  ['a tag with O for 0 and I for 1', '7K2M-OIXD'],
  ['a barcode', '036000291452'],
  ['a UPC-A barcode that was read as EAN-13', '0036000291452'],
  ['a serial number', 'CN0H7K274261'],
])('finds an asset by %s', (_description, code) => {
  expect(findAssetsByCode([buildAsset()], code)).toHaveLength(1);
});

it.each(['7K2M', 'Pump', '%'])('finds no asset by %j', (code) => {
  expect(findAssetsByCode([buildAsset({ barcode: null })], code)).toEqual([]);
});

it('prefers the exact tag to a similar one', () => {
  const exactMatch = buildAsset({ tag: '7K2M-OIXD' });

  expect(findAssetsByCode([buildAsset(), exactMatch], '7K2M-OIXD')).toEqual([exactMatch]);
});
