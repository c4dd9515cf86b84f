import type { TreeNodeKind } from '@platemark/core/tree/nodes';
import type { TreePosition } from '@platemark/core/tree/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NewNodeSheet } from '@/components/tree/NewNodeSheet';
import { getPositionHref } from '@/components/tree/nodeRoutes';
import { inventoryDetailStrings as strings } from '@/i18n/inventoryDetail';
import { useSnackbar } from '@/ui/useSnackbar';

import type { ScopeSheetProps } from './sheet';

/** A location has no children, so from its screen the new node is added beside it. */
export function AddNodeSheet({
  scope,
  kind,
  onClose,
}: ScopeSheetProps & { kind: TreeNodeKind }): ReactNode {
  const showSnackbar = useSnackbar();

  function offerToOpen(position: TreePosition): void {
    const href = getPositionHref(scope.inventory.id, position);
    showSnackbar({
      message: strings[kind].added,
      action: { label: strings.open, onPress: () => router.push(href) },
    });
  }

  return (
    <NewNodeSheet
      kind={kind}
      inventoryId={scope.inventory.id}
      parentId={scope.position.folderId}
      onCreated={offerToOpen}
      onClose={onClose}
    />
  );
}
