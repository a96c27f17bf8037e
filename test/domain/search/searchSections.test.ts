import * as fc from 'fast-check';

import type { Receipt } from '@/domain/records';
import { searchSections } from '@/domain/search/searchSections';
import { groupReceiptsByMonth } from '@/domain/sections';
import { buildReceipt, buildTag } from '@/test/fakes/builders';

type SearchCase = [query: string, fields: Partial<Receipt>];

const TAGS = [buildTag({ id: 'expense', name: '経費' })];

function findMatchLocation(query: string, fields: Partial<Receipt>): 'fields' | 'printedText' | 'none' {
  const allSections = groupReceiptsByMonth([buildReceipt(fields)], 'transactionDate');
  const { sections, printedMatches } = searchSections(allSections, TAGS, query);
  if (sections.length > 0) return 'fields';
  return printedMatches.length > 0 ? 'printedText' : 'none';
}

test.each<SearchCase>([
  ['cafe', { storeName: 'Café Rouge' }],
  ['CAFÉ', { storeName: 'Cafe Rouge' }],
  ['ｃａｆｅ', { storeName: 'Cafe' }],
  ['abc', { storeName: 'ＡＢＣ Hardware' }],
  ['joes', { storeName: 'Trader Joe’s' }],
  ['joe’s', { storeName: "Trader Joe's" }],
  ['traderjoes', { storeName: 'Trader Joe’s' }],
  ['\u202Acafe\u202C', { storeName: 'Cafe' }],
  ['llbean', { storeName: 'L.L.Bean' }],
  ['セブンイレブン', { storeName: 'セブン-イレブン' }],
  ['セブンーイレブン', { storeName: 'セブン-イレブン' }],
  ['セブン-イレブン', { storeName: 'セブンーイレブン' }],
  ['どんきほーて', { storeName: 'ドン・キホーテ' }],
  ['ｻｸﾗ', { storeName: 'さくら Hotel' }],
  ['𠮷野家', { storeName: '𠮷野家 新宿店' }],
  ['unch', { memo: 'Client lunch' }],
  ['c++ (', { memo: 'C++ (2nd)' }],
  ['a - b', { memo: 'A - B' }],
  ['702', { memo: 'Room 702' }],
  ['経費', { tagIds: ['expense'] }],
  ['lunch\u3000経費  500', { memo: 'Client lunch', tagIds: ['expense'], totalMinor: 500 }],
  ['500', { totalMinor: 500 }],
  ['¥500', { totalMinor: 500 }],
  ['５００円', { totalMinor: 500 }],
  ['¥ 15 000', { totalMinor: 15_000 }],
  ['12.5', { totalMinor: 1250, currency: 'USD' }],
  ['$12.50', { totalMinor: 1250, currency: 'USD' }],
  ['usd 12.50', { totalMinor: 1250, currency: 'USD' }],
  ['2980', { totalMinor: 2980, isRefund: true }],
  ['−¥2,980', { totalMinor: 2980, isRefund: true }],
  ['T1234567890123', { registrationNumber: 'T1234567890123' }],
  ['t 1-2345-6789-0123', { registrationNumber: 'T1234567890123' }],
  ['7890123', { registrationNumber: 'T1234567890123' }],
  ['cafe 2026/3/12', { storeName: 'Cafe', transactionDate: '2026-03-12' }],
])('%j matches the fields %j', (query, fields) => {
  expect(findMatchLocation(query, fields)).toBe('fields');
});

test.each([
  '2026/3/12',
  '2026-03-12',
  '2026.3.12',
  '２０２６年３月１２日',
  '20260312',
  '2026/3',
  '2026年',
  '3/12',
  '3月',
])('%j matches the date 2026-03-12', (query) => {
  expect(findMatchLocation(query, { transactionDate: '2026-03-12' })).toBe('fields');
});

