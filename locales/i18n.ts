// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type ResourceLanguage, type TFunction } from 'i18next';

import { FREE_RECEIPT_LIMIT, PRO_BATCH_LIMIT } from '@/domain/entitlement';
import { MAX_PDF_PAGE_COUNT, MAX_PDF_RECEIPT_COUNT } from '@/domain/export/pdfLimits';
import { MAX_PAGE_COUNT } from '@/domain/pages';
import { LANGUAGES, type Language } from '@/domain/records';

import { MESSAGE_GROUPS } from './messages';

type MessageGroups = typeof MESSAGE_GROUPS;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof MessageGroups]: MessageGroups[Name]['en'] } };
  }
}

function buildResource(language: Language): ResourceLanguage {
  const entries = Object.entries(MESSAGE_GROUPS).map(([name, messageGroup]) => [name, messageGroup[language]]);
  return { translation: Object.fromEntries(entries) };
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, buildResource(language)])),
  interpolation: {
    // React and the HTML builders escape the text that they render.
    escapeValue: false,
    defaultVariables: {
      freeLimit: FREE_RECEIPT_LIMIT,
      batchLimit: PRO_BATCH_LIMIT,
      pageLimit: MAX_PAGE_COUNT,
      pdfPageLimit: MAX_PDF_PAGE_COUNT,
      pdfLimit: MAX_PDF_RECEIPT_COUNT,
    },
  },
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
