import type { ReactNode } from 'react';

import { NodeFormSheet } from '@/components/tree/NodeFormSheet';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { commonStrings } from '@/i18n/common';
import { treeStrings } from '@/i18n/tree';
import { getNodeKind, isFolder, updateNode } from '@/store/commands/treeNodes';

import type { NodeSheetProps } from './sheet';

export function EditNodeSheet({ node, onClose }: NodeSheetProps): ReactNode {
  const store = useWorkspaceStore();
  const kind = getNodeKind(node);
  return (
    <NodeFormSheet
      kind={kind}
      title={treeStrings[kind].editTitle}
      submitLabel={commonStrings.save}
      defaultValues={{ name: node.name, note: isFolder(node) ? '' : (node.note ?? '') }}
      onSubmit={(values) => updateNode(store, node, values)}
      onClose={onClose}
    />
  );
}
