import { createDefaultSettings } from '@/db/storedValues';
import { writeSettings } from '@/db/writeArchive';
import { writeProEntitlement, writeRecords, type ArchiveRecords } from '@/dev/writeRecords';
import type { Settings } from '@/domain/records';

import type { FakeServices } from './createFakeServices';
import { buildImageBytes } from './fakeImageStorage';

export interface ArchiveSeed extends Partial<ArchiveRecords> {
  /** Also makes the fake store own the purchase. */
  isPro?: boolean;
  settings?: Partial<Settings>;
}

/** Stores an archive as an earlier launch would have left it. Call it once, before the app loads. */
export async function seedArchive(
  { billing, imageStorage, keyValueStorage, system }: FakeServices,
  { receipts = [], tags = [], isPro = false, settings }: ArchiveSeed = {},
): Promise<void> {
  const defaultSettings = createDefaultSettings(system.locales[0]?.currencyCode ?? null);
  await writeSettings(keyValueStorage, { ...defaultSettings, ...settings });
  await writeRecords(keyValueStorage, { receipts, tags });
  for (const path of receipts.flatMap(({ imageUri, thumbUri }) => [imageUri, thumbUri])) {
    imageStorage.files.set(path, buildImageBytes(path));
  }
  if (isPro) {
    billing.ownership = 'owned';
    await writeProEntitlement(keyValueStorage);
  }
}
