import { searchItems } from '@platemark/core/search/searchItems';
import { parseSearchTerms } from '@platemark/core/search/searchText';
import { sortAssets } from '@platemark/core/search/sortAssets';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssetRow } from '@/components/AssetRow';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { IncrementalList } from '@/components/IncrementalList';
import { LoadBoundary } from '@/components/LoadBoundary';
import { useAssets } from '@/hooks/useAssets';
import { useFocusedValue } from '@/hooks/useFocusedValue';
import { searchStrings as strings } from '@/i18n/search';
import { EmptyView } from '@/ui/EmptyView';
import { BackHeader } from '@/ui/Header';
import { GroupedRow } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { SectionHeading } from '@/ui/SectionHeading';
import { sizes, spacing } from '@/ui/theme';

export function SearchScreen({ initialQuery }: { initialQuery: string }): ReactNode {
  const [query, setQuery] = useState(initialQuery);
  const appliedQuery = useDeferredValue(query.trim());
  return (
    <Screen header={<BackHeader title={strings.title} />}>
      <ConnectionBanner />
      <View style={styles.field}>
        <SearchField
          autoFocus={initialQuery === ''}
          aria-label={strings.fieldLabel}
          placeholder={strings.placeholder}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SearchResults query={appliedQuery} />
    </Screen>
  );
}

function SearchResults({ query }: { query: string }): ReactNode {
  const { assets, ...loadState } = useAssets();
  const focusedAssets = useFocusedValue(assets);
  const sortedAssets = useMemo(() => sortAssets(focusedAssets, 'newest'), [focusedAssets]);
  const matches = useMemo(
    () => (query === '' ? [] : searchItems(sortedAssets, query)),
    [sortedAssets, query],
  );
  const searchTerms = parseSearchTerms(query);

  return (
    <IncrementalList
      // A new query starts at the top of its results.
      key={query}
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
          <AssetRow asset={item} searchTerms={searchTerms} showsInventory />
        </GroupedRow>
      )}
      ListHeaderComponent={
        <LoadBoundary loadState={loadState}>
          <ResultsHeading query={query} matchCount={matches.length} />
        </LoadBoundary>
      }
    />
  );
}

function ResultsHeading({ query, matchCount }: { query: string; matchCount: number }): ReactNode {
  if (query === '') {
    return <EmptyView icon={Search} {...strings.prompt} />;
  }
  if (matchCount === 0) {
    return <EmptyView icon={SearchX} {...strings.noMatch} />;
  }
  return <SectionHeading isInList title={strings.results} count={matchCount} />;
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.xs },
});
