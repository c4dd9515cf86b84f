import {
  countLabelsPerPage,
  LABEL_PRESET_IDS,
  LABEL_PRESETS,
} from '@platemark/core/labels/presets';
import { MAX_PRINTER_OFFSET_MM, PRINTER_OFFSET_STEP_MM } from '@platemark/core/labels/sheetLayout';
import type { ReactNode } from 'react';

import { labelStrings } from '@/i18n/labels';
import { FormField } from '@/ui/FormField';
import { RowGroup } from '@/ui/RowGroup';
import { SelectField } from '@/ui/SelectField';
import { StepperRow } from '@/ui/StepperRow';

import type { PrintSettings } from './usePrintSettings';

const strings = labelStrings.sheet;

const PRESET_OPTIONS = LABEL_PRESET_IDS.map((id) => ({
  value: id,
  label: LABEL_PRESETS[id].name,
  description: LABEL_PRESETS[id].description,
}));

const OFFSET_AXES = [
  { key: 'xMm', label: strings.offsetRight },
  { key: 'yMm', label: strings.offsetDown },
] as const;

export function PaperFields({ settings }: { settings: PrintSettings }): ReactNode {
  const { preset, offset } = settings;
  const labelsPerPage = countLabelsPerPage(preset);
  return (
    <>
      <SelectField
        label={strings.paper}
        hint={preset.description}
        options={PRESET_OPTIONS}
        value={settings.presetId}
        onChange={settings.setPresetId}
      />
      {labelsPerPage > 1 && (
        <RowGroup>
          <StepperRow
            label={strings.startPosition}
            value={settings.startIndex + 1}
            min={1}
            max={labelsPerPage}
            onChange={(position) => settings.setStartIndex(position - 1)}
          />
        </RowGroup>
      )}
      <FormField label={strings.offset} hint={strings.scaleHint}>
        <RowGroup>
          {OFFSET_AXES.map(({ key, label }) => (
            <StepperRow
              key={key}
              label={label}
              value={offset[key]}
              valueText={strings.millimeters(offset[key])}
              min={-MAX_PRINTER_OFFSET_MM}
              max={MAX_PRINTER_OFFSET_MM}
              step={PRINTER_OFFSET_STEP_MM}
              onChange={(length) => settings.setOffset({ ...offset, [key]: length })}
            />
          ))}
        </RowGroup>
      </FormField>
    </>
  );
}
