export const POINTS_PER_MILLIMETER = 72 / 25.4;

export const LABEL_PRESET_IDS = ['averyL7160', 'averyL7163', 'avery5160', 'roll62x29'] as const;

export type LabelPresetId = (typeof LABEL_PRESET_IDS)[number];

/** Lengths are in points. The page size is in whole points, which Android's printing requires. */
export interface LabelPreset {
  name: string;
  description: string;
  pageWidth: number;
  pageHeight: number;
  columnCount: number;
  rowCount: number;
  labelWidth: number;
  labelHeight: number;
  marginLeft: number;
  marginTop: number;
  columnGap: number;
}

const A4_SHEET = {
  pageWidth: 595,
  pageHeight: 842,
  rowCount: 7,
  labelHeight: 38.1 * POINTS_PER_MILLIMETER,
  marginTop: 15.15 * POINTS_PER_MILLIMETER,
  columnGap: 2.54 * POINTS_PER_MILLIMETER,
};

export const LABEL_PRESETS: Record<LabelPresetId, LabelPreset> = {
  averyL7160: {
    ...A4_SHEET,
    name: 'Avery L7160',
    description: 'A4 · 21 labels of 63.5 × 38.1 mm',
    columnCount: 3,
    labelWidth: 63.5 * POINTS_PER_MILLIMETER,
    marginLeft: 7.21 * POINTS_PER_MILLIMETER,
  },
  averyL7163: {
    ...A4_SHEET,
    name: 'Avery L7163',
    description: 'A4 · 14 labels of 99.1 × 38.1 mm',
    columnCount: 2,
    labelWidth: 99.06 * POINTS_PER_MILLIMETER,
    marginLeft: 4.67 * POINTS_PER_MILLIMETER,
  },
  avery5160: {
    name: 'Avery 5160',
    description: 'US Letter · 30 labels of 2.625 × 1 in',
    pageWidth: 612,
    pageHeight: 792,
    columnCount: 3,
    rowCount: 10,
    labelWidth: 189,
    labelHeight: 72,
    marginLeft: 13.5,
    marginTop: 36,
    columnGap: 9,
  },
  roll62x29: {
    name: 'Label roll',
    description: 'Label printer · 62 × 29 mm',
    pageWidth: 176,
    pageHeight: 82,
    columnCount: 1,
    rowCount: 1,
    labelWidth: 176,
    labelHeight: 82,
    marginLeft: 0,
    marginTop: 0,
    columnGap: 0,
  },
};

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX'];

/** `regionCode` is an ISO 3166-1 code. */
export function getDefaultPresetId(regionCode: string | null | undefined): LabelPresetId {
  return LETTER_PAPER_REGIONS.includes(regionCode ?? '') ? 'avery5160' : 'averyL7160';
}

export function countLabelsPerPage({ columnCount, rowCount }: LabelPreset): number {
  return columnCount * rowCount;
}
