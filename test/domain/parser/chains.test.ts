import { buildLogo, parseRows, type RowFixture } from './receiptFixtures';

const ENGLISH_ROWS = ['9 Mill Road', 'TEA|$3.20', 'BUN|$1.10', 'TOTAL|$4.30'];
const JAPANESE_ROWS = ['TEL 03-0000-0150', 'もも|¥800', '合計|¥800'];
const CHINESE_ROWS = ['单号 0042', '应付|12.50'];

test.each<[string, RowFixture[], string]>([
  ['below an advertisement', ['Big Autumn Event', 'WALGREENS', ...ENGLISH_ROWS], 'WALGREENS'],
  ['that OCR has little confidence in', [buildLogo('WALGREENS', 0.6), 'Northgate', ...ENGLISH_ROWS], 'WALGREENS'],
  ['over two rows', ['RITE', 'AID', ...ENGLISH_ROWS], 'RITE AID'],
  ['above its location in the same type', [buildLogo('TESCO'), buildLogo('YORK'), ...ENGLISH_ROWS], 'TESCO'],
  ['in a domain', [...ENGLISH_ROWS, 'www.homedepot.com'], 'Home Depot'],
  ['of two kanji', [buildLogo('松屋'), ...JAPANESE_ROWS], '松屋'],
  ['before its branch', ['ダイソー芝浦駅前店', ...JAPANESE_ROWS], 'ダイソー'],
  ['before its Chinese branch', ['优衣库东湖广场店', ...CHINESE_ROWS], '优衣库'],
  ['before its store number', ['优衣库903412店', ...CHINESE_ROWS], '优衣库'],
  ['with a misread voicing mark', [buildLogo('ピックカメラ'), ...JAPANESE_ROWS], 'ビックカメラ'],
])('is confident of a chain %s', (_, rows, expected) => {
  expect(parseRows(rows).storeName).toMatchObject({ value: expected, isConfident: true });
});

test.each<[string, RowFixture[], string]>([
  ['whose logo has a misread letter', [buildLogo('Walgreeus'), 'Northgate', ...ENGLISH_ROWS], 'Walgreens'],
  ['with a digit for a letter', ['WAFFLE H0USE', ...ENGLISH_ROWS], 'Waffle House'],
  ['that only a notice names', ['芝浦店', ...JAPANESE_ROWS, '全国のローソンで使えます'], 'ローソン'],
])('highlights a chain %s', (_, rows, expected) => {
  expect(parseRows(rows).storeName).toMatchObject({ value: expected, isConfident: false });
});

test('prefers a name that contains a chain to the first name', () => {
  expect(parseRows(['Northgate', 'Safeway Fuel Market', ...ENGLISH_ROWS]).storeName?.value).toBe('Safeway Fuel Market');
});

test.each<[string, RowFixture[], string]>([
  ['a similar name in plain type', ['Walgreen', ...ENGLISH_ROWS], 'Walgreen'],
  ['a similar logo that is printed twice', [buildLogo('Walgrens'), ...ENGLISH_ROWS, 'Walgrens Club'], 'Walgrens'],
  ['a short similar logo', [buildLogo('Tesko'), ...ENGLISH_ROWS], 'Tesko'],
  ['a name above a notice about a chain', ['Larkspur', ...ENGLISH_ROWS, 'Park behind Walgreens'], 'Larkspur'],
  ['a name above an ordinary word that is also a chain', ['Larkspur', 'Central', ...ENGLISH_ROWS], 'Larkspur'],
])('keeps %s', (_, rows, expected) => {
  expect(parseRows(rows).storeName?.value).toBe(expected);
});

test('does not take an item for a chain', () => {
  expect(parseRows(['TEA|$3.20', 'STARBUCKS BEANS', '2 @ 0.55|$1.10', 'TOTAL|$4.30']).storeName).toBeNull();
});
