import { useState, type ReactNode } from 'react';

import { commonStrings } from '@/i18n/common';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { ConfirmationSheet } from './ConfirmationSheet';

interface FormSheetProps extends Omit<BottomSheetProps, 'isOpen'> {
  isDirty: boolean;
}

/**
 * A sheet that is open while it is mounted, and confirms before it discards changes. `children`
 * unmount during the confirmation, so the form's values must live in the parent.
 */
export function FormSheet({ isDirty, onClose, ...sheetProps }: FormSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, message, confirm, cancel } = commonStrings.discard;
  return (
    <>
      <BottomSheet
        {...sheetProps}
        isOpen={!isConfirming}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        isDanger
        title={title}
        message={message}
        confirmLabel={confirm}
        cancelLabel={cancel}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
