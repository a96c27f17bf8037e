import { getStoredImageWidth, getThumbnailWidth, parseImageFileName } from '@/domain/images';

const RECEIPT_ID = '3f2a9c1e-7b4d-4e8a-9c55-0d1e2f3a4b5c';

test.each([
  [3000, 4000, 1600],
  [8000, 6000, 2133],
  [800, 8000, 800],
  [640, 480, 640],
])('a %i × %i image is stored %i px wide', (width, height, expectedWidth) => {
  expect(getStoredImageWidth({ width, height })).toBe(expectedWidth);
});

test.each([
  [1600, 200],
  [120, 120],
])('the thumbnail of an image %i px wide is %i px wide', (width, expectedWidth) => {
  expect(getThumbnailWidth({ width, height: 2000 })).toBe(expectedWidth);
});

test.each([
  [`${RECEIPT_ID}.jpg`, RECEIPT_ID],
  [`${RECEIPT_ID}.png`, null],
  [`._${RECEIPT_ID}.jpg`, null],
  ['photo.jpg', null],
])('the file name %s has the receipt id %s', (fileName, expectedId) => {
  expect(parseImageFileName(fileName)).toBe(expectedId);
});
