import AsyncStorage from '@react-native-async-storage/async-storage';

import { AppError } from '@/domain/errors';
import type { KeyValueStorage } from '@/services/keyValueStorage';

// iOS keeps values of up to 1,024 characters in a shared manifest, and does not roll back a failed manifest write.
// It writes a longer value to a file of its own, atomically.
const MIN_VALUE_LENGTH = 1025;
// multiGet removes duplicate keys in quadratic time, and merges calls that are not awaited in sequence.
const READ_CHUNK_KEY_COUNT = 100;
// SQLITE_FULL and ENOSPC on Android; NSFileWriteOutOfSpaceError (640) and POSIX ENOSPC (28) on iOS.
const DISK_FULL_PATTERN = /database or disk is full|ENOSPC|No space left on device|Code=(640|28)\b/;

export const keyValueStorage: KeyValueStorage = {
  async getItems(keys) {
    const values: (string | null)[] = [];
    for (let startIndex = 0; startIndex < keys.length; startIndex += READ_CHUNK_KEY_COUNT) {
      const entries = await AsyncStorage.multiGet(keys.slice(startIndex, startIndex + READ_CHUNK_KEY_COUNT));
      values.push(...entries.map(([, value]) => value?.trimEnd() ?? null));
    }
    return values;
  },

  async setItem(key, value) {
    try {
      await AsyncStorage.setItem(key, value.padEnd(MIN_VALUE_LENGTH));
    } catch (error) {
      if (!DISK_FULL_PATTERN.test(String(error))) throw error;
      throw new AppError('storageFull', `No space to write key=${key}`, { cause: error });
    }
  },

  listKeys: () => AsyncStorage.getAllKeys(),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
