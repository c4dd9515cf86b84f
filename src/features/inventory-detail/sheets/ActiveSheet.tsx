import { canAddFolder, MAX_FOLDER_DEPTH } from '@platemark/core/tree/move';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';

import { inventoryDetailStrings as strings } from '@/i18n/inventoryDetail';
import { isFolder } from '@/store/commands/treeNodes';
import { MenuSheet, type MenuItem } from '@/ui/MenuSheet';

import { listMenuItems, listNodeMenuItems, type ActionContext } from '../headerActions';
import { AddNodeSheet } from './AddNodeSheet';
import { DeleteFolderSheet } from './DeleteFolderSheet';
import { DeleteInventorySheet } from './DeleteInventorySheet';
import { DeleteLocationSheet } from './DeleteLocationSheet';
import { EditNodeSheet } from './EditNodeSheet';
import { MoveNodeSheet } from './MoveNodeSheet';
import { ReorderSheet } from './ReorderSheet';
import type { Sheet } from './sheet';

interface ActiveSheetProps {
  sheet: Sheet;
  context: ActionContext;
  onClose(): void;
}

function listAddItems({ scope, openSheet }: ActionContext): MenuItem[] {
  const isAtMaxDepth = !canAddFolder(scope.tree, scope.position.folderId);
  return [
    {
      icon: FolderPlus,
      label: strings.folder.add,
      description: isAtMaxDepth
        ? strings.folder.maxDepth(MAX_FOLDER_DEPTH)
        : strings.folder.purpose,
      isDisabled: isAtMaxDepth,
      onPress: () => openSheet({ name: 'newNode', kind: 'folder' }),
    },
    {
      icon: MapPinPlus,
      label: strings.location.add,
      description: strings.location.purpose,
      onPress: () => openSheet({ name: 'newNode', kind: 'location' }),
    },
  ];
}

export function ActiveSheet({ sheet, context, onClose }: ActiveSheetProps): ReactNode {
  const { scope } = context;
  const sheetProps = { scope, onClose };
  const menuProps = { isOpen: true, onClose };
  switch (sheet.name) {
    case 'menu':
      return (
        <MenuSheet
          {...menuProps}
          title={(scope.node ?? scope.inventory).name}
          items={listMenuItems(context)}
        />
      );
    case 'addMenu':
      return <MenuSheet {...menuProps} title={strings.addNode} items={listAddItems(context)} />;
    case 'nodeMenu':
      return (
        <MenuSheet
          {...menuProps}
          title={sheet.node.name}
          items={listNodeMenuItems(sheet.node, context)}
        />
      );
    case 'newNode':
      return <AddNodeSheet {...sheetProps} kind={sheet.kind} />;
    case 'editNode':
      return <EditNodeSheet {...sheetProps} node={sheet.node} />;
    case 'moveNode':
      return <MoveNodeSheet {...sheetProps} node={sheet.node} />;
    case 'deleteNode':
      return isFolder(sheet.node) ? (
        <DeleteFolderSheet {...sheetProps} node={sheet.node} />
      ) : (
        <DeleteLocationSheet {...sheetProps} node={sheet.node} />
      );
    case 'reorder':
      return <ReorderSheet {...sheetProps} />;
    case 'deleteInventory':
      return <DeleteInventorySheet {...sheetProps} />;
  }
}
