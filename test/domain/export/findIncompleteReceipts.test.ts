import { findIncompleteReceipts } from '@/domain/export/findIncompleteReceipts';
import { EMPTY_FILTER } from '@/domain/filter';
import { buildReceipt } from '@/test/fakes/builders';

const FILTER = { ...EMPTY_FILTER, dateRange: { from: '2024-01-01', to: '2024-12-31' } };

test('finds the receipts of the period that lack a date or an amount', () => {
  const receipts = [
    buildReceipt({ id: 'complete', transactionDate: '2024-05-01' }),
    buildReceipt({ id: 'noAmount', transactionDate: '2024-05-01', totalMinor: null }),
    buildReceipt({ id: 'noDate', transactionDate: null, createdAt: '2024-06-15T12:00:00.000Z' }),
    buildReceipt({ id: 'otherYear', transactionDate: '2025-05-01', totalMinor: null }),
  ];

  expect(findIncompleteReceipts(receipts, FILTER, [])).toMatchObject({
    includedReceipts: [{ id: 'noAmount' }, { id: 'noDate' }],
    laterCount: 0,
  });
});

test('counts the receipts without a date that were added after the period', () => {
  const receipts = [new Date(2023, 5, 1), new Date(2025, 1, 3), new Date(2025, 0, 15)].map((date) =>
    buildReceipt({ transactionDate: null, createdAt: date.toISOString() }),
  );

  expect(findIncompleteReceipts(receipts, FILTER, [])).toEqual({
    includedReceipts: [],
    laterCount: 2,
    laterRange: { from: '2025-01-15', to: '2025-02-03' },
  });
});

test('ignores a receipt that the tags exclude', () => {
  const receipts = [buildReceipt({ transactionDate: null })];

  expect(findIncompleteReceipts(receipts, { ...FILTER, tagIds: ['work'] }, []).laterCount).toBe(0);
});
