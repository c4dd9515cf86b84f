import { formatPath } from '@platemark/core/tree/paths';
import type { TreePosition } from '@platemark/core/tree/types';
import { useState, type ReactNode } from 'react';

import { useWorkspace } from '../../data/workspace';
import { treeStrings } from '../../i18n/tree';
import { PickerField } from '../../ui/FormFields';
import { LocationPicker } from '../LocationPicker';

interface LocationFieldProps {
  value: TreePosition & { inventoryId: string };
  onChange(position: TreePosition): void;
}

export function LocationField({ value, onChange }: LocationFieldProps): ReactNode {
  const { getFullPathNames } = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField label={treeStrings.picker.fieldLabel} onClick={() => setIsOpen(true)}>
        {formatPath(getFullPathNames(value))}
      </PickerField>
      {isOpen && (
        <LocationPicker
          inventoryId={value.inventoryId}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
