import { Platform } from 'react-native';

import { deviceState } from './deviceState';

const DISK_FULL_MESSAGE = Platform.select({
  ios: 'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "空き領域が不足しています。"',
  default: 'database or disk is full (code 13 SQLITE_FULL)',
});

export const asyncStorageMock = {
  multiGet: jest.fn(async (keys: string[]) => keys.map((key) => [key, deviceState.storedValues.get(key) ?? null])),

  getAllKeys: async () => [...deviceState.storedValues.keys()],
  removeItem: async (key: string) => void deviceState.storedValues.delete(key),

  setItem: jest.fn(async (key: string, value: string) => {
    if (deviceState.isDiskFull) throw new Error(DISK_FULL_MESSAGE);
    deviceState.storedValues.set(key, value);
  }),
};
