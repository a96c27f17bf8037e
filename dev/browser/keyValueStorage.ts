import { clear, createStore, del, getMany, keys as getKeys, set } from 'idb-keyval';

import { getShardKey, SETTINGS_KEY, SHARD_KEYS } from '@/db/keys';
import { AppError } from '@/domain/errors';
import { CURRENT_SCHEMA_VERSION } from '@/domain/records';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { getParameter } from './parameters';

const NEWER_SETTINGS_TEXT = JSON.stringify({ schemaVersion: CURRENT_SCHEMA_VERSION + 1 });

const valueStore = createStore('hikae-values', 'values');

export const indexedDbStorage: KeyValueStorage = {
  getItems: async (keys) => (await getMany<string | undefined>(keys, valueStore)).map((value) => value ?? null),
  setItem: (key, value) => set(key, value, valueStore),
  listKeys: () => getKeys<string>(valueStore),
  removeItem: (key) => del(key, valueStore),
};

export function clearValues(): Promise<void> {
  return clear(valueStore);
}

/** Writes invalid JSON to the first shard that holds a receipt, or to shard 00 of an empty archive. */
export async function corruptFirstShard(): Promise<void> {
  const texts = await indexedDbStorage.getItems(SHARD_KEYS);
  const shardKey = SHARD_KEYS.find((_, index) => texts[index]?.includes('"id"')) ?? getShardKey('00');
  await indexedDbStorage.setItem(shardKey, '[{"id":');
}

export function assertFreeSpace(): void {
  if (getParameter('storage') === 'full') throw new AppError('storageFull', 'Write rejected by storage=full');
}

/** Adds the faults of the `storage` parameter to `indexedDbStorage`. */
export function createKeyValueStorage(): KeyValueStorage {
  let readCount = 0;
  return {
    ...indexedDbStorage,

    async getItems(keys) {
      readCount += 1;
      const fault = getParameter('storage');
      if (fault === 'readFailure' && readCount === 1) throw new Error('Read rejected by storage=readFailure');
      const texts = await indexedDbStorage.getItems(keys);
      return texts.map((text, index) =>
        fault === 'newer' && keys[index] === SETTINGS_KEY ? NEWER_SETTINGS_TEXT : text,
      );
    },

    async setItem(key, value) {
      assertFreeSpace();
      await indexedDbStorage.setItem(key, value);
    },
  };
}
