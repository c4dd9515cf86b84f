import Check from 'lucide-react-native/icons/check';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { IncrementalList } from '@/components/IncrementalList';
import { useIsFirstPullComplete, useSyncStatus } from '@/hooks/useSyncStatus';
import { syncStrings } from '@/i18n/sync';
import { Button } from '@/ui/Button';
import { EmptyView } from '@/ui/EmptyView';
import { GroupedRow } from '@/ui/RowGroup';
import { SectionHeading } from '@/ui/SectionHeading';

import { SyncItemRow } from './SyncItemRow';
import type { SyncItem, SyncSections } from './syncItems';
import { SyncOverview } from './SyncOverview';

const strings = syncStrings.status;

/** The waiting items come last, because there can be thousands. */
const SECTION_NAMES = ['attention', 'discarded', 'waiting'] as const;

/** Without an `item`, the section's heading. */
interface Row {
  sectionName: keyof SyncSections;
  item?: SyncItem;
}

interface SyncItemListProps {
  sections: SyncSections;
  onOpenDetails(item: SyncItem): void;
  onDismissAll(): void;
}

function listRows(sections: SyncSections): Row[] {
  return SECTION_NAMES.filter((name) => sections[name].length > 0).flatMap((sectionName) => [
    { sectionName },
    ...sections[sectionName].map((item) => ({ sectionName, item })),
  ]);
}

function EmptyOutboxView(): ReactNode {
  const { isOnline, pullError } = useSyncStatus();
  const isUpToDate = useIsFirstPullComplete() && isOnline && pullError === null;
  return <EmptyView icon={Check} {...(isUpToDate ? strings.empty : strings.nothingWaiting)} />;
}

export function SyncItemList({
  sections,
  onOpenDetails,
  onDismissAll,
}: SyncItemListProps): ReactNode {
  const rows = useMemo(() => listRows(sections), [sections]);

  function renderRow({ sectionName, item }: Row): ReactElement {
    const items = sections[sectionName];
    if (item) {
      return (
        <GroupedRow isFirst={item === items[0]} isLast={item === items.at(-1)}>
          <SyncItemRow item={item} onOpenDetails={onOpenDetails} />
        </GroupedRow>
      );
    }
    return (
      <SectionHeading
        isInList
        title={strings.sections[sectionName]}
        count={items.length}
        action={
          sectionName === 'discarded' && (
            <Button variant="text" isCompact label={strings.dismissAll} onPress={onDismissAll} />
          )
        }
      />
    );
  }

  return (
    <IncrementalList
      data={rows}
      keyExtractor={({ sectionName, item }) => item?.key ?? sectionName}
      getItemType={({ item }) => item?.kind ?? 'heading'}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={SyncOverview}
      ListEmptyComponent={EmptyOutboxView}
    />
  );
}
