import { createExport } from '@platemark/core/api/exports';
import type { ExportOptions } from '@platemark/core/exports/exportOptions';
import Boxes from 'lucide-react-native/icons/boxes';
import { useState, type ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useExportDownload, type DownloadedExport } from '@/hooks/useExportDownload';
import { useRecord } from '@/hooks/useRecords';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { useApiClient } from '@/hooks/useWorkspaceStore';
import { exportStrings } from '@/i18n/export';
import { inventoriesStrings } from '@/i18n/inventories';
import { EmptyView } from '@/ui/EmptyView';
import { ModalHeader } from '@/ui/Header';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { ExportForm } from './ExportForm';
import { ExportStatusView } from './ExportStatusView';
import { useExportScope } from './useExportScope';

interface ExportScreenProps {
  inventoryId: string;
  initialFolderId: string | null;
}

export function ExportScreen(props: ExportScreenProps): ReactNode {
  const inventory = useRecord('inventories', props.inventoryId);
  const isFirstPullComplete = useIsFirstPullComplete();
  if (inventory?.deletedAt === null) return <InventoryExport {...props} />;
  return (
    <ScrollScreen header={<ModalHeader title={exportStrings.title} />}>
      {isFirstPullComplete ? (
        <EmptyView icon={Boxes} {...inventoriesStrings.missing} />
      ) : (
        <LoadingPlaceholder />
      )}
    </ScrollScreen>
  );
}

function InventoryExport({ inventoryId, initialFolderId }: ExportScreenProps): ReactNode {
  const client = useApiClient();
  const { sharing } = useDependencies();
  const [options, setOptions] = useState<ExportOptions>({
    format: 'pdf',
    folderId: initialFolderId,
    includePhotos: false,
  });
  const scope = useExportScope(inventoryId, options.folderId);
  const share = useAsyncAction((file: DownloadedExport) =>
    sharing.shareFile(file.path, file.contentType),
  );
  const download = useExportDownload(
    () => createExport(client, { ...options, inventoryId, folderId: scope.folderId }),
    share.run,
  );

  if (download.state === null) {
    return (
      <ExportForm scope={scope} options={options} onChange={setOptions} onSubmit={download.start} />
    );
  }
  return (
    <ExportStatusView
      state={download.state}
      scope={scope}
      options={options}
      share={share}
      onRetry={download.start}
      onReset={download.reset}
    />
  );
}
