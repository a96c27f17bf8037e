import { JP_CONTEXT, parseRows, US_CONTEXT } from './receiptFixtures';

function parseDate(rows: string[], context = JP_CONTEXT) {
  return parseRows(rows, context).transactionDate;
}

describe('formats', () => {
  test.each(['2025年2月7日', '2025/2/7', '2025-2-7', 'R7.2.7', '25/2/7'])('reads the specified format %s', (text) => {
    expect(parseDate([text])?.value).toBe('2025-02-07');
  });

  test.each([
    ['2025/1/9', '2025年2月7日'],
    ['2025-1-9', '2025/2/7'],
    ['R7.1.9', '2025-2-7'],
    ['25/1/9', 'R7.2.7'],
  ])('ranks %s below %s', (firstText, secondText) => {
    expect(parseDate([firstText, secondText])?.value).toBe('2025-02-07');
  });

  test.each([
    '2025/ 2/17',
    '2025.02.17',
    '2025ー02ー17',
    '2025.-2.17',
    '２０２５年０２月１７日',
    '令和7年2月17日',
    'R7年2月17日',
    '7年 2月17日',
    '25年02月17日',
    "'25.02.17",
    '2025-02-1709:41',
    '02/17/259:41AM',
    '17/02/2025',
    '17-02-25',
    '17.02.2025',
    'Feb 17, 2025',
    'February 17th 2025',
    "Feb17'25 09:41AM",
    '17FEB2025',
    '17-Feb-25',
    '17 FEB 25 19:41:07',
    '2025-Feb-17',
    '2O25/O2/l7',
    '2025年82月17日',
    '2025年2月17日9時41分',
    '2025年 2月1 7日',
    '2 0 2 5年 2月 1 7日',
  ])('reads %s', (text) => {
    expect(parseDate([text])?.value).toBe('2025-02-17');
  });

  test.each([
    ['令和元年5月9日', '2019-05-09'],
    ['H30.4.2', '2018-04-02'],
    ['17JUL98', '1998-07-17'],
  ])('reads the short year of %s', (text, expected) => {
    expect(parseDate([text])?.value).toBe(expected);
  });

  test('reads a Reiwa year without its era name on a Japanese slip', () => {
    expect(parseDate(['ご利用ありがとうございます', '07-02-17'])?.value).toBe('2025-02-17');
  });

  test.each(['No.20250217-0042', '2025午2月17日', '#440102/17/25'])('reads %s without confidence', (text) => {
    expect(parseDate([text])).toMatchObject({ value: '2025-02-17', isConfident: false });
  });

  test.each(['2025年4月31日', '2025/09/30', '03-0000-0150', '港区芝浦24-3-12', 'v1.25.3.4'])(
    'finds no date in %s',
    (text) => {
      expect(parseDate([text])).toBeNull();
    },
  );
});

describe('choice between dates', () => {
  test.each([
    [['有効期限 2025年5月31日']],
    [['2025年5月31日まで']],
    [['クーポンの有効期限は', '2025年5月31日です']],
    [['Return by May 31, 2025']],
    [['Offer expires 2025-05-31']],
  ])('ignores the deadline in %j', (rows) => {
    expect(parseDate(rows)).toBeNull();
  });

  test.each([
    ['a time', ['2025年1月9日 新装開店', '2025/02/07 10:30']],
    ['an order label over an issue label', ['発行日 2025/03/09', '注文日 2025/02/07']],
    ['a payment label over an issue label', ['Date of issue Jan 9, 2025', 'Date paid Feb 7, 2025']],
    ['no label over a shipping label', ['Shipped Feb 9, 2025', 'Feb 7, 2025']],
    ['no label over a period', ['Jan 1, 2025 - Jan 31, 2025', 'Feb 7, 2025']],
    ["no label over an item's date", ['Jan 9, 2025 Room|$90.00', 'Feb 7, 2025']],
    ['no label over an expiry with a time', ['有効期限 2025/02/08 10:30', '2025/02/07']],
    ['separators over a serial number', ['20250109 10:30', '2025/02/07']],
    ['a recent year', ['2022/01/09', '2025/02/07']],
    ['a label', ['2025/01/09', '発行日 2025/02/07']],
    ['a second printing', ['2025/01/09', '2025/02/07', '2025/02/07']],
    ['the end of a stay', ['入庫 2025/02/06 21:00', '精算 2025/02/07 08:00']],
  ])('prefers the date with %s', (_, rows) => {
    expect(parseDate(rows)?.value).toBe('2025-02-07');
  });

  test('falls back on an expiry with a time, without confidence', () => {
    expect(parseDate(['EXPIRES 2025/02/07 18:30'])).toMatchObject({ value: '2025-02-07', isConfident: false });
  });

  test('offers the issue date beside the order date', () => {
    expect(parseDate(['発行日 2025/03/09', '注文日 2025/02/07'])?.alternatives).toEqual(['2025-03-09']);
  });

  test('offers the other date when two are equally likely', () => {
    expect(parseDate(['2025/02/07', '2025/01/09'])).toMatchObject({ isConfident: false, alternatives: ['2025-01-09'] });
  });
});

