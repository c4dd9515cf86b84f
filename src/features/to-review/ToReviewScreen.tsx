import { hasAnalyzablePhoto } from '@platemark/core/assets/photos';
import { joinDetails } from '@platemark/core/format/details';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { IncrementalList } from '@/components/IncrementalList';
import { LoadBoundary } from '@/components/LoadBoundary';
import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { useAvailableCredits, useOpenAnalyses } from '@/hooks/useAnalyses';
import { captureStrings } from '@/i18n/capture';
import { toReviewStrings as strings } from '@/i18n/toReview';
import { Button } from '@/ui/Button';
import { EmptyView } from '@/ui/EmptyView';
import { TabHeader } from '@/ui/Header';
import { GroupedRow } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { SectionHeading } from '@/ui/SectionHeading';

import { QueueActions } from './QueueActions';
import { createQueueItems, filterBySection, type QueueItem } from './queueItems';
import { QueueRow } from './QueueRow';

function openReview(assetId: string | undefined): void {
  router.navigate(`/asset/${assetId}/review?savedCount=0`);
}

export function ToReviewScreen(): ReactNode {
  const { openAnalyses, ...loadState } = useOpenAnalyses();
  const creditCount = useAvailableCredits();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const items = useMemo(() => createQueueItems(openAnalyses), [openAnalyses]);
  const readyEntries = filterBySection(openAnalyses, 'ready');
  const selectableAssets = filterBySection(openAnalyses, 'notAnalyzed')
    .map(({ asset }) => asset)
    .filter(({ photos }) => hasAnalyzablePhoto(photos));
  const selectedAssets = selectableAssets.filter(({ id }) => selectedIds.has(id));
  const hasSelection = selectedAssets.length > 0;

  function toggleAsset(assetId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(assetId)) nextIds.add(assetId);
    setSelectedIds(nextIds);
  }

  const selectAllButton = (
    <Button
      label={hasSelection ? strings.selectNone : strings.selectAll}
      variant="text"
      isCompact
      onPress={() =>
        setSelectedIds(new Set(hasSelection ? [] : selectableAssets.map(({ id }) => id)))
      }
    />
  );

  function renderItem({ item }: { item: QueueItem }): ReactElement {
    if (item.type === 'heading') {
      return (
        <SectionHeading
          isInList
          title={strings.sections[item.section]}
          count={item.count}
          action={item.section === 'notAnalyzed' && selectAllButton}
        />
      );
    }
    const { asset } = item.entry;
    return (
      <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
        <QueueRow
          entry={item.entry}
          isChecked={selectableAssets.includes(asset) ? selectedIds.has(asset.id) : undefined}
          onToggle={() => toggleAsset(asset.id)}
          onOpen={() => openReview(asset.id)}
        />
      </GroupedRow>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={strings.title}
          subtitle={joinDetails(
            openAnalyses.length > 0 && strings.summary(openAnalyses.length),
            captureStrings.credits(creditCount),
          )}
        />
      }
      footer={
        (hasSelection || readyEntries.length > 0) && (
          <QueueActions
            selectedAssets={selectedAssets}
            readyCount={readyEntries.length}
            onAnalysesRequested={() => setSelectedIds(new Set())}
            onReview={() => openReview(readyEntries[0]?.asset.id)}
          />
        )
      }
    >
      <ConnectionBanner />
      <IncrementalList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        refreshControl={<SyncRefreshControl />}
        ListEmptyComponent={
          <LoadBoundary loadState={loadState}>
            <EmptyView
              icon={ListChecks}
              title={strings.empty.title}
              message={strings.empty.message}
              action={{
                label: strings.empty.action,
                icon: Camera,
                onPress: () => router.navigate('/capture'),
              }}
            />
          </LoadBoundary>
        }
      />
    </Screen>
  );
}
