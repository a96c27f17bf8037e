import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { pickValidFields } from '@/domain/guards';
import {
  checkRecords,
  migrateEntitlement,
  migrateSettings,
  parseReceiptRecords,
  parseTagRecords,
} from '@/domain/migration';
import {
  ENTITLEMENT_FIELDS,
  isDraft,
  SETTINGS_FIELDS,
  type Draft,
  type Entitlement,
  type Settings,
  type Tag,
} from '@/domain/records';
import { createDefaultSettings } from '@/domain/settings';
import { checkIds } from '@/domain/uniqueIds';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { System } from '@/services/system';

import { buildDamagedValue, buildDamageReport, isDamageReport, type DamagedValue, type DamageReport } from './damage';
import {
  DAMAGE_REPORTS_KEY,
  DRAFTS_KEY,
  ENTITLEMENT_KEY,
  getShardIdPrefix,
  SETTINGS_KEY,
  SHARD_KEYS,
  TAGS_KEY,
} from './keys';
import { hasCurrentSchemaVersion, parseList, parseRecord, type ParsedValue } from './parseValues';
import { recoverDrafts } from './recoverDrafts';
import type { Shards } from './shards';

interface Archive {
  isFirstLaunch: boolean;
  hasOutdatedSettings: boolean;
  settings: Settings;
  entitlement: Entitlement;
  tags: Tag[];
  shards: Shards;
  drafts: Draft[];
  damagedValues: DamagedValue[];
  damageReports: DamageReport[];
}

/** Reads, migrates and checks every stored value, and writes nothing. */
export async function readArchive(storage: KeyValueStorage, system: System): Promise<Archive> {
  const keys = [SETTINGS_KEY, ENTITLEMENT_KEY, TAGS_KEY, DRAFTS_KEY, DAMAGE_REPORTS_KEY, ...SHARD_KEYS];
  const texts = await storage.getItems(keys);
  const textsByKey = new Map(keys.map((key, index) => [key, texts[index]]));
  const getText = (key: string): string | null => textsByKey.get(key) ?? null;

  const storedReports = parseList(getText(DAMAGE_REPORTS_KEY), (records) => checkRecords(records, isDamageReport));
  const reportsByKey = new Map(storedReports.value.map((report) => [report.key, report]));
  const damagedValues: DamagedValue[] = [];
  const damagedReceipts: unknown[] = [];

  function readValue<T>(
    key: string,
    kind: DamageReport['kind'],
    parseText: (text: string | null) => ParsedValue<T>,
  ): T {
    const { value, damage } = parseText(getText(key));
    if (!damage) return value;

    const { text, records } = damage;
    damagedValues.push(buildDamagedValue(key, text));
    reportsByKey.set(key, buildDamageReport(key, kind, records));
    if (kind === 'receipts') damagedReceipts.push(...(records ?? []));
    return value;
  }

  const settings = readValue(SETTINGS_KEY, 'settings', (text) =>
    parseRecord(text, createDefaultSettings(system.getLocales()[0]?.currencyCode ?? null), (value, schemaVersion) =>
      pickValidFields(SETTINGS_FIELDS, migrateSettings(value, schemaVersion)),
    ),
  );
  const entitlement = readValue(ENTITLEMENT_KEY, 'entitlement', (text) =>
    parseRecord(text, FREE_ENTITLEMENT, (value, schemaVersion) =>
      pickValidFields(ENTITLEMENT_FIELDS, migrateEntitlement(value, schemaVersion)),
    ),
  );
  const tags = readValue(TAGS_KEY, 'tags', (text) =>
    parseList(text, (records, schemaVersion) => checkIds(parseTagRecords(records, schemaVersion))),
  );
  const storedDrafts = readValue(DRAFTS_KEY, 'drafts', (text) =>
    parseList(text, (records) => checkIds(checkRecords(records, isDraft))),
  );
  const shards: Shards = {};
  for (const key of SHARD_KEYS) {
    const idPrefix = getShardIdPrefix(key);
    shards[key] = readValue(key, 'receipts', (text) =>
      parseList(text, (records, schemaVersion) => checkIds(parseReceiptRecords(records, schemaVersion), idPrefix)),
    );
  }

  return {
    isFirstLaunch: getText(SETTINGS_KEY) === null,
    hasOutdatedSettings: !hasCurrentSchemaVersion(getText(SETTINGS_KEY)),
    settings,
    entitlement,
    tags,
    shards,
    drafts: recoverDrafts({ storedDrafts, damagedReceipts, shards, tags }, system.generateId),
    damagedValues,
    damageReports: [...reportsByKey.values()],
  };
}
