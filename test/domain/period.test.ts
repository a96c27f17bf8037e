import { convertPeriod, formatDateRange, getPeriodRange, shiftPeriod } from '@/domain/period';

test.each([
  ['2024', { from: '2024-01-01', to: '2024-12-31' }],
  ['2024-02', { from: '2024-02-01', to: '2024-02-29' }],
])('the range of %s is %j', (period, expectedRange) => {
  expect(getPeriodRange(period)).toEqual(expectedRange);
});

test.each([
  ['2025-01', -1, '2024-12'],
  ['2024-12', 1, '2025-01'],
  ['2025', -1, '2024'],
])('%s shifted by %i is %s', (period, offset, expectedPeriod) => {
  expect(shiftPeriod(period, offset)).toBe(expectedPeriod);
});

test.each([
  ['2024-01-01', '2024-12-31', '2024'],
  ['2024-01-01', '2024-01-31', 'January 2024'],
  ['2024-04-01', '2025-03-31', 'Apr 1, 2024 – Mar 31, 2025'],
  ['2024-04-01', null, 'Apr 1, 2024 –'],
  [null, '2024-12-31', '– Dec 31, 2024'],
  [null, null, null],
])('formats the range from %s to %s as %p', (from, to, expectedText) => {
  expect(formatDateRange({ from, to }, 'en')).toBe(expectedText);
});

test.each([
  ['2024-02', 'year', '2024'],
  ['2024-02', 'month', '2024-02'],
  ['2024', 'month', '2024-10'],
  ['2023', 'month', '2023-01'],
] as const)('%s as a %s is %s', (period, unit, expectedPeriod) => {
  expect(convertPeriod(period, unit, ['2024-03', '2024-10', '2025-01'])).toBe(expectedPeriod);
});
