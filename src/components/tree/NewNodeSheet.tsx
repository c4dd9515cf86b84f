import { formatPath } from '@platemark/core/tree/paths';
import type { TreePosition } from '@platemark/core/tree/types';
import type { ReactNode } from 'react';

import { useFullPathNames } from '@/hooks/useInventoryTree';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { treeStrings } from '@/i18n/tree';
import { createNode, type NewNode, type NodeValues } from '@/store/commands/treeNodes';

import { NodeFormSheet } from './NodeFormSheet';

interface NewNodeSheetProps extends NewNode {
  initialName?: string;
  onCreated?(position: TreePosition): void;
  onClose(): void;
}

export function NewNodeSheet({
  initialName = '',
  onCreated,
  onClose,
  ...node
}: NewNodeSheetProps): ReactNode {
  const store = useWorkspaceStore();
  const parentPosition = { folderId: node.parentId, locationId: null };
  const parentPath = formatPath(useFullPathNames(node.inventoryId, parentPosition));

  async function saveNode(values: NodeValues): Promise<void> {
    const position = await createNode(store, node, values);
    onCreated?.(position);
  }

  return (
    <NodeFormSheet
      kind={node.kind}
      title={treeStrings[node.kind].createTitle}
      subtitle={treeStrings.inParent(parentPath)}
      submitLabel={treeStrings[node.kind].create}
      defaultValues={{ name: initialName, note: '' }}
      onSubmit={saveNode}
      onClose={onClose}
    />
  );
}
