import { describeProblem } from '@platemark/core/errors/describeError';
import type { ErrorText } from '@platemark/core/errors/errorTexts';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';

import { useHistoryContext } from '@/hooks/useHistoryContext';
import { useRecord } from '@/hooks/useRecords';
import { syncStrings } from '@/i18n/sync';
import { IconTile } from '@/ui/IconTile';
import { sizes } from '@/ui/theme';

import { type RecordAppearance, useRecordAppearance } from '../useRecordAppearance';
import { getNetChange, summarizeOperations } from './describeOperations';
import {
  countSubjects,
  getOperationInventoryId,
  isBlankLabelOperation,
  type SyncItem,
} from './syncItems';

const strings = syncStrings.status;

export function useItemAppearance({
  kind,
  operations,
  cause,
}: SyncItem): RecordAppearance & { subtitle?: string } {
  const inventoryId = kind === 'refusedInventory' ? getOperationInventoryId(cause) : null;
  const inventory = useRecord('inventories', inventoryId);
  const { collection, record } = inventory
    ? { collection: 'inventories' as const, record: inventory }
    : (getNetChange(operations) ?? cause);
  const appearance = useRecordAppearance(collection, record);
  const context = useHistoryContext(record);

  if (kind === 'offered') {
    return {
      title: strings.offeredTitle(countSubjects(operations)),
      leading: <IconTile icon={DatabaseBackup} size={sizes.thumbnail} />,
    };
  }
  if (kind === 'refusedInventory') {
    return { ...appearance, subtitle: strings.unsentCount(countSubjects(operations)) };
  }
  return {
    ...appearance,
    ...(isBlankLabelOperation(cause) && {
      title: syncStrings.change.blankLabels(operations.length),
    }),
    subtitle: summarizeOperations(operations, context),
  };
}

/** Explains a rejected or offered item, or a refused inventory. */
export function describeItemProblem({ kind, cause: { problem } }: SyncItem): ErrorText {
  if (kind === 'offered') {
    return { title: strings.offeredBadge, message: strings.offeredMessage };
  }
  const text = describeProblem(problem ?? {});
  if (kind === 'refusedInventory') {
    const { inventoryDeleted, limitReached } = syncStrings.problem;
    return {
      ...text,
      message: problem?.code === 'limit_reached' ? limitReached : inventoryDeleted,
    };
  }
  return text;
}
