import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRecord } from '@/hooks/useRecords';
import { usePermissions } from '@/hooks/useWorkspace';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { assetDetailStrings as strings } from '@/i18n/assetDetail';
import { trashStrings } from '@/i18n/trash';
import { restoreRecords } from '@/store/commands/deleteRecords';
import type { LocalAsset } from '@/store/localRecords';
import { EmptyView } from '@/ui/EmptyView';
import { BackHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { SyncNotice } from './NoticesSection';

export function DeletedAssetScreen({ asset }: { asset: LocalAsset }): ReactNode {
  const store = useWorkspaceStore();
  const { canEdit } = usePermissions();
  const name = getAssetDisplayName(asset, useRecord('assetTypes', asset.typeId));
  const restore = useAsyncAction(() => restoreRecords(store, 'assets', [asset]));
  return (
    <ScrollScreen header={<BackHeader />}>
      <EmptyView
        icon={Trash}
        title={strings.deleted.title(name)}
        message={strings.deleted.message}
        action={
          canEdit && {
            label: trashStrings.restore,
            isLoading: restore.isPending,
            onPress: restore.run,
          }
        }
      />
      <InlineAlert tone="danger" message={restore.errorMessage} />
      {canEdit && <SyncNotice assetId={asset.id} />}
    </ScrollScreen>
  );
}
