import { formatPath } from '@platemark/core/tree/paths';
import type { TreePosition } from '@platemark/core/tree/types';
import { useState, type ReactNode } from 'react';

import { useFullPathNames } from '@/hooks/useInventoryTree';
import { treeStrings } from '@/i18n/tree';
import { PickerField } from '@/ui/PickerField';

import { LocationPicker } from './LocationPicker';

interface LocationFieldProps {
  label?: string;
  inventoryId: string;
  value: TreePosition;
  onChange(position: TreePosition): unknown;
}

export function LocationField({
  label = treeStrings.picker.fieldLabel,
  inventoryId,
  value,
  onChange,
}: LocationFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pathNames = useFullPathNames(inventoryId, value);
  return (
    <>
      <PickerField
        label={label}
        value={formatPath(pathNames)}
        onPress={() => setIsPickerOpen(true)}
      />
      <LocationPicker
        isOpen={isPickerOpen}
        inventoryId={inventoryId}
        value={value}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
