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
  ['ringgit', ['TOTAL|RM 4.00'], 'USD', 'MYR'],
  ['decimals alone and a default without decimals', ['TOTAL|4.50'], 'JPY', 'USD'],
  ['no evidence', ['TOTAL|4.50'], 'SEK', 'SEK'],
])('reads the currency from %s', (_, rows, defaultCurrency, expected) => {
  expect(parseRows(rows, { ...JP_CONTEXT, defaultCurrency }).currency).toBe(expected);
});
