import countryCurrencies from 'country-to-currency';
import { data as currencyRecords } from 'currency-codes';
import englishNames from 'i18n-iso-countries/langs/en.json';
import japaneseNames from 'i18n-iso-countries/langs/ja.json';
import chineseNames from 'i18n-iso-countries/langs/zh.json';
import { weakMapMemoize } from 'reselect';

import type { Language } from './records';
import { filterByName } from './search/filterByName';
import { normalizeSearchText } from './search/searchText';

const COMMON_CURRENCIES = ['JPY', 'USD', 'CNY', 'EUR', 'GBP'];
const COUNTRY_NAMES: Record<Language, Record<string, string | string[]>> = {
  en: englishNames.countries,
  ja: japaneseNames.countries,
  'zh-Hans': chineseNames.countries,
};
const COUNTRY_CURRENCY_PAIRS = Object.entries(countryCurrencies);

interface CurrencyOption {
  code: string;
  name: string;
  searchTerms: { name: string }[];
}

// Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount, which is slow on Android.
const getCurrencyName = weakMapMemoize((currency: string, language: Language): string => {
  const format = new Intl.NumberFormat(language, { style: 'currency', currency, currencyDisplay: 'name' });
  const name = format
    .format(2)
    .replace(/2[.0]*/, '')
    .trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
});

/** Returns the names of the countries that use `currency`, in `language` and in English. */
function listCountryNames(currency: string, language: Language): string[] {
  return COUNTRY_CURRENCY_PAIRS.filter(([, countryCurrency]) => countryCurrency === currency)
    .flatMap(([countryCode]) => [COUNTRY_NAMES[language][countryCode] ?? [], COUNTRY_NAMES.en[countryCode] ?? []])
    .flat();
}

/** Lists `preferredCodes` first, then the common currencies, then the rest by code. */
export function listCurrencyOptions(preferredCodes: string[], language: Language): CurrencyOption[] {
  // ISO 4217 files metals and accounting units under placeholder countries that start with "Zz".
  const records = currencyRecords.filter(({ countries }) => !countries.some((country) => country.startsWith('Zz')));
  const codes = new Set([...preferredCodes, ...COMMON_CURRENCIES, ...records.map((record) => record.code)]);
  return [...codes].map((code) => {
    const name = getCurrencyName(code, language);
    const searchTerms = [code, name, ...listCountryNames(code, language)].map((term) => ({ name: term }));
    return { code, name, searchTerms };
  });
}

/** Returns the `options` that contain `query`. Those with exactly that code, name or country are first. */
export function searchCurrencyOptions(options: CurrencyOption[], query: string): CurrencyOption[] {
  const allTerms = options.flatMap(({ searchTerms }) => searchTerms);
  const matchingTerms = new Set(filterByName(allTerms, query));
  const partialMatches = options.filter(({ searchTerms }) => searchTerms.some((term) => matchingTerms.has(term)));
  const searchText = normalizeSearchText(query).trim();
  const exactMatches = partialMatches.filter(({ searchTerms }) =>
    searchTerms.some(({ name }) => normalizeSearchText(name) === searchText),
  );
  return [...new Set([...exactMatches, ...partialMatches])];
}
