import { formatCount, formatNumber } from '@platemark/core/format/counts';

export const labelStrings = {
  title: 'Print labels',
  summary: (labelCount: number, pageCount: number): string =>
    `${formatCount(labelCount, 'label')} on ${formatCount(pageCount, 'page')}`,
  paper: 'Label paper',
  startAt: 'Start at label',
  startHint: 'Skips the labels that a part-used sheet no longer has.',
  offset: { xMm: 'Move right', yMm: 'Move down' },
  millimeters: (length: number): string => `${length} mm`,
  batch: 'Batch',
  batchHint: 'This many labels print in several batches.',
  position: (position: number, total: number): string =>
    `${formatNumber(position)} of ${formatNumber(total)}`,
  scaleHint: 'In the print window, keep the scale at 100%. It can also save a PDF.',
  preview: 'Preview of the first page',
  print: 'Print',
} as const;
