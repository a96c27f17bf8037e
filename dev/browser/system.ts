import appConfig from '@/app.json';
import type { System, SystemLocale } from '@/services/system';

import { getParameter } from './parameters';

const FREE_BYTE_COUNT = 32 * 1024 ** 3;
const FALLBACK_REGION = { regionCode: 'JP', currencyCode: 'JPY' };

// Browsers have no API for a region's currency.
const CURRENCIES_BY_REGION: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  CN: 'CNY',
  DE: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  HK: 'HKD',
  KR: 'KRW',
  SG: 'SGD',
  TW: 'TWD',
  US: 'USD',
};

function getLocales(): SystemLocale[] {
  const regionCode = /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? '';
  const currencyCode = CURRENCIES_BY_REGION[regionCode];
  const region = currencyCode ? { regionCode, currencyCode } : FALLBACK_REGION;
  const language = getParameter('language');
  const languageTags = language === 'browser' ? navigator.languages : [language];
  return languageTags.map((languageTag) => ({ languageCode: languageTag.split('-')[0] ?? null, ...region }));
}

function getFreeByteCount(): number {
  return getParameter('storage') === 'full' ? 0 : FREE_BYTE_COUNT;
}

export const system: System = {
  generateId: () => crypto.randomUUID(),
  getLocales,
  getAppVersion: () => appConfig.expo.version,
  getFreeByteCount,
  getUsableByteCount: async () => getFreeByteCount(),
  openSettings: async () =>
    alert('On a phone, this opens the system settings. Here, the preview panel sets permissions.'),
  // The browser releases object URLs when the page unloads.
  deleteTemporaryFiles: async () => {},
};
