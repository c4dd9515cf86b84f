import { hasStatus } from '@platemark/core/api/apiError';
import type { Asset } from '@platemark/core/api/records';
import { restoreRecord } from '@platemark/core/api/recordWrites';
import { SearchX, Trash2, X } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { apiClient } from '../../data/apiClient';
import { useAsset } from '../../data/assets';
import { useWrite } from '../../data/useWrite';
import { useWorkspace } from '../../data/workspace';
import { assetDetailStrings as strings, assetFormStrings } from '../../i18n/assets';
import { Button, IconButton } from '../../ui/Button';
import { ErrorAlert } from '../../ui/InlineAlert';
import { EmptyView, QueryBoundary } from '../../ui/StateViews';
import { useShortcut } from '../../ui/useShortcut';
import { useUrlParameters } from '../../ui/useUrlParameters';
import { AssetActionDialog } from '../asset-actions/AssetActionDialog';
import { AssetFormDialog } from '../asset-form/AssetFormDialog';
import { AssetDetails, type PanelAction } from './AssetDetails';
import styles from './AssetPanel.module.css';

interface AssetPanelProps {
  /** The page's `assetId` parameter, which closing the panel removes. */
  assetId: string;
  /** Shown until the asset has loaded. */
  listedAsset?: Asset;
}

export function AssetPanel({ assetId, listedAsset }: AssetPanelProps): ReactNode {
  const [, updateParameters] = useUrlParameters();
  const query = useAsset(assetId, listedAsset);

  function closePanel(): void {
    document.querySelector<HTMLElement>('main a[aria-current="true"]')?.focus();
    updateParameters({ assetId: null });
  }
  useShortcut('Escape', closePanel);

  return (
    <aside aria-label={strings.panel} className={styles.panel}>
      <div className={styles.close}>
        <IconButton icon={X} label={strings.closePanel} onClick={closePanel} />
      </div>
      {hasStatus(query.error, 404) ? (
        <EmptyView icon={SearchX} {...assetFormStrings.missingAsset} />
      ) : (
        <QueryBoundary query={query} placeholderHeights={[210, 64, 160]}>
          {(asset) => <PanelContent asset={asset} />}
        </QueryBoundary>
      )}
    </aside>
  );
}

/** A dialog stays open when someone else deletes the asset, so that no typed text is lost. */
function PanelContent({ asset }: { asset: Asset }): ReactNode {
  const [action, setAction] = useState<PanelAction>();
  const closeDialog = (): void => setAction(undefined);
  return (
    <>
      {asset.deletedAt ? (
        <DeletionNotice asset={asset} />
      ) : (
        <AssetDetails asset={asset} onAction={setAction} />
      )}
      {action === 'edit' && <AssetFormDialog asset={asset} onClose={closeDialog} />}
      {action && action !== 'edit' && (
        <AssetActionDialog
          action={action}
          assets={[asset]}
          onComplete={closeDialog}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

function DeletionNotice({ asset }: { asset: Asset }): ReactNode {
  const { canEdit, getAssetName } = useWorkspace();
  const restore = useWrite(() => restoreRecord(apiClient, 'assets', asset));
  return (
    <EmptyView
      icon={Trash2}
      title={strings.deleted.title(getAssetName(asset))}
      message={strings.deleted.message}
    >
      {canEdit && (
        <Button isLoading={restore.isPending} onClick={() => restore.mutate()}>
          {strings.restore}
        </Button>
      )}
      <ErrorAlert error={restore.error} />
    </EmptyView>
  );
}