test.each<SearchCase>([
  ['どらいやー', { ocrRaw: 'ﾄﾞﾗｲﾔｰ ¥4,500' }],
  ['コーヒー', { ocrRaw: 'ｱｲｽｺ-ﾋ-' }],
  ['スーパー', { ocrRaw: 'ス ー パ ー' }],
  ['パン', { ocrRaw: '食ハ゜ン' }],
  ['hairdryer', { ocrRaw: '1 HAIR DRYER 29.99' }],
  ['pipe 1/2', { ocrRaw: 'PVC PIPE 1/2IN' }],
  ['2026/3/12', { ocrRaw: '保証期限 2026/3/12' }],
  ['HD90', { ocrRaw: 'ヘアドライヤー HD-90' }],
  ['HD-90', { ocrRaw: 'DRYER HD90' }],
  ['領収書', { ocrRaw: '領 収\u3000書' }],
  ['ヒカリ 16800', { storeName: 'ヒカリ電器', ocrRaw: 'HD-90 ¥16,800' }],
  ['pen 3', { ocrRaw: 'PEN 3 PK' }],
  ['4901234567894', { ocrRaw: '4 901234 567894' }],
  ['503-0000142-0000001', { ocrRaw: '注文番号 503-0000142-0000001' }],
  ['50300001420000001', { ocrRaw: '注文番号 503-0000142-0000001' }],
  ['20260312', { ocrRaw: '订单号 2026031222001' }],
  ['4829-13', { ocrRaw: 'ORDER 4829-1377' }],
  ['482913', { ocrRaw: '取引No.482913' }],
])('%j matches only with the printed text of %j', (query, fields) => {
  expect(findMatchLocation(query, fields)).toBe('printedText');
});

test.each<SearchCase>([
  ['cafe hotel', { storeName: 'Cafe' }],
  ['cafeclient', { storeName: 'Cafe', memo: 'Client lunch' }],
  ['はん', { memo: 'パン' }],
  ['かは', { memo: 'カバン' }],
  ['パン', { memo: 'ごはん' }],
  ['ビル', { memo: 'ビール' }],
  ['ビール', { memo: 'ビル' }],
  ['toy', { memo: 'Trip to Yokohama' }],
  ['ink', { ocrRaw: 'MADE IN KOREA' }],
  ['3/12', { transactionDate: '2023-12-05', ocrRaw: '2023/12/05' }],
  ['1月', { transactionDate: '2025-11-05', ocrRaw: '2025年11月5日' }],
  ['2026-3-1', { transactionDate: '2026-03-12', ocrRaw: '2026-3-12' }],
  ['pen', { ocrRaw: 'TYPE NO 5' }],
  ['-', { storeName: 'Cafe' }],
  ['.*', { storeName: 'Cafe' }],
  ['$500', { totalMinor: 500, currency: 'JPY' }],
  ['-500', { totalMinor: 500 }],
  ['1250', { totalMinor: 1250, currency: 'USD', memo: 'Tip 12.50' }],
  ['150', { totalMinor: 15_000 }],
  ['4,500', { ocrRaw: 'ﾄﾞﾗｲﾔｰ ¥4,500' }],
  ['16800', { ocrRaw: 'HD-90 ¥16,800' }],
  ['500', { registrationNumber: 'T1234567890500' }],
  ['2026/3/1', { transactionDate: '2026-03-12', ocrRaw: '2026/3/12' }],
])('%j does not match %j', (query, fields) => {
  expect(findMatchLocation(query, fields)).toBe('none');
});

test('every substring of a memo matches it', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aZé19 .,-’・ーんパは$(\\𠮷'), maxLength: 6 });

  fc.assert(
    fc.property(text, text, text, (prefix, query, suffix) => {
      expect(findMatchLocation(query, { memo: prefix + query + suffix })).toBe('fields');
    }),
  );
});

test('a pasted memo of the maximum length matches its receipt', () => {
  const memo = 'あいう-え'.repeat(200);

  expect(findMatchLocation(memo, { memo })).toBe('fields');
});

describe('several receipts', () => {
  const sections = groupReceiptsByMonth(
    [
      buildReceipt({ id: 'hardware', storeName: 'Hardware', totalMinor: 1280 }),
      buildReceipt({ id: 'printed', totalMinor: 128, ocrRaw: 'HARD DISK' }),
    ],
    'transactionDate',
  );

  test('a printed match stays out of the month total', () => {
    expect(searchSections(sections, TAGS, 'hard')).toMatchObject({
      sections: [{ summary: { totals: [{ totalMinor: 1280 }] } }],
      printedMatches: [{ id: 'printed' }],
    });
  });

  test.each([
    ['128', '1280'],
    ['hardx', 'hard'],
    ['¥', '¥1280'],
  ])('the earlier query %j hides no match of %j', (earlierQuery, query) => {
    searchSections(sections, TAGS, earlierQuery);

    expect(searchSections(sections, TAGS, query).sections).toMatchObject([{ receipts: [{ id: 'hardware' }] }]);
  });

  test('a blank query keeps every section', () => {
    expect(searchSections(sections, TAGS, ' \u3000').sections).toEqual(sections);
  });
});
