import { filterSections, groupReceiptsByMonth, type MonthSection } from '@/domain/sections';
import { buildReceipt } from '@/test/fakes/builders';

const RECEIPTS = [
  buildReceipt({ id: 'march4', transactionDate: '2025-03-04', createdAt: '2025-04-12T12:00:00.000Z' }),
  buildReceipt({ id: 'december', transactionDate: '2024-12-31', createdAt: '2025-04-20T12:00:00.000Z' }),
  buildReceipt({ id: 'march20', transactionDate: '2025-03-20', createdAt: '2025-03-20T12:00:00.000Z' }),
  buildReceipt({ id: 'march20Later', transactionDate: '2025-03-20', createdAt: '2025-03-20T13:00:00.000Z' }),
  buildReceipt({ id: 'noDate', transactionDate: null, createdAt: '2025-04-10T12:00:00.000Z' }),
];

function listIdsByMonth(sections: MonthSection[]): string[][] {
  return sections.map(({ month, receipts }) => [month, ...receipts.map(({ id }) => id)]);
}

test('sorts by transaction date, and by added time within a day', () => {
  expect(listIdsByMonth(groupReceiptsByMonth(RECEIPTS, 'transactionDate'))).toEqual([
    ['2025-04', 'noDate'],
    ['2025-03', 'march20Later', 'march20', 'march4'],
    ['2024-12', 'december'],
  ]);
});

test('sorted by added time, a transaction month is placed by its most recently added receipt', () => {
  expect(listIdsByMonth(groupReceiptsByMonth(RECEIPTS, 'createdAt'))).toEqual([
    ['2024-12', 'december'],
    ['2025-03', 'march4', 'march20Later', 'march20'],
    ['2025-04', 'noDate'],
  ]);
});

test('filterSections recomputes the totals and drops empty sections', () => {
  const sections = filterSections(groupReceiptsByMonth(RECEIPTS, 'transactionDate'), ({ id }) =>
    id.startsWith('march20'),
  );

  expect(sections).toMatchObject([{ month: '2025-03', summary: { receiptCount: 2, totals: [{ totalMinor: 2000 }] } }]);
});
