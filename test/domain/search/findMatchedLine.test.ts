import { findMatchedLine } from '@/domain/search/findMatchedLine';
import { buildReceipt } from '@/test/fakes/builders';

test.each([
  ['ﾍｱﾄﾞﾗｲﾔｰ ¥4,500', 'どらいやー', { prefix: 'ヘア', match: 'ドライヤー', suffix: ' ¥4,500' }],
  ['HAIR GEL\n1 HAIR DRYER 29.99', 'dryer hair', { prefix: '1 ', match: 'HAIR DRYER', suffix: ' 29.99' }],
  ['DRYER 29.99\nDRYER WARRANTY', 'dryer', { prefix: '', match: 'DRYER', suffix: ' 29.99' }],
  ['DRYER HD-90 ¥16,800', 'hd90', { prefix: 'DRYER ', match: 'HD-90', suffix: ' ¥16,800' }],
  ['CAFÉ AU LAIT', 'cafe', { prefix: '', match: 'CAFÉ', suffix: ' AU LAIT' }],
  ['İZMİR KEBAB 9.00', 'kebab', { prefix: 'İZMİR ', match: 'KEBAB', suffix: ' 9.00' }],
  ['İZMİR KEBAB 9.00', 'izmir', { prefix: '', match: 'İZMİR', suffix: ' KEBAB 9.00' }],
  ['HAIR GEL', 'dryer', null],
])('splits %j around %j', (ocrRaw, query, expectedLine) => {
  expect(findMatchedLine(buildReceipt({ ocrRaw }), [], query)).toEqual(expectedLine);
});

test.each([
  ['ヒカリ電器', 'ヒカリ 電器 ケーブル'],
  ['Hikari Denki', 'ヒカリ ケーブル'],
  ['Hikari Denki', 'ケーブル ヒカリ'],
])("shows the item's line of a receipt from %j for %j", (storeName, query) => {
  const receipt = buildReceipt({ storeName, ocrRaw: 'ヒカリ電器\nケーブル ¥1,280\nヒカリ電器ポイント 12P' });

  expect(findMatchedLine(receipt, [], query)).toEqual({ prefix: '', match: 'ケーブル', suffix: ' ¥1,280' });
});
