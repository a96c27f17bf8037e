import { parseRows } from './receiptFixtures';

describe('unreadable labels', () => {
  test.each([
    ['cash and change', ['■■|¥1,460', '■■|¥5,000', '■■|¥3,540']],
    ['cash and change below a tax', ['■■|¥1,460', '■■|¥132', '■■|¥5,000', '■■|¥3,540']],
    ['the sum of the items', ['もも|¥1,000', 'なし|¥460', '■■|¥1,460', '■■|¥2,000']],
    ['the sum of the items and the tax', ['SOUP|13.50', 'TAX|1.10', 'TO GO|14.60', 'CASH|20.00']],
  ])('infers the total from %s, without confidence', (_, rows) => {
    expect(parseRows(rows).totalMinor).toMatchObject({ value: 1460, isConfident: false });
  });

  test('does not take item prices for cash and change', () => {
    expect(parseRows(['もも|¥300', 'なし|¥500', 'かき|¥200', '■■|¥1,000']).totalMinor?.value).toBe(1000);
  });
});

test.each([
  ['the total of one tax rate', ['合計|¥1,460', '8%合計|¥800', '10%合計|¥660']],
  ['the threshold of an offer', ['合計|¥1,460', 'お買上3,000円以上で駐車無料']],
  ['a yearly sum', ['合計|¥1,460', '年間お買上金額|¥45,000']],
  ['a misread お預り合計', ['合計|¥1,460', 'お頂り合計|¥2,000']],
  ['the cash put in a machine', ['駐車料金|1,460円', '投入金額|2,000円']],
  ['the cost before insurance', ['医療費総額|4,870円', '患者負担額|1,460円']],
  ['the zero balance of a hotel bill', ['ご利用金額|1,460', 'ご入金|1,460', 'ご請求額|0']],
  ['a net total below the tax', ['TOTAL|14.60', 'VAT|2.43', 'NET TOTAL|12.17']],
])('does not take %s for the total', (_, rows) => {
  expect(parseRows(rows).totalMinor?.value).toBe(1460);
});
