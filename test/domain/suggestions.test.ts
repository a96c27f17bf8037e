import {
  createStoreNameSuggester,
  findDuplicateReceipt,
  findSameShopReceipt,
  listStoreNames,
} from '@/domain/suggestions';
import { buildReceipt } from '@/test/fakes/builders';

describe('findSameShopReceipt', () => {
  test.each(['TEL 03-1234-5678', '電話 (03)1234-5678', 'ＴＥＬ ０３－１２３４－５６７８', 'TEL:0312345678'])(
    'finds a receipt that printed the number as %j',
    (ocrRaw) => {
      const receipts = [buildReceipt({ ocrRaw: 'TEL 06-9999-5678' }), buildReceipt({ id: 'sameShop', ocrRaw })];

      expect(findSameShopReceipt(receipts, 'みどリ\nTEL 03-1234-5678')?.id).toBe('sameShop');
    },
  );

  test.each([
    ['has no store name', { storeName: '', ocrRaw: 'TEL 03-1234-5678' }],
    ['printed the number as a fax number', { ocrRaw: 'FAX 03-1234-5678' }],
  ])('skips a receipt that %s', (_description, fields) => {
    expect(findSameShopReceipt([buildReceipt(fields)], 'TEL 03-1234-5678')).toBeUndefined();
  });

  test('finds a number whose digits are printed in pairs', () => {
    const ocrRaw = 'TEL 01 23 45 67 89';

    expect(findSameShopReceipt([buildReceipt({ id: 'sameShop', ocrRaw })], ocrRaw)?.id).toBe('sameShop');
  });

  test('does not match two receipts without a phone number', () => {
    expect(findSameShopReceipt([buildReceipt({ ocrRaw: '合計 ¥500' })], '合計 ¥500')).toBeUndefined();
  });
});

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

  test.each([{ id: 'stored' }, { transactionDate: '2025-03-05' }, { totalMinor: 1001 }, { currency: 'USD' }])(
    'finds nothing for %j',
    (fields) => {
      expect(findDuplicateReceipt([buildReceipt({ id: 'stored' })], buildReceipt(fields))).toBeUndefined();
    },
  );

  test.each([{ transactionDate: null }, { totalMinor: null }])('does not match two receipts with %j', (fields) => {
    expect(findDuplicateReceipt([buildReceipt(fields)], buildReceipt(fields))).toBeUndefined();
  });
});
