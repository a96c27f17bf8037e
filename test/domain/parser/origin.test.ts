import { JP_CONTEXT, parseRows } from './receiptFixtures';

test.each([
  ['a yen sign with Japanese text', ['おにぎり|¥150', '合計|¥150'], 'CNY', 'JPY'],
  ['a yen sign with Chinese text', ['合计|¥15'], 'JPY', 'CNY'],
  ['a yen sign with decimals', ['TOTAL|¥15.50'], 'JPY', 'CNY'],
  ['a yen sign without decimals', ['TOTAL|¥1,500'], 'USD', 'JPY'],
  ['a Japanese receipt with litres in decimals', ['レギュラー|20.15L', '合計|¥3,466'], 'USD', 'JPY'],
  ['a dollar sign', ['TOTAL|$4.00'], 'EUR', 'USD'],
  ['a dollar sign and a dollar default', ['TOTAL|$4.00'], 'AUD', 'AUD'],
  ['dollar signs with Chinese labels', ['炒饭|$9.00', '合计|$9.00'], 'CNY', 'USD'],
  ['a US address', ['Salem, OR 97301', 'TOTAL|$4.00'], 'CAD', 'USD'],
  ['a Canadian tax', ['HST|$0.52', 'TOTAL|$4.52'], 'USD', 'CAD'],
  ['an Australian business number', ['ABN 00 111 222 333', 'TOTAL|$4.00'], 'USD', 'AUD'],
  ['a pound sign', ['TOTAL|£4.00'], 'USD', 'GBP'],
  ['a euro sign', ['TOTAL|4,00 €'], 'USD', 'EUR'],
  ['a VAT row', ['VAT|0.40', 'TOTAL|4.00'], 'USD', 'GBP'],
  ['a GST row', ['GST|0.40', 'TOTAL|4.00'], 'USD', 'AUD'],
  ['ringgit', ['TOTAL|RM 4.00'], 'USD', 'MYR'],
  ['decimals alone and a default without decimals', ['TOTAL|4.50'], 'JPY', 'USD'],
  ['no evidence', ['TOTAL|4.50'], 'SEK', 'SEK'],
])('reads the currency from %s', (_, rows, defaultCurrency, expected) => {
  expect(parseRows(rows, { ...JP_CONTEXT, defaultCurrency }).currency).toBe(expected);
});

test.each([
  ['(503) 555-0150', 'USD'],
  ['USD', 'USD'],
  ['Ottawa K1A 0B1', 'CAD'],
  ['York YO1 7HH', 'GBP'],
  ['larkspur.co.nz', 'NZD'],
  ['Larkspur Pte Ltd', 'SGD'],
  ['HK$40', 'HKD'],
  ['電子發票', 'TWD'],
  ['₩4,000', 'KRW'],
  ['฿40', 'THB'],
  ['₹40', 'INR'],
  ['CHF 40', 'CHF'],
  ['40円', 'JPY'],
  ['おにぎり', 'JPY'],
  ['領収', 'JPY'],
  ['40元', 'CNY'],
  ['找零', 'CNY'],
])('takes %s as a sign of %s', (text, expected) => {
  expect(parseRows([text], { ...JP_CONTEXT, defaultCurrency: 'SEK' }).currency).toBe(expected);
});

describe('a Japanese receipt that a Chinese recognizer read', () => {
  const CN_CONTEXT = { ...JP_CONTEXT, defaultCurrency: 'CNY', regionCode: 'CN' };

  test.each(['登绿番号 T8000000000001', '(内消黄税等|¥85)', '10%|¥85', '电话:03-0000-0150', '2025年3月4日(火)'])(
    'is in yen when %s remains',
    (text) => {
      expect(parseRows(['合计|¥935', text], CN_CONTEXT)).toMatchObject({ currency: 'JPY', totalMinor: { value: 935 } });
    },
  );

  test('has its total highlighted when yen and yuan are equally likely', () => {
    expect(parseRows(['合计|¥935'], CN_CONTEXT).totalMinor?.isConfident).toBe(false);
  });
});
