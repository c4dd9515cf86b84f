import { test as base } from '@playwright/test';

import { startTemporaryServer, type TemporaryServer } from '../../dev/server/temporaryServer';
import { WorkspaceClient } from '../../dev/server/WorkspaceClient';
import { configurePreview } from './app';

export { expect } from '@playwright/test';

interface TestFixtures {
  /** The owner of a new, empty workspace on the free plan. */
  owner: WorkspaceClient;
}

interface WorkerFixtures {
  analyzer: 'real' | 'fake';
  server: TemporaryServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  analyzer: ['fake', { option: true, scope: 'worker' }],

  server: [
    async ({ analyzer }, provide) => {
      const server = await startTemporaryServer({ ANALYZER: analyzer });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  context: async ({ context, server }, provide) => {
    await configurePreview(context, server.apiUrl);
    await provide(context);
  },

  owner: async ({ server }, provide) => {
    await provide(await WorkspaceClient.signIn(server.apiUrl));
  },
});
