import sharp from 'sharp';

import { createPhotoService } from '../photos';
import { filesByUri } from './sharpImageManipulator';

jest.mock('expo-image-manipulator', () => jest.requireActual('./sharpImageManipulator'));

const SOURCE_URI = 'file:///library/source';
const PATH = 'photos/photo.jpg';

function createImage(width, height, noise?) {
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } });
}

function createNoisyImage() {
  return createImage(2048, 1536, { type: 'gaussian', mean: 128, sigma: 60 });
}

async function storePhoto(image, purpose) {
  filesByUri.clear();
  filesByUri.set(SOURCE_URI, await image.toBuffer());
  const files = {
    async importFile(sourceUri, path) {
      filesByUri.set(path, filesByUri.get(sourceUri));
      filesByUri.delete(sourceUri);
    },
  };
  const temporaryFiles = {
    getByteCount: async (uri) => filesByUri.get(uri).length,
    deleteFile: (uri) => filesByUri.delete(uri),
  };
  const service = createPhotoService(files, temporaryFiles);

  const photo = await service.storePhoto(SOURCE_URI, purpose, PATH);
  return { photo, metadata: await sharp(filesByUri.get(PATH)).metadata() };
}

it('sizes a photo with EXIF orientation 6 by its upright dimensions', async () => {
  const source = createImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg();

  const { photo } = await storePhoto(source, 'nameplate');

  expect(photo).toMatchObject({ width: 1536, height: 2048 });
});

it('stores a HEIF library image as a JPEG', async () => {
  const source = createImage(320, 240).heif({ compression: 'av1', effort: 0 });

  const { metadata } = await storePhoto(source, 'equipment');

  expect(metadata.format).toBe('jpeg');
});

it('limits an equipment photo to 1,600 pixels', async () => {
  const { photo } = await storePhoto(createImage(2400, 1800).jpeg(), 'equipment');

  expect(photo).toMatchObject({ width: 1600, height: 1200 });
});

it('does not enlarge a small photo', async () => {
  const { photo } = await storePhoto(createImage(640, 480).jpeg(), 'nameplate');

  expect(photo).toMatchObject({ width: 640, height: 480 });
});

it.each([
  ['nameplate', 600_000],
  ['detail', 300_000],
])('compresses a noisy %s photo to at most %d bytes', async (purpose, maxByteCount) => {
  const { metadata } = await storePhoto(createNoisyImage().jpeg(), purpose);

  expect(metadata.size).toBeLessThanOrEqual(maxByteCount);
});

it('leaves neither the source nor an oversized attempt behind', async () => {
  await storePhoto(createNoisyImage().jpeg(), 'detail');

  expect([...filesByUri.keys()]).toEqual([PATH]);
});
