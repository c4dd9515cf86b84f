import type { ReactNode } from 'react';

import { syncStrings } from '@/i18n/sync';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';

import { splitBySubject, type SyncItem } from './syncItems';
import { useItemAppearance } from './useItemAppearance';

const strings = syncStrings.status;

/** A sheet renders all its rows at once, and an offer can hold thousands of records. */
const MAX_ROW_COUNT = 20;

function OfferedChangeRow({ item }: { item: SyncItem }): ReactNode {
  const { title, subtitle, leading } = useItemAppearance(item);
  return <ListItem title={title} subtitle={subtitle} leading={leading} />;
}

/** Names the records of an `offered` item, so that the user knows what they upload or discard. */
export function OfferedChangeList({ item }: { item: SyncItem }): ReactNode {
  const items = splitBySubject(item);
  return (
    <>
      <SectionHeading title={strings.offeredChanges} count={items.length} />
      <RowGroup>
        {items.slice(0, MAX_ROW_COUNT).map((each) => (
          <OfferedChangeRow key={each.key} item={each} />
        ))}
      </RowGroup>
      {items.length > MAX_ROW_COUNT && (
        <Text color="textSecondary">{strings.moreChanges(items.length - MAX_ROW_COUNT)}</Text>
      )}
    </>
  );
}
