import {
  createExport,
  getExportFilePath,
  isExportReady,
  waitForExport,
  type ExportInput,
  type ReadyExport,
} from '@platemark/core/api/exports';
import { joinDetails } from '@platemark/core/format/details';
import { formatFileSize } from '@platemark/core/format/fileSizes';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { apiClient } from '../data/apiClient';
import { assetStrings } from '../i18n/assets';
import { exportStrings as strings } from '../i18n/export';
import { DownloadLink } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { FormDialog } from '../ui/FormDialog';
import { InlineAlert } from '../ui/InlineAlert';
import layout from '../ui/layout.module.css';
import { ProgressBar } from '../ui/ProgressBar';
import text from '../ui/text.module.css';

interface ReportDialogProps {
  title: string;
  description: string;
  input: ExportInput;
  disabledReason?: string;
  onClose(): void;
  /** The fields that change `input`. */
  children: ReactNode;
}

/** Requests an export, shows its progress and offers its file. */
export function ReportDialog({ input, children, ...dialogProps }: ReportDialogProps): ReactNode {
  const [progress, setProgress] = useState(0);
  const request = useMutation({
    async mutationFn() {
      setProgress(0);
      const { id } = await createExport(apiClient, input);
      return waitForExport(apiClient, id, { onProgress: setProgress });
    },
  });

  const job = request.data;
  if (job && isExportReady(job)) return <DownloadDialog job={job} onClose={dialogProps.onClose} />;
  return (
    <FormDialog
      {...dialogProps}
      submitLabel={job || request.isError ? strings.retry : strings.start}
      submission={request}
      alert={
        <>
          {request.isPending && <ProgressBar label={strings.preparing} fraction={progress} />}
          {job?.status === 'failed' && <InlineAlert tone="danger" {...strings.jobFailed} />}
        </>
      }
      onSubmit={() => request.mutate()}
    >
      <fieldset disabled={request.isPending} className={layout.stack}>
        {children}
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
