import { validateFolderMove } from '@platemark/core/tree/move';
import { listTreeNodes, type TreeNode } from '@platemark/core/tree/nodes';
import type { TreePosition } from '@platemark/core/tree/types';
import { useMemo, type ReactNode } from 'react';

import { PickerList } from '@/components/location-picker/PickerList';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { assetStrings } from '@/i18n/assets';
import { getParentId, isFolder, moveNode, type NodeRecord } from '@/store/commands/treeNodes';
import { getPositionName, type LocalTree } from '@/store/queries/tree';
import { BottomSheet } from '@/ui/BottomSheet';
import { useSnackbar } from '@/ui/useSnackbar';

import type { NodeSheetProps } from './sheet';

function listDestinations(tree: LocalTree, node: NodeRecord): TreeNode[] {
  const folders = listTreeNodes(tree).filter(({ kind }) => kind === 'folder');
  return isFolder(node)
    ? folders.filter(({ id }) => validateFolderMove(tree, node.id, id) === null)
    : folders;
}

export function MoveNodeSheet({ scope, node, onClose }: NodeSheetProps): ReactNode {
  const store = useWorkspaceStore();
  const showSnackbar = useSnackbar();
  const destinations = useMemo(() => listDestinations(scope.tree, node), [scope.tree, node]);
  const parentId = getParentId(node);

  const move = useAsyncAction(async (destination: TreePosition) => {
    if (destination.folderId !== parentId) {
      const movedNode = await moveNode(store, node, destination.folderId);
      showSnackbar({
        message: assetStrings.moved(getPositionName(store, node.inventoryId, destination)),
        onUndo: () => moveNode(store, movedNode, parentId, node.sortIndex),
      });
    }
    onClose();
  });

  return (
    <BottomSheet
      isOpen
      isFullHeight
      title={assetStrings.moveTitle(assetStrings.quotedName(node.name))}
      onClose={onClose}
    >
      <PickerList
        inventoryId={node.inventoryId}
        nodes={destinations}
        value={{ folderId: parentId, locationId: null }}
        errorMessage={move.errorMessage}
        onSelect={move.run}
      />
    </BottomSheet>
  );
}
