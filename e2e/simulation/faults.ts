import { type AxiosAdapter, AxiosError, type AxiosResponse, getAdapter } from 'axios';

import type { KeyValueStorage } from '@/services/dependencies';

import type { SeededRandom } from './SeededRandom';

const NETWORK_FAULT_PROBABILITY = 0.12;
const CRASH_PROBABILITY = 0.04;

/** One run of the app, from its launch to its crash. */
export interface AppProcess {
  random: SeededRandom;
  hasFaults: boolean;
  hasCrashed: boolean;
}

/** Fails a request before it reaches the server, or after the server has applied it. */
export function createFaultyAdapter(
  process: AppProcess,
  onServerResponse: (response: AxiosResponse) => void,
): AxiosAdapter {
  return async (config) => {
    function injectFault() {
      const hasFault =
        process.hasFaults && process.random.generateBoolean(NETWORK_FAULT_PROBABILITY);
      if (!hasFault && !process.hasCrashed) return;
      const response = { status: 503, statusText: '', headers: {}, data: '', config };
      throw process.random.generateBoolean()
        ? new AxiosError('connection dropped', AxiosError.ERR_NETWORK, config)
        : new AxiosError('proxy error', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }

    injectFault();
    try {
      const response = await getAdapter('http')(config);
      onServerResponse(response);
      return response;
    } finally {
      injectFault();
    }
  };
}

/** Crashes the process just before or just after a write. A crashed process writes nothing. */
export function createFaultyStorage(
  process: AppProcess,
  storage: KeyValueStorage,
): KeyValueStorage {
  function injectCrash() {
    process.hasCrashed ||=
      process.hasFaults && process.random.generateBoolean(CRASH_PROBABILITY / 2);
    if (process.hasCrashed) throw new Error('the process has crashed');
  }

  async function runWrite(write: () => Promise<void>) {
    injectCrash();
    await write();
    injectCrash();
  }

  return {
    ...storage,
    setMany: (entries) => runWrite(() => storage.setMany(entries)),
    removeMany: (keys) => runWrite(() => storage.removeMany(keys)),
  };
}
