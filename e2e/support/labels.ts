import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

/** Prints `html` in a new tab beside `page`. */
export async function renderPdf(page: Page, html: string) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return pdf;
}

/** Returns the PDF of the labels that the preview has handed to the print dialog. */
export async function readSharedPdf(page: Page) {
  const html = await page
    .locator('#print-frame')
    .evaluate(async (frame: HTMLIFrameElement) => (await fetch(frame.src)).text());
  return renderPdf(page, html);
}

/** Returns one page as a PNG without anti-aliasing, as a thermal printer draws it. */
export function rasterizePdf(pdf: Buffer, dpi: number, pageNumber = 1) {
  const options = `-png -aa no -aaVector no -singlefile -r ${dpi} -f ${pageNumber} -`;
  return execFileSync('pdftoppm', options.split(' '), { input: pdf });
}

export function decodeQrCodes(png: Buffer) {
  return readBarcodes(png, { formats: ['QRCode'] });
}
