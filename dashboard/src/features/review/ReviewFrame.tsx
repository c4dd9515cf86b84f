import type { ReactNode, Ref, SubmitEvent } from 'react';

import { reviewStrings as strings } from '../../i18n/review';
import { ButtonLink } from '../../ui/Button';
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
  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    onSubmit?.();
  }

  return (
    <div className={styles.frame}>
      {photo}
      <form
        ref={formRef}
        noValidate
        aria-label={strings.fields}
        className={styles.form}
        onSubmit={handleSubmit}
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
      </form>
    </div>
  );
}
