import { Boxes, Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { InventoryDialog } from '../../components/InventoryDialog';
import { InventoryFilter } from '../../components/InventoryFilter';
import { useStatistics } from '../../data/statistics';
import { useWorkspace } from '../../data/workspace';
import { inventoriesStrings } from '../../i18n/inventories';
import { navigationStrings } from '../../i18n/navigation';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { EmptyView, QueryBoundary } from '../../ui/StateViews';
import { useUrlParameters } from '../../ui/useUrlParameters';
import { Breakdowns } from './Breakdowns';
import { Totals } from './Totals';

export function OverviewPage(): ReactNode {
  const { inventories, findInventory, canEdit } = useWorkspace();
  const [parameters] = useUrlParameters();
  const inventory = findInventory(parameters.inventoryId);
  const query = useStatistics(inventory?.id);
  const [isCreating, setIsCreating] = useState(false);
  const emptyStrings = canEdit ? inventoriesStrings.empty : inventoriesStrings.emptyForViewer;

  return (
    <Page
      title={navigationStrings.overview}
      subtitle={inventory?.name ?? inventoriesStrings.all}
      actions={<InventoryFilter />}
    >
      {inventories.length === 0 ? (
        <EmptyView icon={Boxes} {...emptyStrings}>
          {canEdit && (
            <Button variant="filled" icon={Plus} onClick={() => setIsCreating(true)}>
              {inventoriesStrings.newInventory}
            </Button>
          )}
        </EmptyView>
      ) : (
        <QueryBoundary query={query} placeholderHeights={[110, 224, 244]}>
          {(statistics) => (
            <>
              <Totals statistics={statistics} inventoryId={inventory?.id} />
              <Breakdowns statistics={statistics} inventoryId={inventory?.id} />
            </>
          )}
        </QueryBoundary>
      )}
      {isCreating && <InventoryDialog onClose={() => setIsCreating(false)} />}
    </Page>
  );
}
