import {
  formatAmountText,
  formatGroupedAmount,
  formatMoney,
  formatPlainAmount,
  parseAmount,
  validateAmount,
} from '@/domain/money';

describe('parseAmount', () => {
  test.each([
    '1280',
    '1,280',
    '１２８０',
    '\u202D1280\u202C',
    '１，２８０',
    '1、280',
    '¥1280',
    '￥１，２８０',
    '\\1,280',
    '¥ 1,280',
    '1280円',
    '1,280 円',
    '¥1,280-',
    '¥1,280.-',
    '￥１，２８０ー',
    '¥1,280―',
    ' 1280 ',
    '\u30001280\u3000',
    '1 280',
    '1\u00a0280',
    '1280.',
    '1280.00',
    '01280',
    'JPY 1280',
    '1280 jpy',
    'JP¥1,280',
    '1,280 yen',
    '1280\n',
  ])('reads %j as 1,280 yen', (text) => {
    expect(parseAmount(text, 'JPY')).toBe(1280);
  });

  test.each([
    ['12.5', 'USD', 1250],
    ['$12.50', 'USD', 1250],
    ['US$ 12.50', 'USD', 1250],
    ['$12.50 USD', 'USD', 1250],
    ['12', 'USD', 1200],
    ['.5', 'USD', 50],
    ['0', 'USD', 0],
    ['19.99', 'USD', 1999],
    ['1,234.56', 'USD', 123_456],
    ['1,234', 'USD', 123_400],
    ['9,999,999.99', 'USD', 999_999_999],
    ['12,5', 'EUR', 1250],
    ['12,50 €', 'EUR', 1250],
    ['12,-', 'EUR', 1200],
    ['1.234,56', 'EUR', 123_456],
    ['1\u202f234,56', 'EUR', 123_456],
    ['1.234.567', 'EUR', 123_456_700],
    ['1’234.50', 'CHF', 123_450],
    ['1,23,456.50', 'INR', 12_345_650],
    ['12。5元', 'CNY', 1250],
    ['RMB 88', 'CNY', 8800],
    ['RM9.90', 'MYR', 990],
    ['1.234', 'KWD', 1234],
    ['¥12.50', 'CNY', 1250],
    ['$12.50', 'CAD', 1250],
    ['NT$120', 'TWD', 12_000],
    ['R$ 12,50', 'BRL', 1250],
    ['₩12,000', 'KRW', 12_000],
  ])('reads %j in %s as %i minor units', (text, currency, expectedMinor) => {
    expect(parseAmount(text, currency)).toBe(expectedMinor);
  });

  test.each(['', ' ', '.', '¥', 'abc', '1e3', '0x10', 'Infinity', '1..2', '1,2,3', '12 50', '1+2', '12a', '1-2'])(
    'returns null for %j',
    (text) => {
      expect(parseAmount(text, 'USD')).toBeNull();
    },
  );
});

test.each([
  ['abc', 'JPY', 'amountInvalid'],
  ['42.12-', 'USD', 'amountInvalid'],
  ['-5', 'JPY', 'amountNegative'],
  ['－５００', 'JPY', 'amountNegative'],
  ['-¥500', 'JPY', 'amountNegative'],
  ['¥-500', 'JPY', 'amountNegative'],
  ['1280円', 'USD', 'amountInOtherCurrency'],
  ['USD 12.00', 'JPY', 'amountInOtherCurrency'],
  ['$500', 'JPY', 'amountInOtherCurrency'],
  ['US$5', 'CAD', 'amountInOtherCurrency'],
  ['$5 CAD', 'USD', 'amountInOtherCurrency'],
  ['88元', 'JPY', 'amountInOtherCurrency'],
  ['50¢', 'JPY', 'amountInOtherCurrency'],
  ['50¢', 'USD', 'amountInCents'],
  ['12,00', 'JPY', 'amountHasDecimalComma'],
  ['12,0', 'JPY', 'amountHasDecimalComma'],
  ['12,', 'JPY', 'amountHasDecimalComma'],
  ['12,0000', 'JPY', 'amountHasDecimalComma'],
  ['12.50', 'JPY', 'amountHasDecimals'],
  ['1.000', 'JPY', 'amountHasDecimals'],
  ['1.234', 'USD', 'amountTooManyDecimals'],
  ['1,000,000,000', 'JPY', 'amountTooLarge'],
  ['10000000', 'USD', 'amountTooLarge'],
])('validateAmount refuses %j in %s with %s', (text, currency, error) => {
  expect(validateAmount(text, currency)).toEqual({ error });
});

describe.each([
  [1380, 'JPY', '1380', '1,380'],
  [5, 'USD', '0.05', '0.05'],
  [999_999_999, 'USD', '9999999.99', '9,999,999.99'],
  [1_234_500, 'KWD', '1234.500', '1,234.500'],
])('%i minor units of %s', (totalMinor, currency, plainText, groupedText) => {
  test(`are exported as ${plainText}`, () => {
    expect(formatPlainAmount({ totalMinor, currency })).toBe(plainText);
  });

  test(`are edited as ${plainText}`, () => {
    expect(formatAmountText(totalMinor, currency)).toBe(plainText);
  });

  test(`are shown as ${groupedText}`, () => {
    expect(formatGroupedAmount({ totalMinor, currency })).toBe(groupedText);
  });
});

test.each([
  [1280, 'JPY', 'en', '¥1,280'],
  [1280, 'JPY', 'ja', '¥1,280'],
  [1280, 'JPY', 'zh-Hans', 'JP¥1,280'],
  [1250, 'CNY', 'zh-Hans', '¥12.50'],
  [1250, 'USD', 'en', '$12.50'],
  [-2980, 'JPY', 'ja', '−¥2,980'],
  [-0, 'USD', 'en', '$0.00'],
] as const)('formatMoney shows %i %s in %s as %s', (totalMinor, currency, language, expectedText) => {
  expect(formatMoney({ totalMinor, currency }, language)).toBe(expectedText);
});
