import { listAllAssets } from '@platemark/core/api/assets';
import { deleteRecord, restoreRecord } from '@platemark/core/api/recordWrites';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { apiClient } from '../../data/apiClient';
import { useAssetCount } from '../../data/assets';
import { refreshLiveQueries } from '../../data/queryClient';
import { useWrite } from '../../data/useWrite';
import { useWorkspace } from '../../data/workspace';
import { assetListStrings as strings } from '../../i18n/assetList';
import { assetStrings } from '../../i18n/assets';
import { OptionGroup } from '../../ui/Choices';
import { FormDialog } from '../../ui/FormDialog';
import { useSnackbar } from '../../ui/Snackbar';
import { QueryBoundary } from '../../ui/StateViews';
import { buildUrl } from '../../ui/useUrlParameters';
import { getScopeFilter, SCOPE_COLLECTIONS, type ScopeDialogProps } from './scope';

export function DeleteScopeDialog(props: ScopeDialogProps): ReactNode {
  return props.scope.kind === 'folder' ? (
    <FolderDeletion {...props} />
  ) : (
    <PlainDeletion {...props} />
  );
}

function PlainDeletion({ scope, onClose }: ScopeDialogProps): ReactNode {
  const parentName = useWorkspace().getFullPathNames(scope.position).at(-2) ?? '';
  const countQuery = useAssetCount(getScopeFilter(scope));
  return (
    <Confirmation scope={scope} isReady={countQuery.data !== undefined} onClose={onClose}>
      <QueryBoundary query={countQuery} placeholderHeights={[40]}>
        {(count) => (
          <p>
            {scope.kind === 'inventory'
              ? strings.deleteInventoryMessage(count)
              : strings.deleteLocationMessage(count, parentName)}
          </p>
        )}
      </QueryBoundary>
    </Confirmation>
  );
}

function FolderDeletion({ scope, onClose }: ScopeDialogProps): ReactNode {
  const texts = strings.deleteFolder;
  const [inventoryName = ''] = useWorkspace().getFullPathNames(scope.position);
  const [choice, setChoice] = useState<'keep' | 'delete'>('keep');
  // Read once, so that an asset added while the dialog is open is not deleted unseen.
  const idsQuery = useQuery({
    queryKey: ['folderAssetIds', scope.record.id],
    queryFn: async () =>
      (await listAllAssets(apiClient, getScopeFilter(scope))).map(({ id }) => id),
    staleTime: 'static',
    gcTime: 0,
  });

  return (
    <Confirmation
      scope={scope}
      isReady={idsQuery.isSuccess}
      deleteAssetIds={choice === 'delete' ? idsQuery.data : undefined}
      onClose={onClose}
    >
      <p>{texts.messageWithNodes}</p>
      <QueryBoundary query={idsQuery} placeholderHeights={[96]}>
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

interface ConfirmationProps extends ScopeDialogProps {
  /** Whether `children` already state the effect. */
  isReady: boolean;
  deleteAssetIds?: string[];
  children: ReactNode;
}

function Confirmation({
  scope: { kind, record, position },
  isReady,
  deleteAssetIds,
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
      onUndo: () => restoreRecord(apiClient, collection, deletedRecord).then(refreshLiveQueries),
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
    />
  );
}
