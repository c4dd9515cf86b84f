import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState, type ReactNode } from 'react';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { getPositionParams } from '@/components/tree/nodeRoutes';
import { usePermissions } from '@/hooks/useWorkspace';
import { inventoryDetailStrings as strings } from '@/i18n/inventoryDetail';
import { ActionBar } from '@/ui/ActionBar';
import { BackHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

import { listHeaderActions, type ActionContext } from './headerActions';
import type { Scope } from './scope';
import { ScopeList } from './ScopeList';
import { BulkActionBar } from './selection/BulkActionBar';
import { SelectionHeader } from './selection/SelectionHeader';
import { useSelection } from './selection/useSelection';
import { ActiveSheet } from './sheets/ActiveSheet';
import type { Sheet } from './sheets/sheet';
import { useAssetList } from './useAssetList';

export function ScopeScreen({ scope }: { scope: Scope }): ReactNode {
  const permissions = usePermissions();
  const list = useAssetList(scope);
  const selection = useSelection(list.scopeAssets, permissions.canEdit);
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const actionContext: ActionContext = { scope, permissions, openSheet: setSheet };

  const header = selection.isActive ? (
    <SelectionHeader selection={selection} listedAssets={list.matches} />
  ) : (
    <BackHeader
      title={isTitleHidden ? (scope.node ?? scope.inventory).name : undefined}
      actions={listHeaderActions(actionContext)}
    />
  );
  const footer = selection.isActive ? (
    <BulkActionBar inventoryId={scope.inventory.id} selection={selection} />
  ) : (
    <AddActionBar {...actionContext} />
  );

  return (
    <Screen header={header} footer={permissions.canEdit && footer}>
      <ConnectionBanner />
      <ScopeList
        scope={scope}
        list={list}
        selection={selection}
        onOpenNodeMenu={
          permissions.canEdit ? (node) => setSheet({ name: 'nodeMenu', node }) : undefined
        }
        onTitleHiddenChange={setIsTitleHidden}
      />
      {sheet && !list.loadState.isLoading && (
        <ActiveSheet
          key={sheet.name}
          sheet={sheet}
          context={actionContext}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

function AddActionBar({ scope, openSheet }: ActionContext): ReactNode {
  const params = { inventoryId: scope.inventory.id, ...getPositionParams(scope.position) };
  return (
    <ActionBar
      iconAction={{
        icon: FolderPlus,
        label: strings.addNode,
        onPress: () => openSheet({ name: 'addMenu' }),
      }}
      primary={{
        icon: Camera,
        label: scope.node ? strings.addAssetHere : strings.addAsset,
        onPress: () => router.navigate({ pathname: '/capture', params }),
      }}
    />
  );
}
