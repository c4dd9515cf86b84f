import type { AssetFilter } from '@platemark/core/api/assets';
import type { Asset } from '@platemark/core/api/records';
import { joinDetails } from '@platemark/core/format/details';
import { SITE_KIND_LABELS } from '@platemark/core/inventories/siteKinds';
import { formatPath } from '@platemark/core/tree/paths';
import type { ReactNode } from 'react';

import { AssetPanel } from '../../components/asset-panel/AssetPanel';
import { useAssetCount, useAssetList } from '../../data/assets';
import { useWorkspace } from '../../data/workspace';
import { assetStrings } from '../../i18n/assets';
import { inventoriesStrings } from '../../i18n/inventories';
import { navigationStrings } from '../../i18n/navigation';
import { Page } from '../../ui/Page';
import { QueryBoundary } from '../../ui/StateViews';
import { useUrlParameters } from '../../ui/useUrlParameters';
import { AssetTable } from './AssetTable';
import { useColumnChoice } from './columns';
import { MissingScopePage, NoAssetsView } from './EmptyViews';
import { FilterBar } from './FilterBar';
import { buildListQuery, parseFilter, parseSorting } from './listParameters';
import { findScope, type Scope } from './scope';
import { ScopeActions } from './ScopeActions';
import { SelectionBar } from './SelectionBar';
import { useSelection } from './useSelection';

const NO_ASSETS: Asset[] = [];

export function AssetsPage(): ReactNode {
  const [parameters] = useUrlParameters();
  const filter = parseFilter(parameters);
  const scope = findScope(useWorkspace(), filter);
  if (filter.inventoryId && !scope) return <MissingScopePage inventoryId={filter.inventoryId} />;
  return <AssetList filter={filter} scope={scope} />;
}

function useScopeDescription(scope: Scope | undefined): string {
  const { getFullPathNames } = useWorkspace();
  if (!scope) return inventoriesStrings.all;
  return scope.kind === 'inventory'
    ? (scope.record.clientLabel ?? SITE_KIND_LABELS[scope.record.siteKind])
    : formatPath(getFullPathNames(scope.position).slice(0, -1));
}

/** Without a `scope`, it lists the assets of all inventories. */
function AssetList({
  filter,
  scope,
}: {
  filter: AssetFilter;
  scope: Scope | undefined;
}): ReactNode {
  const [{ assetId, ...parameters }] = useUrlParameters();
  const columnChoice = useColumnChoice();
  const query = buildListQuery(filter, parseSorting(parameters), columnChoice.allColumns);
  const list = useAssetList(query);
  const assets = list.data ?? NO_ASSETS;
  const { data: assetCount } = useAssetCount(filter);
  const selection = useSelection(query, assets);

  return (
    <Page
      title={scope?.record.name ?? navigationStrings.allAssets}
      subtitle={joinDetails(
        useScopeDescription(scope),
        assetCount !== undefined && assetStrings.count(assetCount),
      )}
      actions={scope && <ScopeActions key={scope.record.id} scope={scope} />}
      panel={
        assetId && (
          <AssetPanel
            key={assetId}
            assetId={assetId}
            listedAsset={assets.find(({ id }) => id === assetId)}
          />
        )
      }
    >
      {selection.assetsById.size > 0 ? (
        <SelectionBar selection={selection} />
      ) : (
        <FilterBar scope={scope} columnChoice={columnChoice} />
      )}
      <QueryBoundary query={list} placeholderHeights={[40, 44, 44, 44, 44, 44, 44]}>
        {() =>
          assets.length === 0 ? (
            !list.isPlaceholderData && <NoAssetsView hasScope={scope !== undefined} />
          ) : (
            <AssetTable
              list={list}
              listKey={JSON.stringify(query)}
              assets={assets}
              assetCount={assetCount}
              columns={columnChoice.chosenColumns}
              selection={selection}
            />
          )
        }
      </QueryBoundary>
    </Page>
  );
}
