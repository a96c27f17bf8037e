import type { Receipt } from '@/domain/records';
import { groupReceiptsByMonth } from '@/domain/sections';
import { buildSpendingChart, type SpendingChart } from '@/domain/spending';
import { buildReceipt } from '@/test/fakes/builders';

import { setTimeZone } from './timeZone';

function buildChart(...receipts: Partial<Receipt>[]): SpendingChart | null {
  return buildSpendingChart(groupReceiptsByMonth(receipts.map(buildReceipt), 'createdAt'));
}

// Asunción had no midnight on 2023-10-01, when daylight saving time began.
test.each(['Asia/Tokyo', 'America/Asuncion'])('has 12 bars that end at the newest month in %s', (timeZone) => {
  setTimeZone(timeZone);

  const chart = buildChart(
    { transactionDate: '2024-03-04', totalMinor: 300 },
    { transactionDate: '2024-03-20', totalMinor: 400 },
    { transactionDate: '2023-04-01', totalMinor: 100 },
    { transactionDate: '2023-03-31', totalMinor: 9000, createdAt: '2025-06-01T12:00:00.000Z' },
  );

  expect(chart?.bars.map(({ totalMinor }) => totalMinor)).toEqual([100, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 700]);
  expect(chart?.bars.at(-1)?.month).toBe('2024-03');
});

test('shows only the currency that is used most within those months', () => {
  const oldReceipt = { transactionDate: '2020-01-01', currency: 'JPY' };

  const chart = buildChart({ currency: 'USD' }, { currency: 'USD' }, { currency: 'JPY' }, oldReceipt, oldReceipt);

  expect(chart?.currency).toBe('USD');
  expect(chart?.bars.at(-1)).toEqual({ month: '2025-03', totalMinor: 2000 });
});

test.each([
  ['receipts', []],
  ['amounts', [{ totalMinor: null }]],
])('is null without %s', (_description, receipts) => {
  expect(buildChart(...receipts)).toBeNull();
});
