import { parseRows } from './receiptFixtures';

function parseTotal(rows: string[]) {
  return parseRows(rows).totalMinor;
}

describe('specified rules', () => {
  test.each(['合計', '総計', 'TOTAL', 'お買上'])('reads the amount on the %s row', (label) => {
    expect(parseTotal(['りんご|¥2,000', `${label}|¥1,460`])?.value).toBe(1460);
  });

  test('prefers the total that is furthest down', () => {
    expect(parseTotal(['合計|¥1,460', '合計|¥1,260'])?.value).toBe(1260);
  });

  test('falls back on the largest amount, without confidence', () => {
    expect(parseTotal(['りんご|¥460', 'もも|¥980', 'なし|¥320'])).toMatchObject({
      value: 980,
      isConfident: false,
      alternatives: [460, 320],
    });
  });

  test.each(['¥1,460', '1,460円', '1460'])('strips the marks from %s', (amountText) => {
    expect(parseTotal([`合計|${amountText}`])?.value).toBe(1460);
  });
});

describe('amounts', () => {
  test.each([
    '¥1.460',
    '¥1, 460',
    '¥1 4 6 0',
    '\\1,460',
    'Y1,460',
    '￥１，４６０',
    '¥1,46O',
    '¥1,460-',
    '3点 ¥1,460',
    '¥1,460(内税¥132)',
  ])('reads %s as yen', (amountText) => {
    expect(parseTotal([`合計 ${amountText}`])?.value).toBe(1460);
  });

  test.each([
    ['$1,204.50', 120450],
    ['$14,60', 1460],
    ['$14. 60', 1460],
    ['$.85', 85],
    ['$14', 1400],
    ['1.204,50 €', 120450],
    ['14.6元', 1460],
  ])('reads %s in minor units', (amountText, expected) => {
    expect(parseTotal([`TOTAL|${amountText}`])?.value).toBe(expected);
  });

  test.each(['1460', '$14 60'])('restores the decimal point of %s', (amountText) => {
    expect(parseTotal(['SOUP|9.10', 'SALAD|5.50', `TOTAL|${amountText}`])?.value).toBe(1460);
  });

  test.each([
    ['金 弐萬参千円也', 23000],
    ['金三十五万八百円', 350800],
    ['金一二〇〇円', 1200],
    ['发票 陆拾柒圆捌角', 6780],
    ['发票 肆佰贰拾元零叁角伍分', 42035],
    ['乗車券 金740', 740],
    ['合計 1460 JPY', 1460],
  ])('reads %s as %d', (text, expected) => {
    expect(parseTotal([text])?.value).toBe(expected);
  });

  test('keeps a whole total among prices with decimals', () => {
    expect(parseTotal(['茶叶|64.00', '茶杯|64.00', '合计|128'])?.value).toBe(12800);
  });

  test.each([
    'TEL 03-0000-0150',
    '4900000000017',
    '伝票 5521',
    '合計 3点',
    '百円ショップ',
    '2025.02.07 10:30',
    '合計 ¥9,999,999,999',
  ])('finds no amount in %s', (text) => {
    expect(parseTotal([text])).toBeNull();
  });
});

describe('labels', () => {
  test.each([
    '合 計',
    '含計',
    '税込合計',
    '合計(税込)',
    'お買上げ計',
    'ご請求額',
    '領収金額',
    'お会計',
    '現計',
    'お支払金額',
    '運賃',
  ])('reads the amount labelled %s', (label) => {
    expect(parseTotal(['りんご|¥2,000', `${label}|¥1,460`])?.value).toBe(1460);
  });

  test.each([
    ...['Amount Due', 'BALANCE', 'Total to pay', 'Grand Total', 'Take-Out Total', 'T0TAL', 'TOTAI', 'Total (2 items)'],
    ...[
      'Total incl. VAT',
      'Total after discount',
      'Rounded Bill Total (RM)',
      'Total Price Inclusive of GST',
      '合计',
      '应付金额',
      '价税合计',
    ],
  ])('is confident of the amount labelled %s', (label) => {
    expect(parseTotal(['SOUP|20.00', `${label}|14.60`])).toMatchObject({ value: 1460, isConfident: true });
  });

  test.each(['税合計', 'お預り合計', '値引合計', '合計点数', 'ポイント合計', '10%対象合計', '税抜合計'])(
    'does not take %s for the total',
    (label) => {
      expect(parseTotal(['合計|¥1,460', `${label}|1,000`])?.value).toBe(1460);
    },
  );

  test.each([
    'SUBTOTAL',
    'TOTAL SAVINGS',
    'TOTAL TAX',
    'TOTAL TENDERED',
    'Total excl. VAT',
    'DRINKS TOTAL',
    'Gift Card Balance',
  ])('does not take %s for the total', (label) => {
    expect(parseTotal(['TOTAL|14.60', `${label}|10.00`])?.value).toBe(1460);
  });

  test.each([
    ['below', ['もも|¥2,000', '合計', '¥1,460']],
    ['above', ['もも|¥2,000', '¥1,460', '合計']],
    ['before', ['SOUP|20.00', '14.60 TOTAL']],
  ])('reads an amount that is printed %s its label', (_, rows) => {
    expect(parseTotal(rows)?.value).toBe(1460);
  });
});

