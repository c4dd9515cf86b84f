import {
  getDefaultPresetId,
  LABEL_PRESETS,
  type LabelPresetId,
} from '@platemark/core/labels/presets';
import {
  NO_PRINTER_OFFSET,
  type PrinterOffset,
  type SheetOptions,
} from '@platemark/core/labels/sheetLayout';
import { useState } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { useLocalValue } from '@/hooks/useLocalValue';

interface PrintPreferences {
  presetId: LabelPresetId;
  offsets: Partial<Record<LabelPresetId, PrinterOffset>>;
}

export interface PrintSettings extends Required<SheetOptions> {
  presetId: LabelPresetId;
  setPresetId(presetId: LabelPresetId): void;
  setStartIndex(startIndex: number): void;
  setOffset(offset: PrinterOffset): void;
}

/** Remembers the paper and each paper's offset, but not the start position. */
export function usePrintSettings(): PrintSettings {
  const { getLocale } = useDependencies();
  const [storedPreferences, storePreferences] = useLocalValue<PrintPreferences>('labelPrinting');
  const [preferences, setPreferences] = useState<PrintPreferences>(
    () =>
      storedPreferences ?? { presetId: getDefaultPresetId(getLocale().regionCode), offsets: {} },
  );
  const [startIndex, setStartIndex] = useState(0);
  const { presetId, offsets } = preferences;

  function updatePreferences(newPreferences: PrintPreferences): void {
    setPreferences(newPreferences);
    // Printing works without the stored copy.
    storePreferences(newPreferences).catch(() => {});
  }

  return {
    presetId,
    preset: LABEL_PRESETS[presetId],
    offset: offsets[presetId] ?? NO_PRINTER_OFFSET,
    startIndex,
    setStartIndex,
    setPresetId(newPresetId) {
      setStartIndex(0);
      updatePreferences({ presetId: newPresetId, offsets });
    },
    setOffset: (offset) =>
      updatePreferences({ presetId, offsets: { ...offsets, [presetId]: offset } }),
  };
}
