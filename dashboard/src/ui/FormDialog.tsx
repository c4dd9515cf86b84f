import { useState, type ReactNode } from 'react';

import { commonStrings } from '../i18n/common';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { DiscardDialog, DiscardGuard } from './DiscardGuard';
import { ErrorAlert } from './InlineAlert';
import { SubmitButton } from './SubmitButton';

interface FormDialogProps extends Omit<DialogProps, 'actions'> {
  submitLabel: string;
  /** The state of the request that `onSubmit` starts. */
  submission?: { isPending: boolean; error: unknown };
  isDestructive?: boolean;
  /** Closing then asks first. */
  isDirty?: boolean;
  disabledReason?: string;
}

/** A form or a confirmation, with Cancel and one submit button. */
export function FormDialog({
  submitLabel,
  submission,
  isDestructive,
  isDirty = false,
  disabledReason,
  alert,
  children,
  onClose,
  ...props
}: FormDialogProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <Dialog
      {...props}
      onClose={requestClose}
      alert={
        <>
          {alert}
          <ErrorAlert error={submission?.error} />
        </>
      }
      actions={
        <>
          <Button onClick={requestClose}>{commonStrings.cancel}</Button>
          <SubmitButton
            label={submitLabel}
            isDestructive={isDestructive}
            isLoading={submission?.isPending ?? false}
            disabledReason={disabledReason}
          />
        </>
      }
    >
      {children}
      {isDirty && <DiscardGuard onDiscard={onClose} />}
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Dialog>
  );
}
