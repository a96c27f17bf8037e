import type { ZodType } from 'zod';

import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { AppError } from '@/domain/errors';
import type { Entitlement, Settings, Tag } from '@/domain/records';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { CURRENT_SCHEMA_VERSION, ENTITLEMENT_KEY, SETTINGS_KEY, SHARD_KEYS, TAGS_KEY } from './keys';
import type { Shards } from './shards';
import {
  createDefaultSettings,
  entitlementSchema,
  parseStoredValue,
  settingsSchema,
  shardSchema,
  tagsSchema,
  versionSchema,
} from './storedValues';
import { writeSettings } from './writeArchive';

interface Archive {
  settings: Settings;
  entitlement: Entitlement;
  tags: Tag[];
  shards: Shards;
  /** The keys whose values did not parse and were reset. */
  corruptKeys: string[];
}

function assertSupportedVersion(settingsText: string): void {
  const schemaVersion = parseStoredValue(settingsText, versionSchema)?.schemaVersion ?? CURRENT_SCHEMA_VERSION;
  if (schemaVersion > CURRENT_SCHEMA_VERSION) {
    throw new AppError(
      'archiveTooNew',
      `Stored schemaVersion=${schemaVersion} is newer than CURRENT_SCHEMA_VERSION=${CURRENT_SCHEMA_VERSION}`,
    );
  }
}

/**
 * Reads every stored value. A value that does not parse is copied to `<key>.corrupt.<time>` and then reset.
 * On the first launch, stores the settings with `regionCurrency` as the default currency.
 */
export async function readArchive(storage: KeyValueStorage, regionCurrency: string | null): Promise<Archive> {
  const keys = [SETTINGS_KEY, ENTITLEMENT_KEY, TAGS_KEY, ...SHARD_KEYS];
  const texts = await storage.getItems(keys);
  const textsByKey = new Map(keys.map((key, index) => [key, texts[index]]));
  const corruptKeys: string[] = [];

  async function readValue<T>(key: string, schema: ZodType<T>, defaultValue: T): Promise<T> {
    const text = textsByKey.get(key) ?? null;
    if (text === null) return defaultValue;

    const value = parseStoredValue(text, schema);
    if (value !== undefined) return value;

    await storage.setItem(`${key}.corrupt.${Date.now()}`, text);
    await storage.setItem(key, JSON.stringify(defaultValue));
    corruptKeys.push(key);
    return defaultValue;
  }

  const defaultSettings = createDefaultSettings(regionCurrency);
  const settingsText = textsByKey.get(SETTINGS_KEY) ?? null;
  if (settingsText === null) await writeSettings(storage, defaultSettings);
  else assertSupportedVersion(settingsText);

  const settings = await readValue(SETTINGS_KEY, settingsSchema, defaultSettings);
  const entitlement = await readValue(ENTITLEMENT_KEY, entitlementSchema, FREE_ENTITLEMENT);
  const tags = await readValue(TAGS_KEY, tagsSchema, []);
  const shards: Shards = {};
  for (const key of SHARD_KEYS) {
    shards[key] = await readValue(key, shardSchema, []);
  }
  return { settings, entitlement, tags, shards, corruptKeys };
}
