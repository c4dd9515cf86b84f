import type { ReactNode } from 'react';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router';

import { commonStrings } from '../i18n/common';
import { Button } from './Button';
import { Dialog } from './Dialog';

const strings = commonStrings.discard;

export function DiscardDialog({
  onDiscard,
  onClose,
}: {
  onDiscard(): void;
  onClose(): void;
}): ReactNode {
  return (
    <Dialog
      title={strings.title}
      description={strings.message}
      onClose={onClose}
      actions={
        <>
          <Button onClick={onClose}>{strings.cancel}</Button>
          <Button variant="danger" onClick={onDiscard}>
            {strings.confirm}
          </Button>
        </>
      }
    />
  );
}

/**
 * While mounted, asks before the user leaves the page. A navigation that replaces the history entry
 * passes, which is how a form leaves after saving.
 */
export function DiscardGuard({ onDiscard }: { onDiscard?(): void }): ReactNode {
  const blocker = useBlocker(({ historyAction }) => historyAction !== NavigationType.Replace);
  useBeforeUnload((event) => event.preventDefault());

  if (blocker.state !== 'blocked') return null;
  return (
    <DiscardDialog
      onClose={blocker.reset}
      onDiscard={() => {
        blocker.proceed();
        onDiscard?.();
      }}
    />
  );
}
