import { ENTITLEMENT_KEY, TAGS_KEY } from '@/db/keys';
import * as db from '@/db/writeArchive';
import { clearDamagedValues } from '@/redux/archiveActions';
import type { ThunkApi } from '@/redux/types';

/**
 * Stores the damaged text, its reports and the recovered drafts, and only then rewrites each value without it. It runs
 * before every write, since a full disk can make it fail at launch.
 */
export async function quarantineDamagedValues({ dispatch, getState, extra }: ThunkApi): Promise<void> {
  const { damage, drafts, receipts, tags, settings, entitlement } = getState();
  if (damage.damagedValues.length === 0) return;

  const storage = extra.keyValueStorage;
  for (const { copyKey, text } of damage.damagedValues) await storage.setItem(copyKey, text);
  await db.writeDamageReports(storage, damage.reports);
  // Damaged or not, the settings precede the records, since format 1 checks only their `schemaVersion`.
  await db.writeSettings(storage, settings);
  await db.writeDrafts(storage, drafts);
  for (const { key } of damage.damagedValues) {
    const shard = receipts[key];
    if (shard) await db.writeShard(storage, key, shard);
    if (key === TAGS_KEY) await db.writeTags(storage, tags);
    if (key === ENTITLEMENT_KEY) await db.writeEntitlement(storage, entitlement.stored);
  }
  dispatch(clearDamagedValues());
}
