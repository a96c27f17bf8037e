import { buildLogo, parseRows, type RowFixture } from './receiptFixtures';

const BODY_ROWS = ['9, JALAN KENARI 2', 'TOTAL|RM 4.30'];

test.each<[string, RowFixture[], string]>([
  ['a company below its brand', ['Larkspur', 'KENARI MAJU SDN BHD (000111-X)'], 'KENARI MAJU SDN BHD'],
  ['a sole trader below a large note', [buildLogo('MERBAH'), 'KENARI TRADING'], 'KENARI TRADING'],
  ['a name above its company number', ['Northgate', 'KENARI', '(000111-X)'], 'KENARI'],
  ['a company that wraps', ['KENARI MAJU ELECTRICAL', 'SUPPLY SDN BHD'], 'KENARI MAJU ELECTRICAL SUPPLY SDN BHD'],
  ['a legal form on the next row', ['KENARI MAJU', 'CO. (M) SDN BHD'], 'KENARI MAJU CO. (M) SDN BHD'],
])('reads %s', (_, rows, expected) => {
  expect(parseRows([...rows, ...BODY_ROWS]).storeName?.value).toBe(expected);
});

test('prefers the header to a company below the address', () => {
  const rows = ['KEDAI KENARI', '9, JALAN KENARI 2', 'MERBAH BINA SDN BHD', 'TOTAL|RM 4.30'];

  expect(parseRows(rows).storeName?.value).toBe('KEDAI KENARI');
});

test('keeps the brand on a receipt from another country', () => {
  const rows = ['Larkspur', 'Northgate Enterprise', '9 Mill Road', 'TOTAL|$4.30'];

  expect(parseRows(rows).storeName?.value).toBe('Larkspur');
});
