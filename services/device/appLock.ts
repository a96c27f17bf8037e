import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppLock } from '@/services/appLock';

const MAX_BLUR_INTENSITY = 1;
const CANCELLATION_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];
// On iOS, 'not_enrolled' refers only to biometrics.
const NO_PASSCODE_ERROR: LocalAuthenticationError = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';

export const appLock: AppLock = {
  isSystemUiExternal: Platform.OS === 'android',

  async hasPasscode() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  async authenticateUser(prompt) {
    // 'strong' with the passcode fallback fails on Android 9 and 10.
    const result = await authenticateAsync({ ...prompt, biometricsSecurityLevel: 'weak', requireConfirmation: false });
    if (result.success) return 'authenticated';
    if (result.error === NO_PASSCODE_ERROR) return 'noPasscode';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },

  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'android') {
      return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
    }
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