describe('layouts', () => {
  test.each([
    ['a formal receipt without a label', ['領収書', '¥4,400-', '税抜金額|¥4,000', '消費税|¥400'], 4400],
    ['a tax-inclusive subtotal alone', ['小計|¥1,100', '(内消費税|¥100)', '現金|¥1,100'], 1100],
    [
      'a part paid in points',
      ['合計|¥1,460', 'ポイント利用|¥400', '現計|¥1,060', 'お預り|¥2,000', 'お釣り|¥940'],
      1460,
    ],
    [
      'a part paid in points and the rest by card',
      ['合計|¥1,460', 'ポイント利用|¥400', 'クレジット|¥1,060', '合計金額|¥1,060'],
      1460,
    ],
    ['a discount after the total', ['合計|¥1,460', '値引|-¥200', 'お支払金額|¥1,260'], 1260],
    ['a prepaid card balance', ['合計|¥460', '交通系支払|¥460', '残高|¥8,200'], 460],
    ['a Chinese discount', ['合计|52.00', '优惠|2.00', '实收|50.00'], 5000],
    ['a service charge', ['Total|40.00', 'Service charge|5.00', 'Total|45.00'], 4500],
    ['a tip added to the card payment', ['Total|40.00', 'Visa|40.00', 'Tip|6.00', 'Total|46.00'], 4600],
    ['suggested tips', ['Total|40.00', '15% Tip 6.00 Total 46.00', '20% Tip 8.00 Total 48.00'], 4000],
    ['suggested totals', ['Total|40.00', 'Total with 15% tip|46.00', 'Total with 20% tip|48.00'], 4000],
    ['a deposit', ['Total|40.00', 'Deposit|-15.00', 'Balance Due|25.00'], 4000],
    ['a keyword inside an item', ['TAXI FARE|40.00'], 4000],
    ['a paid balance', ['Total|40.00', 'Visa|40.00', 'Balance Due|0.00'], 4000],
    ['a balance after a gift card', ['Total|40.00', 'Gift Card|15.00', 'Balance Due|25.00', 'Visa|25.00'], 4000],
    ['a savings summary', ['BALANCE|40.00', 'Debit|40.00', 'Club savings|12.00', 'Total|12.00'], 4000],
    ['an unlabelled rounded total', ['Total|RM 8.42', 'Rounding|-0.02', 'RM 8.40'], 840],
    ['a rounded total', ['Total|RM 8.42', 'Rounding|-0.02', 'Total Rounding|RM 8.40'], 840],
    ['a tax summary', ['Total|10.60', 'Code Net Tax', 'Total|10.00 0.60'], 1060],
    ['an included tax', ['TOTAL|$22.00', 'Total includes GST|$2.00'], 2200],
    ['totals for each tax rate', ['Total 6% supplies|10.60', 'Total 0% supplies|30.00', 'Total Payable|40.60'], 4060],
    ['a net total below the total', ['Total|12.00', 'Net Total|10.00', 'VAT 20%|2.00'], 1200],
    ['a tax added after the total', ['Total|20.00', 'Tax|1.80', 'Amount|21.80'], 2180],
    ['the tax beside the total label', ['Subtotal|20.00', 'Total|1.80', 'Visa|21.80'], 2180],
    ['a card slip', ['SALE', 'AMOUNT|£18.00', 'PIN VERIFIED'], 1800],
    ['a free purchase', ['COFFEE|4.00', 'Coupon|-4.00', 'TOTAL|0.00'], 0],
  ])('reads the total with %s', (_, rows, expected) => {
    expect(parseTotal(rows)?.value).toBe(expected);
  });
});

describe('cross-checks', () => {
  test.each([
    ['tendered minus change', ['もも|¥1,800', '■■|¥1,460', 'お預り|¥2,000', 'お釣り|¥540']],
    ['subtotal plus tax', ['SUBTOTAL|13.50', 'TAX|1.10', '###|14.60', 'CASH|20.00']],
  ])('finds a total with an unreadable label from %s', (_, rows) => {
    expect(parseTotal(rows)?.value).toBe(1460);
  });

  test('computes a total that OCR lost, without confidence', () => {
    expect(parseTotal(['合計', 'お預り|¥2,000', 'お釣り|¥540'])).toMatchObject({ value: 1460, isConfident: false });
  });

  test('offers tendered minus change when it contradicts the total', () => {
    expect(parseTotal(['合計|¥1,480', 'お預り|¥2,000', 'お釣り|¥540'])).toMatchObject({
      value: 1480,
      isConfident: false,
      alternatives: [1460],
    });
  });

  test('overrules a misread total when the other amounts agree', () => {
    const rows = ['SUBTOTAL|13.50', 'TAX|1.10', 'TOTAL|74.60', 'VISA|14.60', 'CHANGE|0.00'];

    expect(parseTotal(rows)).toMatchObject({ value: 1460, isConfident: false });
  });

  test.each([
    ['a yen sign', ['小計|¥1,460', '合計|41,460', 'クレジット|¥1,460']],
    ['a pound sign', ['TOTAL|214.60', 'CASH|£20.00', 'CHANGE|£5.40']],
  ])('highlights a total in which %s was read as a digit, and offers the right one', (_, rows) => {
    expect(parseTotal(rows)).toMatchObject({ isConfident: false, alternatives: [1460] });
  });

  test.each([
    [['单价|2.40元', '金额|31.00元'], true],
    [['もも|¥980', '金額|¥500'], false],
  ])('is confident of a generic label only on the largest amount: %j', (rows, expected) => {
    expect(parseTotal(rows)?.isConfident).toBe(expected);
  });
});
