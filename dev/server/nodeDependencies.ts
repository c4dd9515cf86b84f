import type { LiveSocket } from '@platemark/core/api/live';
import { WebSocket } from 'ws';

import {
  createFakeDependencies,
  createMemoryFiles,
  type FakeDependencies,
} from '@/testing/createFakeDependencies';

/** Runs the app's sync code in Node against a real server. `getPhoto` supplies each upload's JPEG. */
export function createNodeDependencies(
  apiUrl: string,
  getPhoto: (path: string) => Buffer,
): FakeDependencies {
  return createFakeDependencies({
    apiUrl,
    network: { createSocket: (url) => new WebSocket(url) as unknown as LiveSocket },
    files: {
      ...createMemoryFiles(),
      createUploadPart: (path, type) => new Blob([new Uint8Array(getPhoto(path))], { type }),
    },
  });
}
