import type { ReactNode } from 'react';

import { BottomSheet, type SheetProps } from './BottomSheet';
import type { SingleChoiceProps } from './option';
import { OptionGroup } from './OptionGroup';

/** A single choice that closes on selection. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: SheetProps & SingleChoiceProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps}>
      <OptionGroup
        label={sheetProps.title}
        options={options}
        value={value}
        onChange={selectValue}
      />
    </BottomSheet>
  );
}
