import {
  DOWNSCALE_FACTOR,
  getPhotoBudget,
  JPEG_QUALITIES,
  type PhotoBudget,
} from '@platemark/core/assets/photoBudget';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';

import type { FileService, PhotoService } from './dependencies';

/** Access to source images and the encoder's output, which lie outside the document directory. */
export interface TemporaryFiles {
  getByteCount(uri: string): Promise<number>;
  deleteFile(uri: string): void;
}

/** Decoding applies the EXIF orientation, so the result has upright dimensions. */
async function renderImage(
  source: string | ImageRef,
  size?: { width: number } | { height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeWithinByteCount(
  image: ImageRef,
  maxByteCount: number,
  temporaryFiles: TemporaryFiles,
): Promise<ImageResult | null> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    if ((await temporaryFiles.getByteCount(jpeg.uri)) <= maxByteCount) return jpeg;
    temporaryFiles.deleteFile(jpeg.uri);
  }
  return null;
}

async function encodeWithinBudget(
  original: ImageRef,
  budget: PhotoBudget,
  temporaryFiles: TemporaryFiles,
): Promise<ImageResult> {
  const isLandscape = original.width >= original.height;
  let longSide = Math.min(Math.max(original.width, original.height), budget.maxLongSide);
  while (true) {
    const image = await renderImage(
      original,
      isLandscape ? { width: longSide } : { height: longSide },
    );
    try {
      const jpeg = await encodeWithinByteCount(image, budget.maxByteCount, temporaryFiles);
      if (jpeg) return jpeg;
    } finally {
      image.release();
    }
    longSide = Math.round(longSide * DOWNSCALE_FACTOR);
  }
}

export function createPhotoService(
  files: FileService,
  temporaryFiles: TemporaryFiles,
): PhotoService {
  return {
    async storePhoto(sourceUri, purpose, path) {
      const original = await renderImage(sourceUri);
      try {
        const { uri, width, height } = await encodeWithinBudget(
          original,
          getPhotoBudget(purpose),
          temporaryFiles,
        );
        await files.importFile(uri, path);
        // A day's full-resolution shots would otherwise fill gigabytes of the cache directory.
        temporaryFiles.deleteFile(sourceUri);
        return { width, height };
      } finally {
        original.release();
      }
    },
  };
}
