import { X } from 'lucide-react';
import { Dialog as RadixDialog } from 'radix-ui';
import type { ReactNode } from 'react';

import { commonStrings } from '../i18n/common';
import { IconButton } from './Button';
import styles from './Dialog.module.css';
import { Form } from './Form';
import text from './text.module.css';
import { useFocusRestoration } from './useFocusRestoration';

export interface DialogProps {
  title: string;
  description?: string;
  size?: 'small' | 'medium' | 'large';
  /** Pinned above the actions. */
  alert?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
  /** Called for a submit button, and for Enter in a field. */
  onSubmit?(): unknown;
  onClose(): void;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({
  title,
  description,
  size = 'small',
  alert,
  actions,
  children,
  onSubmit,
  onClose,
}: DialogProps): ReactNode {
  const restoreFocus = useFocusRestoration();

  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className={styles.backdrop}>
          <RadixDialog.Content
            className={styles[size]}
            onCloseAutoFocus={restoreFocus}
            {...(!description && { 'aria-describedby': undefined })}
          >
            <Form className={styles.form} onSubmit={onSubmit}>
              <div className={styles.header}>
                <RadixDialog.Title>{title}</RadixDialog.Title>
                {description && (
                  <RadixDialog.Description className={text.secondary}>
                    {description}
                  </RadixDialog.Description>
                )}
              </div>
              <div className={styles.body}>{children}</div>
              {actions && (
                <div className={styles.footer}>
                  {alert}
                  <div className={styles.actions}>{actions}</div>
                </div>
              )}
            </Form>
            <div className={styles.close}>
              <IconButton icon={X} label={commonStrings.close} onClick={onClose} />
            </div>
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
