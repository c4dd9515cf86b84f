import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { assetDetailStrings } from '@/i18n/assetDetail';
import type { LocalAsset } from '@/store/localRecords';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { SectionHeading } from '@/ui/SectionHeading';

import { HistoryRow } from './HistoryRow';
import { HistoryStatus } from './HistoryStatus';
import { useHistory } from './useHistory';

const MAX_ITEM_COUNT = 3;

export function HistorySection({ asset }: { asset: LocalAsset }): ReactNode {
  const history = useHistory(asset);
  return (
    <>
      <SectionHeading title={assetDetailStrings.history.title} />
      <RowGroup>
        {history.items.slice(0, MAX_ITEM_COUNT).map((item) => (
          <HistoryRow key={item.id} item={item} maxLineCount={2} />
        ))}
        {history.items.length > 1 && (
          <ListItem
            hasChevron
            title={assetDetailStrings.history.showAll}
            onPress={() => router.navigate(`/asset/${asset.id}/history`)}
          />
        )}
      </RowGroup>
      <HistoryStatus history={history} />
    </>
  );
}
