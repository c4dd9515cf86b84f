import type { Audit } from '@platemark/core/api/records';
import { getNodePath, getPathPosition, type NodePath } from '@platemark/core/audits/nodePaths';
import type { TreePosition } from '@platemark/core/tree/types';
import { useMemo, useState, type ReactNode } from 'react';

import { LocationPicker } from '@/components/location-picker/LocationPicker';
import { useInventoryTree } from '@/hooks/useInventoryTree';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { auditStrings } from '@/i18n/audits';
import { getPositionName } from '@/store/queries/tree';

interface StoredPosition {
  auditId: string;
  position: TreePosition;
}

export interface CurrentPosition {
  nodePath: NodePath;
  name: string;
  /** Whether there are folders or locations below it, between which it cannot tell. */
  hasChildren: boolean;
  isPickerOpen: boolean;
  openPicker(): void;
  picker: ReactNode;
}

/** Where the user says that they are, which each observation records. It starts at the scope. */
export function useCurrentPosition(audit: Audit): CurrentPosition {
  const tree = useInventoryTree(audit.inventoryId);
  const [stored, setStored] = useLocalValue<StoredPosition>('auditPosition');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { folderId, locationId } =
    stored?.auditId === audit.id ? stored.position : getPathPosition(tree, audit.nodePath);
  const position = { folderId, locationId };
  const nodePath = useMemo(
    () => getNodePath(tree, { folderId, locationId }),
    [tree, folderId, locationId],
  );
  const nodeId = nodePath.at(-1) ?? null;

  return {
    nodePath,
    name: useStoreQuery((store) => getPositionName(store, audit.inventoryId, position)),
    hasChildren: tree.childFolders.has(nodeId) || tree.childLocations.has(nodeId),
    isPickerOpen,
    openPicker: () => setIsPickerOpen(true),
    picker: (
      <LocationPicker
        isOpen={isPickerOpen}
        title={auditStrings.position.pickerTitle}
        inventoryId={audit.inventoryId}
        value={position}
        onSelect={(selected) => setStored({ auditId: audit.id, position: selected })}
        onClose={() => setIsPickerOpen(false)}
      />
    ),
  };
}
