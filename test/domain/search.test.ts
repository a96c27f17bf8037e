import { findMatchedLine, searchSections } from '@/domain/search';
import { groupReceiptsByMonth } from '@/domain/sections';
import { buildReceipt } from '@/test/fakes/builders';

const TAGS = [{ id: 'expense', name: '経費' }];
const SECTIONS = groupReceiptsByMonth(
  [
    buildReceipt({ id: 'cafe', storeName: "Joe's Cafe", memo: 'Client lunch', totalMinor: 500, tagIds: ['expense'] }),
    buildReceipt({
      id: 'hardware',
      storeName: 'ＡＢＣ Hardware',
      currency: 'USD',
      totalMinor: 1250,
      memo: 'C++ (2nd)',
    }),
    buildReceipt({ id: 'electronics', storeName: 'ヒカリ電機', totalMinor: 15_000, ocrRaw: 'ﾄﾞﾗｲﾔｰ ¥4,500\nHardware' }),
    buildReceipt({ id: 'hotel', storeName: 'さくら Hotel', memo: 'Room 702', totalMinor: null }),
  ],
  'transactionDate',
);

function searchIds(query: string): { fieldIds: string[]; printedIds: string[] } {
  const { sections, printedMatches } = searchSections(SECTIONS, TAGS, query);
  return {
    fieldIds: sections.flatMap(({ receipts }) => receipts.map(({ id }) => id)),
    printedIds: printedMatches.map(({ id }) => id),
  };
}

test.each([
  ['CAFE', 'cafe'],
  ['ｃａｆｅ', 'cafe'],
  ['joe’s', 'cafe'],
  ['unch', 'cafe'],
  ['経費', 'cafe'],
  ['lunch\u3000経費  500', 'cafe'],
  ['500', 'cafe'],
  ['¥500', 'cafe'],
  ['５００', 'cafe'],
  ['500円', 'cafe'],
  ['abc', 'hardware'],
  ['12.5', 'hardware'],
  ['$12.50', 'hardware'],
  ['c++ (', 'hardware'],
  ['ひかり', 'electronics'],
  ['¥ 15 000', 'electronics'],
  ['ｻｸﾗ', 'hotel'],
  ['702', 'hotel'],
])('%j matches the fields of %s', (query, expectedId) => {
  expect(searchIds(query)).toEqual({ fieldIds: [expectedId], printedIds: [] });
});

test.each([
  ['a word that matches another receipt', 'cafe hotel'],
  ['minor units', '1250'],
  ['a part of a total', '150'],
  ['a printed number', '4,500'],
  ['text that spans the store name and the memo', 'cafeclient'],
])('%s matches nothing', (_description, query) => {
  expect(searchIds(query)).toEqual({ fieldIds: [], printedIds: [] });
});

test.each(['どらいやー', 'ドライヤー', 'ひかり どらいやー'])('%j matches through the printed text', (query) => {
  expect(searchIds(query)).toEqual({ fieldIds: [], printedIds: ['electronics'] });
});

test('keeps a printed match out of the month total', () => {
  const { sections, printedMatches } = searchSections(SECTIONS, TAGS, 'hardware');

  expect(sections[0]?.summary.totals).toEqual([{ currency: 'USD', totalMinor: 1250, receiptCount: 1 }]);
  expect(printedMatches).toMatchObject([{ id: 'electronics' }]);
});

test('a blank query keeps every section', () => {
  expect(searchSections(SECTIONS, TAGS, ' \u3000').sections).toBe(SECTIONS);
});

test.each([
  ['ﾍｱﾄﾞﾗｲﾔｰ ¥4,500', 'どらいやー', { prefix: 'ヘア', match: 'ドライヤー', suffix: ' ¥4,500' }],
  ['HAIR GEL\n1 HAIR DRYER 29.99', 'dryer hair', { prefix: '1 ', match: 'HAIR DRYER', suffix: ' 29.99' }],
  ['İZMİR KEBAB 9.00', 'kebab', { prefix: 'İZMİR ', match: 'KEBAB', suffix: ' 9.00' }],
  ['İZMİR KEBAB 9.00', 'izmir', { prefix: '', match: 'İZMİR', suffix: ' KEBAB 9.00' }],
  ['HAIR GEL', 'dryer', null],
])('findMatchedLine splits %j around %j', (ocrRaw, query, expectedLine) => {
  expect(findMatchedLine(ocrRaw, query)).toEqual(expectedLine);
});
