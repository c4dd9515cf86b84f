import type { ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { commonStrings } from '@/i18n/common';

import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button } from './Button';
import { InlineAlert } from './InlineAlert';
import { Text } from './Text';

export interface ConfirmationSheetProps extends SheetProps {
  /** States the effect of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDanger?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): unknown;
  /** Further choices between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet(props: ConfirmationSheetProps): ReactNode {
  return (
    <BottomSheet
      isOpen={props.isOpen}
      title={props.title}
      subtitle={props.subtitle}
      onClose={props.onClose}
    >
      <ConfirmationContent {...props} />
    </BottomSheet>
  );
}

function ConfirmationContent({
  message,
  confirmLabel,
  cancelLabel = commonStrings.cancel,
  isDanger = false,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactNode {
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <>
      <Text color="textSecondary">{message}</Text>
      {children}
      <InlineAlert tone="danger" message={confirmation.errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDanger ? 'outlinedDanger' : 'filled'}
        isLoading={confirmation.isPending}
        onPress={confirmation.run}
      />
      <Button label={cancelLabel} variant="outlined" onPress={onClose} />
    </>
  );
}
