import * as fc from 'fast-check';

import examples from '../../../examples/tree.json';
import { buildTree } from '../buildTree';
import { canAddFolder, MAX_FOLDER_DEPTH, validateFolderMove } from '../move';
import { getNextSortIndex, getSortIndexChanges, moveItem } from '../order';
import { getPathNames } from '../paths';
import { countAssetsByNode, getSubtreeAssets, getSubtreeIds } from '../subtree';

const buildNode = (node) => ({ name: node.id, sortIndex: 0, deletedAt: null, ...node });
const getIds = (nodes) => nodes.map((node) => node.id);

function buildTreeOf(folders, locations = []) {
  return buildTree(folders.map(buildNode), locations.map(buildNode));
}

function buildNestedFolders(depth) {
  return Array.from({ length: depth }, (_, index) => ({
    id: `level${index + 1}`,
    parentId: index === 0 ? null : `level${index}`,
  }));
}

const exampleTree = buildTreeOf(examples.folders, examples.locations);

describe('buildTree', () => {
  it('orders siblings by sortIndex, then by name', () => {
    const tree = buildTreeOf([
      { id: 'Line 10', parentId: null, sortIndex: 1 },
      { id: 'Line 2', parentId: null, sortIndex: 1 },
      { id: 'Yard', parentId: null, sortIndex: 0 },
    ]);

    expect(getIds(tree.childFolders.get(null))).toEqual(['Yard', 'Line 2', 'Line 10']);
  });

  it('lists a location at the root while its folder is missing', () => {
    const tree = buildTreeOf([], [{ id: 'desk', folderId: 'office' }]);

    expect(getIds(tree.childLocations.get(null))).toEqual(['desk']);
  });

  it('keeps every asset reachable when two folders were moved into each other', () => {
    const tree = buildTreeOf([
      { id: 'a', parentId: 'b' },
      { id: 'b', parentId: 'a' },
    ]);
    const assets = ['a', 'b'].map((folderId) => ({ folderId, locationId: null }));

    const [topFolder] = tree.childFolders.get(null);

    expect(getSubtreeAssets(tree, assets, topFolder.id)).toEqual(assets);
  });

  it('lists every folder exactly once, whatever the parent references', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(12), { minLength: 1, maxLength: 10 }), (parentIndexes) => {
        const folders = parentIndexes.map((parentIndex, index) => ({
          id: `folder${index}`,
          parentId: `folder${parentIndex}`,
        }));
        const tree = buildTreeOf(folders);

        const listedIds = tree.childFolders
          .get(null)
          .flatMap(({ id }) => [...getSubtreeIds(tree, id)]);

        expect(listedIds.sort()).toEqual(getIds(folders));
      }),
    );
  });
});

describe('asset positions', () => {
  it('gives the path of the location when the folder reference is outdated', () => {
    const names = getPathNames(exampleTree, { folderId: 'hall', locationId: 'desk' });

    expect(names).toEqual(['office', 'desk']);
  });

  it('lists the assets of nested folders and locations under a folder', () => {
    const assets = getSubtreeAssets(exampleTree, examples.assets, 'hall');

    expect(getIds(assets)).toEqual(['crane', 'motor', 'sensor']);
  });

  it('counts an asset in its location and in every folder above it', () => {
    const counts = Object.fromEntries(countAssetsByNode(exampleTree, examples.assets));

    expect(counts).toEqual({ hall: 3, line: 2, station: 2, office: 1, desk: 1 });
  });
});

describe('validateFolderMove', () => {
  it.each(examples.moves)(
    'returns $expectedError for $folderId under $parentId',
    ({ folderId, parentId, expectedError }) => {
      expect(validateFolderMove(exampleTree, folderId, parentId)).toBe(expectedError);
    },
  );

  it.each([
    ['level18', null],
    ['level19', 'folder_too_deep'],
  ])('counts the moved subfolders towards the depth under %s', (parentId, expectedError) => {
    const tree = buildTreeOf([...buildNestedFolders(19), ...examples.folders]);

    expect(validateFolderMove(tree, 'hall', parentId)).toBe(expectedError);
  });
});

describe('canAddFolder', () => {
  it.each([
    ['level19', true],
    ['level20', false],
  ])('under %s is %s', (parentId, expected) => {
    const tree = buildTreeOf(buildNestedFolders(MAX_FOLDER_DEPTH));

    expect(canAddFolder(tree, parentId)).toBe(expected);
  });
});

describe('sibling order', () => {
  const siblings = ['a', 'b', 'c'].map((id, sortIndex) => ({ id, sortIndex }));

  it('appends a new sibling', () => {
    expect(getNextSortIndex(siblings)).toBe(3);
  });

  it('changes only the siblings that a reorder displaces', () => {
    expect(getSortIndexChanges(moveItem(siblings, 2, 1))).toEqual([
      { node: siblings[2], sortIndex: 1 },
      { node: siblings[1], sortIndex: 2 },
    ]);
  });
});
