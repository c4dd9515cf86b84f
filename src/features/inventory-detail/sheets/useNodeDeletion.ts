import { getSubtreeAssets } from '@platemark/core/tree/subtree';
import { useState } from 'react';

import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { assetStrings } from '@/i18n/assets';
import { undoNodeDeletion, type NodeRecord } from '@/store/commands/treeNodes';
import type { LocalAsset } from '@/store/localRecords';
import { listRecords } from '@/store/queries/records';
import { goBack } from '@/ui/navigation';
import { useSnackbar } from '@/ui/useSnackbar';

import type { Scope } from '../scope';

interface NodeDeletion {
  /** The assets in or below the node when the sheet opened. One that arrives later is kept. */
  assets: readonly LocalAsset[];
  /** Offers Undo, and leaves the screen if it showed the deleted node. */
  finishDeletion(): void;
}

export function useNodeDeletion(scope: Scope, node: NodeRecord): NodeDeletion {
  const store = useWorkspaceStore();
  const showSnackbar = useSnackbar();
  const [assets] = useState(() =>
    getSubtreeAssets(scope.tree, listRecords(store, 'assets', node.inventoryId), node.id),
  );

  function finishDeletion(): void {
    showSnackbar({
      message: assetStrings.deleted(assetStrings.quotedName(node.name)),
      onUndo: () => undoNodeDeletion(store, node, assets),
    });
    if (scope.node?.id === node.id) {
      goBack();
    }
  }

  return { assets, finishDeletion };
}
