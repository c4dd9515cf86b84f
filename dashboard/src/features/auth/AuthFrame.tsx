import type { ReactNode } from 'react';

import { Form } from '../../ui/Form';
import text from '../../ui/text.module.css';
import { Wordmark } from '../../ui/Wordmark';
import styles from './AuthFrame.module.css';

interface AuthFrameProps {
  title: string;
  introduction: ReactNode;
  children: ReactNode;
  onSubmit?(): unknown;
}

/** A page with one centred card, for the states in which no workspace is open. */
export function AuthFrame({ title, introduction, children, onSubmit }: AuthFrameProps): ReactNode {
  return (
    <main className={styles.page}>
      <Form className={styles.card} onSubmit={onSubmit}>
        <Wordmark />
        <div>
          <h1 className={styles.title}>{title}</h1>
          <p className={text.secondary}>{introduction}</p>
        </div>
        {children}
      </Form>
    </main>
  );
}
