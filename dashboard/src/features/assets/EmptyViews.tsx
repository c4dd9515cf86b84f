import { Box, FolderX, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';

import { useWorkspace } from '../../data/workspace';
import { assetListStrings as strings } from '../../i18n/assetList';
import { inventoriesStrings } from '../../i18n/inventories';
import { navigationStrings } from '../../i18n/navigation';
import { ButtonLink } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { EmptyView } from '../../ui/StateViews';
import { buildUrl, useUrlParameters } from '../../ui/useUrlParameters';
import { hasFilters } from './listParameters';

export function NoAssetsView({ hasScope }: { hasScope: boolean }): ReactNode {
  const { canEdit } = useWorkspace();
  const [parameters] = useUrlParameters();
  const { query } = parameters;
  const { noMatch, empty } = strings;

  if (query) {
    return (
      <EmptyView icon={SearchX} title={noMatch.title} message={noMatch.searchMessage}>
        {(hasScope || hasFilters(parameters)) && (
          <ButtonLink variant="filled" to={buildUrl('/assets', { query })}>
            {noMatch.searchEverywhere}
          </ButtonLink>
        )}
      </EmptyView>
    );
  }
  if (hasFilters(parameters)) {
    return <EmptyView icon={SearchX} title={noMatch.title} message={noMatch.filterMessage} />;
  }
  const editorMessage = hasScope ? strings.emptyMessage : strings.emptyWorkspaceMessage;
  return (
    <EmptyView
      icon={Box}
      title={empty.title}
      message={canEdit ? editorMessage : empty.viewerMessage}
    />
  );
}

export function MissingScopePage({ inventoryId }: { inventoryId: string }): ReactNode {
  const inventory = useWorkspace().findInventory(inventoryId);
  if (inventory) {
    return (
      <Page title={inventory.name}>
        <EmptyView icon={FolderX} {...strings.missingNode}>
          <ButtonLink variant="filled" to={buildUrl('/assets', { inventoryId })}>
            {strings.missingNode.action}
          </ButtonLink>
        </EmptyView>
      </Page>
    );
  }
  return (
    <Page title={inventoriesStrings.filter}>
      <EmptyView icon={FolderX} {...inventoriesStrings.missing}>
        <ButtonLink variant="filled" to="/">
          {navigationStrings.openOverview}
        </ButtonLink>
      </EmptyView>
    </Page>
  );
}
