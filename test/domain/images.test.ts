import { getCropPixels, getRenderedPageSize, getStoredImageWidth, getThumbnailWidth } from '@/domain/images';

test.each([
  [3000, 4000, 1600],
  [8000, 6000, 2133],
  [800, 8000, 800],
  [640, 480, 640],
])('a %i × %i image is stored %i px wide', (width, height, expectedWidth) => {
  expect(getStoredImageWidth({ width, height })).toBe(expectedWidth);
});

test.each([
  [1440, 18_300, 1254],
  [18_300, 1440, 15_942],
])('a %i × %i screenshot is reduced to 20 megapixels, at %i px wide', (width, height, expectedWidth) => {
  expect(getStoredImageWidth({ width, height })).toBe(expectedWidth);
});

test.each([
  ['an A4 page', { width: 595, height: 842 }, { width: 1600, height: 2264 }],
  ['a 200-inch poster', { width: 14_400, height: 14_400 }, { width: 1600, height: 1600 }],
  ['a 200-inch till roll', { width: 227, height: 14_400 }, { width: 561, height: 35_587 }],
])('%s is rendered within the limits of a stored image', (_description, pageSize, expectedSize) => {
  expect(getRenderedPageSize(pageSize)).toEqual(expectedSize);
});

test.each([
  [1600, 200],
  [120, 120],
])('the thumbnail of an image %i px wide is %i px wide', (width, expectedWidth) => {
  expect(getThumbnailWidth({ width, height: 2000 })).toBe(expectedWidth);
});

test.each([
  [
    'inside the image',
    { x: 0.1, y: 0.2, width: 0.4, height: 0.6 },
    { originX: 10, originY: 40, width: 40, height: 121 },
  ],
  [
    'that rounds past the edge',
    { x: 0.5, y: 0.5, width: 0.5, height: 0.5 },
    { originX: 51, originY: 101, width: 50, height: 100 },
  ],
  ['without an area', { x: 1, y: -0.1, width: 0, height: 0 }, { originX: 100, originY: 0, width: 1, height: 1 }],
])('a crop %s gives whole pixels of a 101 × 201 image', (_description, crop, expectedPixels) => {
  expect(getCropPixels(crop, { width: 101, height: 201 })).toEqual(expectedPixels);
});
