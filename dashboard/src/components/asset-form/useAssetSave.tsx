import { getCurrentRecord } from '@platemark/core/api/apiError';
import type { Asset } from '@platemark/core/api/records';
import { restoreRecord } from '@platemark/core/api/recordWrites';
import { mergeVersions } from '@platemark/core/conflicts/merge';
import type { ReactNode } from 'react';

import { apiClient } from '../../data/apiClient';
import { saveRecord, type RecordEdit } from '../../data/saveRecord';
import { useWrite } from '../../data/useWrite';
import { ConflictDialog } from './ConflictDialog';

interface AssetSave {
  saveEdit(edit: RecordEdit<Asset>): void;
  isPending: boolean;
  error: unknown;
  /** The field picker, while a stale edit waits for the user's choice. */
  conflictDialog: ReactNode;
}

async function restoreDeletedBase(edit: RecordEdit<Asset>): Promise<RecordEdit<Asset>> {
  if (edit.base.deletedAt === null) return edit;
  const server = await restoreRecord(apiClient, 'assets', edit.base);
  return { base: server, local: mergeVersions('assets', { ...edit, server }) };
}

export function useAssetSave(
  onSaved: (asset: Asset) => void,
  reviewedAnalysisId?: string,
): AssetSave {
  const write = useWrite(
    async (edit: RecordEdit<Asset>) =>
      saveRecord('assets', await restoreDeletedBase(edit), { reviewedAnalysisId }),
    onSaved,
  );
  const server = getCurrentRecord<Asset>(write.error);

  return {
    saveEdit: write.mutate,
    isPending: write.isPending,
    error: server ? null : write.error,
    conflictDialog: server && write.variables && (
      <ConflictDialog
        versions={{ ...write.variables, server }}
        onResolve={(local) => write.mutate({ base: server, local })}
        onClose={write.reset}
      />
    ),
  };
}
