import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import axios from 'axios';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const HEALTH_POLL_INTERVAL_MS = 100;

export function getDevServerBinary(profile: 'debug' | 'release'): string {
  const targetDirectory = process.env.CARGO_TARGET_DIR ?? 'server/target';
  return (
    process.env.DEV_SERVER_BINARY ??
    path.resolve(PROJECT_DIRECTORY, targetDirectory, profile, 'platemark-dev')
  );
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

function isReachable(url: string): Promise<boolean> {
  return axios.get(url).then(
    () => true,
    () => false,
  );
}

/** Resolves once `url` answers, and rejects if `server` exits first. */
export async function waitForUrl(url: string, server: ChildProcess): Promise<void> {
  while (!(await isReachable(url))) {
    if (hasExited(server)) {
      throw new Error('The server did not start; its reason is above.');
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
}

/** Starts the compiled dev server and resolves once it answers at `apiUrl`. */
export async function startDevServer(
  apiUrl: string,
  environment: Record<string, string>,
): Promise<ChildProcess> {
  const child = spawn(getDevServerBinary('debug'), {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await once(child, 'spawn');
  await waitForUrl(`${apiUrl}/health`, child);
  return child;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) return;
  child.kill('SIGTERM');
  await once(child, 'exit');
}
