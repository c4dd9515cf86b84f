import {
  createExport,
  getExportFilePath,
  isExportReady,
  waitForExport,
  type ReadyExport,
} from '@platemark/core/api/exports';
import {
  describeExceededLimit,
  describePhotoOption,
  EXPORT_FORMAT_TEXTS,
  type ExportOptions,
} from '@platemark/core/exports/exportOptions';
import { joinDetails } from '@platemark/core/format/details';
import { formatFileSize } from '@platemark/core/format/fileSizes';
import { listTreeNodes } from '@platemark/core/tree/nodes';
import { formatPath } from '@platemark/core/tree/paths';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { apiClient } from '../../data/apiClient';
import { useAssetCount } from '../../data/assets';
import { useWorkspace } from '../../data/workspace';
import { assetStrings } from '../../i18n/assets';
import { exportStrings as strings } from '../../i18n/export';
import { DownloadLink } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CheckboxField, OptionGroup } from '../../ui/Choices';
import { Dialog } from '../../ui/Dialog';
import { FormDialog } from '../../ui/FormDialog';
import { SelectField, type Option } from '../../ui/FormFields';
import { InlineAlert } from '../../ui/InlineAlert';
import layout from '../../ui/layout.module.css';
import { ProgressBar } from '../../ui/ProgressBar';
import text from '../../ui/text.module.css';
import type { ScopeDialogProps } from './scope';

const FORMAT_OPTIONS = (['pdf', 'xlsx'] as const).map((value) => ({
  value,
  ...EXPORT_FORMAT_TEXTS[value],
}));

function useFolderOptions(inventoryId: string): Option[] {
  const { findInventory, getTree } = useWorkspace();
  const folders = listTreeNodes(getTree(inventoryId)).filter(({ kind }) => kind === 'folder');
  return [
    { value: '', label: strings.wholeInventory(findInventory(inventoryId)?.name ?? '') },
    ...folders.map(({ id, name, ancestorNames }) => ({
      value: id,
      label: formatPath([...ancestorNames, name]),
    })),
  ];
}

export function ExportDialog({ scope, onClose }: ScopeDialogProps): ReactNode {
  const { inventoryId, folderId } = scope.position;
  const folderOptions = useFolderOptions(inventoryId);
  const [options, setOptions] = useState<ExportOptions>({
    format: 'pdf',
    folderId,
    includePhotos: false,
  });
  const [progress, setProgress] = useState(0);
  const { data: assetCount } = useAssetCount({
    inventoryId,
    folderId: options.folderId ?? undefined,
  });
  const request = useMutation({
    async mutationFn() {
      setProgress(0);
      const { id } = await createExport(apiClient, { ...options, inventoryId });
      return waitForExport(apiClient, id, { onProgress: setProgress });
    },
  });

  const job = request.data;
  if (job && isExportReady(job)) return <DownloadDialog job={job} onClose={onClose} />;
  return (
    <FormDialog
      title={strings.title}
      description={strings.description}
      submitLabel={job || request.isError ? strings.retry : strings.start}
      submission={request}
      disabledReason={
        assetCount === 0 ? strings.noAssets : describeExceededLimit(options, assetCount ?? 0)
      }
      alert={
        <>
          {request.isPending && <ProgressBar label={strings.preparing} fraction={progress} />}
          {job?.status === 'failed' && <InlineAlert tone="danger" {...strings.jobFailed} />}
        </>
      }
      onSubmit={() => request.mutate()}
      onClose={onClose}
    >
      <fieldset disabled={request.isPending} className={layout.stack}>
        <OptionGroup
          label={strings.format}
          options={FORMAT_OPTIONS}
          value={options.format}
          onChange={(format) => setOptions({ ...options, format })}
        />
        <SelectField
          label={strings.scope}
          labelNote={assetCount === undefined ? undefined : assetStrings.count(assetCount)}
          options={folderOptions}
          value={options.folderId ?? ''}
          onChange={(event) => setOptions({ ...options, folderId: event.target.value || null })}
        />
        <CheckboxField
          label={strings.includePhotos}
          description={describePhotoOption(options.format, assetCount ?? 0)}
          checked={options.includePhotos}
          onChange={(event) => setOptions({ ...options, includePhotos: event.target.checked })}
        />
      </fieldset>
    </FormDialog>
  );
}

function DownloadDialog({ job, onClose }: { job: ReadyExport; onClose(): void }): ReactNode {
  return (
    <Dialog
      title={strings.ready}
      onClose={onClose}
      actions={
        <DownloadLink variant="filled" icon={Download} href={getExportFilePath(job.id)}>
          {strings.download}
        </DownloadLink>
      }
    >
      <Card title={job.fileName}>
        <p className={text.secondary}>
          {joinDetails(assetStrings.count(job.assetCount), formatFileSize(job.byteCount))}
        </p>
      </Card>
    </Dialog>
  );
}
