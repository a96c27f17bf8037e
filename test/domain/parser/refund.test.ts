import { parseRows } from './receiptFixtures';

test.each([
  ['a refund title', ['*** REFUND ***', 'TOTAL|$14.60']],
  ['a Japanese title', ['【返 品】', '合計|¥1,460']],
  ['a credit note', ['Credit Note #42', 'Total|$14.60']],
  ['a leading minus sign', ['TOTAL|-$14.60']],
  ['a minus sign after the symbol', ['价税合计|¥-14.60']],
  ['a trailing minus sign', ['TOTAL|14.60-']],
  ['brackets', ['Total|($14.60)']],
  ['a triangle', ['合計|▲1,460']],
  ['a refund label', ['TOTAL REFUND|$14.60']],
  ["a payment screen's status", ['账单详情', '+14.60', '退款成功']],
])('reads a refund with a positive total from %s', (_, rows) => {
  expect(parseRows(rows)).toMatchObject({ isRefund: true, totalMinor: { value: 1460 } });
});

test.each([
  ['a returns policy', ['TOTAL|$14.60', 'REFUND', 'Within 30 days']],
  ['a notice in the header', ['返品はお受けできません', '合計|¥1,460']],
  ['one returned item', ['TAPE|20.00', 'RETURN', 'GLUE|-5.40', 'TOTAL|14.60']],
  ['the minus sign of a payment screen', ['账单详情', '-14.60', '支付成功']],
  ['a negative payment', ['Total|$14.60', 'Amount paid|-$14.60']],
  ['the dash that closes a yen amount', ['合計|¥1,460-']],
  ['a dash after the label', ['Total - $14.60']],
  ['a leader of dashes', ['TOTAL-----14.60']],
])('reads no refund from %s', (_, rows) => {
  expect(parseRows(rows)).toMatchObject({ isRefund: false, totalMinor: { value: 1460 } });
});

test('is confident of a refund whose negative amounts add up', () => {
  expect(parseRows(['SUBTOTAL|-13.50', 'TAX|-1.10', 'TOTAL|-14.60']).totalMinor?.isConfident).toBe(true);
});
