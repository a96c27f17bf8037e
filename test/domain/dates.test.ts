import { formatDate, getListDate, getPresetRange } from '@/domain/dates';
import { buildReceipt } from '@/test/fakes/builders';

import { setTimeZone } from './timeZone';

test.each([
  ['2025-03-04', 'date', 'en', 'Mar 4, 2025'],
  ['2025-03-04', 'fullDate', 'ja', '2025年3月4日(火)'],
  ['2025-03-04', 'fullDate', 'zh-Hans', '2025年3月4日 星期二'],
  ['2025-03', 'yearMonth', 'en', 'March 2025'],
  ['2025', 'year', 'ja', '2025年'],
] as const)('formats %s as a %s in %s', (isoText, style, language, expectedText) => {
  expect(formatDate(isoText, style, language)).toBe(expectedText);
});

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('a calendar date does not shift in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(formatDate('2025-03-01', 'date', 'en')).toBe('Mar 1, 2025');
});

test('formats a timestamp in local time', () => {
  setTimeZone('Asia/Tokyo');

  expect(formatDate('2025-03-31T16:30:00.000Z', 'dateTime', 'en')).toBe('Apr 1, 2025, 01:30');
});

test.each([
  ['2025-01-15', 'Asia/Tokyo', '2025-01-15'],
  [null, 'Asia/Tokyo', '2025-04-01'],
  [null, 'America/New_York', '2025-03-31'],
])('the list date for transactionDate=%s in %s is %s', (transactionDate, timeZone, expectedDate) => {
  setTimeZone(timeZone);

  expect(getListDate(buildReceipt({ transactionDate, createdAt: '2025-03-31T16:30:00.000Z' }))).toBe(expectedDate);
});

test.each([
  ['all', null, null],
  ['thisMonth', '2024-02-01', '2024-02-29'],
  ['thisYear', '2024-01-01', '2024-12-31'],
  ['lastYear', '2023-01-01', '2023-12-31'],
] as const)('the preset %s runs from %s to %s', (preset, from, to) => {
  expect(getPresetRange(preset, '2024-02-10')).toEqual({ from, to });
});
