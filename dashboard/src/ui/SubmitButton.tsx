import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from './Button';
import styles from './SubmitButton.module.css';

interface SubmitButtonProps {
  label: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isLoading: boolean;
  /** Disables the button, and is shown before it. */
  disabledReason?: string;
}

export function SubmitButton({
  label,
  isDestructive,
  disabledReason,
  ...props
}: SubmitButtonProps): ReactNode {
  return (
    <>
      <span role="status" className={styles.reason}>
        {disabledReason}
      </span>
      <Button
        {...props}
        type="submit"
        variant={isDestructive ? 'danger' : 'filled'}
        disabled={disabledReason !== undefined}
        className={styles.button}
      >
        {label}
      </Button>
    </>
  );
}
