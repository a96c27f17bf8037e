import { getSignedTotalMinor, summarizeReceipts } from '@/domain/totals';
import { buildReceipt } from '@/test/fakes/builders';

test('sums each currency separately, the most used first', () => {
  const { totals } = summarizeReceipts([
    buildReceipt({ totalMinor: 90_000, currency: 'JPY' }),
    buildReceipt({ totalMinor: 10, currency: 'USD' }),
    buildReceipt({ totalMinor: 20, currency: 'USD' }),
    buildReceipt({ totalMinor: 5, currency: 'EUR' }),
  ]);

  expect(totals).toEqual([
    { currency: 'USD', totalMinor: 30, receiptCount: 2 },
    { currency: 'EUR', totalMinor: 5, receiptCount: 1 },
    { currency: 'JPY', totalMinor: 90_000, receiptCount: 1 },
  ]);
});

test('counts a null amount as missing, and zero as an amount', () => {
  expect(summarizeReceipts([buildReceipt({ totalMinor: null }), buildReceipt({ totalMinor: 0 })])).toEqual({
    receiptCount: 2,
    missingAmountCount: 1,
    totals: [{ currency: 'JPY', totalMinor: 0, receiptCount: 1 }],
  });
});

test.each([
  [{ totalMinor: 4212, isRefund: false }, 4212],
  [{ totalMinor: 4212, isRefund: true }, -4212],
  [{ totalMinor: 0, isRefund: true }, 0],
  [{ totalMinor: null, isRefund: true }, null],
])('gives %j the signed total %p', (receipt, expectedTotalMinor) => {
  expect(getSignedTotalMinor(receipt)).toBe(expectedTotalMinor);
});

test('subtracts a refund, also below zero', () => {
  const receipts = [buildReceipt({ totalMinor: 1000 }), buildReceipt({ totalMinor: 2980, isRefund: true })];

  expect(summarizeReceipts(receipts).totals).toEqual([{ currency: 'JPY', totalMinor: -1980, receiptCount: 2 }]);
});
