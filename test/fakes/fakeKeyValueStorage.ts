import type { KeyValueStorage } from '@/services/keyValueStorage';

export interface FakeKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While set, `getItems` rejects with it. */
  readError: Error | null;
  /** While set, `setItem` rejects with it. */
  writeError: Error | null;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const storage: FakeKeyValueStorage = {
    values: new Map(),
    readError: null,
    writeError: null,

    async getItems(keys) {
      if (storage.readError) throw storage.readError;
      return keys.map((key) => storage.values.get(key) ?? null);
    },

    async setItem(key, value) {
      if (storage.writeError) throw storage.writeError;
      storage.values.set(key, value);
    },

    listKeys: async () => [...storage.values.keys()],
    removeItem: async (key) => void storage.values.delete(key),
  };
  return storage;
}
