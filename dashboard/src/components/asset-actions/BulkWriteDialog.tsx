import type { Asset } from '@platemark/core/api/records';
import { useState, type ReactNode } from 'react';

import type { BulkResult } from '../../data/bulkWrites';
import { useWorkspace } from '../../data/workspace';
import { assetStrings } from '../../i18n/assets';
import { commonStrings } from '../../i18n/common';
import { TagBadge } from '../../ui/Badges';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { FormDialog } from '../../ui/FormDialog';
import { ErrorAlert, InlineAlert } from '../../ui/InlineAlert';
import layout from '../../ui/layout.module.css';
import { ProgressBar } from '../../ui/ProgressBar';
import { useBulkWrite, type BulkOperation } from './useBulkWrite';

const strings = assetStrings.bulk;
const MAX_LISTED_ASSET_COUNT = 10;

export interface AssetActionProps {
  assets: readonly Asset[];
  /** Called instead of `onClose` after a run, unless it failed and may be repeated. */
  onComplete(): void;
  onClose(): void;
}

interface BulkWriteDialogProps extends AssetActionProps {
  title: string;
  description?: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** Undefined until the user has made the choice that `missingChoiceText` asks for. */
  operation: BulkOperation | undefined;
  missingChoiceText?: string;
  children?: ReactNode;
}

/** Confirms an operation on one or many assets, shows its progress and reports what it left out. */
export function BulkWriteDialog({
  assets,
  operation,
  missingChoiceText,
  onComplete,
  onClose,
  ...props
}: BulkWriteDialogProps): ReactNode {
  // The versions that the user saw, so that a later change by someone else is noticed.
  const [baseAssets] = useState(assets);
  const { startOperation, stopOperation, isPending, progress, result } = useBulkWrite(
    baseAssets,
    onComplete,
  );

  if (result && result.writes.length + result.staleItems.length > 0) {
    const closeResult = result.error ? onClose : onComplete;
    return (
      <Dialog
        title={props.title}
        description={strings.summary(result.writes.length, baseAssets.length)}
        actions={<Button onClick={closeResult}>{commonStrings.done}</Button>}
        onClose={closeResult}
      >
        <PartialResult result={result} />
      </Dialog>
    );
  }
  return (
    <FormDialog
      {...props}
      submission={{ isPending, error: result?.error }}
      disabledReason={operation ? undefined : missingChoiceText}
      alert={
        isPending &&
        assets.length > 1 && <ProgressBar label={strings.progress} fraction={progress} />
      }
      onSubmit={() => operation && startOperation(operation)}
      onClose={isPending ? stopOperation : onClose}
    />
  );
}

function PartialResult({
  result: { error, staleItems },
}: {
  result: BulkResult<Asset>;
}): ReactNode {
  const { getAssetName } = useWorkspace();
  return (
    <div className={layout.tightStack}>
      <ErrorAlert error={error} />
      {staleItems.length > 0 && (
        <InlineAlert
          tone="warning"
          title={strings.staleTitle}
          message={strings.staleMessage(staleItems.length)}
        />
      )}
      {staleItems.slice(0, MAX_LISTED_ASSET_COUNT).map((asset) => (
        <p key={asset.id} className={layout.spreadRow}>
          {getAssetName(asset)}
          <TagBadge tag={asset.tag} />
        </p>
      ))}
    </div>
  );
}
