import { PHOTO_SLOT_LABELS } from '@platemark/core/assets/photos';
import type { ErrorText } from '@platemark/core/errors/errorTexts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useHistoryContext } from '@/hooks/useHistoryContext';
import { useRecord } from '@/hooks/useRecords';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { commonStrings } from '@/i18n/common';
import { syncStrings } from '@/i18n/sync';
import { getSubjectId } from '@/store/outbox/operation';
import { listRecordPhotos } from '@/store/recordPhotos';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { InlineAlert } from '@/ui/InlineAlert';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';

import { FieldPhoto } from '../FieldPhoto';
import { getNetChange, listEnteredValues, type NetChange } from './describeOperations';
import type { SyncItem } from './syncItems';
import { useItemAppearance } from './useItemAppearance';

const strings = syncStrings.discarded;
const SLOT_LABELS = { ...PHOTO_SLOT_LABELS, incident: syncStrings.subjects.incidents };

interface DiscardedSheetProps {
  item: SyncItem;
  onDismiss(): void;
  onClose(): void;
}

export function useDiscardText({ cause }: SyncItem): ErrorText {
  const change = useWorkspaceStore().discardedChanges.entries.get(cause.id);
  return strings.reasons[change?.reason ?? 'by_user'];
}

function EnteredValues({ change }: { change: NetChange }): ReactNode {
  const values = listEnteredValues(change, useHistoryContext(change.record));
  const newPhotos = listRecordPhotos(change.record).filter(({ localPath }) => localPath);
  return (
    <>
      <RowGroup>
        {values.map(({ label, text }, index) => (
          <ListItem key={index} overline={label} title={text} maxLineCount={0} />
        ))}
      </RowGroup>
      {newPhotos.map((photo) => (
        <FieldPhoto key={photo.slot} photo={photo} enlargedLabel={SLOT_LABELS[photo.slot]} />
      ))}
    </>
  );
}

/** Shows the values and photos of a change that was not saved. */
export function DiscardedSheet({ item, onDismiss, onClose }: DiscardedSheetProps): ReactNode {
  const { title, subtitle } = useItemAppearance(item);
  const discardText = useDiscardText(item);
  const asset = useRecord('assets', getSubjectId(item.cause));
  const change = getNetChange(item.operations);

  function openAsset(assetId: string): void {
    onClose();
    router.navigate(`/asset/${assetId}`);
  }

  return (
    <BottomSheet isOpen title={title} subtitle={subtitle} onClose={onClose}>
      <InlineAlert tone="warning" {...discardText} />
      {change && <EnteredValues change={change} />}
      {asset && <Button label={strings.openAsset} onPress={() => openAsset(asset.id)} />}
      <Button variant="outlined" label={commonStrings.dismiss} onPress={onDismiss} />
    </BottomSheet>
  );
}
