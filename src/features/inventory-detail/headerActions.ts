import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';

import { getPositionParams } from '@/components/tree/nodeRoutes';
import { auditStrings } from '@/i18n/audits';
import { commonStrings } from '@/i18n/common';
import { inventoryDetailStrings as strings } from '@/i18n/inventoryDetail';
import { labelStrings } from '@/i18n/labels';
import { membersStrings } from '@/i18n/members';
import { getNodeKind, type NodeRecord } from '@/store/commands/treeNodes';
import type { Permissions } from '@/store/queries/permissions';
import type { IconButtonProps } from '@/ui/IconButton';
import type { MenuItem } from '@/ui/MenuSheet';

import type { Scope } from './scope';
import type { Sheet } from './sheets/sheet';

export interface ActionContext {
  scope: Scope;
  permissions: Permissions;
  openSheet(sheet: Sheet): void;
}

export function listHeaderActions(context: ActionContext): (IconButtonProps | false)[] {
  const { inventory, position } = context.scope;
  const folderParams = getPositionParams({ ...position, locationId: null });
  return [
    context.permissions.canEdit && {
      icon: QrCode,
      label: labelStrings.printLabels,
      onPress: () =>
        router.navigate({
          pathname: '/labels',
          params: { inventoryId: inventory.id, ...getPositionParams(position) },
        }),
    },
    // A viewer has no menu to hold it.
    !context.permissions.canEdit && getAuditListAction(context.scope),
    {
      icon: FileDown,
      label: strings.export,
      onPress: () =>
        router.navigate({
          pathname: '/inventory/[id]/export',
          params: { id: inventory.id, ...folderParams },
        }),
    },
    listMenuItems(context).some(Boolean) && {
      icon: Ellipsis,
      label: commonStrings.moreActions,
      onPress: () => context.openSheet({ name: 'menu' }),
    },
  ];
}

function canReorder({ tree, node }: Scope): boolean {
  const nodeId = node?.id ?? null;
  return [tree.childFolders, tree.childLocations].some(
    (children) => (children.get(nodeId)?.length ?? 0) > 1,
  );
}

/** The items behind "More actions". */
export function listMenuItems(context: ActionContext): (MenuItem | false)[] {
  const { scope, permissions, openSheet } = context;
  return [
    permissions.canEdit && getNewAuditAction(scope),
    permissions.canEdit && getAuditListAction(scope),
    permissions.canEdit &&
      canReorder(scope) && {
        icon: ArrowDownUp,
        label: strings.reorder.action,
        onPress: () => openSheet({ name: 'reorder' }),
      },
    ...(scope.node ? listNodeMenuItems(scope.node, context) : listInventoryMenuItems(context)),
  ];
}

function getAuditListAction({ inventory }: Scope): IconButtonProps {
  return {
    icon: ClipboardList,
    label: auditStrings.showAll,
    onPress: () => router.navigate({ pathname: '/audit', params: { inventoryId: inventory.id } }),
  };
}

function getNewAuditAction({ inventory, node, position }: Scope): MenuItem {
  const params = { inventoryId: inventory.id, ...getPositionParams(position) };
  return {
    icon: ClipboardCheck,
    label: auditStrings.start.menuItems[node ? getNodeKind(node) : 'inventory'],
    onPress: () => router.navigate({ pathname: '/audit/new', params }),
  };
}

function listInventoryMenuItems({
  scope,
  permissions,
  openSheet,
}: ActionContext): (MenuItem | false)[] {
  return [
    permissions.canEdit && {
      icon: Pencil,
      label: strings.inventory.edit,
      onPress: () => router.navigate(`/inventory/${scope.inventory.id}/edit`),
    },
    permissions.isOwner && {
      icon: Users,
      label: membersStrings.title,
      onPress: () =>
        router.navigate({
          pathname: '/settings/members',
          params: { inventoryId: scope.inventory.id },
        }),
    },
    permissions.canEdit && {
      icon: ArchiveRestore,
      label: strings.recentlyDeleted,
      onPress: () => router.navigate('/settings/deleted'),
    },
    permissions.isOwner && {
      icon: Trash,
      label: strings.inventory.delete,
      isDanger: true,
      onPress: () => openSheet({ name: 'deleteInventory' }),
    },
  ];
}

export function listNodeMenuItems(
  node: NodeRecord,
  { permissions, openSheet }: ActionContext,
): MenuItem[] {
  if (!permissions.canEdit) {
    return [];
  }
  const labels = strings[getNodeKind(node)];
  return [
    { icon: Pencil, label: labels.edit, onPress: () => openSheet({ name: 'editNode', node }) },
    { icon: FolderInput, label: labels.move, onPress: () => openSheet({ name: 'moveNode', node }) },
    {
      icon: Trash,
      label: labels.delete,
      isDanger: true,
      onPress: () => openSheet({ name: 'deleteNode', node }),
    },
  ];
}
