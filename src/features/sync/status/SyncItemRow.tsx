import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { SyncBadge } from '@/components/SyncBadge';
import { useMemoizedQuery, useOpenWorkspace } from '@/hooks/useWorkspaceStore';
import { syncStrings } from '@/i18n/sync';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { ListItem } from '@/ui/ListItem';
import { StatusBadge } from '@/ui/StatusBadge';
import { useColors } from '@/ui/theme';

import { useDiscardText } from './DiscardedSheet';
import type { SyncItem } from './syncItems';
import { describeItemProblem, useItemAppearance } from './useItemAppearance';

const strings = syncStrings.status;

interface SyncItemRowProps {
  item: SyncItem;
  onOpenDetails(item: SyncItem): void;
}

function openPicker({ cause: { collection, record } }: SyncItem): void {
  router.navigate(
    collection === 'assets' ? `/asset/${record.id}/conflict` : `/sync/conflict/${record.id}`,
  );
}

function UploadIndicator({ item }: { item: SyncItem }): ReactNode {
  const colors = useColors();
  const isUploading = useMemoizedQuery(({ uploadingOperationId }) =>
    item.operations.some(({ id }) => id === uploadingOperationId),
  );
  return isUploading ? (
    <ActivityIndicator aria-label={syncStrings.badge.uploading} color={colors.info} />
  ) : (
    <Icon icon={Clock} size={20} color="textSecondary" />
  );
}

export function SyncItemRow({ item, onOpenDetails }: SyncItemRowProps): ReactNode {
  const { engine } = useOpenWorkspace();
  const { title, subtitle, leading } = useItemAppearance(item);
  const discardText = useDiscardText(item);

  function renderActionRow(badge: ReactNode, label: string, onPress: () => void): ReactNode {
    const accessibleName = strings.actionOn(label, title);
    return (
      <ListItem
        title={title}
        leading={leading}
        badges={badge}
        action={
          <Button
            variant="outlined"
            isCompact
            label={label}
            aria-label={accessibleName}
            onPress={onPress}
          />
        }
      />
    );
  }

  function renderDetailsRow(badge: ReactNode): ReactNode {
    return (
      <ListItem
        hasChevron
        title={title}
        subtitle={subtitle}
        leading={leading}
        badges={badge}
        onPress={() => onOpenDetails(item)}
      />
    );
  }

  switch (item.kind) {
    case 'pending':
      return (
        <ListItem
          title={title}
          subtitle={subtitle}
          leading={leading}
          trailing={<UploadIndicator item={item} />}
        />
      );
    case 'discarded':
      return renderDetailsRow(<StatusBadge label={discardText.title} />);
    case 'conflict':
      return renderActionRow(<SyncBadge syncState="conflict" />, strings.choose, () =>
        openPicker(item),
      );
    case 'failed':
      return renderActionRow(
        <StatusBadge tone="danger" label={strings.serverDidNotAnswer} />,
        strings.retry,
        () => engine.syncNow(),
      );
    default:
      return renderDetailsRow(
        <StatusBadge tone="danger" label={describeItemProblem(item).title} />,
      );
  }
}
