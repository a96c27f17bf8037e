import { getTranslator } from '@/locales/i18n';
import { releaseAppLock } from '@/redux/appLockSlice';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectLanguage } from '@/redux/selectors/settings';
import type { ThunkApi } from '@/redux/types';
import type { AuthenticationResult } from '@/services/appLock';

import { updateSettings } from './settings';
import { suspendAppLock } from './suspendAppLock';

function authenticateUser(api: ThunkApi, purpose: 'unlock' | 'enable' | 'disable'): Promise<AuthenticationResult> {
  const t = getTranslator(selectLanguage(api.getState()));
  const prompt = { promptMessage: t(`appLock.${purpose}Prompt`), cancelLabel: t('common.cancel') };
  return suspendAppLock(api, () => api.extra.appLock.authenticateUser(prompt));
}

/** Also unlocks on a phone whose passcode was removed, where the user could never authenticate. */
export const unlockApp = createAppThunk('appLock/unlock', async (_: void, api) => {
  const result = await authenticateUser(api, 'unlock');
  if (result === 'authenticated' || result === 'noPasscode') api.dispatch(releaseAppLock());
  return result;
});

/** Changes the setting after authentication. Without a passcode, the lock can only be turned off. */
export const setAppLockEnabled = createAppThunk('appLock/setEnabled', async (isAppLockEnabled: boolean, api) => {
  const result = await authenticateUser(api, isAppLockEnabled ? 'enable' : 'disable');
  if (result === 'authenticated' || (result === 'noPasscode' && !isAppLockEnabled)) {
    api.dispatch(releaseAppLock());
    await api.dispatch(updateSettings({ isAppLockEnabled })).unwrap();
  }
  return result;
});
