import { getAsset, listAllAssets } from '@platemark/core/api/assets';
import type { Asset } from '@platemark/core/api/records';
import { deleteRecord, restoreRecord } from '@platemark/core/api/recordWrites';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { apiClient } from '../../data/apiClient';
import { useAssetCount } from '../../data/assets';
import { changeAsset, writeInBulk } from '../../data/bulkWrites';
import { refreshLiveQueries } from '../../data/queryClient';
import { useWrite } from '../../data/useWrite';
import { useWorkspace } from '../../data/workspace';
import { assetListStrings as strings } from '../../i18n/assetList';
import { assetStrings } from '../../i18n/assets';
import { OptionGroup } from '../../ui/Choices';
import { FormDialog } from '../../ui/FormDialog';
import { useSnackbar } from '../../ui/Snackbar';
import { QueryBoundary } from '../../ui/StateViews';
import text from '../../ui/text.module.css';
import { buildUrl } from '../../ui/useUrlParameters';
import { getScopeFilter, SCOPE_COLLECTIONS, type Scope, type ScopeDialogProps } from './scope';

export function DeleteScopeDialog(props: ScopeDialogProps): ReactNode {
  switch (props.scope.kind) {
    case 'inventory':
      return <InventoryDeletion {...props} />;
    case 'folder':
      return <FolderDeletion {...props} />;
    case 'location':
      return <LocationDeletion {...props} />;
  }
}

/** Reads the assets once, so that one added while the dialog is open is not deleted unseen. */
function useScopeAssets(scope: Scope): UseQueryResult<Asset[]> {
  return useQuery({
    queryKey: ['scopeAssets', scope.record.id],
    queryFn: () => listAllAssets(apiClient, getScopeFilter(scope)),
    staleTime: 'static',
    gcTime: 0,
  });
}

function InventoryDeletion({ scope, onClose }: ScopeDialogProps): ReactNode {
  const countQuery = useAssetCount(getScopeFilter(scope));
  return (
    <Confirmation scope={scope} isReady={countQuery.data !== undefined} onClose={onClose}>
      <QueryBoundary query={countQuery} placeholderHeights={[40]}>
        {(count) => <p>{strings.deleteInventoryMessage(count)}</p>}
      </QueryBoundary>
    </Confirmation>
  );
}

function LocationDeletion({ scope, onClose }: ScopeDialogProps): ReactNode {
  const parentName = useWorkspace().getFullPathNames(scope.position).at(-2) ?? '';
  const assetsQuery = useScopeAssets(scope);
  return (
    <Confirmation
      scope={scope}
      isReady={assetsQuery.isSuccess}
      keptAssets={assetsQuery.data}
      onClose={onClose}
    >
      <QueryBoundary query={assetsQuery} placeholderHeights={[40]}>
        {(assets) => <p>{strings.deleteLocationMessage(assets.length, parentName)}</p>}
      </QueryBoundary>
    </Confirmation>
  );
}

function FolderDeletion({ scope, onClose }: ScopeDialogProps): ReactNode {
  const texts = strings.deleteFolder;
  const [inventoryName = ''] = useWorkspace().getFullPathNames(scope.position);
  const [choice, setChoice] = useState<'keep' | 'delete'>('keep');
  const assetsQuery = useScopeAssets(scope);

  return (
    <Confirmation
      scope={scope}
      isReady={assetsQuery.isSuccess}
      keptAssets={choice === 'keep' ? assetsQuery.data : undefined}
      deleteAssetIds={choice === 'delete' ? assetsQuery.data?.map(({ id }) => id) : undefined}
      onClose={onClose}
    >
      <p>{texts.messageWithNodes}</p>
      <QueryBoundary query={assetsQuery} placeholderHeights={[96]}>
        {({ length: count }) =>
          count > 0 && (
            <OptionGroup
              label={texts.choice}
              options={[
                {
                  value: 'keep',
                  label: texts.keepAssets(count),
                  description: texts.keepEffect(inventoryName),
                },
                {
                  value: 'delete',
                  label: texts.deleteAssets(count),
                  description: texts.deleteEffect,
                },
              ]}
              value={choice}
              onChange={setChoice}
            />
          )
        }
      </QueryBoundary>
    </Confirmation>
  );
}

async function restoreAssetPosition({ id, folderId, locationId }: Asset): Promise<Asset> {
  const asset = await getAsset(apiClient, id);
  return asset.deletedAt ? asset : changeAsset(asset, { folderId, locationId });
}

interface ConfirmationProps extends ScopeDialogProps {
  /** Whether `children` already state the effect. */
  isReady: boolean;
  /** The assets that the deletion moves out of `scope`. */
  keptAssets?: Asset[];
  deleteAssetIds?: string[];
  children: ReactNode;
}

function Confirmation({
  scope: { kind, record, position },
  isReady,
  keptAssets = [],
  deleteAssetIds,
  children,
  ...dialogProps
}: ConfirmationProps): ReactNode {
  const navigate = useNavigate();
  const showSnackbar = useSnackbar();
  const collection = SCOPE_COLLECTIONS[kind];
  const subject = assetStrings.quotedName(record.name);

  const deletion = useWrite(async () => {
    const deletedRecord = await deleteRecord(apiClient, collection, record, { deleteAssetIds });
    showSnackbar({
      message: assetStrings.deleted(subject),
      async onUndo() {
        await restoreRecord(apiClient, collection, deletedRecord);
        const { error } = await writeInBulk(keptAssets, restoreAssetPosition);
        await refreshLiveQueries();
        if (error) throw error;
      },
    });
    const inventoryUrl = buildUrl('/assets', { inventoryId: position.inventoryId });
    await navigate(kind === 'inventory' ? '/' : inventoryUrl, { replace: true });
  });

  return (
    <FormDialog
      {...dialogProps}
      title={assetStrings.deleteTitle(subject)}
      submitLabel={strings[kind].delete}
      isDestructive
      submission={deletion}
      disabledReason={isReady ? undefined : strings.countingAssets}
      onSubmit={() => deletion.mutate()}
    >
      {children}
      {kind !== 'location' && <p className={text.caption}>{assetStrings.recentlyDeletedHint}</p>}
    </FormDialog>
  );
}
