import type { Page } from '@playwright/test';

const PHONE_VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
];

export const DASHBOARD_PHONE_VIEWPORT = { width: 390, height: 844 };

export const DASHBOARD_VIEWPORTS = [
  DASHBOARD_PHONE_VIEWPORT,
  { width: 900, height: 900 },
  { width: 1440, height: 900 },
];

const RENDER_DELAY_MS = 300;

/** `style` is a style sheet that applies only to the screenshot. */
export async function saveScreenshot(page: Page, fileName: string, style?: string) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png`, style });
}

/** Writes `screenshots/<name>.<width>.<color scheme>.png` for each viewport, light and dark. */
export async function takeScreenshots(page: Page, name: string, viewports = PHONE_VIEWPORTS) {
  const originalViewport = page.viewportSize()!;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, `${name}.${viewport.width}.${colorScheme}`);
    }
  }
  await page.setViewportSize(originalViewport);
}
