import { useState, type ReactNode } from 'react';

import { UnfinishedCaptureAlert } from '@/components/UnfinishedCaptureAlert';
import { captureStrings } from '@/i18n/capture';
import { commonStrings } from '@/i18n/common';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';

export function RestoredDraftAlert({ onDiscard }: { onDiscard(): Promise<void> }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <UnfinishedCaptureAlert
        action={{
          label: captureStrings.unfinished.startOver,
          onPress: () => setIsConfirming(true),
        }}
      />
      <ConfirmationSheet
        {...captureStrings.discard}
        isOpen={isConfirming}
        isDanger
        confirmLabel={commonStrings.discard.confirm}
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
