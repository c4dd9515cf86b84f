import { hasStatus } from '@platemark/core/api/apiError';
import { commitImport, type ImportPreview } from '@platemark/core/api/imports';
import type { ReactNode, SubmitEvent } from 'react';

import { apiClient } from '../../data/apiClient';
import { useWrite } from '../../data/useWrite';
import { commonStrings } from '../../i18n/common';
import { importStrings } from '../../i18n/import';
import { StatusBadge } from '../../ui/Badges';
import { Button } from '../../ui/Button';
import { InlineAlert } from '../../ui/InlineAlert';
import layout from '../../ui/layout.module.css';
import { SubmitButton } from '../../ui/SubmitButton';
import text from '../../ui/text.module.css';
import { describeImportError } from './importErrors';
import styles from './Preview.module.css';
import type { ImportDraft } from './useImportDraft';

const strings = importStrings.preview;

function countValidRows({ rowCount, invalidRowCount }: ImportPreview): number {
  return rowCount - invalidRowCount;
}

function findDisabledReason({ preview, isUpdating }: ImportDraft): string | undefined {
  if (isUpdating) return strings.updating;
  if (preview.questions.length > 0) return strings.openQuestions(preview.questions.length);
  if (countValidRows(preview) === 0) return strings.noValidRows;
  return undefined;
}

export function CommitBar({ draft }: { draft: ImportDraft }): ReactNode {
  const { preview, error } = draft;
  // Every setting is explicit, because another tab may have previewed the file with others.
  const commit = useWrite(({ id, sheet, headerRow, separator, encoding, mapping }: ImportPreview) =>
    commitImport(apiClient, id, { sheet, headerRow, separator, encoding, mapping }),
  );

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    commit.mutate(preview);
  }

  if (error) {
    const retryButton = <Button onClick={draft.retryPreview}>{commonStrings.tryAgain}</Button>;
    return (
      <div className={styles.commitBar}>
        <InlineAlert
          tone="danger"
          {...describeImportError(error)}
          action={!hasStatus(error, 422) && retryButton}
        />
      </div>
    );
  }

  return (
    <form className={styles.commitBar} onSubmit={handleSubmit}>
      {commit.error && commit.variables === preview && (
        <InlineAlert tone="danger" {...describeImportError(commit.error)} />
      )}
      <div className={layout.spreadRow}>
        <p role="status" className={layout.row}>
          <span className={text.label}>{strings.validCount(countValidRows(preview))}</span>{' '}
          {preview.invalidRowCount > 0 && (
            <StatusBadge tone="danger" label={strings.invalidCount(preview.invalidRowCount)} />
          )}
        </p>
        <div className={styles.commitAction}>
          <SubmitButton
            label={strings.submit(countValidRows(preview))}
            isLoading={commit.isPending}
            disabledReason={findDisabledReason(draft)}
          />
        </div>
      </div>
    </form>
  );
}
