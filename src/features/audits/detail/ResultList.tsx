import type { AuditOutcome } from '@platemark/core/api/audits';
import type { Audit } from '@platemark/core/api/records';
import type { NodePath } from '@platemark/core/audits/nodePaths';
import { searchItems } from '@platemark/core/search/searchItems';
import { sortAssets } from '@platemark/core/search/sortAssets';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IncrementalList } from '@/components/IncrementalList';
import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { useFocusedValue } from '@/hooks/useFocusedValue';
import { useMemoizedQuery } from '@/hooks/useWorkspaceStore';
import { auditStrings as strings } from '@/i18n/audits';
import { listAllRecords } from '@/store/queries/records';
import { EmptyView, type EmptyViewProps } from '@/ui/EmptyView';
import { GroupedRow } from '@/ui/RowGroup';
import { SearchField } from '@/ui/SearchField';
import { SectionHeading } from '@/ui/SectionHeading';
import { spacing } from '@/ui/theme';

import { useAuditEvaluation } from '../useAuditData';
import { useCurrentPosition } from '../useCurrentPosition';
import { AuditHeading, PositionRow } from './AuditHeading';
import { ProgressCard } from './ProgressCard';
import { groupByProximity, isSubjectEntry, listSubjects, type ResultEntry } from './resultEntries';
import { ResultRow } from './ResultRow';
import { SubjectSheet } from './SubjectSheet';

interface ResultListProps {
  audit: Audit;
  /** Whether the user may add observations. */
  canCount: boolean;
}

function useEntries(
  audit: Audit,
  outcome: AuditOutcome,
  query: string,
  currentPath: NodePath | undefined,
): readonly ResultEntry[] {
  const evaluation = useFocusedValue(useAuditEvaluation(audit));
  const assets = useFocusedValue(
    useMemoizedQuery((store) => listAllRecords(store, 'assets', audit.inventoryId)),
  );
  const sortedAssets = useMemo(() => sortAssets(assets, 'name'), [assets]);
  const subjects = useMemo(
    () => listSubjects(evaluation, outcome, sortedAssets),
    [evaluation, outcome, sortedAssets],
  );
  return useMemo(() => {
    const matches = searchItems(subjects, query);
    return outcome === 'missing' && currentPath
      ? groupByProximity(matches, evaluation, currentPath)
      : matches;
  }, [subjects, query, outcome, evaluation, currentPath]);
}

function describeEmptyList(outcome: AuditOutcome, query: string): EmptyViewProps {
  if (query !== '') return { icon: SearchX, ...strings.noMatch };
  return {
    icon: outcome === 'missing' ? CheckCheck : ClipboardList,
    ...strings.noResults[outcome],
  };
}

/** The audit's progress, followed by the assets with the selected outcome. */
export function ResultList({ audit, canCount }: ResultListProps): ReactNode {
  const position = useCurrentPosition(audit);
  const [outcome, setOutcome] = useState<AuditOutcome>('missing');
  const [query, setQuery] = useState('');
  const [openSubjectKey, setOpenSubjectKey] = useState<string | null>(null);
  const appliedQuery = useDeferredValue(query.trim());
  const currentPath = canCount ? position.nodePath : undefined;
  const entries = useEntries(audit, outcome, appliedQuery, currentPath);

  function renderEntry({ item, index }: ListRenderItemInfo<ResultEntry>): ReactElement {
    if (!isSubjectEntry(item)) {
      return (
        <SectionHeading isInList title={strings.sections[item.id]} count={item.subjectCount} />
      );
    }
    return (
      <GroupedRow
        isFirst={!isSubjectEntry(entries[index - 1])}
        isLast={!isSubjectEntry(entries[index + 1])}
      >
        <ResultRow
          audit={audit}
          subjectKey={item.id}
          currentPath={currentPath}
          onOpen={() => setOpenSubjectKey(item.id)}
        />
      </GroupedRow>
    );
  }

  return (
    <>
      <IncrementalList
        data={entries}
        keyExtractor={({ id }) => id}
        getItemType={(entry) => (isSubjectEntry(entry) ? 'subject' : 'section')}
        renderItem={renderEntry}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={
          <View style={[styles.heading, isSubjectEntry(entries[0]) && styles.aboveRows]}>
            <AuditHeading audit={audit} />
            {canCount && <PositionRow position={position} />}
            <ProgressCard audit={audit} selectedOutcome={outcome} onSelect={setOutcome} />
            <SearchField placeholder={strings.search} value={query} onChangeText={setQuery} />
          </View>
        }
        ListEmptyComponent={<EmptyView {...describeEmptyList(outcome, appliedQuery)} />}
      />
      {position.picker}
      {openSubjectKey !== null && (
        <SubjectSheet
          audit={audit}
          subjectKey={openSubjectKey}
          canCount={canCount}
          onClose={() => setOpenSubjectKey(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  aboveRows: { paddingBottom: spacing.md },
});
