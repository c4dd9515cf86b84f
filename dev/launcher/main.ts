import { execSync, spawnSync } from 'node:child_process';

import { concurrently, type ConcurrentlyResult } from 'concurrently';

import { hasDemoWorkspace, seedDemoWorkspace, TEST_LOGINS } from '../seed';
import {
  PROJECT_DIRECTORY,
  startDevServer,
  stopProcess,
  waitForUrl,
} from '../server/serverProcess';
import { type LauncherSettings, readLauncherSettings } from './settings';

function buildServer(): void {
  console.log('Building the server. The first build takes several minutes.');
  const { error, status } = spawnSync(
    'cargo',
    ['build', '--manifest-path', 'server/Cargo.toml', '--bin', 'platemark-dev'],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit' },
  );
  if (error) throw new Error('Cannot run cargo. Install Rust 1.95 or later.', { cause: error });
  if (status !== 0) throw new Error('The server did not compile.');
}

/** The links in e-mails lead to the dashboard that the server serves, which is the built one. */
function buildDashboard(): void {
  execSync('vite build dashboard --logLevel warn', { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function startClients(settings: LauncherSettings): ConcurrentlyResult {
  const { isLan, apiUrl, appPort, bindHost, dashboardPort } = settings;
  return concurrently(
    [
      {
        name: 'app',
        command: `expo start dev --dev-client --port ${appPort} ${isLan ? '--lan' : '--localhost'}`,
        env: {
          EXPO_PUBLIC_API_URL: apiUrl,
          EXPO_NO_TELEMETRY: '1',
          EXPO_OFFLINE: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
        },
      },
      {
        name: 'dashboard',
        command: `vite dashboard --host ${bindHost} --port ${dashboardPort} --strictPort --logLevel warn`,
        env: { API_URL: apiUrl },
      },
    ],
    { cwd: PROJECT_DIRECTORY, killOthersOn: ['failure', 'success'] },
  );
}

function printAddresses(settings: LauncherSettings): void {
  const { isLan, apiUrl, appPort, dashboardPort, publicHost } = settings;
  const phoneHint = isLan
    ? `enter http://${publicHost}:${appPort} in the development build`
    : 'restart with: npm run dev -- --lan';
  // The preview needs the camera and crypto.randomUUID, which plain HTTP has only on loopback.
  console.log(`
Platemark is running. Ctrl+C stops it.

  App preview   http://127.0.0.1:${appPort}
  Dashboard     http://${publicHost}:${dashboardPort}/dashboard/
  API           ${apiUrl}
  On a phone    ${phoneHint}

  Test logins   ${Object.values(TEST_LOGINS).join(', ')}
                Any other address signs up. Sign-in codes are printed here.
`);
}

async function runDevelopment(): Promise<void> {
  const settings = await readLauncherSettings();
  buildServer();
  buildDashboard();
  const server = await startDevServer(settings.apiUrl, {
    API_HOST: settings.bindHost,
    API_PORT: String(settings.apiPort),
    DATABASE_URL: settings.databaseUrl,
    PUBLIC_BASE_URL: process.env.PUBLIC_BASE_URL ?? settings.apiUrl,
  });
  try {
    if (!(await hasDemoWorkspace(settings.databaseUrl))) {
      console.log('Creating the demo workspace.');
      await seedDemoWorkspace(settings.apiUrl, settings.databaseUrl);
    }
    const { commands, result } = startClients(settings);
    server.once('exit', () => commands.forEach((command) => command.kill()));
    // Metro is the last to listen.
    const metroStatusUrl = `http://${settings.publicHost}:${settings.appPort}/status`;
    const readiness = waitForUrl(metroStatusUrl, server).then(() => printAddresses(settings));
    await Promise.race([result, readiness]);
    await result;
  } finally {
    await stopProcess(server);
  }
}

runDevelopment().catch((error: unknown) => {
  // concurrently rejects with exit events, which it has already printed.
  if (error instanceof Error) console.error(error.message);
  process.exitCode = 1;
});
