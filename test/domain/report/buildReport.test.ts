import type { Receipt } from '@/domain/records';
import { buildReport, type Report } from '@/domain/report/buildReport';
import { groupReceiptsByMonth } from '@/domain/sections';
import { buildReceipt, buildTag } from '@/test/fakes/builders';

const TAGS = [buildTag({ id: 'work', name: 'Work' }), buildTag({ id: 'trip', name: 'Trip' })];

/** A receipt is of 2025-03-04 and for ¥1,000 unless `receiptFields` differ. */
function getReport(
  receiptFields: Partial<Receipt>[],
  period = '2025-03',
  preferredCurrency: string | null = null,
): Report {
  const sections = groupReceiptsByMonth(
    receiptFields.map((fields) => buildReceipt(fields)),
    'transactionDate',
  );
  return buildReport(sections, TAGS, { period, preferredCurrency, preferredEndMonth: null, defaultCurrency: 'EUR' });
}

function listTagRows({ tagAmounts }: Report): unknown[] {
  return tagAmounts.map(({ tag, receiptCount, totalMinor }) => [tag?.name ?? null, receiptCount, totalMinor]);
}

describe('totals', () => {
  test.each([
    ['2025-03', 1000],
    ['2025', 2000],
    ['2025-02', null],
  ])('the total of %s is %p', (period, expectedTotalMinor) => {
    const report = getReport([{}, { transactionDate: '2025-01-01' }, { transactionDate: '2024-12-31' }], period);

    expect(report.totalMinor).toBe(expectedTotalMinor);
  });

  test('subtracts a refund and its tax', () => {
    const report = getReport([{ taxMinor: 90 }, { totalMinor: 3300, taxMinor: 300, isRefund: true }, {}]);

    expect(report).toMatchObject({
      receiptCount: 3,
      totalMinor: -1300,
      refundMinor: 3300,
      taxMinor: -210,
      taxReceiptCount: 2,
    });
  });

  test('counts a receipt without a date in the month in which it was added', () => {
    const report = getReport([{ transactionDate: null, createdAt: '2025-01-15T12:00:00.000Z' }], '2025-01');

    expect(report.totalMinor).toBe(1000);
  });

  test('counts the incomplete receipts of the period in every currency', () => {
    const report = getReport([
      {},
      { transactionDate: null },
      { totalMinor: null, currency: 'USD' },
      { totalMinor: null, transactionDate: '2025-02-01' },
    ]);

    expect(report.incompleteReceipts).toHaveLength(2);
  });

  test('gives each month of the chart a total in the currency of the report', () => {
    const report = getReport([
      {},
      { transactionDate: '2025-01-01', isRefund: true },
      { transactionDate: '2025-02-01', currency: 'USD' },
    ]);

    expect(report.monthTotals.map(({ totalMinor }) => totalMinor)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, -1000, 0, 1000]);
  });

  test.each([
    ['2025-03', { transactionDate: '2025-02-28', totalMinor: 300 }, 700],
    ['2025', { transactionDate: '2024-06-01', totalMinor: 1500 }, -500],
    ['2025-03', { transactionDate: '2025-01-31' }, null],
    ['2025-03', { transactionDate: '2025-02-28', currency: 'USD' }, null],
    ['2025-03', { transactionDate: '2025-02-28', totalMinor: null }, null],
  ])('the change of %s after the receipt %j is %p', (period, earlierFields, expectedChangeMinor) => {
    expect(getReport([{}, earlierFields], period).changeMinor).toBe(expectedChangeMinor);
  });
});

test.each([
  ['2025', null, '2025-01'],
  ['2025-01', null, '2024-04'],
  ['2024-10', null, '2024-01'],
  ['2024-10', '2025-03', '2024-04'],
  ['2024-02', '2025-03', '2024-01'],
])('the chart of %s with preferredEndMonth=%s starts at %s', (period, preferredEndMonth, expectedMonth) => {
  const sections = groupReceiptsByMonth([buildReceipt({ transactionDate: '2025-03-04' })], 'transactionDate');

  const report = buildReport(sections, [], {
    period,
    preferredEndMonth,
    preferredCurrency: null,
    defaultCurrency: 'JPY',
  });

  expect(report.monthTotals[0]?.month).toBe(expectedMonth);
});

describe('currencies', () => {
  const receiptFields = [{}, {}, { currency: 'USD', totalMinor: 50_000 }, { currency: 'CNY', totalMinor: null }];

  test('sums each currency separately', () => {
    expect(getReport(receiptFields).currencyTotals).toEqual([
      { currency: 'JPY', totalMinor: 2000 },
      { currency: 'USD', totalMinor: 50_000 },
      { currency: 'CNY', totalMinor: null },
    ]);
  });

  test.each([
    ['2025-03', null, 'JPY'],
    ['2025-03', 'USD', 'USD'],
    ['2025-03', 'GBP', 'JPY'],
    ['2025-04', null, 'JPY'],
    ['2024', null, 'EUR'],
  ])('%s with preferredCurrency=%s is in %s', (period, preferredCurrency, expectedCurrency) => {
    expect(getReport(receiptFields, period, preferredCurrency).currency).toBe(expectedCurrency);
  });
});

describe('breakdown', () => {
  test('orders the tags by total, before the receipts without a tag', () => {
    const report = getReport([{ totalMinor: 9000 }, { tagIds: ['work'] }, { tagIds: ['trip'], totalMinor: 2000 }]);

    expect(listTagRows(report)).toEqual([
      ['Trip', 1, 2000],
      ['Work', 1, 1000],
      [null, 1, 9000],
    ]);
  });

  test('counts a receipt under each of its tags', () => {
    expect(listTagRows(getReport([{ tagIds: ['work', 'trip'] }]))).toEqual([
      ['Work', 1, 1000],
      ['Trip', 1, 1000],
    ]);
  });

  test('treats an id without a tag as absent', () => {
    expect(listTagRows(getReport([{ tagIds: ['lost'] }]))).toEqual([[null, 1, 1000]]);
  });

  test.each([
    [['work', 'trip'], true],
    [['work', 'lost'], false],
  ])('tagIds=%j gives hasOverlappingTags=%s', (tagIds, expectedValue) => {
    expect(getReport([{ tagIds }]).hasOverlappingTags).toBe(expectedValue);
  });

  test('groups the spellings of a store under the newest one', () => {
    const report = getReport([
      { storeName: 'CAFE KOMOREBI' },
      { storeName: 'Café Komorebi', updatedAt: '2025-03-05T12:00:00.000Z' },
      { storeName: '', totalMinor: 5000 },
    ]);

    expect(report.storeAmounts).toMatchObject([
      { storeName: '', totalMinor: 5000 },
      { storeName: 'Café Komorebi', totalMinor: 2000 },
    ]);
  });
});
