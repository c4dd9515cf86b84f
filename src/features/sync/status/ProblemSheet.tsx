import { formatError } from '@platemark/core/errors/describeError';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ImageOff from 'lucide-react-native/icons/image-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { SITE_KIND_ICONS } from '@/components/siteKindIcons';
import { useInventorySummaries } from '@/hooks/useWorkspace';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { commonStrings } from '@/i18n/common';
import { syncStrings } from '@/i18n/sync';
import { discardOperations, listWithDependents } from '@/store/commands/discard';
import { listRedirectableOperations, redirectUnsentRecords } from '@/store/commands/redirect';
import { retryOperations, retryWithoutPhoto } from '@/store/commands/retry';
import { findRefusedPhoto } from '@/store/recordPhotos';
import { BottomSheet } from '@/ui/BottomSheet';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { InlineAlert } from '@/ui/InlineAlert';
import { ListItem } from '@/ui/ListItem';
import { MenuSheet, type MenuItem } from '@/ui/MenuSheet';
import { RowGroup } from '@/ui/RowGroup';
import { useSnackbar } from '@/ui/useSnackbar';

import { OfferedChangeList } from './OfferedChangeList';
import { countSubjects, getOperationInventoryId, type SyncItem } from './syncItems';
import { describeItemProblem, useItemAppearance } from './useItemAppearance';

const strings = syncStrings.problem;

interface ProblemSheetProps {
  item: SyncItem;
  onClose(): void;
}

/** Returns one menu item for each inventory that can receive the item's new records. */
function useRedirectTargets({ kind, cause }: SyncItem): MenuItem[] {
  const store = useWorkspaceStore();
  const showSnackbar = useSnackbar();
  const summaries = useInventorySummaries();
  const sourceId = kind === 'refusedInventory' ? getOperationInventoryId(cause) : null;
  if (!sourceId || listRedirectableOperations(store, sourceId).length === 0) {
    return [];
  }
  return summaries
    .filter(({ inventory }) => inventory.id !== sourceId)
    .map(({ inventory: { id, name, clientLabel, siteKind } }) => ({
      label: name,
      description: clientLabel ?? undefined,
      icon: SITE_KIND_ICONS[siteKind],
      onPress: () =>
        redirectUnsentRecords(store, sourceId, id)
          .then(() => strings.redirected(name), formatError)
          .then((message) => showSnackbar({ message })),
    }));
}

function DiscardConfirmation({ item, onClose }: ProblemSheetProps): ReactNode {
  const store = useWorkspaceStore();
  const operations = item.kind === 'rejected' ? [item.cause] : item.operations;
  return (
    <ConfirmationSheet
      isOpen
      isDanger
      title={strings.discardTitle(countSubjects(listWithDependents(store, operations)))}
      message={strings.discardMessage}
      confirmLabel={strings.discard}
      onConfirm={() => discardOperations(store, operations, 'by_user')}
      onClose={onClose}
    />
  );
}

/** Explains why the server has not taken an item, and offers what the user can do about it. */
export function ProblemSheet({ item, onClose }: ProblemSheetProps): ReactNode {
  const { kind, operations, cause } = item;
  const store = useWorkspaceStore();
  const showSnackbar = useSnackbar();
  const { title, subtitle } = useItemAppearance(item);
  const redirectTargets = useRedirectTargets(item);
  const [step, setStep] = useState<'actions' | 'redirect' | 'discard'>('actions');

  function closeAfter(command: Promise<void>): void {
    command.catch((error) => showSnackbar({ message: formatError(error) })).finally(onClose);
  }

  function editAsset(): void {
    onClose();
    router.navigate(`/asset/${cause.record.id}/edit`);
  }

  if (step === 'discard') {
    return <DiscardConfirmation item={item} onClose={onClose} />;
  }
  if (step === 'redirect') {
    return (
      <MenuSheet
        isOpen
        title={strings.redirectTitle}
        subtitle={strings.redirectSubtitle}
        items={redirectTargets}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet isOpen title={title} subtitle={subtitle} onClose={onClose}>
      <InlineAlert tone="warning" {...describeItemProblem(item)} />
      <RowGroup>
        {redirectTargets.length > 0 && (
          <ListItem
            icon={FolderInput}
            title={strings.redirect}
            onPress={() => setStep('redirect')}
          />
        )}
        {kind === 'rejected' && cause.collection === 'assets' && (
          <ListItem icon={Pencil} title={strings.editAsset} onPress={editAsset} />
        )}
        {findRefusedPhoto(cause.record, cause.problem?.field) && (
          <ListItem
            icon={ImageOff}
            title={strings.withoutPhoto}
            onPress={() => closeAfter(retryWithoutPhoto(store, cause.id))}
          />
        )}
        <ListItem
          icon={CloudUpload}
          title={kind === 'offered' ? strings.upload : commonStrings.tryAgain}
          onPress={() => closeAfter(retryOperations(store, operations))}
        />
        <ListItem
          isDanger
          icon={Trash}
          title={strings.discard}
          onPress={() => setStep('discard')}
        />
      </RowGroup>
      {kind === 'offered' && <OfferedChangeList item={item} />}
    </BottomSheet>
  );
}
