import type { Page } from '@playwright/test';

import { saveScreenshot } from './screenshots';

const COMPACT_PHONE = { width: 320, height: 640, insets: { top: 24, bottom: 0 }, fontScale: 1 };
const LARGE_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 34 }, fontScale: 1 };
const LARGE_TEXT_PHONE = { width: 360, height: 780, insets: { top: 50, bottom: 34 }, fontScale: 2 };

/** Keyed by file name suffix. Neighbours differ in size, because a resize applies the font scale. */
const VARIANTS = {
  '320.dark': { ...COMPACT_PHONE, colorScheme: 'dark' },
  '430.dark': { ...LARGE_PHONE, colorScheme: 'dark' },
  '430.light': { ...LARGE_PHONE, colorScheme: 'light' },
  '320.light': { ...COMPACT_PHONE, colorScheme: 'light' },
  'large-text': { ...LARGE_TEXT_PHONE, colorScheme: 'light' },
  // Shows the content that large text moves below the fold.
  'large-text-tall': { ...LARGE_TEXT_PHONE, height: 1800, colorScheme: 'light' },
} as const;

/** Tints the status bar and the home indicator's area, so that content beneath them stands out. */
const SAFE_AREA_STYLE = `html::after {
  content: '';
  position: fixed;
  inset: 0;
  z-index: 10000;
  border: solid rgb(128 128 128 / 15%);
  border-width: env(safe-area-inset-top) 0 env(safe-area-inset-bottom);
}`;

function setFontScale(page: Page, fontScale: number) {
  return page.evaluate(
    (fontSize) => {
      document.documentElement.style.fontSize = fontSize;
    },
    `${fontScale * 100}%`,
  );
}

/** Writes `screenshots/<name>.<variant>.png` for each of `VARIANTS`. */
export async function takeAppScreenshots(page: Page, name: string) {
  const originalViewport = page.viewportSize()!;
  const devTools = await page.context().newCDPSession(page);
  for (const [suffix, variant] of Object.entries(VARIANTS)) {
    const { width, height, insets, fontScale, colorScheme } = variant;
    await page.emulateMedia({ colorScheme });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await setFontScale(page, fontScale);
    await page.setViewportSize({ width, height });
    await saveScreenshot(page, `${name}.${suffix}`, SAFE_AREA_STYLE);
  }
  await devTools.detach();
  await setFontScale(page, 1);
  await page.setViewportSize(originalViewport);
}
