import type { Photo } from '@platemark/core/api/records';
import type { RotatedRect, Size } from '@platemark/core/review/geometry';
import { useCallback, useState, type CSSProperties, type ReactNode } from 'react';

import { StoredPhoto } from '../../components/photos/StoredPhoto';
import styles from './PhotoStage.module.css';

interface PhotoCanvasProps {
  photo: Photo;
  alt?: string;
  layOutPhoto(viewport: Size): RotatedRect;
  /** Drawn on the photo, in its coordinates. */
  renderOverlay?(photoSize: Size): ReactNode;
}

export function getRectStyle({ rotation, ...box }: RotatedRect): CSSProperties {
  return { ...box, position: 'absolute', rotate: `${rotation}rad` };
}

/** Fills its positioned parent with the part of `photo` that `layOutPhoto` brings into view. */
export function PhotoCanvas({
  photo,
  alt,
  layOutPhoto,
  renderOverlay,
}: PhotoCanvasProps): ReactNode {
  const [viewport, setViewport] = useState<Size>();
  const observeSize = useCallback((element: HTMLDivElement) => {
    const observer = new ResizeObserver(() =>
      setViewport({ width: element.clientWidth, height: element.clientHeight }),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);
  const photoRect = viewport && layOutPhoto(viewport);

  return (
    <div ref={observeSize} className={styles.canvas}>
      {photoRect && (
        <div style={getRectStyle(photoRect)}>
          <StoredPhoto storageKey={photo.storageKey} size="full" alt={alt} />
          {renderOverlay?.(photoRect)}
        </div>
      )}
    </div>
  );
}
