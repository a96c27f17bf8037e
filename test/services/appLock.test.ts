import './mocks/mockDeviceLibraries';

import { Platform } from 'react-native';

import { appLock } from '@/services/device/appLock';

import { appLockState } from './mocks/appLock';

const PROMPT = { promptMessage: 'Unlock Hikae', cancelLabel: 'Cancel' };

test.each([true, false])('hasPasscode reports %s on a phone without biometrics', async (hasPasscode) => {
  appLockState.hasPasscode = hasPasscode;

  expect(await appLock.hasPasscode()).toBe(hasPasscode);
});

test.each([
  [null, 'authenticated'],
  ['user_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['lockout', 'failed'],
  ['not_available', 'failed'],
] as const)('authenticateUser maps the error %s to %s', async (promptError, expectedResult) => {
  appLockState.promptError = promptError;

  expect(await appLock.authenticateUser(PROMPT)).toBe(expectedResult);
});

test('authenticateUser reports a removed passcode', async () => {
  appLockState.hasPasscode = false;

  expect(await appLock.authenticateUser(PROMPT)).toBe('noPasscode');
});

describe('app switcher protection', () => {
  beforeEach(() => appLock.setAppSwitcherProtection(true));

  test('hides the picture', () => {
    expect(appLockState.isAppSwitcherHidden).toBe(true);
  });

  test('blocks screenshots only on Android', () => {
    expect(appLockState.areScreenshotsBlocked).toBe(Platform.OS === 'android');
  });

  test('can be turned off', async () => {
    await appLock.setAppSwitcherProtection(false);

    expect(appLockState).toMatchObject({ isAppSwitcherHidden: false, areScreenshotsBlocked: false });
  });
});
