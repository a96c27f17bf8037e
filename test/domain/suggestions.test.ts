import {
  createStoreNameSuggester,
  findDuplicateReceipt,
  findLastSavedDate,
  listStoreNames,
} from '@/domain/suggestions';
import { buildReceipt } from '@/test/fakes/builders';

test.each([
  ['みどり', ['ミドリ薬局']],
  ['CAFE', ['Cafe One', 'Cafe Two', 'Book Cafe']],
  ['cafe one', ['Cafe One']],
  ['Cafe One ', []],
  [' ', []],
])('typing %j suggests %j', (typedText, expectedNames) => {
  const suggestNames = createStoreNameSuggester(['', 'ミドリ薬局', 'Cafe One', 'Cafe Two', 'Book Cafe', 'Cafe Four']);

  expect(suggestNames(typedText)).toEqual(expectedNames);
});

test('listStoreNames orders the names by their latest edit', () => {
  const storeNames = listStoreNames([
    buildReceipt({ storeName: 'Books', updatedAt: '2025-03-06T00:00:00.000Z' }),
    buildReceipt({ storeName: 'Cafe', updatedAt: '2025-03-07T00:00:00.000Z' }),
    buildReceipt({ storeName: 'Cafe', updatedAt: '2025-03-05T00:00:00.000Z' }),
  ]);

  expect(storeNames).toEqual(['Cafe', 'Books']);
});

describe('findDuplicateReceipt', () => {
  test('finds another receipt with the same date, total and currency', () => {
    expect(findDuplicateReceipt([buildReceipt({ id: 'stored' })], buildReceipt())?.id).toBe('stored');
  });

  test.each([
    { id: 'stored' },
    { transactionDate: '2025-03-05' },
    { totalMinor: 1001 },
    { currency: 'USD' },
    { isRefund: true },
  ])('finds nothing for %j', (fields) => {
    expect(findDuplicateReceipt([buildReceipt({ id: 'stored' })], buildReceipt(fields))).toBeUndefined();
  });

  test.each([{ transactionDate: null }, { totalMinor: null }])('does not match two receipts with %j', (fields) => {
    expect(findDuplicateReceipt([buildReceipt(fields)], buildReceipt(fields))).toBeUndefined();
  });
});

test('findLastSavedDate returns the date of the last added receipt that has one', () => {
  const date = findLastSavedDate([
    buildReceipt({ transactionDate: '2025-02-01', createdAt: '2025-03-05T00:00:00.000Z' }),
    buildReceipt({ transactionDate: '2024-07-20', createdAt: '2025-03-06T00:00:00.000Z' }),
    buildReceipt({ transactionDate: null, createdAt: '2025-03-07T00:00:00.000Z' }),
  ]);

  expect(date).toBe('2024-07-20');
});
