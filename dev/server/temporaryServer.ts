import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dropTestDatabase, getTestDatabaseUrl } from './database';
import { probePort } from './ports';
import { PROJECT_DIRECTORY, startDevServer, stopProcess } from './serverProcess';

export interface TemporaryServer {
  apiUrl: string;
  databaseUrl: string;
  getProcessId(): number;
  restart(): Promise<void>;
  /** Stops the process and deletes its database and media. */
  stop(): Promise<void>;
}

/** Starts the dev server on a free port, with its own database and media directory. */
export async function startTemporaryServer(
  environment: Record<string, string> = {},
): Promise<TemporaryServer> {
  const databaseName = `platemark_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getTestDatabaseUrl(databaseName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'platemark-media-'));
  const port = await probePort(0);
  const apiUrl = `http://127.0.0.1:${port}`;
  const serverEnvironment = {
    API_HOST: '127.0.0.1',
    API_PORT: String(port),
    DASHBOARD_DIRECTORY: path.join(PROJECT_DIRECTORY, 'dashboard/dist'),
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_BASE_URL: apiUrl,
    RUST_LOG: process.env.RUST_LOG ?? 'error',
    ...environment,
  };
  let child = await startDevServer(apiUrl, serverEnvironment);

  async function restart(): Promise<void> {
    await stopProcess(child);
    child = await startDevServer(apiUrl, serverEnvironment);
  }

  async function stop(): Promise<void> {
    await stopProcess(child);
    await dropTestDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true });
  }

  return { apiUrl, databaseUrl, getProcessId: () => Number(child.pid), restart, stop };
}
