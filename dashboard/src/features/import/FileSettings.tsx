import type { ImportPreview, ImportSettings } from '@platemark/core/api/imports';
import type { ReactNode } from 'react';

import { importStrings } from '../../i18n/import';
import { Card } from '../../ui/Card';
import { SelectField, type Option } from '../../ui/FormFields';
import styles from './Preview.module.css';
import { buildOptions } from './selectOptions';
import type { ImportDraft } from './useImportDraft';

const strings = importStrings.settings;

const MAX_ROW_TEXT_LENGTH = 80;

function listHeaderRowOptions({ sampleRows }: ImportPreview): Option[] {
  const rowOptions = sampleRows.map(({ rowNumber, cells }) => {
    const rowText = cells.filter(Boolean).join(', ').slice(0, MAX_ROW_TEXT_LENGTH);
    return { value: String(rowNumber), label: strings.headerRowOption(rowNumber, rowText) };
  });
  return [{ value: '0', label: strings.noHeaderRow }, ...rowOptions];
}

export function FileSettings({ draft }: { draft: ImportDraft }): ReactNode {
  const { settings, preview, changeLayout } = draft;
  return (
    <Card title={strings.title}>
      <div className={styles.settings}>
        {preview.sheet !== null && (
          <SelectField
            label={strings.sheet}
            options={preview.sheetNames.map((name) => ({ value: name, label: name }))}
            value={settings.sheet ?? preview.sheet}
            onChange={({ target }) => changeLayout({ sheet: target.value, headerRow: null })}
          />
        )}
        <SelectField
          label={strings.headerRow}
          options={listHeaderRowOptions(preview)}
          value={settings.headerRow ?? preview.headerRow}
          onChange={({ target }) => changeLayout({ headerRow: Number(target.value) })}
        />
        {preview.separator && (
          <SelectField
            label={strings.separator}
            options={buildOptions(strings.separators)}
            value={settings.separator ?? preview.separator}
            onChange={({ target }) =>
              changeLayout({ separator: target.value as ImportSettings['separator'] })
            }
          />
        )}
        {preview.encoding && <EncodingField draft={draft} previewEncoding={preview.encoding} />}
      </div>
    </Card>
  );
}

interface EncodingFieldProps {
  draft: ImportDraft;
  previewEncoding: string;
}

function EncodingField({ draft, previewEncoding }: EncodingFieldProps): ReactNode {
  const { settings, preview, isUpdating, error } = draft;
  const isUncertain =
    !settings.encoding && preview.questions.some(({ kind }) => kind === 'encoding');
  const chosenEncoding = settings.encoding ?? previewEncoding;
  // A byte order mark overrides the user's choice.
  const isOverridden = chosenEncoding !== previewEncoding && !isUpdating && !error;
  const encoding = isOverridden ? previewEncoding : chosenEncoding;
  return (
    <SelectField
      label={strings.encoding}
      hint={isOverridden ? strings.declaredEncoding : undefined}
      options={buildOptions({
        ...(isUncertain && { '': strings.uncertainEncoding }),
        ...(!(previewEncoding in strings.encodings) && { [previewEncoding]: previewEncoding }),
        ...strings.encodings,
      })}
      value={isUncertain ? '' : encoding}
      onChange={({ target }) => draft.changeEncoding(target.value)}
    />
  );
}
