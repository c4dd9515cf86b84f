import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';

const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8091';
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Set it to test a running Metro server instead of the exported preview. */
const appUrl = process.env.E2E_APP_URL;

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: appUrl ?? PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    permissions: ['camera'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--disable-gpu'],
    },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
  webServer: appUrl
    ? undefined
    : {
        command: `vite preview --outDir dev/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort`,
        url: PREVIEW_URL,
      },
});
