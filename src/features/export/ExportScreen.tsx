import { createExport } from '@platemark/core/api/exports';
import type { ExportOptions } from '@platemark/core/exports/exportOptions';
import { useState, type ReactNode } from 'react';

import { ExportStatusView } from '@/components/export/ExportStatusView';
import { InventoryGate } from '@/components/InventoryGate';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useExportDownload, type DownloadedExport } from '@/hooks/useExportDownload';
import { useApiClient } from '@/hooks/useWorkspaceStore';
import { exportStrings } from '@/i18n/export';
import { ModalHeader } from '@/ui/Header';

import { ExportForm } from './ExportForm';
import { useExportScope } from './useExportScope';

interface ExportScreenProps {
  inventoryId: string;
  initialFolderId: string | null;
}

export function ExportScreen(props: ExportScreenProps): ReactNode {
  return (
    <InventoryGate
      inventoryId={props.inventoryId}
      header={<ModalHeader title={exportStrings.title} />}
    >
      {() => <InventoryExport {...props} />}
    </InventoryGate>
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
      title={exportStrings.title}
      state={download.state}
      subjectName={scope.name}
      options={options}
      share={share}
      onRetry={download.start}
      onReset={download.reset}
    />
  );
}
