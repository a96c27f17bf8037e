// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import { FREE_RECEIPT_LIMIT, PRO_BATCH_LIMIT } from '@/domain/entitlement';
import { MAX_PDF_RECEIPT_COUNT } from '@/domain/export/buildPdfHtml';
import type { Language } from '@/domain/types';

import { en } from './en';
import { ja } from './ja';
import { zhHans } from './zh-Hans';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, ja: { translation: ja }, 'zh-Hans': { translation: zhHans } },
  interpolation: {
    // React and `buildPdfHtml` escape the text that they render.
    escapeValue: false,
    defaultVariables: { freeLimit: FREE_RECEIPT_LIMIT, batchLimit: PRO_BATCH_LIMIT, pdfLimit: MAX_PDF_RECEIPT_COUNT },
  },
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
