import type { ReactNode } from 'react';

import markUrl from '../../../assets/mark.svg';
import { commonStrings } from '../i18n/common';
import styles from './Wordmark.module.css';

export function Wordmark(): ReactNode {
  return (
    <span className={styles.wordmark}>
      <img src={markUrl} alt="" width={32} height={32} />
      {commonStrings.appName}
    </span>
  );
}
