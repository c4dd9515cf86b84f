import { escapeXml, renderJpeg } from './svg';

export interface NameplateContent {
  brand: string;
  product: string;
  model: string;
  serialNumber: string;
  /** Up to six pairs of caption and value. */
  ratings?: [string, string][];
  bandColor?: string;
}

const WIDTH = 1400;
const HEIGHT = 900;
const FONT_FAMILY = "'Noto Sans', 'DejaVu Sans', Arial, sans-serif";

function drawField(
  x: number,
  y: number,
  width: number,
  [caption, value]: [string, string],
): string {
  const captionWidth = 215;
  return `
    <text x="${x}" y="${y + 46}" font-size="34" fill="#23282d">${escapeXml(caption)}</text>
    <rect x="${x + captionWidth}" y="${y}" width="${width - captionWidth}" height="68" rx="6"
      fill="#eef0f1" stroke="#6f777e" stroke-width="2"/>
    <text x="${x + captionWidth + 26}" y="${y + 49}" font-size="40" font-weight="700"
      fill="#15191d">${escapeXml(value)}</text>`;
}

function drawRivet(x: number, y: number): string {
  return `
    <circle cx="${x + 2}" cy="${y + 3}" r="17" fill="#000" opacity="0.35"/>
    <circle cx="${x}" cy="${y}" r="16" fill="url(#metal)" stroke="#666e75" stroke-width="2"/>`;
}

/** Draws a riveted nameplate on a painted housing, slightly tilted as in a handheld photo. */
export function drawNameplate(content: NameplateContent): Promise<Buffer> {
  const { brand, product, model, serialNumber, ratings = [], bandColor = '#1f4f7a' } = content;
  const ratingFields = ratings.map((rating, index) =>
    drawField(170 + (index % 2) * 550, 484 + Math.floor(index / 2) * 88, 510, rating),
  );
  const body = `
    <defs>
      <linearGradient id="metal" x2="1" y2="1">
        <stop stop-color="#e4e7e9"/><stop offset="0.45" stop-color="#c5cacf"/>
        <stop offset="0.6" stop-color="#dadde0"/><stop offset="1" stop-color="#aab1b7"/>
      </linearGradient>
      <linearGradient id="shade" x2="0" y2="1">
        <stop stop-color="#000" stop-opacity="0.2"/><stop offset="1" stop-opacity="0.6"/>
      </linearGradient>
    </defs>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="${bandColor}"/>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#shade)"/>
    <g transform="rotate(-1.5 700 450)" font-family="${FONT_FAMILY}">
      <rect x="96" y="92" width="1220" height="736" rx="30" fill="#000" opacity="0.35"/>
      <rect x="90" y="82" width="1220" height="736" rx="30" fill="url(#metal)"/>
      <text x="170" y="196" font-size="88" font-weight="700"
        fill="${bandColor}">${escapeXml(brand)}</text>
      <text x="172" y="252" font-size="34" fill="#23282d">${escapeXml(product)}</text>
      <rect x="170" y="276" width="1060" height="5" fill="${bandColor}"/>
      ${drawField(170, 308, 1060, ['Model', model])}
      ${drawField(170, 396, 1060, ['Serial No.', serialNumber])}
      ${ratingFields.join('')}
      ${drawRivet(128, 120)}${drawRivet(1272, 120)}${drawRivet(128, 780)}${drawRivet(1272, 780)}
    </g>`;
  return renderJpeg(WIDTH, HEIGHT, body);
}
