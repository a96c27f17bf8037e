import { weakMapMemoize } from '@reduxjs/toolkit';
import { data as currencyRecords } from 'currency-codes';

import type { Language } from '@/domain/records';
import { normalizeSearchText } from '@/domain/text';

const COMMON_CURRENCIES = ['JPY', 'USD', 'CNY', 'EUR', 'GBP'];

interface CurrencyOption {
  code: string;
  name: string;
  searchText: string;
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

/** Lists `preferredCodes` first, then the common currencies, then the rest by code. */
export function listCurrencyOptions(preferredCodes: string[], language: Language): CurrencyOption[] {
  // ISO 4217 files metals and accounting units under placeholder countries that start with "Zz".
  const records = currencyRecords.filter(({ countries }) => !countries.some((country) => country.startsWith('Zz')));
  const codes = new Set([...preferredCodes, ...COMMON_CURRENCIES, ...records.map((record) => record.code)]);
  return [...codes].map((code) => {
    const name = getCurrencyName(code, language);
    const countries = records.find((record) => record.code === code)?.countries ?? [];
    return { code, name, searchText: normalizeSearchText([code, name, ...countries].join(' ')) };
  });
}
