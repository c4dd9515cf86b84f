import { CONDITION_OPTIONS } from '@platemark/core/assets/conditions';
import { formatDate } from '@platemark/core/format/dates';
import { isValid } from 'date-fns/isValid';
import { Columns3, X } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { InventoryFilter } from '../../components/InventoryFilter';
import { LocationPicker } from '../../components/LocationPicker';
import { listRecordOptions } from '../../components/options';
import { useWorkspace } from '../../data/workspace';
import { assetListStrings as strings } from '../../i18n/assetList';
import { Button } from '../../ui/Button';
import { FilterButton, FilterMenu } from '../../ui/FilterMenu';
import layout from '../../ui/layout.module.css';
import { Menu, MenuCheckbox, MenuHeading, MenuSeparator } from '../../ui/Menu';
import { useUrlParameters } from '../../ui/useUrlParameters';
import { NAME_COLUMN, type Column, type ColumnChoice } from './columns';
import { CLEARED_FILTERS, hasFilters } from './listParameters';
import type { Scope } from './scope';

interface FilterBarProps {
  scope: Scope | undefined;
  columnChoice: ColumnChoice;
}

export function FilterBar({ scope, columnChoice }: FilterBarProps): ReactNode {
  const { assetTypes } = useWorkspace();
  const [parameters, updateParameters] = useUrlParameters();
  const weekStart = new Date(parameters.createdFrom ?? '');

  return (
    <div className={layout.toolbar}>
      <FilterMenu
        label={strings.columnLabels.type}
        parameterName="typeId"
        options={listRecordOptions(assetTypes)}
      />
      <FilterMenu
        label={strings.columnLabels.condition}
        parameterName="condition"
        options={CONDITION_OPTIONS}
      />
      {scope ? <LocationFilter scope={scope} /> : <InventoryFilter />}
      {parameters.hasSerialNumber === 'false' && (
        <FilterChip
          label={strings.filters.noSerialNumber}
          onRemove={() => updateParameters({ hasSerialNumber: null })}
        />
      )}
      {isValid(weekStart) && (
        <FilterChip
          label={strings.filters.addedInWeek(formatDate(weekStart))}
          onRemove={() => updateParameters({ createdFrom: null, createdBefore: null })}
        />
      )}
      {hasFilters(parameters) && (
        <Button variant="text" onClick={() => updateParameters(CLEARED_FILTERS)}>
          {strings.noMatch.clearFilters}
        </Button>
      )}
      <span className={layout.fill} />
      <ColumnMenu {...columnChoice} />
    </div>
  );
}

function FilterChip({ label, onRemove }: { label: string; onRemove(): void }): ReactNode {
  return (
    <Button variant="filled" aria-label={strings.filters.remove(label)} onClick={onRemove}>
      {label}
      <X size={16} />
    </Button>
  );
}

function LocationFilter({ scope: { position } }: { scope: Scope }): ReactNode {
  const [, updateParameters] = useUrlParameters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterButton
        label={strings.columnLabels.location}
        selectedLabels={[]}
        aria-haspopup="dialog"
        onClick={() => setIsOpen(true)}
      />
      {isOpen && (
        <LocationPicker
          inventoryId={position.inventoryId}
          value={position}
          onSelect={({ folderId, locationId }) =>
            updateParameters({ folderId: locationId ? null : folderId, locationId })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ColumnMenu({ allColumns, chosenColumns, setIsChosen }: ColumnChoice): ReactNode {
  const optionalColumns = allColumns.filter((column) => column !== NAME_COLUMN);
  const renderColumn = (column: Column): ReactNode => (
    <MenuCheckbox
      key={column.id}
      label={column.label}
      isChecked={chosenColumns.includes(column)}
      onChange={(isChecked) => setIsChosen(column.id, isChecked)}
    />
  );
  return (
    <Menu
      trigger={
        <Button icon={Columns3} isCollapsible>
          {strings.columnMenu}
        </Button>
      }
    >
      {optionalColumns.filter(({ order }) => !order.fieldKey).map(renderColumn)}
      <MenuSeparator />
      <MenuHeading label={strings.customColumns} />
      {optionalColumns.filter(({ order }) => order.fieldKey).map(renderColumn)}
    </Menu>
  );
}
