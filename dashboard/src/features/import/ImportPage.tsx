import { hasStatus } from '@platemark/core/api/apiError';
import { joinDetails } from '@platemark/core/format/details';
import { FileX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import { useWorkspace } from '../../data/workspace';
import { importStrings as strings } from '../../i18n/import';
import { Page } from '../../ui/Page';
import { ErrorView, LoadingPlaceholder } from '../../ui/StateViews';
import { PreviewPage } from './PreviewPage';
import { useImport } from './queries';
import { ResultPage } from './ResultPage';
import { UnavailablePage } from './UnavailablePage';

/** An uploaded file has one URL, which shows its preview, then its progress and its result. */
export function ImportPage(): ReactNode {
  const { importId = '' } = useParams();
  const { findInventory } = useWorkspace();
  const { data: job, error, refetch } = useImport(importId);

  if (hasStatus(error, 404)) return <UnavailablePage icon={FileX} {...strings.errors.missing} />;
  if (!job) {
    return (
      <Page title={strings.action}>
        {error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingPlaceholder />}
      </Page>
    );
  }

  const StatusPage = job.status === 'preview' ? PreviewPage : ResultPage;
  const subtitle = joinDetails(findInventory(job.inventoryId)?.name, job.fileName);
  return <StatusPage key={job.id} job={job} subtitle={subtitle} />;
}
