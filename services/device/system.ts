import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';

import type { System } from '@/services/system';

import { deleteTemporaryFiles } from './temporaryFiles';

export const system: System = {
  generateId: randomUUID,

  getLocales() {
    return getLocales().map(({ languageCode, regionCode, currencyCode }) => ({
      languageCode,
      regionCode,
      currencyCode,
    }));
  },

  getAppVersion() {
    return Constants.expoConfig?.version ?? '';
  },

  getFreeByteCount() {
    return Paths.availableDiskSpace;
  },

  getUsableByteCount: getFreeDiskStorageAsync,

  openSettings,
  deleteTemporaryFiles,
};
