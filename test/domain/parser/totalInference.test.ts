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

describe('damaged labels', () => {
  test.each(['TOAL', 'BALANOE DUE', 'GRND TOTAL', '総含言十', '合計金顏', 'ご請水額'])(
    'reads %s as a total label',
    (label) => {
      expect(parseRows(['もも|¥2,000', `${label}|¥1,460`]).totalMinor).toMatchObject({
        value: 1460,
        isConfident: true,
      });
    },
  );

  test.each([
    ['half of 合計', ['もも|¥2,000', '金計|¥1,485']],
    ['net plus tax', ['本体合計|1,350', '(10%対象 1,350 消費税 135)', '■■|1,485', '■■|2,000']],
    ['the share of the included tax', ['もも|¥2,000', '■■|¥1,485', '(内消費税|¥135)']],
    ['the amounts at each tax rate', ['もも|¥2,000', '■■|¥1,485', '(8%対象|¥1,000)', '(10%対象|¥485)']],
    ['the amount on the payment row', ['もも|¥2,000', '■■|¥1,485', 'クレジット|¥1,485']],
    ['cash without change', ['もも|¥2,000', '現金|¥1,485']],
    ['a second printing', ['もも|¥2,000', '■■|¥1,485', '■■|¥1,485']],
    ['a subtotal alone', ['もも|¥2,000', '小計|¥1,485']],
    ['a net amount that is smaller', ['■■|¥1,485', '税抜金額|¥1,350']],
  ])('finds the total from %s', (_, rows) => {
    expect(parseRows(rows).totalMinor?.value).toBe(1485);
  });

  test('prefers a printed amount to an equally supported one that is only computed', () => {
    const rows = ['SUBTOTAL|10.00', 'TAX|1.00', 'COUPON|-2.00', '###|9.00'];

    expect(parseRows(rows).totalMinor?.value).toBe(900);
  });
});
