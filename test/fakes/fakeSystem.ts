import type { System, SystemLocale } from '@/services/system';

import { generateSequentialId } from './builders';

export interface FakeSystem extends System {
  locales: SystemLocale[];
  freeByteCount: number;
  purgeableByteCount: number;
  openSettingsCount: number;
  deleteTemporaryFilesCount: number;
}

export function createFakeSystem(): FakeSystem {
  const system: FakeSystem = {
    locales: [{ languageCode: 'en', regionCode: 'JP', currencyCode: 'JPY' }],
    freeByteCount: 32 * 1024 ** 3,
    purgeableByteCount: 0,
    openSettingsCount: 0,
    deleteTemporaryFilesCount: 0,

    generateId: generateSequentialId,
    getLocales: () => system.locales,
    getAppVersion: () => '1.0.0',
    getFreeByteCount: () => system.freeByteCount,
    getUsableByteCount: async () => system.freeByteCount + system.purgeableByteCount,

    async openSettings() {
      system.openSettingsCount += 1;
    },

    async deleteTemporaryFiles() {
      system.deleteTemporaryFilesCount += 1;
    },
  };
  return system;
}
