import {
  getRejectedRowsPath,
  isImportInProgress,
  resumeImport,
  type Import,
} from '@platemark/core/api/imports';
import { formatDate } from '@platemark/core/format/dates';
import { joinDetails } from '@platemark/core/format/details';
import { Download, Upload } from 'lucide-react';
import type { ReactNode } from 'react';

import { apiClient } from '../../data/apiClient';
import { useWrite } from '../../data/useWrite';
import { importStrings } from '../../i18n/import';
import { Button, ButtonLink, DownloadLink, Spinner } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorAlert, InlineAlert } from '../../ui/InlineAlert';
import layout from '../../ui/layout.module.css';
import { Page } from '../../ui/Page';
import { ProgressBar } from '../../ui/ProgressBar';
import text from '../../ui/text.module.css';
import { buildUrl } from '../../ui/useUrlParameters';
import { ImportCounts } from './ImportCounts';
import { ResultProblems } from './ResultProblems';
import { buildUploadUrl } from './urls';

const strings = importStrings.result;

export function ResultPage({ job, subtitle }: { job: Import; subtitle: string }): ReactNode {
  const { inventoryId, status } = job;
  return (
    <Page
      title={strings.titles[status]}
      subtitle={joinDetails(subtitle, importStrings.rowCount(job.rowCount))}
      actions={
        <>
          <ButtonLink icon={Upload} to={buildUploadUrl(inventoryId)}>
            {strings.importAnother}
          </ButtonLink>
          <ButtonLink variant="filled" to={buildUrl('/assets', { inventoryId })}>
            {strings.openInventory}
          </ButtonLink>
        </>
      }
    >
      {isImportInProgress(job) && <ProgressCard job={job} />}
      {status === 'failed' && <FailureAlert job={job} />}
      {status === 'done' && job.rejectedCount === 0 && (
        <InlineAlert tone="success" message={strings.complete} />
      )}
      <ImportCounts job={job} />
      {!isImportInProgress(job) && (
        <>
          {job.rejectedCount > 0 && <RejectionAlert job={job} />}
          <ResultProblems job={job} />
        </>
      )}
    </Page>
  );
}

function ProgressCard({ job: { status, processedCount, rowCount } }: { job: Import }): ReactNode {
  return (
    <Card>
      <h2 className={layout.row}>
        <Spinner />
        {status === 'queued' ? strings.waiting : strings.processed(processedCount, rowCount)}
      </h2>
      <ProgressBar label={strings.progress} fraction={processedCount / rowCount} />
      <p className={text.secondary}>{strings.mayLeave}</p>
    </Card>
  );
}

function FailureAlert({ job }: { job: Import }): ReactNode {
  const resumption = useWrite(() => resumeImport(apiClient, job.id));
  return (
    <>
      <InlineAlert
        tone="danger"
        title={strings.failures[job.failureReason ?? 'server_error']}
        message={strings.failureMessage}
        action={
          <Button isLoading={resumption.isPending} onClick={() => resumption.mutate()}>
            {strings.resume}
          </Button>
        }
      />
      <ErrorAlert error={resumption.error} />
    </>
  );
}

function RejectionAlert({ job }: { job: Import }): ReactNode {
  return (
    <InlineAlert
      tone="warning"
      title={strings.rejectedTitle(job.rejectedCount)}
      message={strings.rejectedMessage(formatDate(job.expiresAt))}
      action={
        <DownloadLink icon={Download} href={getRejectedRowsPath(job.id)}>
          {strings.download}
        </DownloadLink>
      }
    />
  );
}
