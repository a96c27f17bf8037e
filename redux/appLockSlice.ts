import { createSlice } from '@reduxjs/toolkit';

import { shouldLockApp, type BackgroundPeriod, type ClockReading } from '@/domain/appLock';

/** Kept up to date whatever the setting is. It takes effect only with `isAppLockEnabled`. */
export interface AppLockState {
  isLocked: boolean;
  /** The screens are covered until the app is in the foreground, so that none shows before the decision to lock. */
  isCovered: boolean;
  isSystemUiOpen: boolean;
  backgroundPeriod: BackgroundPeriod | null;
}

const initialState: AppLockState = { isLocked: true, isCovered: true, isSystemUiOpen: false, backgroundPeriod: null };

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
    resetAppLock: create.reducer(() => initialState),
    releaseAppLock: create.reducer((state) => {
      state.isLocked = false;
    }),
    enterBackground: create.preparedReducer(readClocks, (state, { payload }) => {
      state.backgroundPeriod ??= { start: payload, isSystemUiOpen: state.isSystemUiOpen };
      state.isCovered ||= !state.isSystemUiOpen;
    }),
    enterForeground: create.preparedReducer(readClocks, (state, { payload }) => {
      endBackgroundPeriod(state, payload);
      state.isCovered = false;
    }),
    openSystemUi: create.reducer((state) => {
      state.isSystemUiOpen = true;
    }),
    closeSystemUi: create.preparedReducer(readClocks, (state, { payload }) => {
      state.isSystemUiOpen = false;
      if (!state.backgroundPeriod?.isSystemUiOpen) return;
      // The share sheet can close into another app, which starts an ordinary background period. The lock screen is
      // not covered, because it would prompt again after each cancelled prompt.
      state.isCovered ||= !state.isLocked;
      endBackgroundPeriod(state, payload);
      state.backgroundPeriod = { start: payload, isSystemUiOpen: false };
    }),
  }),
});

export const { resetAppLock, releaseAppLock, enterBackground, enterForeground, openSystemUi, closeSystemUi } =
  appLockSlice.actions;
