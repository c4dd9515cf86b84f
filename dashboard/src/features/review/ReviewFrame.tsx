import type { KeyboardEvent, ReactNode, Ref } from 'react';

import { reviewStrings as strings } from '../../i18n/review';
import { ButtonLink } from '../../ui/Button';
import { Form } from '../../ui/Form';
import styles from './Review.module.css';

interface ReviewFrameProps {
  photo: ReactNode;
  children: ReactNode;
  alert?: ReactNode;
  submitButton?: ReactNode;
  /** Where Later leads. */
  nextAssetId: string | undefined;
  formRef?: Ref<HTMLFormElement>;
  onSubmit?(): unknown;
}

/** Otherwise a held Enter key would confirm and save one capture after another, unseen. */
function ignoreRepeatedEnter(event: KeyboardEvent): void {
  if (event.key !== 'Enter' || !event.repeat) return;
  event.preventDefault();
  event.stopPropagation();
}

/** The photo, large, beside a form whose actions stay in view. */
export function ReviewFrame({
  photo,
  children,
  alert,
  submitButton,
  nextAssetId,
  formRef,
  onSubmit,
}: ReviewFrameProps): ReactNode {
  return (
    <div className={styles.frame}>
      {photo}
      <Form
        ref={formRef}
        aria-label={strings.fields}
        className={styles.form}
        onKeyDownCapture={ignoreRepeatedEnter}
        onSubmit={onSubmit}
      >
        <div className={styles.fields}>{children}</div>
        {(submitButton || nextAssetId) && (
          <div className={styles.footer}>
            {alert}
            <div className={styles.actions}>
              {nextAssetId && (
                <ButtonLink to={`/review/${nextAssetId}`}>{strings.later}</ButtonLink>
              )}
              {submitButton}
            </div>
          </div>
        )}
      </Form>
    </div>
  );
}
