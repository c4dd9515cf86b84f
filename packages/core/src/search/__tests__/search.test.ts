import examples from '../../../examples/search.json';
import { filterAssets } from '../filterAssets';
import { splitByMatches } from '../highlight';
import { normalizeText } from '../normalizeText';
import { searchItems } from '../searchItems';
import { buildSearchText, parseSearchTerms } from '../searchText';
import { sortAssets } from '../sortAssets';

const getNames = (assets) => assets.map((asset) => asset.name);

function searchNames(assets, query) {
  const items = assets.map((asset) => ({ ...asset, searchText: buildSearchText(asset) }));
  return getNames(searchItems(items, query));
}

function markMatches(text, query) {
  return splitByMatches(text, parseSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('normalizeText', () => {
  it.each(examples.normalization)('reduces $text to $expected', ({ text, expected }) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('searchItems', () => {
  it.each(examples.queries)('finds $expectedNames for $query', ({ query, expectedNames }) => {
    expect(searchNames(examples.assets, query)).toEqual(expectedNames);
  });

  it('ranks an exact field before a phrase, and a phrase before separate words', () => {
    const assets = [{ name: 'Pump 12' }, { name: 'Pump 20' }, { name: 'Pump 2' }];

    expect(searchNames(assets, 'pump 2')).toEqual(['Pump 2', 'Pump 20', 'Pump 12']);
  });
});

describe('splitByMatches', () => {
  it.each([
    ['Étagère haute', 'etagere', '[Étagère] haute'],
    ['CN-0H7K2-74261', '0h7k2742', 'CN-[0H7K2-742]61'],
    ['Sump pump', 'ump', 'S[ump] p[ump]'],
    ['Feed pump 2', '2 feed', '[Feed] pump [2]'],
    ['Schweißgerät', 'weiss', 'Sch[weiß]gerät'],
    ['Cafe\u0301 bar', 'cafe', '[Cafe\u0301] bar'],
    ['🔥 Fan', 'fan', '🔥 [Fan]'],
    ['Feed pump', '%', 'Feed pump'],
  ])('marks %s for %s', (text, query, expected) => {
    expect(markMatches(text, query)).toBe(expected);
  });
});

describe('filterAssets', () => {
  const assets = [
    { name: 'Good motor', typeId: 'motor', condition: 'good' },
    { name: 'Poor motor', typeId: 'motor', condition: 'poor' },
    { name: 'Fair pump', typeId: 'pump', condition: 'fair' },
  ];

  it('accepts any of several conditions', () => {
    const matches = filterAssets(assets, { typeIds: [], conditions: ['poor', 'fair'] });

    expect(getNames(matches)).toEqual(['Poor motor', 'Fair pump']);
  });

  it('requires both the type and the condition', () => {
    const matches = filterAssets(assets, { typeIds: ['motor'], conditions: ['poor', 'fair'] });

    expect(getNames(matches)).toEqual(['Poor motor']);
  });
});

describe('sortAssets', () => {
  it('sorts names without case or accents, and their numbers by value', () => {
    const assets = examples.namesInOrder.map((name) => ({ name })).reverse();

    expect(getNames(sortAssets(assets, 'name'))).toEqual(examples.namesInOrder);
  });

  it('sorts a nameless asset last', () => {
    expect(getNames(sortAssets([{ name: '' }, { name: 'Van' }], 'name'))).toEqual(['Van', '']);
  });

  it('sorts the newest first', () => {
    const assets = [
      { name: 'Older', createdAt: '2024-07-13T08:00:00.000001Z' },
      { name: 'Newer', createdAt: '2024-07-13T09:00:00.000Z' },
    ];

    expect(getNames(sortAssets(assets, 'newest'))).toEqual(['Newer', 'Older']);
  });

  it('sorts the worst condition first', () => {
    const assets = ['new', 'out_of_service', 'fair'].map((name) => ({ name, condition: name }));

    expect(getNames(sortAssets(assets, 'condition'))).toEqual(['out_of_service', 'fair', 'new']);
  });
});
