import fontUrl from '@fontsource-variable/atkinson-hyperlegible-next/files/atkinson-hyperlegible-next-latin-wght-normal.woff2';
import type { Asset } from '@platemark/core/api/records';
import { getAssetLabelContent } from '@platemark/core/labels/labelContent';
import {
  countLabelsPerPage,
  getDefaultPresetId,
  LABEL_PRESET_IDS,
  LABEL_PRESETS,
  type LabelPreset,
} from '@platemark/core/labels/presets';
import { renderSheetHtml } from '@platemark/core/labels/sheetHtml';
import {
  layOutPages,
  MAX_PRINTER_OFFSET_MM,
  NO_PRINTER_OFFSET,
  PRINTER_OFFSET_STEP_MM,
  splitIntoFiles,
} from '@platemark/core/labels/sheetLayout';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { usePreference } from '../../data/usePreference';
import { useWorkspace } from '../../data/workspace';
import { labelStrings as strings } from '../../i18n/labels';
import { FormDialog } from '../../ui/FormDialog';
import { SelectField, type Option } from '../../ui/FormFields';
import { InlineAlert } from '../../ui/InlineAlert';
import layout from '../../ui/layout.module.css';
import styles from './LabelsDialog.module.css';
import { printHtml } from './printHtml';

const FONT_URLS = { regular: fontUrl, bold: fontUrl };
const PREVIEW_WIDTH_POINTS = 216;

const presetIdSchema = z.enum(LABEL_PRESET_IDS);
const offsetSchema = z.object({ xMm: z.number(), yMm: z.number() });

const DEFAULT_PRESET_ID = getDefaultPresetId(navigator.language.split('-').at(-1));
const PRESET_OPTIONS = LABEL_PRESET_IDS.map((value) => ({
  value,
  label: LABEL_PRESETS[value].name,
}));
const OFFSET_OPTIONS = Array.from(
  { length: (2 * MAX_PRINTER_OFFSET_MM) / PRINTER_OFFSET_STEP_MM + 1 },
  (_, index) => {
    const offsetMm = index * PRINTER_OFFSET_STEP_MM - MAX_PRINTER_OFFSET_MM;
    return { value: String(offsetMm), label: strings.millimeters(offsetMm) };
  },
);

function listIndexOptions(count: number): Option[] {
  return Array.from({ length: count }, (_, index) => ({
    value: String(index),
    label: strings.position(index + 1, count),
  }));
}

export function LabelsDialog({
  assets,
  onClose,
}: {
  assets: readonly Asset[];
  onClose(): void;
}): ReactNode {
  const { publicBaseUrl, findAssetType } = useWorkspace();
  const [presetId, setPresetId] = usePreference('labelPreset', presetIdSchema, DEFAULT_PRESET_ID);
  const [offset, setOffset] = usePreference('printerOffset', offsetSchema, NO_PRINTER_OFFSET);
  const [startIndex, setStartIndex] = useState(0);
  const [chosenBatchIndex, setChosenBatchIndex] = useState(0);
  const printing = useMutation({ mutationFn: printHtml });

  const preset = LABEL_PRESETS[presetId];
  const labels = assets.map((asset) =>
    getAssetLabelContent(publicBaseUrl, asset, findAssetType(asset.typeId)),
  );
  const pages = layOutPages(labels, { preset, startIndex, offset });
  const batches = splitIntoFiles(pages, preset);
  const batchIndex = Math.min(chosenBatchIndex, batches.length - 1);
  const batch = batches[batchIndex] ?? [];

  return (
    <FormDialog
      title={strings.title}
      description={strings.summary(labels.length, pages.length)}
      size="medium"
      submitLabel={strings.print}
      submission={printing}
      onSubmit={() => printing.mutate(renderSheetHtml(batch, preset, FONT_URLS))}
      onClose={onClose}
    >
      <div className={layout.fieldGrid}>
        <div className={layout.stack}>
          <SelectField
            label={strings.paper}
            hint={preset.description}
            options={PRESET_OPTIONS}
            value={presetId}
            onChange={(event) => {
              setPresetId(presetIdSchema.parse(event.target.value));
              setStartIndex(0);
            }}
          />
          {countLabelsPerPage(preset) > 1 && (
            <SelectField
              label={strings.startAt}
              hint={strings.startHint}
              options={listIndexOptions(countLabelsPerPage(preset))}
              value={startIndex}
              onChange={(event) => setStartIndex(Number(event.target.value))}
            />
          )}
          <div className={layout.equalColumns}>
            {(['xMm', 'yMm'] as const).map((axis) => (
              <SelectField
                key={axis}
                label={strings.offset[axis]}
                options={OFFSET_OPTIONS}
                value={offset[axis]}
                onChange={(event) => setOffset({ ...offset, [axis]: Number(event.target.value) })}
              />
            ))}
          </div>
          {batches.length > 1 && (
            <SelectField
              label={strings.batch}
              hint={strings.batchHint}
              options={listIndexOptions(batches.length)}
              value={batchIndex}
              onChange={(event) => setChosenBatchIndex(Number(event.target.value))}
            />
          )}
          <InlineAlert message={strings.scaleHint} />
        </div>
        <PagePreview preset={preset} html={renderSheetHtml(batch.slice(0, 1), preset, FONT_URLS)} />
      </div>
    </FormDialog>
  );
}

function PagePreview({ preset, html }: { preset: LabelPreset; html: string }): ReactNode {
  const scale = PREVIEW_WIDTH_POINTS / preset.pageWidth;
  return (
    <div
      inert
      className={styles.preview}
      style={{ width: `${PREVIEW_WIDTH_POINTS}pt`, height: `${preset.pageHeight * scale}pt` }}
    >
      <iframe
        key={html}
        title={strings.preview}
        srcDoc={html}
        style={{ width: `${preset.pageWidth + 1}pt`, height: `${preset.pageHeight}pt`, scale }}
      />
    </div>
  );
}
