// The part of expo-image-manipulator that the photo service uses, implemented on sharp.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const filesByUri = new Map<string, Buffer>();

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

async function renderImage(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const openPixels = () => sharp(data, { raw: info });
  return {
    width,
    height,
    openPixels,
    release() {},
    async saveAsync({ format, compress }) {
      const uri = `file:///cache/${randomUUID()}`;
      filesByUri.set(
        uri,
        await openPixels()
          .toFormat(format, { quality: compress * 100 })
          .toBuffer(),
      );
      return { uri, width, height };
    },
  };
}

export const ImageManipulator = {
  manipulate(source) {
    const pipeline =
      typeof source === 'string' ? sharp(filesByUri.get(source)).autoOrient() : source.openPixels();
    return {
      resize: (size) => pipeline.resize(size),
      renderAsync: () => renderImage(pipeline),
      release() {},
    };
  },
};
