import { getLabelLayout } from '../labelLayout';
import { countLabelsPerPage, LABEL_PRESETS } from '../presets';
import { renderSheetHtml } from '../sheetHtml';
import { getCellPosition, layOutPages, splitIntoFiles } from '../sheetLayout';

const preset = LABEL_PRESETS.avery5160;
const listNumbers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

it('puts label 31 of Avery 5160 at the start of a second page', () => {
  const pages = layOutPages(listNumbers(31), { preset });

  expect(pages.map((page) => page.at(-1))).toEqual([
    { item: 30, left: 409.5, top: 684 },
    { item: 31, left: 13.5, top: 36 },
  ]);
});

it('skips the used cells of the first sheet only', () => {
  const pages = layOutPages([1, 2], { preset, startIndex: 29 });

  expect(pages).toEqual([[{ item: 1, left: 409.5, top: 684 }], [{ item: 2, left: 13.5, top: 36 }]]);
});

it('refuses a start index beyond the sheet', () => {
  expect(() => layOutPages([1], { preset, startIndex: 30 })).toThrow('startIndex 30');
});

it('moves every label by the printer offset', () => {
  const [[cell]] = layOutPages([1], { preset, offset: { xMm: 2.54, yMm: -2.54 } });

  expect([cell.left, cell.top]).toEqual([expect.closeTo(20.7), expect.closeTo(28.8)]);
});

it('splits a large job into files of whole pages without losing a label', () => {
  const files = splitIntoFiles(layOutPages(listNumbers(2500), { preset }), preset);

  expect(files.map((pages) => pages.flat().length)).toEqual([990, 990, 520]);
});

it('keeps markup in a name or tag as text', () => {
  const label = { url: 'https://example.test', tag: '<b>', name: '</div><script>' };

  const html = renderSheetHtml(layOutPages([label], { preset }), preset, { regular: '', bold: '' });

  expect(html).not.toMatch(/<b>|<script>/);
});

describe.each(Object.values(LABEL_PRESETS))('$name', (preset) => {
  it('is centred on its page', () => {
    const { left, top } = getCellPosition(preset, countLabelsPerPage(preset) - 1);

    expect(preset.pageWidth - left - preset.labelWidth).toBeCloseTo(preset.marginLeft, 0);
    expect(preset.pageHeight - top - preset.labelHeight).toBeCloseTo(preset.marginTop, 0);
  });

  it('leaves the name a line beside the longest tag', () => {
    expect(getLabelLayout(preset, 'W'.repeat(200)).nameLineCount).toBeGreaterThan(0);
  });
});
