import type { PhotoSlot } from '@platemark/core/api/records';
import {
  DOWNSCALE_FACTOR,
  getPhotoBudget,
  JPEG_QUALITIES,
} from '@platemark/core/assets/photoBudget';

function drawScaled(image: ImageBitmap, scale: number): OffscreenCanvas {
  const scaleLength = (length: number): number => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(scaleLength(image.width), scaleLength(image.height));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

/**
 * Returns `file` as an upright JPEG without metadata, within the budget of `slot`. Rejects with a
 * `DOMException` if the browser cannot decode it.
 */
export async function encodePhoto(file: Blob, slot: PhotoSlot): Promise<Blob> {
  const { maxLongSide, maxByteCount } = getPhotoBudget(slot);
  const image = await createImageBitmap(file);
  try {
    let scale = Math.min(1, maxLongSide / Math.max(image.width, image.height));
    while (true) {
      const canvas = drawScaled(image, scale);
      for (const quality of JPEG_QUALITIES) {
        const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
        if (jpeg.size <= maxByteCount) return jpeg;
      }
      scale *= DOWNSCALE_FACTOR;
    }
  } finally {
    image.close();
  }
}
