import { useId, type ReactNode } from 'react';

import styles from './Card.module.css';
import { joinClassNames } from './classNames';

interface CardProps {
  title?: string;
  className?: string;
  children: ReactNode;
}

export function Card({ title, className, children }: CardProps): ReactNode {
  const titleId = useId();
  return (
    <section aria-labelledby={title && titleId} className={joinClassNames(styles.card, className)}>
      {title && (
        <h2 id={titleId} className={styles.title}>
          {title}
        </h2>
      )}
      {children}
    </section>
  );
}
