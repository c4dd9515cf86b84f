import type { Import, ImportPreview } from '@platemark/core/api/imports';
import type { ReactNode } from 'react';

import { importStrings } from '../../i18n/import';
import { ButtonLink } from '../../ui/Button';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { Page } from '../../ui/Page';
import { LoadingPlaceholder, QueryBoundary } from '../../ui/StateViews';
import { CommitBar } from './CommitBar';
import { FileSettings } from './FileSettings';
import { PreviewViews } from './PreviewViews';
import { useInitialPreview } from './queries';
import { Questions } from './Questions';
import { buildUploadUrl } from './urls';
import { useImportDraft } from './useImportDraft';

const strings = importStrings.preview;

export function PreviewPage({ job, subtitle }: { job: Import; subtitle: string }): ReactNode {
  return (
    <Page
      title={strings.title}
      subtitle={subtitle}
      actions={<ButtonLink to={buildUploadUrl(job.inventoryId)}>{strings.otherFile}</ButtonLink>}
    >
      <QueryBoundary query={useInitialPreview(job.id)} placeholderHeights={[136, 42, 360]}>
        {(preview) => <PreviewEditor initialPreview={preview} />}
      </QueryBoundary>
    </Page>
  );
}

function PreviewEditor({ initialPreview }: { initialPreview: ImportPreview }): ReactNode {
  const draft = useImportDraft(initialPreview);
  return (
    <>
      <FileSettings draft={draft} />
      {draft.hasCurrentColumns ? (
        <>
          <Questions draft={draft} />
          <PreviewViews draft={draft} />
        </>
      ) : (
        draft.isUpdating && <LoadingPlaceholder heights={[42, 360]} />
      )}
      <CommitBar draft={draft} />
      {draft.isDirty && <DiscardGuard />}
    </>
  );
}
