import type { ReactNode } from 'react';

import styles from './KeyHint.module.css';

export function KeyHint({ keyName }: { keyName: string }): ReactNode {
  return <kbd className={styles.key}>{keyName}</kbd>;
}
