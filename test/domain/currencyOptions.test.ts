import { listCurrencyOptions, searchCurrencyOptions } from '@/domain/currencyOptions';

test.each([
  ['アメリカ', 'ja', 'USD'],
  ['どいつ', 'ja', 'EUR'],
  ['韓国', 'ja', 'KRW'],
  ['インド', 'ja', 'INR'],
  ['thailand', 'ja', 'THB'],
  ['美国', 'zh-Hans', 'USD'],
  ['法国', 'zh-Hans', 'EUR'],
  ['India', 'en', 'INR'],
  ['us dollar', 'en', 'USD'],
  ['mad', 'en', 'MAD'],
] as const)('the first result for %s in %s is %s', (query, language, expectedCode) => {
  expect(searchCurrencyOptions(listCurrencyOptions([], language), query)[0]?.code).toBe(expectedCode);
});

test('an empty query lists the preferred currencies before the common ones', () => {
  const options = searchCurrencyOptions(listCurrencyOptions(['THB', 'USD'], 'en'), '');

  expect(options.slice(0, 4).map(({ code }) => code)).toEqual(['THB', 'USD', 'JPY', 'CNY']);
});
