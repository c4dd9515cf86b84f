import { describeError } from '@platemark/core/errors/describeError';
import { CloudAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { commonStrings } from '../i18n/common';
import { Button } from './Button';
import layout from './layout.module.css';
import styles from './StateViews.module.css';

interface EmptyViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyView({ icon: Icon, title, message, children }: EmptyViewProps): ReactNode {
  return (
    <div className={styles.view}>
      <span className={styles.icon}>
        <Icon />
      </span>
      <h2>{title}</h2>
      <p className={styles.message}>{message}</p>
      <div className={layout.row}>{children}</div>
    </div>
  );
}

export function ErrorView({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  return (
    <div role="alert">
      <EmptyView icon={CloudAlert} {...describeError(error)}>
        <Button variant="filled" onClick={() => onRetry()}>
          {commonStrings.tryAgain}
        </Button>
      </EmptyView>
    </div>
  );
}

/** `heights` are those of the blocks that the content will have, in pixels. */
export function LoadingPlaceholder({ heights = [52, 52, 52] }: { heights?: number[] }): ReactNode {
  return (
    <div role="status" aria-label={commonStrings.loading} className={styles.placeholder}>
      {heights.map((height, index) => (
        <div key={index} style={{ height }} />
      ))}
    </div>
  );
}

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  placeholderHeights?: number[];
  children(data: Data): ReactNode;
}

/** Loaded data stays on screen when a later refresh fails. */
export function QueryBoundary<Data>({
  query,
  placeholderHeights,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorView error={query.error} onRetry={query.refetch} />;
  return <LoadingPlaceholder heights={placeholderHeights} />;
}
