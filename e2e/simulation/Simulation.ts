import { isUnfinishedAnalysis } from '@platemark/core/api/analyses';
import type { AxiosResponse } from 'axios';
import sharp from 'sharp';

import { COLLECTIONS } from '@/store/collections';
import { discardOperations } from '@/store/commands/discard';
import { listRecords } from '@/store/queries/records';

import type { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { expect } from '../support/fixtures';
import type { ActionContext } from './actionContext';
import { ACTIONS, resolveConflicts } from './actions';
import { SeededRandom } from './SeededRandom';
import { SimulatedDevice } from './SimulatedDevice';

const DEVICE_COUNT = 3;

/** The seed fixes the sequence of actions and faults. The devices' timing is left to vary. */
export class Simulation {
  readonly devices: SimulatedDevice[] = [];
  /** The markers of the changes whose save reported success. */
  readonly savedMarkers: string[] = [];
  /** The record versions with which the server answered each idempotency key. */
  readonly versionsByOperationId = new Map<string, Set<number>>();
  inventoryId: string;
  private readonly random: SeededRandom;

  constructor(
    private readonly owner: WorkspaceClient,
    private readonly seed: number,
  ) {
    this.random = new SeededRandom(`actions:${seed}`);
  }

  async start() {
    const image = sharp({ create: { width: 32, height: 32, channels: 3, background: 'grey' } });
    const photo = await image.jpeg().toBuffer();
    this.inventoryId = (await this.owner.createInventory()).id;
    for (let index = 0; index < DEVICE_COUNT; index += 1) {
      const faultRandom = new SeededRandom(`faults:${this.seed}:${index}`);
      const device = new SimulatedDevice(this.owner, photo, faultRandom, (response) =>
        this.recordResponse(response),
      );
      this.devices.push(device);
      await device.restartApp({ hasFaults: false });
      await device.workspace.engine.syncNow();
      await device.restartApp({ hasFaults: true });
    }
  }

  async runStep() {
    const device = this.random.pickItem(this.devices);
    const action = this.random.pickItem(ACTIONS);
    if (device.hasCrashed) await device.restartApp({ hasFaults: true });
    try {
      const marker = await action(await this.createActionContext(device));
      if (marker) this.savedMarkers.push(marker);
    } catch (error) {
      if (!device.hasCrashed) throw error;
    }
  }

  /** Ends the faults, and has each user settle what Sync status asks until nothing is unsent. */
  async settleDevices() {
    for (const device of this.devices) {
      device.dependencies.device.setIsOnline(true);
      await device.restartApp({ hasFaults: false });
    }
    const settleAll = async () =>
      (await Promise.all(this.devices.map((each) => this.settleDevice(each)))).flat();
    await expect.poll(settleAll, { intervals: [0, 0, 0, 50] }).toEqual([]);
    await Promise.all(this.devices.map(({ workspace }) => workspace.engine.pullChanges()));
  }

  async readServerState() {
    const page = await this.owner.pullPage();
    expect(page.hasMore).toBe(false);
    return { page, records: COLLECTIONS.flatMap((collection) => page[collection]) };
  }

  async stop() {
    await Promise.all(this.devices.map((device) => device.stopApp()));
  }

  /** Resolves to the work that is still open. */
  private async settleDevice(device: SimulatedDevice) {
    const { engine, store } = device.workspace;
    await engine.syncNow();
    await engine.pullChanges();
    await resolveConflicts(await this.createActionContext(device));
    const rejected = store.outbox.listOperations().filter(({ status }) => status === 'rejected');
    await discardOperations(store, rejected, 'by_user');
    const unfinishedAnalyses = listRecords(store, 'analyses').filter(isUnfinishedAnalysis);
    return [...store.outbox.listOperations(), ...unfinishedAnalyses];
  }

  private async createActionContext(device: SimulatedDevice): Promise<ActionContext> {
    await device.loadAllRecords();
    const { inventoryId, random } = this;
    const typeId = this.owner.getTypeId('Motor');
    return { device, store: device.workspace.store, random, inventoryId, typeId };
  }

  private recordResponse({ config, data }: AxiosResponse) {
    const operationId = config.headers['Idempotency-Key'];
    if (!operationId) return;
    const versions = this.versionsByOperationId.get(operationId) ?? new Set();
    this.versionsByOperationId.set(operationId, versions.add(JSON.parse(data).version));
  }
}
