import { getAuditSummary } from '@platemark/core/api/audits';

import { getSyncSections } from '@/features/sync/status/syncItems';
import { COLLECTIONS } from '@/store/collections';
import { getAuditEvaluation } from '@/store/queries/audits';
import { countAssets } from '@/store/queries/inventories';
import { listAllRecords } from '@/store/queries/records';

import { Simulation } from './simulation/Simulation';
import { expect, test } from './support/fixtures';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const STEP_COUNT = 100;
const INITIAL_CREDIT_COUNT = 10;

/** The only refusals that users who edit concurrently can cause. */
const EXPECTED_REFUSALS = ['deleted', 'label_taken', 'folder_cycle', 'record_deleted'];

function sortById<Item extends { id: string }>(items: Item[]) {
  return items.toSorted((first, second) => first.id.localeCompare(second.id));
}

async function checkNothingIsLost(simulation: Simulation) {
  const { records } = await simulation.readServerState();
  const stores = simulation.devices.map(({ workspace }) => workspace.store);
  const serverText = JSON.stringify(records);
  const listedOperations = stores
    .flatMap((store) => getSyncSections(store).discarded)
    .flatMap(({ operations }) => operations);
  const isListed = (marker: string) =>
    listedOperations.some(
      ({ base, record }) =>
        JSON.stringify(record).includes(marker) && !JSON.stringify(base).includes(marker),
    );
  const lostMarkers = simulation.savedMarkers.filter(
    (marker) => !serverText.includes(marker) && !isListed(marker),
  );
  expect(simulation.savedMarkers).not.toEqual([]);
  expect(lostMarkers).toEqual([]);

  const unexpectedDiscards = stores
    .flatMap(({ discardedChanges }) => [...discardedChanges.entries.values()])
    .filter(
      ({ reason, operation }) => !EXPECTED_REFUSALS.includes(operation.problem?.code ?? reason),
    )
    .filter(({ reason, operation }) => reason !== 'by_user' || operation.status === 'rejected');
  expect(unexpectedDiscards).toEqual([]);
}

async function checkNothingIsDuplicated(simulation: Simulation) {
  const { page, records } = await simulation.readServerState();
  const recordTexts = records.map((record) => JSON.stringify(record));
  const countRecords = (marker: string) =>
    recordTexts.filter((text) => text.includes(marker)).length;
  expect(simulation.savedMarkers.filter((marker) => countRecords(marker) > 1)).toEqual([]);
  expect([...simulation.versionsByOperationId].filter(([, { size }]) => size > 1)).toEqual([]);

  const doneCount = page.analyses.filter(({ status }) => status === 'done').length;
  expect(page.workspace.credits).toBe(INITIAL_CREDIT_COUNT - doneCount);
}

async function checkAuditCountsAgree(simulation: Simulation) {
  const { page } = await simulation.readServerState();
  for (const { workspace } of simulation.devices) {
    for (const audit of page.audits) {
      const { counts } = await getAuditSummary(workspace.client, audit.id);
      expect(getAuditEvaluation(workspace.store, audit).counts).toEqual(counts);
    }
  }
}

async function checkDevicesAgree(simulation: Simulation) {
  const { page, records } = await simulation.readServerState();
  const activeAssetCount = page.assets.filter(({ deletedAt }) => !deletedAt).length;
  for (const device of simulation.devices) {
    device.dependencies.device.setIsOnline(false);
    await device.restartApp({ hasFaults: false });
    const { store } = device.workspace;
    expect(countAssets(store, simulation.inventoryId)).toBe(activeAssetCount);

    await device.loadAllRecords();
    const deviceRecords = COLLECTIONS.flatMap((collection) => listAllRecords(store, collection));
    const comparableRecords = deviceRecords.map((record) => ({ ...record, searchText: undefined }));
    expect(sortById(comparableRecords)).toEqual(sortById(records));
  }
}

test.describe.configure({ mode: 'parallel' });

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`three faulty devices lose nothing and agree (seed ${seed})`, async ({ owner }) => {
    const simulation = new Simulation(owner, seed);
    try {
      await simulation.start();
      for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await simulation.runStep();
      await simulation.settleDevices();

      await checkNothingIsLost(simulation);
      await checkNothingIsDuplicated(simulation);
      await checkAuditCountsAgree(simulation);
      await checkDevicesAgree(simulation);
    } finally {
      await simulation.stop();
    }
  });
}
