import { EMPTY_FILTER, isFilterActive, matchesFilter, type ReceiptFilter } from '@/domain/filter';
import { buildReceipt, buildTag } from '@/test/fakes/builders';

const TAGS = [buildTag({ id: 'food' }), buildTag({ id: 'travel' })];
const RECEIPTS = [
  buildReceipt({ id: 'first', transactionDate: '2025-03-01', totalMinor: 500, tagIds: ['food'], storeName: 'Café' }),
  buildReceipt({ id: 'last', transactionDate: '2025-03-31', totalMinor: 2000, tagIds: ['travel'], storeName: 'CAFE' }),
  buildReceipt({ id: 'dollars', transactionDate: '2025-04-01', totalMinor: 500, currency: 'USD', tagIds: ['food'] }),
  buildReceipt({ id: 'noAmount', transactionDate: '2025-02-28', totalMinor: null, storeName: 'Cafe Rouge' }),
  buildReceipt({ id: 'noDate', transactionDate: null, totalMinor: 0, createdAt: '2025-03-15T12:00:00.000Z' }),
  buildReceipt({ id: 'refund', transactionDate: '2025-01-01', isRefund: true, tagIds: ['unknown'], storeName: '' }),
];
const MARCH = { from: '2025-03-01', to: '2025-03-31' };

describe.each<[Partial<ReceiptFilter>, string[]]>([
  [{ dateRange: MARCH }, ['first', 'last', 'noDate']],
  [{ dateRange: { from: '2025-03-31', to: null } }, ['last', 'dollars']],
  [{ dateRange: { from: null, to: '2025-02-28' } }, ['noAmount', 'refund']],
  [{ amountRange: { currency: 'JPY', minMinor: 500, maxMinor: 2000 } }, ['first', 'last']],
  [{ amountRange: { currency: 'JPY', minMinor: null, maxMinor: 500 } }, ['first', 'noDate', 'refund']],
  [{ tagIds: ['food', 'travel'] }, ['first', 'last', 'dollars']],
  [{ includesUntagged: true }, ['noAmount', 'noDate', 'refund']],
  [{ tagIds: ['travel'], includesUntagged: true }, ['last', 'noAmount', 'noDate', 'refund']],
  [{ storeName: 'cafe' }, ['first', 'last']],
  [{ storeName: '' }, ['refund']],
  [{ currency: 'USD' }, ['dollars']],
  [{ missingField: 'dateOrAmount' }, ['noAmount', 'noDate']],
  [{ missingField: 'date' }, ['noDate']],
  [{ dateRange: MARCH, tagIds: ['food'] }, ['first']],
])('%j', (conditions, expectedIds) => {
  const filter = { ...EMPTY_FILTER, ...conditions };

  test(`keeps ${expectedIds.join(', ')}`, () => {
    expect(RECEIPTS.filter((receipt) => matchesFilter(receipt, filter, TAGS)).map(({ id }) => id)).toEqual(expectedIds);
  });

  test('is active', () => {
    expect(isFilterActive(filter)).toBe(true);
  });
});

test('a filter without conditions is not active', () => {
  expect(isFilterActive({ ...EMPTY_FILTER, dateRange: { from: null, to: null } })).toBe(false);
});
