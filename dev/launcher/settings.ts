import { networkInterfaces } from 'node:os';
import { env } from 'node:process';
import { parseArgs } from 'node:util';

import { probePort } from '../server/ports';

export interface LauncherSettings {
  isLan: boolean;
  /** The address that the processes listen on. */
  bindHost: string;
  /** The address that clients connect to. */
  publicHost: string;
  apiUrl: string;
  apiPort: number;
  appPort: number;
  dashboardPort: number;
  databaseUrl: string;
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const value = env[variableName] ?? String(defaultPort);
  try {
    return await probePort(Number(value));
  } catch (cause) {
    throw new Error(`Port ${value} is not available. Set ${variableName} to a free port.`, {
      cause,
    });
  }
}

export async function readLauncherSettings(): Promise<LauncherSettings> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const publicHost = values.lan ? findLanAddress() : '127.0.0.1';
  const apiPort = await readFreePort('API_PORT', 8080);
  return {
    isLan: values.lan,
    bindHost: values.lan ? '0.0.0.0' : '127.0.0.1',
    publicHost,
    apiUrl: `http://${publicHost}:${apiPort}`,
    apiPort,
    appPort: await readFreePort('APP_PORT', 8081),
    dashboardPort: await readFreePort('DASHBOARD_PORT', 5173),
    databaseUrl: process.env.DATABASE_URL ?? 'postgres:///platemark_dev',
  };
}
