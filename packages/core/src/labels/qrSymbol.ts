import { create } from 'qrcode';

export const QUIET_ZONE_MODULE_COUNT = 4;

export interface QrSymbol {
  /** The side length in modules, quiet zone included. */
  size: number;
  /** SVG path data that fills the dark modules. */
  path: string;
}

export function buildQrSymbol(text: string): QrSymbol {
  // A token is random, so no mask suits it better than another, and trying all eight is slow.
  const { modules } = create([{ mode: 'byte', data: new TextEncoder().encode(text) }], {
    errorCorrectionLevel: 'M',
    maskPattern: 2,
  });
  let path = '';
  for (let rowIndex = 0; rowIndex < modules.size; rowIndex += 1) {
    const row = modules.data.subarray(rowIndex * modules.size, (rowIndex + 1) * modules.size);
    for (const { 0: run, index } of row.join('').matchAll(/1+/g)) {
      const start = `${index + QUIET_ZONE_MODULE_COUNT} ${rowIndex + QUIET_ZONE_MODULE_COUNT}`;
      path += `M${start}h${run.length}v1h-${run.length}z`;
    }
  }
  return { size: modules.size + 2 * QUIET_ZONE_MODULE_COUNT, path };
}
