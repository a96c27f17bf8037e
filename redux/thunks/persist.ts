// Each function writes one kind of value and then updates its slice. The caller holds `writeLock`.
import { createAction } from '@reduxjs/toolkit';

import { buildChangedShards, type ReceiptChanges, type Shards } from '@/db/shards';
import { writeEntitlement, writeSettings, writeShard, writeTags } from '@/db/writeArchive';
import { resolveTagNames } from '@/domain/tags';
import type { Entitlement, Settings, Tag } from '@/domain/types';
import { createAppThunk } from '@/redux/createAppThunk';
import type { ThunkApi } from '@/redux/types';

export const replaceShards = createAction<Shards>('receipts/replaceShards');

export const persistReceipts = createAppThunk(
  'receipts/persist',
  async (changes: ReceiptChanges, { dispatch, getState, extra }) => {
    const writtenShards: Shards = {};
    try {
      for (const [shardKey, receipts] of Object.entries(buildChangedShards(getState().receipts, changes))) {
        await writeShard(extra.keyValueStorage, shardKey, receipts);
        writtenShards[shardKey] = receipts;
      }
    } finally {
      // After a failed write, the state must still match the shards that were written before it.
      if (Object.keys(writtenShards).length > 0) dispatch(replaceShards(writtenShards));
    }
  },
);

export const persistTags = createAppThunk('tags/persist', async (tags: Tag[], { extra }) => {
  await writeTags(extra.keyValueStorage, tags);
  return tags;
});

export const persistSettings = createAppThunk('settings/persist', async (settings: Settings, { extra }) => {
  await writeSettings(extra.keyValueStorage, settings);
  return settings;
});

export const persistEntitlement = createAppThunk('entitlement/persist', async (entitlement: Entitlement, { extra }) => {
  await writeEntitlement(extra.keyValueStorage, entitlement);
  return entitlement;
});

/** Returns the ids of `tagNames` after storing the new tags, so that a tag is written before its receipts. */
export async function persistTagNames({ dispatch, getState, extra }: ThunkApi, tagNames: string[]): Promise<string[]> {
  const { tags } = getState();
  const { tagIds, createdTags } = resolveTagNames(tags, tagNames, () => extra.system.generateId());
  if (createdTags.length > 0) await dispatch(persistTags([...tags, ...createdTags])).unwrap();
  return tagIds;
}
