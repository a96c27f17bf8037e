import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { resolveSystemLanguage } from '@/domain/locale';
import type { SystemLocale } from '@/services/system';

import { readNotificationPermission } from './thunks/syncReminders';
import type { RootState } from './types';

const initialState: RootState['system'] = { language: 'en', regionCode: null, notificationPermission: null };

export const systemSlice = createSlice({
  name: 'system',
  initialState,
  reducers: {
    setSystemLocales(state, { payload: locales }: PayloadAction<SystemLocale[]>) {
      state.language = resolveSystemLanguage(locales.map((locale) => locale.languageCode));
      state.regionCode = locales[0]?.regionCode ?? null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(readNotificationPermission.fulfilled, (state, { payload }) => {
      state.notificationPermission = payload;
    });
  },
});

export const { setSystemLocales } = systemSlice.actions;
