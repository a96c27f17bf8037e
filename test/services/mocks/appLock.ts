import type { LocalAuthenticationError, LocalAuthenticationResult } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { createCodedError } from './deviceState';

function createAppLockState() {
  return {
    hasPasscode: true,
    /** When set, the prompt ends with it. */
    promptError: null as LocalAuthenticationError | null,
    isAppSwitcherHidden: false,
    areScreenshotsBlocked: false,
  };
}

export const appLockState = createAppLockState();

beforeEach(() => void Object.assign(appLockState, createAppLockState()));

export const localAuthenticationMock = {
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: async () => (appLockState.hasPasscode ? 1 : 0),
  async authenticateAsync(): Promise<LocalAuthenticationResult> {
    const noPasscodeError = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';
    const error = appLockState.hasPasscode ? appLockState.promptError : noPasscodeError;
    return error ? { success: false, error } : { success: true };
  },
};

async function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  if (Platform.OS !== 'ios') throw createCodedError('ERR_UNAVAILABLE', 'App switcher protection requires iOS');
  appLockState.isAppSwitcherHidden = isEnabled;
}

async function setScreenshotsBlocked(isBlocked: boolean): Promise<void> {
  appLockState.areScreenshotsBlocked = isBlocked;
  if (Platform.OS === 'android') appLockState.isAppSwitcherHidden = isBlocked;
}

export const screenCaptureMock = {
  enableAppSwitcherProtectionAsync: () => setAppSwitcherBlur(true),
  disableAppSwitcherProtectionAsync: () => setAppSwitcherBlur(false),
  preventScreenCaptureAsync: () => setScreenshotsBlocked(true),
  allowScreenCaptureAsync: () => setScreenshotsBlocked(false),
};
