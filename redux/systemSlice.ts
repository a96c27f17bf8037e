import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { resolveSystemLanguage } from '@/domain/locale';
import type { Language } from '@/domain/records';
import type { NotificationPermission } from '@/services/notifier';
import type { SystemLocale } from '@/services/system';

import { readNotificationPermission } from './thunks/syncReminders';

export interface SystemState {
  language: Language;
  regionCode: string | null;
  notificationPermission: NotificationPermission | null;
}

const initialState: SystemState = { language: 'en', regionCode: null, notificationPermission: null };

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
