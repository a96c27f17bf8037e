import type { AppLock, AuthenticationResult } from '@/services/appLock';

import { getParameter, type ParameterValue } from './parameters';

// About as long as Face ID takes.
const PROMPT_MILLISECONDS = 800;

const RESULTS: Record<ParameterValue<'authentication'>, AuthenticationResult> = {
  succeed: 'authenticated',
  cancel: 'cancelled',
  fail: 'failed',
  noPasscode: 'noPasscode',
};

export const appLock: AppLock = {
  // A phone's file chooser hides the page.
  isSystemUiExternal: true,

  hasPasscode: async () => getParameter('authentication') !== 'noPasscode',

  async authenticateUser() {
    await new Promise((resolve) => setTimeout(resolve, PROMPT_MILLISECONDS));
    return RESULTS[getParameter('authentication')];
  },

  // A browser has no app switcher.
  setAppSwitcherProtection: async () => {},
};
