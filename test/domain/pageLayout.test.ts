import { getDecodeScale, getMaxZoom, getPanelImageSize } from '@/domain/pageLayout';

test.each([
  { name: 'fits a wide photo', aspectRatio: 2, isPdf: false, expected: { width: 340, height: 170 } },
  { name: 'fits a short receipt', aspectRatio: 0.6, isPdf: false, expected: { width: 180, height: 300 } },
  { name: 'keeps a long receipt legible', aspectRatio: 0.125, isPdf: false, expected: { width: 190, height: 1520 } },
  {
    name: 'fills the width with a PDF',
    aspectRatio: 0.68,
    isPdf: true,
    expected: { width: 340, height: expect.closeTo(500) },
  },
])('getPanelImageSize $name', ({ aspectRatio, isPdf, expected }) => {
  expect(getPanelImageSize(aspectRatio, { width: 340, height: 300 }, isPdf)).toEqual(expected);
});

test.each([
  { width: 390, expected: 3 },
  { width: 39, expected: 10 },
])('getMaxZoom is $expected for an image fitted to $width of 390 points', ({ width, expected }) => {
  expect(getMaxZoom({ width, height: 700 }, 390)).toBe(expected);
});

test.each([
  { name: 'a small image at its largest zoom', size: { width: 200, height: 400 }, maxZoom: 3, expected: 3 },
  { name: 'a zoomed long screenshot at 16 megapixels', size: { width: 50, height: 800 }, maxZoom: 20, expected: 10 },
  {
    name: 'an oversized panel image at 16 megapixels',
    size: { width: 200, height: 80_000 },
    maxZoom: 1,
    expected: 0.5,
  },
])('getDecodeScale decodes $name', ({ size, maxZoom, expected }) => {
  expect(getDecodeScale(size, maxZoom, 2)).toBe(expected);
});
