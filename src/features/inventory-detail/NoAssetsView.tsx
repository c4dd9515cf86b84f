import { EMPTY_ASSET_FILTER, isFilterActive } from '@platemark/core/search/filterAssets';
import { router } from 'expo-router';
import PackageOpen from 'lucide-react-native/icons/package-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { LoadBoundary } from '@/components/LoadBoundary';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { usePermissions } from '@/hooks/useWorkspace';
import { inventoryDetailStrings } from '@/i18n/inventoryDetail';
import { EmptyView } from '@/ui/EmptyView';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';

import type { AssetList } from './useAssetList';

const { empty, noMatch } = inventoryDetailStrings;

export function NoAssetsView({ list }: { list: AssetList }): ReactNode {
  const isNarrowed = list.appliedQuery !== '' || isFilterActive(list.filter);
  return (
    <LoadBoundary loadState={list.loadState}>
      {isNarrowed ? <NoMatchView list={list} /> : <EmptyScopeView />}
    </LoadBoundary>
  );
}

function EmptyScopeView(): ReactNode {
  const { canEdit } = usePermissions();
  if (!useIsFirstPullComplete()) {
    return <LoadingPlaceholder />;
  }
  const message = canEdit ? empty.message : empty.viewerMessage;
  return <EmptyView icon={PackageOpen} title={empty.title} message={message} />;
}

function NoMatchView({ list }: { list: AssetList }): ReactNode {
  const isFiltered = isFilterActive(list.filter);
  return (
    <EmptyView
      icon={SearchX}
      title={noMatch.title}
      message={isFiltered ? noMatch.filterMessage : noMatch.searchMessage}
      action={
        isFiltered && {
          label: noMatch.clearFilters,
          onPress: () => list.setFilter(EMPTY_ASSET_FILTER),
        }
      }
      secondaryAction={
        list.appliedQuery !== '' && {
          label: noMatch.searchEverywhere,
          onPress: () =>
            router.navigate({ pathname: '/search', params: { query: list.appliedQuery } }),
        }
      }
    />
  );
}
