import { countLabelsPerPage, type LabelPreset, POINTS_PER_MILLIMETER } from './presets';

export const MAX_PRINTER_OFFSET_MM = 5;
export const PRINTER_OFFSET_STEP_MM = 0.5;

/** Bounds the memory of the web view that renders a file. */
const MAX_LABELS_PER_FILE = 1000;

/** Moves the whole print right and down. */
export interface PrinterOffset {
  xMm: number;
  yMm: number;
}

export const NO_PRINTER_OFFSET: PrinterOffset = { xMm: 0, yMm: 0 };

export interface SheetOptions {
  preset: LabelPreset;
  /** The first free cell of a part-used sheet, counted from 0 in reading order. */
  startIndex?: number;
  offset?: PrinterOffset;
}

/** In points from the top left corner of the page. */
export interface CellPosition {
  left: number;
  top: number;
}

export type LabelPage<Item> = (CellPosition & { item: Item })[];

export function getCellPosition(
  preset: LabelPreset,
  cellIndex: number,
  offset: PrinterOffset = NO_PRINTER_OFFSET,
): CellPosition {
  const columnIndex = cellIndex % preset.columnCount;
  const rowIndex = Math.floor(cellIndex / preset.columnCount);
  const columnPitch = preset.labelWidth + preset.columnGap;
  return {
    left: preset.marginLeft + columnIndex * columnPitch + offset.xMm * POINTS_PER_MILLIMETER,
    top: preset.marginTop + rowIndex * preset.labelHeight + offset.yMm * POINTS_PER_MILLIMETER,
  };
}

/** Assigns each of `items` its page and its position on that page. */
export function layOutPages<Item>(
  items: readonly Item[],
  { preset, startIndex = 0, offset }: SheetOptions,
): LabelPage<Item>[] {
  const cellCount = countLabelsPerPage(preset);
  if (!Number.isInteger(startIndex) || startIndex < 0 || startIndex >= cellCount) {
    throw new RangeError(`startIndex ${startIndex} is not an integer from 0 to ${cellCount - 1}`);
  }
  const pages: LabelPage<Item>[] = [];
  items.forEach((item, itemIndex) => {
    const index = startIndex + itemIndex;
    const page = (pages[Math.floor(index / cellCount)] ??= []);
    page.push({ item, ...getCellPosition(preset, index % cellCount, offset) });
  });
  return pages;
}

/** Groups whole pages into files of at most `MAX_LABELS_PER_FILE` labels. */
export function splitIntoFiles<Page>(pages: readonly Page[], preset: LabelPreset): Page[][] {
  const pagesPerFile = Math.floor(MAX_LABELS_PER_FILE / countLabelsPerPage(preset));
  return Array.from({ length: Math.ceil(pages.length / pagesPerFile) }, (_, fileIndex) =>
    pages.slice(fileIndex * pagesPerFile, (fileIndex + 1) * pagesPerFile),
  );
}