describe('order of day and month', () => {
  test.each([
    ['a dollar sign', ['02/05/2025', 'TOTAL|$4.00'], 'GB', '2025-02-05'],
    ['a pound sign', ['02/05/2025', 'TOTAL|£4.00'], 'US', '2025-05-02'],
    ['another date', ['02/05/2025', 'Valid until 30/05/2025'], 'US', '2025-05-02'],
    ['the weekday', ['Fri 02/05/2025'], 'US', '2025-05-02'],
  ])('follows %s on the receipt', (_, rows, regionCode, value) => {
    expect(parseDate(rows, { ...US_CONTEXT, regionCode })).toMatchObject({ value, isConfident: true });
  });

  test.each([
    ['US', '2025-02-05', '2025-05-02'],
    ['GB', '2025-05-02', '2025-02-05'],
  ])('falls back on the region %s and offers the other order', (regionCode, value, alternative) => {
    expect(parseDate(['02/05/2025'], { ...US_CONTEXT, regionCode })).toMatchObject({
      value,
      isConfident: false,
      alternatives: [alternative],
    });
  });

  test('rejects the order that gives a future date', () => {
    expect(parseDate(['11/05/2025'], US_CONTEXT)?.value).toBe('2025-05-11');
  });

  test('is not confident of the order on a Canadian receipt', () => {
    expect(parseDate(['02/05/2025', 'HST|$0.52'])?.isConfident).toBe(false);
  });
});

describe('misread years', () => {
  test.each(['2015年2月7日(金)', '2028/02/07 10:30'])('corrects %s without confidence', (text) => {
    expect(parseDate([text])).toMatchObject({ value: '2025-02-07', isConfident: false });
  });

  test('keeps an old date that matches its weekday', () => {
    expect(parseDate(['2015年2月7日(土)'])).toMatchObject({ value: '2015-02-07', isConfident: true });
  });

  test('is not confident of an old date without a weekday', () => {
    expect(parseDate(['2015年2月7日'])).toMatchObject({ value: '2015-02-07', isConfident: false });
  });

  test('is not confident of a recent date on the wrong weekday', () => {
    expect(parseDate(['2025年2月7日(月)'])).toMatchObject({ value: '2025-02-07', isConfident: false });
  });
});

test('applies the label on the previous row to a date after a weekday', () => {
  expect(parseDate(['02/17/2025', 'Delivery date', 'Wed 02/19/2025'], US_CONTEXT)?.value).toBe('2025-02-17');
});

test('skips the date of the original sale on a refund', () => {
  expect(parseRows(['返品', '2025/02/07', '元取引日 2025/02/03']).transactionDate?.value).toBe('2025-02-07');
});

test('prefers the day of payment to a day of travel with its weekday', () => {
  expect(parseRows(['Check-out Sunday, 9 March 2025', 'Paid on 7 Feb 2025']).transactionDate?.value).toBe('2025-02-07');
});

test('does not take the label of an amount for the heading of the date below it', () => {
  expect(parseRows(['BALANCE DUE|£4.20', '17/02/25']).transactionDate?.value).toBe('2025-02-17');
});
