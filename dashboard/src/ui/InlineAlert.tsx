import type { Tone } from '@platemark/core/format/tone';
import { CircleAlert, CircleCheck, Info, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { commonStrings } from '../i18n/common';
import { describeActionError } from '../i18n/describeActionError';
import { Button } from './Button';
import { joinClassNames } from './classNames';
import styles from './InlineAlert.module.css';
import tones from './tones.module.css';

const ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface InlineAlertProps {
  tone?: Tone;
  title?: string;
  /** Nothing is rendered without one. */
  message: string | undefined;
  action?: ReactNode;
}

export function InlineAlert({
  tone = 'info',
  title,
  message,
  action,
}: InlineAlertProps): ReactNode {
  if (!message) return null;
  const Icon = ICONS[tone];
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={joinClassNames(styles.alert, tones[tone])}
    >
      <Icon size={20} />
      <div className={styles.content}>
        <p>
          {title && <strong>{title}. </strong>}
          {message}
        </p>
        {action}
      </div>
    </div>
  );
}

/** Describes any thrown value. Nothing is rendered without one. */
export function ErrorAlert({ error, onRetry }: { error: unknown; onRetry?(): unknown }): ReactNode {
  if (!error) return null;
  const action = onRetry && <Button onClick={() => onRetry()}>{commonStrings.tryAgain}</Button>;
  return <InlineAlert tone="danger" {...describeActionError(error)} action={action} />;
}
