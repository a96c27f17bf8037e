import type { AppLock, AuthenticationResult } from '@/services/appLock';

export interface FakeAppLock extends AppLock {
  /** The result of each prompt. 'noPasscode' also makes `hasPasscode` false. */
  promptResult: AuthenticationResult;
  promptCount: number;
  isAppSwitcherProtected: boolean;
}

export function createFakeAppLock(): FakeAppLock {
  const appLock: FakeAppLock = {
    isSystemUiExternal: true,
    promptResult: 'authenticated',
    promptCount: 0,
    isAppSwitcherProtected: false,

    hasPasscode: async () => appLock.promptResult !== 'noPasscode',

    async authenticateUser() {
      appLock.promptCount += 1;
      return appLock.promptResult;
    },

    async setAppSwitcherProtection(isEnabled) {
      appLock.isAppSwitcherProtected = isEnabled;
    },
  };
  return appLock;
}
