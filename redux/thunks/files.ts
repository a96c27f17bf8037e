import { listRecordFiles, type FileOwner } from '@/domain/pages';
import type { Page } from '@/domain/records';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectReceipts } from '@/redux/selectors/receipts';
import type { ThunkApi } from '@/redux/types';

import { changeArchive } from './changeArchive';

/**
 * Deletes the files of `formerRecords` that no receipt or draft refers to now. Resolves to false when a file remains,
 * whose pages `refreshDrafts` then finds as a draft.
 */
export async function deleteUnreferencedFiles(
  { getState, extra }: ThunkApi,
  formerRecords: FileOwner[],
): Promise<boolean> {
  const referencedPaths = new Set([...selectReceipts(getState()), ...getState().drafts].flatMap(listRecordFiles));
  const results = await Promise.allSettled(
    formerRecords.map(async (record) => {
      for (const path of listRecordFiles(record)) {
        if (!referencedPaths.has(path)) await extra.imageStorage.deleteFile(path);
      }
    }),
  );
  return results.every(({ status }) => status === 'fulfilled');
}

/** Deletes the files of those `pages` that were imported or cropped, but did not become part of a record. */
export const discardPages = createAppThunk('files/discardPages', (pages: Page[], api) =>
  changeArchive(api, () => deleteUnreferencedFiles(api, [{ pages }])),
);
