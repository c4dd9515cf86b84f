import { describeExceededLimit, describePhotoOption } from '../exportOptions';

const WITH_PHOTOS = { format: 'pdf', folderId: null, includePhotos: true };

it('allows 10,000 assets with photos', () => {
  expect(describeExceededLimit(WITH_PHOTOS, 10_000)).toBeUndefined();
});

it('names the limit for 10,001 assets with photos', () => {
  expect(describeExceededLimit(WITH_PHOTOS, 10_001)).toContain('10,000');
});

it('has no limit without photos', () => {
  expect(describeExceededLimit({ ...WITH_PHOTOS, includePhotos: false }, 100_000)).toBeUndefined();
});

it('announces a ZIP file only for a PDF of more than 1,000 assets', () => {
  expect(describePhotoOption('pdf', 1_000)).not.toContain('ZIP');
  expect(describePhotoOption('xlsx', 1_001)).not.toContain('ZIP');
  expect(describePhotoOption('pdf', 1_001)).toContain('ZIP file of 2 PDFs');
});
