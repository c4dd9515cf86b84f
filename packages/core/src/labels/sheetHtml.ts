import tokens from '../tokens.json';
import { LABEL_HINT, type LabelContent } from './labelContent';
import { getLabelLayout, LABEL_LINE_HEIGHT } from './labelLayout';
import type { LabelPreset } from './presets';
import { buildQrSymbol } from './qrSymbol';
import type { LabelPage } from './sheetLayout';

/** A page box as tall as the paper can round up and spill onto an empty page. */
const PAGE_HEIGHT_TOLERANCE = 2;

/** URLs of the typeface in weights 400 and 700. Data URLs work offline. */
export interface LabelFontUrls {
  regular: string;
  bold: string;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatPoints(length: number): string {
  return `${length.toFixed(2)}pt`;
}

function renderStyles(preset: LabelPreset, fontUrls: LabelFontUrls): string {
  const fontFamily = `font-family: "${tokens.fontFamily}"`;
  return `
    @font-face { ${fontFamily}; font-weight: 400; src: url("${fontUrls.regular}") }
    @font-face { ${fontFamily}; font-weight: 700; src: url("${fontUrls.bold}") }
    @page { size: ${preset.pageWidth}pt ${preset.pageHeight}pt; margin: 0 }
    body {
      margin: 0; color: #000; background: #fff; ${fontFamily}, sans-serif;
      line-height: ${LABEL_LINE_HEIGHT}; -webkit-text-size-adjust: none
    }
    .page {
      position: relative; overflow: hidden;
      width: ${preset.pageWidth}pt; height: ${preset.pageHeight - PAGE_HEIGHT_TOLERANCE}pt
    }
    .page + .page { page-break-before: always }
    .label {
      position: absolute; display: flex; align-items: center;
      width: ${formatPoints(preset.labelWidth)}; height: ${formatPoints(preset.labelHeight)}
    }
    .label > * { flex: none }
    .tag { font-weight: 700; word-break: break-all; line-break: anywhere }
    .name {
      display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden;
      overflow-wrap: break-word; text-align: left
    }`;
}

function renderLabel(
  { item, left, top }: LabelPage<LabelContent>[number],
  preset: LabelPreset,
): string {
  const layout = getLabelLayout(preset, item.tag);
  const { size, path } = buildQrSymbol(item.url);
  const qrSize = formatPoints(layout.qrSize);
  const nameStyle = `font-size: ${layout.nameFontSize}pt; margin: ${layout.gap}pt 0; -webkit-line-clamp: ${layout.nameLineCount}`;
  return `
    <div class="label" style="left: ${formatPoints(left)}; top: ${formatPoints(top)}">
      <svg width="${qrSize}" height="${qrSize}" viewBox="0 0 ${size} ${size}"><path d="${path}"/></svg>
      <div style="width: ${formatPoints(layout.textWidth)}">
        <div class="tag" style="font-size: ${layout.tagFontSize}pt">${escapeHtml(item.tag)}</div>
        <div class="name" dir="auto" style="${nameStyle}">${escapeHtml(item.name)}</div>
        <div style="font-size: ${layout.hintFontSize}pt">${LABEL_HINT}</div>
      </div>
    </div>`;
}

/** Returns a self-contained document that prints `pages` on the paper of `preset`. */
export function renderSheetHtml(
  pages: readonly LabelPage<LabelContent>[],
  preset: LabelPreset,
  fontUrls: LabelFontUrls,
): string {
  const pageElements = pages.map(
    (page) => `<div class="page">${page.map((cell) => renderLabel(cell, preset)).join('')}</div>`,
  );
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <title>QR labels</title>
        <style>${renderStyles(preset, fontUrls)}</style>
      </head>
      <body>${pageElements.join('')}</body>
    </html>`;
}
