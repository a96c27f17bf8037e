import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { shouldLockApp, type BackgroundPeriod, type ClockReading } from '@/domain/appLock';

/** Kept up to date whatever the setting is. It takes effect only with `isAppLockEnabled`. */
export interface AppLockState {
  isLocked: boolean;
  /** The screens are covered in the background, so that none shows before the decision to lock. */
  isCovered: boolean;
  openSystemUiCount: number;
  backgroundPeriod: BackgroundPeriod | null;
}

const initialState: AppLockState = { isLocked: true, isCovered: false, openSystemUiCount: 0, backgroundPeriod: null };

function endBackgroundPeriod(state: AppLockState, end: ClockReading): void {
  if (state.backgroundPeriod && shouldLockApp(state.backgroundPeriod, end)) state.isLocked = true;
  state.backgroundPeriod = null;
}

function readClocks(): { payload: ClockReading } {
  return { payload: { wallTime: Date.now(), monotonicTime: performance.now() } };
}

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: (create) => ({
    setAppLocked: create.reducer((state, { payload }: PayloadAction<boolean>) => {
      state.isLocked = payload;
    }),
    enterBackground: create.preparedReducer(readClocks, (state, { payload }) => {
      const isSystemUiOpen = state.openSystemUiCount > 0;
      state.backgroundPeriod ??= { start: payload, isSystemUiOpen };
      state.isCovered ||= !isSystemUiOpen;
    }),
    enterForeground: create.preparedReducer(readClocks, (state, { payload }) => {
      endBackgroundPeriod(state, payload);
      state.isCovered = false;
    }),
    openSystemUi: create.reducer((state) => {
      state.openSystemUiCount += 1;
    }),
    closeSystemUi: create.preparedReducer(readClocks, (state, { payload }) => {
      state.openSystemUiCount -= 1;
      if (state.openSystemUiCount > 0 || !state.backgroundPeriod?.isSystemUiOpen) return;
      // The share sheet can close into another app, from where the ordinary timeout applies.
      endBackgroundPeriod(state, payload);
      state.backgroundPeriod = { start: payload, isSystemUiOpen: false };
    }),
  }),
});

export const { setAppLocked, enterBackground, enterForeground, openSystemUi, closeSystemUi } = appLockSlice.actions;
