import type { Photo, PhotoSlot, Schemas, TextLine } from '@platemark/core/api/records';
import { findPhoto, PHOTO_SLOT_LABELS, sortPhotos } from '@platemark/core/assets/photos';
import {
  getLineRect,
  layOutTextRegion,
  padRect,
  type Polygon,
  type Size,
} from '@platemark/core/review/geometry';
import { getReviewPhoto } from '@platemark/core/review/reviewPhoto';
import { ImageOff, ZoomIn, ZoomOut } from 'lucide-react';
import { useState, type CSSProperties, type KeyboardEvent, type ReactNode } from 'react';

import { assetDetailStrings } from '../../i18n/assets';
import { commonStrings } from '../../i18n/common';
import { reviewStrings as strings } from '../../i18n/review';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/Choices';
import { useShortcut } from '../../ui/useShortcut';
import { getRectStyle, PhotoCanvas } from './PhotoCanvas';
import styles from './PhotoStage.module.css';

const BOX_PADDING = 2;

interface LinePicker {
  fieldLabel: string;
  /** Receives the chosen line, or nothing if the user cancelled. */
  onClose(line?: TextLine): void;
}

interface PhotoStageProps {
  photos: readonly Photo[];
  textLines?: readonly TextLine[];
  /** Where each value was read. */
  boxes?: (Schemas['ProposalSource'] & { isDoubtful: boolean })[];
  /** While set, every recognised line is a button. */
  linePicker?: LinePicker;
}

function getBoxStyle(polygon: Polygon, photoSize: Size): CSSProperties {
  return getRectStyle(padRect(getLineRect(polygon, photoSize), BOX_PADDING));
}

function focusAdjacentLine(event: KeyboardEvent): void {
  if (!event.key.startsWith('Arrow')) return;
  event.preventDefault();
  const isForward = event.key === 'ArrowDown' || event.key === 'ArrowRight';
  const { nextElementSibling, previousElementSibling } = event.currentTarget;
  const sibling = isForward ? nextElementSibling : previousElementSibling;
  if (sibling instanceof HTMLButtonElement) sibling.focus();
}

export function PhotoStage({
  photos,
  textLines = [],
  boxes = [],
  linePicker,
}: PhotoStageProps): ReactNode {
  const [chosenSlot, setChosenSlot] = useState<PhotoSlot>();
  const [isZoomed, setIsZoomed] = useState(true);
  const photo = (chosenSlot && findPhoto(photos, chosenSlot)) ?? getReviewPhoto(photos, textLines);
  if (!photo) {
    return (
      <p className={styles.noPhoto}>
        <ImageOff />
        {strings.noPhoto}
      </p>
    );
  }

  const lines = textLines.filter(({ slot }) => slot === photo.slot);
  const polygons = lines.map((line) => line.boundingPolygon);
  const visibleBoxes = boxes.filter(({ slot }) => slot === photo.slot);
  const describePhoto = visibleBoxes.length > 0 ? strings.photo : assetDetailStrings.photo;

  const renderBoxes = (photoSize: Size): ReactNode =>
    visibleBoxes.map(({ boundingPolygon, isDoubtful }, index) => (
      <span
        key={index}
        className={isDoubtful ? styles.doubtfulBox : styles.box}
        style={getBoxStyle(boundingPolygon, photoSize)}
      />
    ));
  const renderLineButtons = (photoSize: Size): ReactNode =>
    lines.map((line, index) => (
      <button
        key={index}
        type="button"
        autoFocus={index === 0}
        aria-label={line.text}
        title={line.text}
        className={styles.line}
        style={getBoxStyle(line.boundingPolygon, photoSize)}
        onKeyDown={focusAdjacentLine}
        onClick={() => linePicker?.onClose(line)}
      />
    ));

  return (
    <section aria-label={strings.linePicker.photoChoice} className={styles.stage}>
      <PhotoCanvas
        photo={photo}
        alt={describePhoto(PHOTO_SLOT_LABELS[photo.slot])}
        layOutPhoto={(viewport) =>
          layOutTextRegion(polygons, photo, viewport, isZoomed ? polygons : [])
        }
        renderOverlay={linePicker ? renderLineButtons : renderBoxes}
      />
      {linePicker && <PickerPrompt {...linePicker} />}
      <div className={styles.toolbar}>
        {photos.length > 1 && (
          <SegmentedControl
            label={strings.linePicker.photoChoice}
            options={sortPhotos(photos).map(({ slot }) => ({
              value: slot,
              label: PHOTO_SLOT_LABELS[slot],
            }))}
            value={photo.slot}
            onChange={setChosenSlot}
          />
        )}
        {lines.length > 0 && (
          <Button
            icon={isZoomed ? ZoomOut : ZoomIn}
            isCollapsible
            className={styles.zoomButton}
            onClick={() => setIsZoomed(!isZoomed)}
          >
            {isZoomed ? strings.showWholePhoto : strings.zoomToText}
          </Button>
        )}
      </div>
    </section>
  );
}

function PickerPrompt({ fieldLabel, onClose }: LinePicker): ReactNode {
  useShortcut('Escape', onClose);
  return (
    <div className={styles.prompt}>
      <p role="status">{strings.pickLine(fieldLabel)}</p>
      <Button onClick={() => onClose()}>{commonStrings.cancel}</Button>
    </div>
  );
}
