// Each function writes one kind of value and then updates its slice. The caller holds `writeLock`.
import { createAction } from '@reduxjs/toolkit';

import { buildChangedShards, type ReceiptChanges, type Shards } from '@/db/shards';
import { writeEntitlement, writeSettings, writeShard, writeTags } from '@/db/writeArchive';
import type { Entitlement, Settings, Tag } from '@/domain/records';
import { resolveTagNames } from '@/domain/tags';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectIsArchiveLoaded } from '@/redux/selectors/launch';
import type { ThunkApi } from '@/redux/types';
import type { KeyValueStorage } from '@/services/keyValueStorage';

export const replaceShards = createAction<Shards>('receipts/replaceShards');

/** Stored values are built from the state, so a write before the archive is loaded would erase records. */
function getWritableStorage({ getState, extra }: ThunkApi): KeyValueStorage {
  if (!selectIsArchiveLoaded(getState())) {
    throw new Error(`Cannot write while launch.status=${getState().launch.status}`);
  }
  return extra.keyValueStorage;
}

export const persistReceipts = createAppThunk('receipts/persist', async (changes: ReceiptChanges, api) => {
  const writtenShards: Shards = {};
  try {
    for (const [shardKey, receipts] of Object.entries(buildChangedShards(api.getState().receipts, changes))) {
      await writeShard(getWritableStorage(api), shardKey, receipts);
      writtenShards[shardKey] = receipts;
    }
  } finally {
    // After a failed write, the state must still match the shards that were written before it.
    if (Object.keys(writtenShards).length > 0) api.dispatch(replaceShards(writtenShards));
  }
});

export const persistTags = createAppThunk('tags/persist', async (tags: Tag[], api) => {
  await writeTags(getWritableStorage(api), tags);
  return tags;
});

export const persistSettings = createAppThunk('settings/persist', async (settings: Settings, api) => {
  await writeSettings(getWritableStorage(api), settings);
  return settings;
});

export const persistEntitlement = createAppThunk('entitlement/persist', async (entitlement: Entitlement, api) => {
  await writeEntitlement(getWritableStorage(api), entitlement);
  return entitlement;
});

/** Returns the ids of `tagNames` after storing the new tags, so that a tag is written before its receipts. */
export async function persistTagNames({ dispatch, getState, extra }: ThunkApi, tagNames: string[]): Promise<string[]> {
  const { tags } = getState();
  const { tagIds, createdTags } = resolveTagNames(tags, tagNames, () => extra.system.generateId());
  if (createdTags.length > 0) await dispatch(persistTags([...tags, ...createdTags])).unwrap();
  return tagIds;
}
