export interface KeyValueStorage {
  /** Returns the value of each of `keys`, in order, or null for an absent key. Trailing whitespace is lost. */
  getItems(keys: string[]): Promise<(string | null)[]>;
  /** Replaces the value atomically. Rejects with 'storageFull' when the platform reports a full disk. */
  setItem(key: string, value: string): Promise<void>;
  listKeys(): Promise<readonly string[]>;
  removeItem(key: string): Promise<void>;
}
