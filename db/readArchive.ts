import { salvageDraft } from '@/domain/drafts';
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
  RECEIPT_FIELDS,
  SETTINGS_FIELDS,
  type Draft,
  type Entitlement,
  type Settings,
  type Tag,
} from '@/domain/records';
import { createDefaultSettings } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { buildDamagedValue, isDamageReport, type DamagedValue, type DamageReport } from './damage';
import { DAMAGE_REPORTS_KEY, DRAFTS_KEY, ENTITLEMENT_KEY, SETTINGS_KEY, SHARD_KEYS, TAGS_KEY } from './keys';
import { parseList, parseRecord, type ParsedValue } from './parseValues';
import type { Shards } from './shards';

// The drafts and the reports are one value each, which must stay small. Further images are found as orphaned files.
const MAX_SALVAGED_DRAFT_COUNT = 100;
const MAX_REPORTED_NAME_COUNT = 3;
const NAME_FIELDS = { storeName: RECEIPT_FIELDS.storeName, name: RECEIPT_FIELDS.storeName };

interface Archive {
  isFirstLaunch: boolean;
  settings: Settings;
  entitlement: Entitlement;
  tags: Tag[];
  shards: Shards;
  drafts: Draft[];
  damagedValues: DamagedValue[];
  damageReports: DamageReport[];
}

function listRecordNames(records: unknown[]): string[] {
  const names = records.flatMap((record) => Object.values(pickValidFields(NAME_FIELDS, record)));
  return names.filter((name) => name !== '').slice(0, MAX_REPORTED_NAME_COUNT);
}

/** Leaves out a receipt that an interrupted launch has already added to `storedDrafts`. */
function appendSalvagedDrafts(storedDrafts: Draft[], damagedReceipts: unknown[], tags: Tag[]): Draft[] {
  const salvagedDrafts = damagedReceipts
    .slice(0, MAX_SALVAGED_DRAFT_COUNT)
    .flatMap((receipt) => salvageDraft(receipt, tags) ?? [])
    .filter((draft) => !storedDrafts.some(({ id }) => id === draft.id));
  return [...storedDrafts, ...salvagedDrafts];
}

function hasContent({ pages, typedValues }: Draft): boolean {
  return pages.length > 0 || Object.keys(typedValues).length > 0;
}

/** Reads, migrates and checks every stored value, and writes nothing. */
export async function readArchive(storage: KeyValueStorage, regionCurrency: string | null): Promise<Archive> {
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
    reportsByKey.set(key, { key, kind, recordCount: records?.length ?? null, names: listRecordNames(records ?? []) });
    if (kind === 'receipts') damagedReceipts.push(...(records ?? []));
    return value;
  }

  const settings = readValue(SETTINGS_KEY, 'settings', (text) =>
    parseRecord(text, createDefaultSettings(regionCurrency), (value, schemaVersion) =>
      pickValidFields(SETTINGS_FIELDS, migrateSettings(value, schemaVersion)),
    ),
  );
  const entitlement = readValue(ENTITLEMENT_KEY, 'entitlement', (text) =>
    parseRecord(text, FREE_ENTITLEMENT, (value, schemaVersion) =>
      pickValidFields(ENTITLEMENT_FIELDS, migrateEntitlement(value, schemaVersion)),
    ),
  );
  const tags = readValue(TAGS_KEY, 'tags', (text) => parseList(text, parseTagRecords));
  const storedDrafts = readValue(DRAFTS_KEY, 'drafts', (text) =>
    parseList(text, (records) => checkRecords(records, isDraft)),
  );
  const shards: Shards = {};
  for (const key of SHARD_KEYS)
    shards[key] = readValue(key, 'receipts', (text) => parseList(text, parseReceiptRecords));

  return {
    isFirstLaunch: getText(SETTINGS_KEY) === null,
    settings,
    entitlement,
    tags,
    shards,
    drafts: appendSalvagedDrafts(storedDrafts.filter(hasContent), damagedReceipts, tags),
    damagedValues,
    damageReports: [...reportsByKey.values()],
  };
}
