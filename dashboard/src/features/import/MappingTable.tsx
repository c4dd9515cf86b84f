import type { ColumnMapping, ImportColumn } from '@platemark/core/api/imports';
import { FIELD_KIND_LABELS } from '@platemark/core/fields/assetTypeSchemas';
import { joinDetails } from '@platemark/core/format/details';
import { SlidersHorizontal } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { useWorkspace } from '../../data/workspace';
import { importStrings } from '../../i18n/import';
import { IconButton } from '../../ui/Button';
import { SelectField } from '../../ui/FormFields';
import text from '../../ui/text.module.css';
import { ColumnOptionsDialog } from './ColumnOptionsDialog';
import {
  buildTargetChanges,
  formatTarget,
  listFolderLevels,
  listKnownFields,
  listTargetOptions,
  type CustomField,
} from './columnMapping';
import { findMappingError } from './importErrors';
import { StaticTable } from './StaticTable';
import styles from './Tables.module.css';
import type { ImportDraft } from './useImportDraft';

const { mapping: strings, options: optionStrings } = importStrings;

/** `Date · Day first` */
function formatColumnOptions(entry: ColumnMapping, folderLevels: number[]): string {
  const { field, dateOrder, decimalSeparator, folderLevel, pathSeparator, isFilledDown } = entry;
  return joinDetails(
    field && FIELD_KIND_LABELS[field.kind],
    field?.kind === 'date' && dateOrder && optionStrings.dateOrders[dateOrder],
    field?.kind === 'number' &&
      decimalSeparator &&
      optionStrings.decimalSeparators[decimalSeparator],
    folderLevels.length > 1 && optionStrings.level(folderLevels.indexOf(folderLevel ?? 0) + 1),
    pathSeparator && optionStrings.splitAt(pathSeparator),
    isFilledDown && optionStrings.fillDown,
  );
}

export function MappingTable({ draft }: { draft: ImportDraft }): ReactNode {
  const knownFields = listKnownFields(useWorkspace().assetTypes);
  return (
    <StaticTable
      label={importStrings.preview.views.columns}
      headers={[strings.column, strings.samples, strings.target, optionStrings.heading]}
      className={styles.mapping}
    >
      {draft.mapping.map((entry, index) => {
        const column = draft.preview.columns.find(
          ({ columnIndex }) => columnIndex === entry.columnIndex,
        );
        return (
          column && (
            <MappingRow
              key={entry.columnIndex}
              draft={draft}
              entry={entry}
              column={column}
              knownFields={knownFields}
              error={findMappingError(draft.error, index)}
            />
          )
        );
      })}
    </StaticTable>
  );
}

interface MappingRowProps {
  draft: ImportDraft;
  entry: ColumnMapping;
  column: ImportColumn;
  knownFields: CustomField[];
  error: string | undefined;
}

function MappingRow({ draft, entry, column, knownFields, error }: MappingRowProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const options = listTargetOptions(entry, column, knownFields);
  const folderLevels = entry.target === 'folder' ? listFolderLevels(draft.mapping) : [];
  const isIgnored = entry.target === 'ignore';

  function changeTarget(optionIndex: number): void {
    const option = options[optionIndex];
    if (option) draft.changeColumn(entry.columnIndex, buildTargetChanges(option, draft.mapping));
  }

  return (
    <tr className={isIgnored ? styles.ignoredColumn : undefined}>
      <th scope="row">
        <div className={text.label}>{column.name}</div>
        <div className={text.caption}>{strings.filledCount(column.filledCount)}</div>
      </th>
      <td>
        <ul className={styles.sampleValues}>
          {column.sampleValues.map((value) => (
            <li key={value} title={value} className={text.truncated}>
              {value}
            </li>
          ))}
        </ul>
      </td>
      <td>
        <SelectField
          isLabelHidden
          label={strings.targetOf(column.name)}
          options={options}
          value={formatTarget(entry)}
          error={error}
          onChange={({ target }) => changeTarget(target.selectedIndex)}
        />
      </td>
      <td>
        {!isIgnored && (
          <div className={styles.columnOptions}>
            <IconButton
              icon={SlidersHorizontal}
              label={optionStrings.title(column.name)}
              onClick={() => setIsDialogOpen(true)}
            />
            <span className={text.caption}>{formatColumnOptions(entry, folderLevels)}</span>
          </div>
        )}
        {isDialogOpen && (
          <ColumnOptionsDialog
            column={column}
            initialEntry={entry}
            folderLevels={folderLevels}
            onApply={(changes) => draft.changeColumn(entry.columnIndex, changes)}
            onClose={() => setIsDialogOpen(false)}
          />
        )}
      </td>
    </tr>
  );
}
