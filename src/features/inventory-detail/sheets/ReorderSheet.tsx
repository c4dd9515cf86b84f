import { buildNaturalSortKey, sortByKey } from '@platemark/core/search/sortByKey';
import { moveItem } from '@platemark/core/tree/order';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement, type ReactNode } from 'react';

import { IncrementalList } from '@/components/IncrementalList';
import { NODE_ICONS } from '@/components/tree/nodeIcons';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { inventoryDetailStrings } from '@/i18n/inventoryDetail';
import { getNodeKind, saveSiblingOrder, type NodeRecord } from '@/store/commands/treeNodes';
import { ActionBar } from '@/ui/ActionBar';
import { FormSheet } from '@/ui/FormSheet';
import { IconButton } from '@/ui/IconButton';
import { InlineAlert } from '@/ui/InlineAlert';
import { ListItem } from '@/ui/ListItem';
import { GroupedRow } from '@/ui/RowGroup';
import { useIsLargeText } from '@/ui/theme';

import type { Scope } from '../scope';
import type { ScopeSheetProps } from './sheet';

const strings = inventoryDetailStrings.reorder;

function listChildren({ tree, position: { folderId } }: Scope): NodeRecord[] {
  return [...(tree.childFolders.get(folderId) ?? []), ...(tree.childLocations.get(folderId) ?? [])];
}

function sortByKindAndName(nodes: readonly NodeRecord[]): NodeRecord[] {
  return sortByKey(nodes, (node) => `${getNodeKind(node)} ${buildNaturalSortKey(node.name)}`);
}

/** Folders stay above locations. Buttons replace dragging, which is hard in gloves. */
export function ReorderSheet({ scope, onClose }: ScopeSheetProps): ReactNode {
  const store = useWorkspaceStore();
  const isLargeText = useIsLargeText();
  const [initialNodes] = useState(() => listChildren(scope));
  const [nodes, setNodes] = useState(initialNodes);
  const saving = useAsyncAction(async () => {
    await saveSiblingOrder(store, nodes);
    onClose();
  });

  function renderRow({ item: node, index }: ListRenderItemInfo<NodeRecord>): ReactElement {
    const getMoveProps = (toIndex: number): { isDisabled: boolean; onPress(): void } => {
      const neighbor = nodes[toIndex];
      return {
        isDisabled: !neighbor || getNodeKind(neighbor) !== getNodeKind(node),
        onPress: () => setNodes(moveItem(nodes, index, toIndex)),
      };
    };
    return (
      <GroupedRow isFirst={index === 0} isLast={index === nodes.length - 1}>
        <ListItem
          icon={isLargeText ? undefined : NODE_ICONS[getNodeKind(node)]}
          title={node.name}
          iconAction={
            <>
              <IconButton
                icon={ArrowUp}
                label={strings.moveUp(node.name)}
                {...getMoveProps(index - 1)}
              />
              <IconButton
                icon={ArrowDown}
                label={strings.moveDown(node.name)}
                {...getMoveProps(index + 1)}
              />
            </>
          }
        />
      </GroupedRow>
    );
  }

  return (
    <FormSheet
      isFullHeight
      title={strings.title}
      isDirty={nodes !== initialNodes}
      onClose={onClose}
    >
      <IncrementalList data={nodes} keyExtractor={({ id }) => id} renderItem={renderRow} />
      <ActionBar
        primary={{ label: strings.save, isLoading: saving.isPending, onPress: saving.run }}
        secondary={{ label: strings.sortByName, onPress: () => setNodes(sortByKindAndName(nodes)) }}
      >
        <InlineAlert tone="danger" message={saving.errorMessage} />
      </ActionBar>
    </FormSheet>
  );
}
