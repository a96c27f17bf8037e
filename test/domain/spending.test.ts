import type { Receipt } from '@/domain/records';
import { groupReceiptsByMonth } from '@/domain/sections';
import { buildSpendingChart, type SpendingChart } from '@/domain/spending';
import { buildReceipt } from '@/test/fakes/builders';

import { setTimeZone } from './timeZone';

function buildChart(...receipts: Partial<Receipt>[]): SpendingChart | null {
  return buildSpendingChart(groupReceiptsByMonth(receipts.map(buildReceipt), 'createdAt'));
}

// Asunción had no midnight on 2023-10-01, when daylight saving time began.
test.each(['Asia/Tokyo', 'America/Asuncion'])('has 6 bars that end at the newest month in %s', (timeZone) => {
  setTimeZone(timeZone);

  const chart = buildChart(
    { transactionDate: '2024-03-04', totalMinor: 300 },
    { transactionDate: '2024-03-20', totalMinor: 400 },
    { transactionDate: '2023-10-01', totalMinor: 100 },
    { transactionDate: '2023-09-30', totalMinor: 9000, createdAt: '2025-06-01T12:00:00.000Z' },
  );

  expect(chart?.bars.map(({ totalMinor }) => totalMinor)).toEqual([100, 0, 0, 0, 0, 700]);
  expect(chart?.bars.at(-1)?.month).toBe('2024-03');
});

test("shows the first total of the newest month's header, and only that currency", () => {
  const december = { transactionDate: '2024-12-24', currency: 'JPY' };

  const chart = buildChart(december, december, { transactionDate: '2025-01-05', currency: 'USD', totalMinor: 50_000 });

  expect(chart).toMatchObject({ month: '2025-01', total: { currency: 'USD', totalMinor: 50_000 } });
  expect(chart?.bars.map(({ totalMinor }) => totalMinor)).toEqual([0, 0, 0, 0, 0, 50_000]);
});

test('skips a newer month that has no amount', () => {
  const chart = buildChart({ transactionDate: '2025-02-01' }, { transactionDate: '2025-03-01', totalMinor: null });

  expect(chart).toMatchObject({ month: '2025-02', total: { totalMinor: 1000 } });
});

test('is negative for a month whose refunds exceed its purchases', () => {
  expect(buildChart({ totalMinor: 1000 }, { totalMinor: 2980, isRefund: true })?.total.totalMinor).toBe(-1980);
});

test.each([
  ['receipts', []],
  ['amounts', [{ totalMinor: null }]],
])('is null without %s', (_description, receipts) => {
  expect(buildChart(...receipts)).toBeNull();
});
