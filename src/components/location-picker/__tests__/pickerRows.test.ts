import { buildTree } from '@platemark/core/tree/buildTree';
import { listTreeNodes } from '@platemark/core/tree/nodes';

import { buildFolder, buildLocation } from '@/testing/builders';

import { listPickerRows } from '../pickerRows';

const hall = buildFolder({ name: 'Hall' });
const line = buildLocation({ name: 'Line 1', folderId: hall.id });
const yard = buildLocation({ name: 'Yard' });
const nodes = listTreeNodes(buildTree([hall], [line, yard]));

function listRowNames(content) {
  const rows = listPickerRows({
    nodes,
    recentNodeIds: [],
    query: '',
    creationFolderId: null,
    ...content,
  });
  return rows.map((row) => row.node?.name ?? row.key);
}

it('lists the root and then the tree depth first', () => {
  expect(listRowNames({})).toEqual(['root', 'Hall', 'Line 1', 'Yard']);
});

it('lists recent choices first, except deleted ones', () => {
  const names = listRowNames({ recentNodeIds: [yard.id, 'deleted-id'] });

  expect(names.slice(0, 3)).toEqual(['recent', 'Yard', 'all']);
});

it('matches a location by its folder and its name together', () => {
  expect(listRowNames({ query: 'hall line' })).toEqual(['Line 1', 'create']);
});

it('does not offer to create a location that the folder already has', () => {
  expect(listRowNames({ query: 'line 1', creationFolderId: hall.id })).toEqual(['Line 1']);
});

it('offers to create a location whose name exists only in another folder', () => {
  expect(listRowNames({ query: 'line 1' })).toEqual(['Line 1', 'create']);
});
