import { normalizeText } from '@platemark/core/search/normalizeText';
import { searchItems } from '@platemark/core/search/searchItems';
import type { TreeNode } from '@platemark/core/tree/nodes';

import { treeStrings } from '@/i18n/tree';

export type PickerRow =
  | { key: string; type: 'heading'; title: string }
  | { key: string; type: 'root' }
  /** A `tree` row is indented under its folder, and a `path` row names its folders. */
  | { key: string; type: 'tree' | 'path'; node: TreeNode }
  | { key: string; type: 'create'; name: string };

interface PickerContent {
  nodes: readonly TreeNode[];
  recentNodeIds: readonly string[];
  query: string;
  /** The folder in which the picker creates a location; undefined if it creates none. */
  creationFolderId: string | null | undefined;
}

function createNodeRows(type: 'tree' | 'path', nodes: readonly TreeNode[]): PickerRow[] {
  return nodes.map((node) => ({ key: `${type}/${node.id}`, type, node }));
}

function listMatchRows({ nodes, query, creationFolderId }: PickerContent): PickerRow[] {
  const matches = searchItems(nodes, query);
  const isNameTaken = matches.some(
    ({ name, position }) =>
      position.folderId === creationFolderId && normalizeText(name) === normalizeText(query),
  );
  const matchRows = createNodeRows('path', matches);
  return creationFolderId === undefined || isNameTaken
    ? matchRows
    : [...matchRows, { key: 'create', type: 'create', name: query.trim() }];
}

export function listPickerRows(content: PickerContent): PickerRow[] {
  const { nodes, recentNodeIds, query } = content;
  if (query.trim() !== '') {
    return listMatchRows(content);
  }
  const treeRows: PickerRow[] = [{ key: 'root', type: 'root' }, ...createNodeRows('tree', nodes)];
  const recentNodes = recentNodeIds.flatMap((id) => nodes.find((node) => node.id === id) ?? []);
  if (recentNodes.length === 0) {
    return treeRows;
  }
  return [
    { key: 'recent', type: 'heading', title: treeStrings.picker.recent },
    ...createNodeRows('path', recentNodes),
    { key: 'all', type: 'heading', title: treeStrings.picker.all },
    ...treeRows,
  ];
}
