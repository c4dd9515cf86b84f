import {
  previewImport,
  type ColumnMapping,
  type ImportPreview,
  type ImportQuestion,
  type ImportSettings,
} from '@platemark/core/api/imports';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { apiClient } from '../../data/apiClient';
import { updateMapping } from './columnMapping';

/** The settings that decide which columns the file has. */
type LayoutSettings = Pick<ImportSettings, 'sheet' | 'headerRow' | 'separator'>;

export interface ImportDraft {
  /** What the user has chosen. The server detects the rest. */
  settings: ImportSettings;
  /** The last successful preview. It is behind `settings` while `isUpdating` or `error` is set. */
  preview: ImportPreview;
  mapping: ColumnMapping[];
  /** False from a layout change until its preview arrives. */
  hasCurrentColumns: boolean;
  isDirty: boolean;
  isUpdating: boolean;
  error: Error | null;
  /** Discards the mapping, which refers to the previous columns. */
  changeLayout(changes: LayoutSettings): void;
  changeEncoding(encoding: string): void;
  changeColumn(columnIndex: number, changes: Partial<ColumnMapping>): void;
  getAnswer(question: ImportQuestion): string | undefined;
  setAnswer(question: ImportQuestion, value: string): void;
  retryPreview(): void;
}

/** Holds the user's choices, and previews the file again after each change. */
export function useImportDraft(initialPreview: ImportPreview): ImportDraft {
  const [settings, setSettings] = useState<ImportSettings>({});
  const [preview, setPreview] = useState(initialPreview);
  const [hasCurrentColumns, setHasCurrentColumns] = useState(true);
  const request = useMutation({
    mutationFn: (input: ImportSettings) => previewImport(apiClient, preview.id, input),
  });
  const mapping = settings.mapping ?? preview.mapping;

  function changeSettings(changes: ImportSettings): void {
    const nextSettings = { ...settings, ...changes };
    setSettings(nextSettings);
    // Only the callback of the latest `mutate` runs, so a slow earlier response is dropped.
    request.mutate(nextSettings, {
      onSuccess(nextPreview) {
        setPreview(nextPreview);
        setHasCurrentColumns(true);
        if (nextSettings.mapping) setSettings({ ...nextSettings, mapping: nextPreview.mapping });
      },
    });
  }

  function changeLayout(changes: LayoutSettings): void {
    setHasCurrentColumns(false);
    changeSettings({ ...changes, mapping: null });
  }

  function changeColumn(columnIndex: number, changes: Partial<ColumnMapping>): void {
    changeSettings({ mapping: updateMapping(mapping, columnIndex, changes) });
  }

  function getAnswer({ kind, columnIndex }: ImportQuestion): string | undefined {
    const entry = mapping.find((other) => other.columnIndex === columnIndex);
    return (kind === 'encoding' ? settings.encoding : entry?.[kind]) ?? undefined;
  }

  function setAnswer({ kind, columnIndex }: ImportQuestion, value: string): void {
    if (columnIndex === null) changeSettings({ [kind]: value });
    else changeColumn(columnIndex, { [kind]: value });
  }

  return {
    settings,
    preview,
    mapping,
    hasCurrentColumns,
    isDirty: !request.isIdle,
    isUpdating: request.isPending,
    error: request.error,
    changeLayout,
    changeEncoding: (encoding) => changeSettings({ encoding }),
    changeColumn,
    getAnswer,
    setAnswer,
    retryPreview: () => changeSettings({}),
  };
}
