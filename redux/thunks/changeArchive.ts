import { buildChangedShards, findReceipt, type ReceiptChanges, type Shards } from '@/db/shards';
import * as db from '@/db/writeArchive';
import { trackBackdatedReceipts } from '@/domain/backup/status';
import { isReceipt, type Draft, type Entitlement, type Settings, type Tag } from '@/domain/records';
import {
  clearDamageReports,
  replaceDrafts,
  replaceEntitlement,
  replaceSettings,
  replaceShards,
  replaceTags,
} from '@/redux/archiveActions';
import { selectIsArchiveLoaded } from '@/redux/selectors/launch';
import type { ThunkApi } from '@/redux/types';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { runStorageWrite } from './freeSpace';
import { quarantineDamagedValues } from './quarantineDamagedValues';

/** Each method writes to storage, and then updates the state. */
export interface ArchiveWriter {
  writeReceipts(changes: ReceiptChanges): Promise<void>;
  writeTags(tags: Tag[]): Promise<void>;
  writeDrafts(drafts: Draft[]): Promise<void>;
  writeSettings(settings: Settings): Promise<void>;
  writeEntitlement(entitlement: Entitlement): Promise<void>;
  clearDamageReports(): Promise<void>;
}

function createArchiveWriter(api: ThunkApi): ArchiveWriter {
  const { dispatch, getState, extra } = api;

  async function writeSettings(settings: Settings): Promise<void> {
    await quarantineDamagedValues(api);
    await db.writeSettings(extra.keyValueStorage, settings);
    dispatch(replaceSettings(settings));
  }

  async function prepareStorage(): Promise<KeyValueStorage> {
    await quarantineDamagedValues(api);
    // Format 1 checks only the version of the settings. After a downgrade it would reset each newer value as corrupt.
    if (getState().launch.hasOutdatedSettings) await writeSettings(getState().settings);
    return extra.keyValueStorage;
  }

  return {
    writeSettings,

    async writeReceipts(changes) {
      const { savedReceipts = [] } = changes;
      for (const receipt of savedReceipts) {
        const { id } = receipt;
        if (!isReceipt(receipt)) throw new TypeError(`The receipt with id=${id} would fail the check at launch`);
      }
      const { settings, receipts: shards } = getState();
      const trackedSettings = trackBackdatedReceipts(settings, savedReceipts, (id) => findReceipt(shards, id));
      if (trackedSettings !== settings) await writeSettings(trackedSettings);

      const writtenShards: Shards = {};
      try {
        for (const [shardKey, receipts] of Object.entries(buildChangedShards(shards, changes))) {
          await db.writeShard(await prepareStorage(), shardKey, receipts);
          writtenShards[shardKey] = receipts;
        }
      } finally {
        // After a failed write, the state must still match the shards that were written before it.
        if (Object.keys(writtenShards).length > 0) dispatch(replaceShards(writtenShards));
      }
    },

    async writeTags(tags) {
      await db.writeTags(await prepareStorage(), tags);
      dispatch(replaceTags(tags));
    },

    async writeDrafts(drafts) {
      await db.writeDrafts(await prepareStorage(), drafts);
      dispatch(replaceDrafts(drafts));
    },

    async writeEntitlement(entitlement) {
      await db.writeEntitlement(await prepareStorage(), entitlement);
      dispatch(replaceEntitlement(entitlement));
    },

    async clearDamageReports() {
      await db.writeDamageReports(await prepareStorage(), []);
      dispatch(clearDamageReports());
    },
  };
}

/**
 * Runs `change` under `writeLock`, so that no other change reads the state before it ends. It is the only source of
 * an `ArchiveWriter`. The lock is not reentrant: `change` must not await a thunk that calls `changeArchive`.
 */
export function changeArchive<T>(api: ThunkApi, change: (writer: ArchiveWriter) => Promise<T>): Promise<T> {
  return api.extra.writeLock.runExclusive(() => {
    // Stored values are built from the state, so a write before the archive is loaded would erase records.
    if (!selectIsArchiveLoaded(api.getState())) {
      throw new Error(`Cannot write while launch.status=${api.getState().launch.status}`);
    }
    return runStorageWrite(api.extra.system, () => change(createArchiveWriter(api)));
  });
}
