import { writeDrafts, writeSettings } from '@/db/writeArchive';
import { writeProEntitlement, writeRecords, type ArchiveRecords } from '@/dev/writeRecords';
import { listRecordFiles } from '@/domain/pages';
import type { Draft, Settings } from '@/domain/records';
import { createDefaultSettings } from '@/domain/settings';

import type { FakeServices } from './createFakeServices';
import { buildImageBytes } from './fakeImageStorage';

export interface ArchiveSeed extends Partial<ArchiveRecords> {
  /** Also makes the fake store own the purchase. */
  isPro?: boolean;
  drafts?: Draft[];
  settings?: Partial<Settings>;
}

/** Stores an archive as an earlier launch would have left it. Call it once, before the app loads. */
export async function seedArchive(
  { billing, imageStorage, keyValueStorage, system }: FakeServices,
  { receipts = [], tags = [], drafts = [], isPro = false, settings }: ArchiveSeed = {},
): Promise<void> {
  const defaultSettings = createDefaultSettings(system.locales[0]?.currencyCode ?? null);
  await writeSettings(keyValueStorage, { ...defaultSettings, ...settings });
  await writeRecords(keyValueStorage, { receipts, tags });
  await writeDrafts(keyValueStorage, drafts);
  for (const path of [...receipts, ...drafts].flatMap(listRecordFiles)) {
    imageStorage.files.set(path, buildImageBytes(path));
  }
  if (isPro) {
    billing.ownership = 'owned';
    await writeProEntitlement(keyValueStorage);
  }
}
