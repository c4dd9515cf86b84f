import type { TreeNodeKind } from '@platemark/core/tree/nodes';

import type { NodeRecord } from '@/store/commands/treeNodes';

import type { Scope } from '../scope';

export type Sheet =
  | { name: 'menu' | 'addMenu' | 'reorder' | 'deleteInventory' }
  | { name: 'newNode'; kind: TreeNodeKind }
  | { name: 'nodeMenu' | 'editNode' | 'moveNode' | 'deleteNode'; node: NodeRecord };

export interface ScopeSheetProps {
  scope: Scope;
  onClose(): void;
}

export interface NodeSheetProps<Node extends NodeRecord = NodeRecord> extends ScopeSheetProps {
  node: Node;
}
