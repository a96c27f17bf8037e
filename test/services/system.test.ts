import './mocks/mockDeviceLibraries';

import { Linking } from 'react-native';

import { system } from '@/services/device/system';

import { deviceState } from './mocks/deviceState';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

test("getLocales keeps the user's order", () => {
  deviceState.locales = [
    { languageTag: 'zh-CN', languageCode: 'zh', regionCode: 'CN', currencyCode: 'CNY' },
    { languageTag: 'en-001', languageCode: 'en', regionCode: '001', currencyCode: null },
  ];

  expect(system.getLocales()).toEqual([
    { languageCode: 'zh', regionCode: 'CN', currencyCode: 'CNY' },
    { languageCode: 'en', regionCode: '001', currencyCode: null },
  ]);
});

test('getAppVersion returns the version in the app config', () => {
  expect(system.getAppVersion()).toBe('1.2.3');
});

test.each([
  [false, 8_000_000_000],
  [true, 0],
])('getFreeByteCount with isDiskFull=%s returns %i', (isDiskFull, expected) => {
  deviceState.isDiskFull = isDiskFull;

  expect(system.getFreeByteCount()).toBe(expected);
});

test('openSettings opens the system settings', async () => {
  await system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
