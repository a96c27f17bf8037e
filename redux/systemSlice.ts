import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { resolveSystemLanguage } from '@/domain/locale';
import type { Language } from '@/domain/records';
import type { SystemLocale } from '@/services/system';

export interface SystemState {
  language: Language;
  regionCode: string | null;
}

const initialState: SystemState = { language: 'en', regionCode: null };

export const systemSlice = createSlice({
  name: 'system',
  initialState,
  reducers: {
    setSystemLocales(state, { payload: locales }: PayloadAction<SystemLocale[]>) {
      state.language = resolveSystemLanguage(locales.map((locale) => locale.languageCode));
      state.regionCode = locales[0]?.regionCode ?? null;
    },
  },
});

export const { setSystemLocales } = systemSlice.actions;
