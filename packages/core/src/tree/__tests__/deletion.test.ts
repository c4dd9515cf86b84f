import examples from '../../../examples/tree.json';
import {
  getFolderDeleteChanges,
  getFolderRestoreChanges,
  getLocationDeleteChanges,
} from '../deletion';

const TABLES = ['folders', 'locations', 'assets'];

const mapTables = (getRows) => Object.fromEntries(TABLES.map((table) => [table, getRows(table)]));

function getChanges(records, { kind, id, deleteAssetIds }, deletedAt) {
  switch (kind) {
    case 'deleteFolder':
      return getFolderDeleteChanges(records, { folderId: id, deleteAssetIds, deletedAt });
    case 'deleteLocation':
      return getLocationDeleteChanges(records, { locationId: id, deletedAt });
    default:
      return getFolderRestoreChanges(records, id);
  }
}

function applyOperation(records, operation, index) {
  const changes = getChanges(records, operation, new Date(index).toISOString());
  return mapTables((table) =>
    records[table].map((row) => changes[table].find(({ id }) => id === row.id) ?? row),
  );
}

it.each(examples.scenarios)('$title', ({ operations, expectedDeletedIds, expectedChanges }) => {
  const initialRecords = mapTables((table) =>
    examples[table].map((row) => ({ ...row, name: row.id, sortIndex: 0, deletedAt: null })),
  );

  const records = operations.reduce(applyOperation, initialRecords);

  expect(records).toEqual(
    mapTables((table) =>
      initialRecords[table].map((row) => ({
        ...row,
        ...expectedChanges[row.id],
        deletedAt: expectedDeletedIds.includes(row.id) ? expect.any(String) : null,
      })),
    ),
  );
});
