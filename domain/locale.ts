import type { Language } from './records';

const LANGUAGES_BY_CODE = new Map<string | null, Language>([
  ['en', 'en'],
  ['ja', 'ja'],
  ['zh', 'zh-Hans'],
]);

/** Returns the first of the system's ISO 639 `languageCodes` that the app is translated into, or English. */
export function resolveSystemLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.map((languageCode) => LANGUAGES_BY_CODE.get(languageCode)).find(Boolean) ?? 'en';
}
