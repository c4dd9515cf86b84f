import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getBlankLabelContent } from '@platemark/core/labels/labelContent';
import { getLabelLayout } from '@platemark/core/labels/labelLayout';
import { countLabelsPerPage, LABEL_PRESETS } from '@platemark/core/labels/presets';
import { buildQrSymbol, QUIET_ZONE_MODULE_COUNT } from '@platemark/core/labels/qrSymbol';
import { renderSheetHtml } from '@platemark/core/labels/sheetHtml';
import { layOutPages } from '@platemark/core/labels/sheetLayout';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { decodeQrCodes, rasterizePdf, renderPdf } from './support/labels';

const PIXELS_PER_POINT = 4;
const POSITION_TOLERANCE = 0.5;

function readFontUrl(style: string) {
  const path = require.resolve(
    `@expo-google-fonts/atkinson-hyperlegible-next/${style}/AtkinsonHyperlegibleNext_${style}.ttf`,
  );
  return `data:font/ttf;base64,${readFileSync(path, 'base64')}`;
}

function buildLabels(count: number, overrides = {}) {
  return Array.from({ length: count }, (_, index) => {
    const token = createHash('sha256').update(String(index)).digest('base64url').slice(0, 22);
    const content = getBlankLabelContent('https://platemark.example.com', token);
    return { ...content, name: `Conveyor drive motor ${index + 1}`, ...overrides };
  });
}

function printLabels(page, labels, preset) {
  const fontUrls = { regular: readFontUrl('400Regular'), bold: readFontUrl('700Bold') };
  return renderPdf(page, renderSheetHtml(layOutPages(labels, { preset }), preset, fontUrls));
}

function getQuietZoneWidth(label, preset) {
  const { qrSize } = getLabelLayout(preset, label.tag);
  return (QUIET_ZONE_MODULE_COUNT * qrSize) / buildQrSymbol(label.url).size;
}

function readPdfText(pdf: Buffer) {
  return execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf })
    .toString()
    .replace(/\s/g, '');
}

/** Returns the dark pixels of the first page, in points from the corner of its first label. */
async function listDarkPoints(pdf: Buffer, preset) {
  const image = sharp(rasterizePdf(pdf, 72 * PIXELS_PER_POINT));
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  const points = [];
  for (let index = data.indexOf(0); index >= 0; index = data.indexOf(0, index + 1)) {
    points.push({
      x: ((index % info.width) + 0.5) / PIXELS_PER_POINT - preset.marginLeft,
      y: (Math.floor(index / info.width) + 0.5) / PIXELS_PER_POINT - preset.marginTop,
    });
  }
  return points;
}

/** Returns the dark points that are in the quiet zone or outside the label. */
function listStrayPoints(points, label, preset) {
  const { qrSize } = getLabelLayout(preset, label.tag);
  const symbolRadius = qrSize / 2 - getQuietZoneWidth(label, preset);
  return points.filter(({ x, y }) => {
    const radius = Math.max(Math.abs(x - qrSize / 2), Math.abs(y - preset.labelHeight / 2));
    const isInQuietZone =
      radius > symbolRadius + 2 * POSITION_TOLERANCE && radius < qrSize / 2 - POSITION_TOLERANCE;
    return isInQuietZone || x < 0 || y < 0 || x > preset.labelWidth || y > preset.labelHeight;
  });
}

test('31 labels fill two Letter pages at the positions of Avery 5160', async ({ page }) => {
  const preset = LABEL_PRESETS.avery5160;
  const labels = buildLabels(31);

  const pdf = await printLabels(page, labels, preset);

  const info = execFileSync('pdfinfo', ['-'], { input: pdf }).toString();
  expect(info).toMatch(/Pages: +2\n.*Page size: +612 x 792 pts/s);
  for (const { pageNumber, label, left, top } of [
    { pageNumber: 1, label: labels[29], left: 409.5, top: 684 },
    { pageNumber: 2, label: labels[30], left: 13.5, top: 36 },
  ]) {
    const codes = await decodeQrCodes(rasterizePdf(pdf, 72 * PIXELS_PER_POINT, pageNumber));
    const { x, y } = codes.find(({ text }) => text === label.url).position.topLeft;
    const quietZoneWidth = getQuietZoneWidth(label, preset);
    expect(Math.abs(x / PIXELS_PER_POINT - quietZoneWidth - left)).toBeLessThan(POSITION_TOLERANCE);
    expect(Math.abs(y / PIXELS_PER_POINT - quietZoneWidth - top)).toBeLessThan(POSITION_TOLERANCE);
  }
});

for (const preset of Object.values(LABEL_PRESETS)) {
  test.describe(preset.name, () => {
    test('every code of a second page decodes at 203 dpi', async ({ page }) => {
      const labels = buildLabels(2 * countLabelsPerPage(preset));

      const pdf = await printLabels(page, labels, preset);

      const codes = await decodeQrCodes(rasterizePdf(pdf, 203, 2));
      const expectedUrls = labels.slice(labels.length / 2).map(({ url }) => url);
      expect(codes.map(({ text }) => text).sort()).toEqual(expectedUrls.sort());
    });

    for (const tag of ['7K2M-9QXD', 'WM-2019-HVAC-ROOF-WEST-000417']) {
      test(`80 characters without a space are cut, and spare tag ${tag} and the quiet zone`, async ({
        page,
      }) => {
        const [label] = buildLabels(1, { tag, name: 'Drehstrommotor50Hz4p'.repeat(4) });

        const pdf = await printLabels(page, [label], preset);

        expect(readPdfText(pdf)).toContain(tag);
        expect(readPdfText(pdf)).toContain('…');
        const points = await listDarkPoints(pdf, preset);
        expect(points.length).toBeGreaterThan(0);
        expect(listStrayPoints(points, label, preset).length).toBe(0);
      });
    }
  });
}
