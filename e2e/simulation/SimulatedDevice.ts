import type { AxiosResponse } from 'axios';

import { COLLECTIONS } from '@/store/collections';
import type { LocalAsset } from '@/store/localRecords';
import { type OpenWorkspace, openWorkspace } from '@/sync/openWorkspace';

import { createNodeDependencies } from '../../dev/server/nodeDependencies';
import type { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { type AppProcess, createFaultyAdapter, createFaultyStorage } from './faults';
import type { SeededRandom } from './SeededRandom';

const MAX_CLOCK_ERROR_MS = 3 * 365 * 86_400_000;

/** The app's real store and sync engine, on storage and a network that fail at random. */
export class SimulatedDevice {
  readonly dependencies;
  workspace: OpenWorkspace;
  /** The asset as it was when the user opened its form. */
  formBase?: LocalAsset;
  private process: AppProcess;

  constructor(
    private readonly user: WorkspaceClient,
    photo: Buffer,
    private readonly faultRandom: SeededRandom,
    private readonly onServerResponse: (response: AxiosResponse) => void,
  ) {
    this.dependencies = createNodeDependencies(user.apiUrl, () => photo);
  }

  get hasCrashed() {
    return this.process.hasCrashed;
  }

  /** Starts a new process on the same storage, with a clock that is wrong by a new amount. */
  async restartApp({ hasFaults }: { hasFaults: boolean }) {
    await this.stopApp();
    const process = { random: this.faultRandom, hasFaults, hasCrashed: false };
    const clockErrorMs = (this.faultRandom.generateFraction() * 2 - 1) * MAX_CLOCK_ERROR_MS;
    const { network, openStorage } = this.dependencies;
    this.process = process;
    this.formBase = undefined;
    this.workspace = await openWorkspace(
      {
        ...this.dependencies,
        network: { ...network, adapter: createFaultyAdapter(process, this.onServerResponse) },
        openStorage: (name) => createFaultyStorage(process, openStorage(name)),
      },
      this.user.session,
      { getTimestamp: () => new Date(Date.now() + clockErrorMs).toISOString() },
    );
    this.workspace.engine.start();
  }

  async stopApp() {
    if (!this.process) return;
    this.process.hasCrashed = true;
    await this.workspace.engine.stop();
  }

  async loadAllRecords() {
    await Promise.all(COLLECTIONS.map((each) => this.workspace.store.cache.loadRecords(each)));
  }
}
