import { listTreeNodes } from '@platemark/core/tree/nodes';
import { nodeFormSchema } from '@platemark/core/tree/nodeSchema';
import { resolvePosition } from '@platemark/core/tree/paths';
import type { TreePosition } from '@platemark/core/tree/types';
import { useMemo, useState, type ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useInventoryTree } from '@/hooks/useInventoryTree';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { treeStrings } from '@/i18n/tree';
import { createNode, type NewNode } from '@/store/commands/treeNodes';
import { BottomSheet } from '@/ui/BottomSheet';

import { NewNodeSheet } from '../tree/NewNodeSheet';
import { PickerList } from './PickerList';
import { useRecentNodes } from './useRecentNodes';

interface LocationPickerProps {
  isOpen: boolean;
  title?: string;
  inventoryId: string;
  /** The position to mark as selected. A location that the user types is created in its folder. */
  value: TreePosition | null;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSelect(position: TreePosition): unknown;
  onClose(): void;
}

/** Picks a location, a folder or the inventory root, and can create a location. */
export function LocationPicker(props: LocationPickerProps): ReactNode {
  return props.isOpen && <OpenLocationPicker {...props} />;
}

function OpenLocationPicker({
  title = treeStrings.picker.title,
  inventoryId,
  value,
  onSelect,
  onClose,
}: LocationPickerProps): ReactNode {
  const store = useWorkspaceStore();
  const tree = useInventoryTree(inventoryId);
  const nodes = useMemo(() => listTreeNodes(tree), [tree]);
  const { recentNodeIds, addRecentNode } = useRecentNodes(inventoryId);
  const [form, setForm] = useState<(NewNode & { initialName: string }) | null>(null);

  const selection = useAsyncAction(
    async (getPosition: () => Promise<TreePosition> | TreePosition) => {
      const position = await getPosition();
      await onSelect(position);
      onClose();
      const nodeId = position.locationId ?? position.folderId;
      if (nodeId !== null) {
        addRecentNode(nodeId);
      }
    },
  );

  function selectPosition(position: TreePosition): void {
    void selection.run(() => position);
  }

  /** Creates the location at once if `name` is valid, and otherwise opens its form. */
  function createLocation(parentId: string | null, name: string): void {
    const node: NewNode = { kind: 'location', inventoryId, parentId };
    const { data: values } = nodeFormSchema.safeParse({ name, note: '' });
    if (values) {
      void selection.run(() => createNode(store, node, values));
    } else {
      setForm({ ...node, initialName: name });
    }
  }

  return (
    <>
      <BottomSheet isOpen isFullHeight title={title} onClose={onClose}>
        <PickerList
          inventoryId={inventoryId}
          nodes={nodes}
          recentNodeIds={recentNodeIds}
          value={value && resolvePosition(tree, value)}
          errorMessage={selection.errorMessage}
          onSelect={selectPosition}
          onCreateLocation={createLocation}
        />
      </BottomSheet>
      {form && <NewNodeSheet {...form} onCreated={selectPosition} onClose={() => setForm(null)} />}
    </>
  );
}
