import { parseRows } from './receiptFixtures';

test.each([
  ['a tax that is added', ['SUBTOTAL|20.00', 'TAX|1.60', 'TOTAL|21.60'], 160],
  ['the only tax', ['TOTAL|£12.00', 'Includes VAT|£2.00'], 200],
  ['an included tax with a total label', ['TOTAL|$22.00', 'Total includes GST|$2.00'], 200],
  ['two taxes', ['SUBTOTAL|20.00', 'GST|1.00', 'PST|1.40', 'TOTAL|22.40'], 240],
  ['two equal taxes', ['SUBTOTAL|20.00', 'STATE TAX|1.00', 'CITY TAX|1.00', 'TOTAL|22.00'], 200],
  ['two taxes and a tip', ['SUBTOTAL|20.00', 'GST|1.00', 'PST|1.40', 'TIP|3.00', 'TOTAL|25.40'], 240],
  ['a tax beside its base', ['Sales tax (8% on $20.00)|$1.60', 'Total|$21.60'], 160],
  ['a tax of zero', ['SUBTOTAL|20.00', 'TAX|0.00', 'TOTAL|20.00'], 0],
  ['two Japanese rates', ['合計|¥1,640', '(8%対象 ¥540 内消費税 ¥40)', '(10%対象 ¥1,100 内消費税 ¥100)'], 140],
  ['two rates and their sum', ['8%税|¥40', '10%税|¥100', '合計|¥1,640', '(内消費税等|¥140)'], 140],
  ['a tax that is printed twice', ['合計|¥1,100', '(内消費税|¥100)', 'クレジット|¥1,100', '(消費税|¥100)'], 100],
])('reads %s', (_, rows, expected) => {
  expect(parseRows(rows).taxMinor).toMatchObject({ value: expected, isConfident: true });
});

test.each([
  ['a tax id', ['TOTAL|$21.60', 'Tax ID 00-1112223']],
  ['a rate alone', ['合計|¥1,100', '消費税率 10%']],
  ['taxes that do not add up', ['SUBTOTAL|20.00', 'GST|1.00', 'PST|1.90', 'TOTAL|22.40']],
  ['one of two Japanese rates', ['合計|¥1,640', '(内消費税|¥40)']],
  ['an amount too large for a tax', ['TAX|20.00', 'TOTAL|21.60']],
])('reads no tax from %s', (_, rows) => {
  expect(parseRows(rows).taxMinor).toBeNull();
});
