import { useState, type ReactNode } from 'react';

import { inventoryDetailStrings } from '@/i18n/inventoryDetail';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { CheckboxRow } from '@/ui/Checkbox';
import { FilterChip } from '@/ui/FilterChip';
import type { Option } from '@/ui/option';
import { RowGroup } from '@/ui/RowGroup';

const strings = inventoryDetailStrings.filter;

interface MultiSelectFilterProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  resultCount: number;
  onChange(values: readonly Value[]): void;
}

/** A chip that opens a sheet of checkboxes. Each change applies at once. */
export function MultiSelectFilter<Value extends string>({
  label,
  options,
  values,
  resultCount,
  onChange,
}: MultiSelectFilterProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isActive = values.length > 0;
  const valueLabels = options
    .filter(({ value }) => values.includes(value))
    .map((option) => option.label);

  function setChecked(value: Value, isChecked: boolean): void {
    onChange(isChecked ? [...values, value] : values.filter((other) => other !== value));
  }

  function clearValues(): void {
    onChange([]);
    setIsOpen(false);
  }

  return (
    <>
      <FilterChip
        hasMenu
        isActive={isActive}
        label={
          values.length > 1
            ? strings.severalValues(label, values.length)
            : (valueLabels[0] ?? label)
        }
        aria-label={isActive ? strings.spokenValues(label, valueLabels) : label}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {options.map((option) => (
            <CheckboxRow
              key={option.value}
              title={option.label}
              icon={option.icon}
              isChecked={values.includes(option.value)}
              onChange={(isChecked) => setChecked(option.value, isChecked)}
            />
          ))}
        </RowGroup>
        <Button label={strings.showResults(resultCount)} onPress={() => setIsOpen(false)} />
        <Button
          variant="outlined"
          label={strings.clear}
          isDisabled={!isActive}
          onPress={clearValues}
        />
      </BottomSheet>
    </>
  );
}
