import { buildChangedShards } from '@/db/shards';
import { writeEntitlement, writeShard, writeTags } from '@/db/writeArchive';
import { FAKE_PURCHASE_TOKEN } from '@/dev/fakeBilling';
import { PRO_PRODUCT_ID } from '@/domain/entitlement';
import type { Receipt, Tag } from '@/domain/records';
import type { KeyValueStorage } from '@/services/keyValueStorage';

export interface ArchiveRecords {
  receipts: Receipt[];
  tags: Tag[];
}

/** Replaces the tags, and the shards that `receipts` fall in. */
export async function writeRecords(storage: KeyValueStorage, { receipts, tags }: ArchiveRecords): Promise<void> {
  await writeTags(storage, tags);
  const shards = buildChangedShards({}, { savedReceipts: receipts });
  await Promise.all(Object.entries(shards).map(([shardKey, shard]) => writeShard(storage, shardKey, shard)));
}

export function writeProEntitlement(storage: KeyValueStorage): Promise<void> {
  return writeEntitlement(storage, {
    isPro: true,
    productId: PRO_PRODUCT_ID,
    purchaseToken: FAKE_PURCHASE_TOKEN,
    verifiedAt: new Date().toISOString(),
    pendingSince: null,
  });
}
