import type { PhotoSize } from '@platemark/core/api/photos';
import { useState, type ReactNode } from 'react';

import { Dialog } from '../../ui/Dialog';
import styles from './Photos.module.css';
import { StoredPhoto } from './StoredPhoto';

interface PhotoButtonProps {
  storageKey: string;
  size: PhotoSize;
  label: string;
  /** Names the photo and its dialog. */
  title: string;
}

/** A photo that fills its parent and opens enlarged. */
export function PhotoButton({ storageKey, size, label, title }: PhotoButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        type="button"
        aria-label={label}
        className={styles.button}
        onClick={() => setIsOpen(true)}
      >
        <StoredPhoto storageKey={storageKey} size={size} />
      </button>
      {isOpen && (
        <Dialog title={title} size="large" onClose={() => setIsOpen(false)}>
          <div className={styles.enlarged}>
            <StoredPhoto storageKey={storageKey} size="full" alt={title} />
          </div>
        </Dialog>
      )}
    </>
  );
}
