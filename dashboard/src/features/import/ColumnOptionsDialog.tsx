import type { ColumnMapping, ImportColumn } from '@platemark/core/api/imports';
import type { Condition } from '@platemark/core/api/records';
import { CONDITION_LABELS } from '@platemark/core/assets/conditions';
import { FIELD_KIND_LABELS } from '@platemark/core/fields/assetTypeSchemas';
import { LIMITS } from '@platemark/core/fields/limits';
import { useState, type ReactNode } from 'react';

import { commonStrings } from '../../i18n/common';
import { importStrings } from '../../i18n/import';
import { Button } from '../../ui/Button';
import { CheckboxField } from '../../ui/Choices';
import { Dialog } from '../../ui/Dialog';
import { SelectField, TextField } from '../../ui/FormFields';
import type { CustomField } from './columnMapping';
import { buildOptions } from './selectOptions';

const strings = importStrings.options;

const KIND_OPTIONS = buildOptions(FIELD_KIND_LABELS).filter(({ value }) => value !== 'select');

/** The mapping property that says how the values of a field kind are written. */
const VALUE_FORMATS = {
  text: undefined,
  date: { property: 'dateOrder', labels: strings.dateOrders },
  number: { property: 'decimalSeparator', labels: strings.decimalSeparators },
} as const;

interface ColumnOptionsDialogProps {
  column: ImportColumn;
  initialEntry: ColumnMapping;
  /** The levels that the column can take. Empty unless it is a folder column. */
  folderLevels: number[];
  onApply(entry: ColumnMapping): void;
  onClose(): void;
}

interface OptionsProps {
  entry: ColumnMapping;
  onChange(changes: Partial<ColumnMapping>): void;
}

export function ColumnOptionsDialog({
  column,
  initialEntry,
  folderLevels,
  onApply,
  onClose,
}: ColumnOptionsDialogProps): ReactNode {
  const [entry, setEntry] = useState(initialEntry);
  const changeEntry = (changes: Partial<ColumnMapping>): void => setEntry({ ...entry, ...changes });

  function applyOptions(): void {
    if (entry.field?.label.trim() === '') return;
    onApply(entry);
    onClose();
  }

  return (
    <Dialog
      title={strings.title(column.name)}
      onSubmit={applyOptions}
      onClose={onClose}
      actions={
        <>
          <Button onClick={onClose}>{commonStrings.cancel}</Button>
          <Button type="submit" variant="filled">
            {strings.apply}
          </Button>
        </>
      }
    >
      {entry.field && <FieldOptions entry={entry} field={entry.field} onChange={changeEntry} />}
      {entry.target === 'condition' && (
        <ConditionOptions entry={entry} values={column.sampleValues} onChange={changeEntry} />
      )}
      {(entry.target === 'folder' || entry.target === 'location') && (
        <PathOptions entry={entry} folderLevels={folderLevels} onChange={changeEntry} />
      )}
      <CheckboxField
        label={strings.fillDown}
        description={strings.fillDownHint}
        checked={entry.isFilledDown ?? false}
        onChange={({ target }) => changeEntry({ isFilledDown: target.checked })}
      />
    </Dialog>
  );
}

function FieldOptions({
  entry,
  field,
  onChange,
}: OptionsProps & { field: CustomField }): ReactNode {
  const format = VALUE_FORMATS[field.kind];
  return (
    <>
      {!field.key && (
        <>
          <TextField
            label={strings.fieldLabel}
            maxLength={LIMITS.shortText}
            value={field.label}
            error={field.label.trim() ? undefined : strings.missingFieldLabel}
            onChange={({ target }) => onChange({ field: { ...field, label: target.value } })}
          />
          <SelectField
            label={strings.fieldKind}
            options={KIND_OPTIONS}
            value={field.kind}
            onChange={({ target }) =>
              onChange({ field: { ...field, kind: target.value as CustomField['kind'] } })
            }
          />
        </>
      )}
      {format && (
        <SelectField
          label={strings[format.property]}
          options={buildOptions({ '': strings.detected, ...format.labels })}
          value={entry[format.property] ?? ''}
          onChange={({ target }) => onChange({ [format.property]: target.value || null })}
        />
      )}
    </>
  );
}

function ConditionOptions({
  entry,
  values,
  onChange,
}: OptionsProps & { values: string[] }): ReactNode {
  const { conditionValues = {} } = entry;
  return values.map((value) => (
    <SelectField
      key={value}
      label={strings.conditionOf(value)}
      options={buildOptions({
        ...(!conditionValues[value] && { '': strings.unknownCondition }),
        ...CONDITION_LABELS,
      })}
      value={conditionValues[value] ?? ''}
      onChange={({ target }) =>
        onChange({ conditionValues: { ...conditionValues, [value]: target.value as Condition } })
      }
    />
  ));
}

function PathOptions({
  entry,
  folderLevels,
  onChange,
}: OptionsProps & { folderLevels: number[] }): ReactNode {
  return (
    <>
      {folderLevels.length > 1 && (
        <SelectField
          label={strings.folderLevel}
          hint={strings.folderLevelHint}
          options={folderLevels.map((level, index) => ({
            value: String(level),
            label: strings.level(index + 1),
          }))}
          value={entry.folderLevel ?? 1}
          onChange={({ target }) => onChange({ folderLevel: Number(target.value) })}
        />
      )}
      <TextField
        label={strings.pathSeparator}
        labelNote={commonStrings.optional}
        hint={strings.pathSeparatorHint}
        value={entry.pathSeparator ?? ''}
        onChange={({ target }) => onChange({ pathSeparator: target.value })}
      />
    </>
  );
}
