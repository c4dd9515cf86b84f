import examples from '../../../examples/audits.json';
import { buildTree } from '../../tree/buildTree';
import { sanitizeCode } from '../auditSchema';
import { evaluateAudit } from '../evaluateAudit';
import { buildChunks, indexExpectedPaths } from '../expectedList';

/** Returns the results in the form of an example's `expectedResults`. */
function getResults(assetGroups, observations) {
  const expectedPaths = indexExpectedPaths([{ assetGroups }]);
  const { observedResults } = evaluateAudit(expectedPaths, observations);
  return Object.fromEntries([
    ...[...expectedPaths.keys()].map((id) => [id, { outcome: 'missing', observedPath: [] }]),
    ...[...observedResults.values()].map(({ outcome, observation }) => [
      observation.assetId ?? observation.code,
      { outcome, observedPath: observation.nodePath },
    ]),
  ]);
}

describe.each(examples.examples)('$title', ({ assetGroups, observations, expectedResults }) => {
  it('holds when the observations arrive in order', () => {
    expect(getResults(assetGroups, observations)).toEqual(expectedResults);
  });

  it('holds when the observations arrive in reverse', () => {
    expect(getResults(assetGroups, [...observations].reverse())).toEqual(expectedResults);
  });

  it('holds when an earlier evaluation is updated', () => {
    const expectedPaths = indexExpectedPaths([{ assetGroups }]);
    const withdrawn = { id: 'withdrawn', assetId: 'pump', kind: 'scan', nodePath: [] };
    const previous = evaluateAudit(expectedPaths, [...observations.slice(0, 1), withdrawn]);

    const { observedResults, counts } = evaluateAudit(expectedPaths, observations, previous);

    const expected = evaluateAudit(expectedPaths, observations);
    expect([observedResults, counts]).toEqual([expected.observedResults, expected.counts]);
  });
});

it('counts each asset once, under its outcome', () => {
  const expectedPaths = new Map(['pump', 'fan', 'press'].map((id) => [id, ['line1']]));
  const observations = [
    { assetId: 'pump', nodePath: ['line2'] },
    { assetId: 'pump', nodePath: ['line1'] },
    { assetId: 'fan', nodePath: ['line2'] },
    { assetId: 'crane', nodePath: ['line1'] },
  ];

  const { counts } = evaluateAudit(expectedPaths, observations);

  expect(counts).toEqual({ found: 1, misplaced: 1, missing: 1, unexpected: 1 });
});

describe('buildChunks', () => {
  const node = { name: 'Node', sortIndex: 0, deletedAt: null };
  const tree = buildTree(
    [{ ...node, id: 'hall', parentId: null }],
    [{ ...node, id: 'line1', folderId: 'hall' }],
  );
  const buildAsset = (id) => ({ id, folderId: null, locationId: 'line1', deletedAt: null });

  it('expects an asset under the present folder of its location', () => {
    const chunks = buildChunks(tree, [buildAsset('pump')]);

    expect(indexExpectedPaths(chunks).get('pump')).toEqual(['hall', 'line1']);
  });

  it('puts at most 1,000 assets in a chunk', () => {
    const assets = Array.from({ length: 2_001 }, (_, index) => buildAsset(String(index)));

    const chunks = buildChunks(tree, assets);

    expect(chunks.map((chunk) => indexExpectedPaths([chunk]).size)).toEqual([1_000, 1_000, 1]);
  });
});

describe('sanitizeCode', () => {
  it('replaces control characters', () => {
    expect(sanitizeCode('\u001d01\u000021\n')).toBe('01 21');
  });

  it('keeps 200 code points', () => {
    expect(sanitizeCode('😀'.repeat(201))).toBe('😀'.repeat(200));
  });
});
