import { useEffect, type ReactNode } from 'react';

import { commonStrings } from '../i18n/common';
import layout from './layout.module.css';
import styles from './Page.module.css';
import text from './text.module.css';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  /** Drawn at the right edge, or over the page in a narrow window. */
  panel?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, actions, panel, children }: PageProps): ReactNode {
  useEffect(() => {
    document.title = `${title} · ${commonStrings.appName}`;
  }, [title]);

  return (
    <div className={styles.frame}>
      <main id="page" tabIndex={-1} className={styles.page}>
        <header className={styles.header}>
          <div className={styles.heading}>
            <h1 className={styles.title}>{title}</h1>
            {subtitle && <div className={text.secondary}>{subtitle}</div>}
          </div>
          {actions && <div className={layout.row}>{actions}</div>}
        </header>
        {children}
      </main>
      {panel}
    </div>
  );
}
