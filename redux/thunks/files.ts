import { getErrorCode } from '@/domain/errors';
import { getThumbnailWidth } from '@/domain/images';
import { listPages, listRecordFiles, type FileOwner } from '@/domain/pages';
import { getThumbnailPath, IMAGE_DIRECTORY, PDF_DIRECTORY, THUMBNAIL_DIRECTORY } from '@/domain/paths';
import type { Page, Receipt } from '@/domain/records';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectReceipts } from '@/redux/selectors/receipts';
import type { ThunkApi } from '@/redux/types';
import type { ImageStorage } from '@/services/imageStorage';

import { changeArchive } from './changeArchive';

export async function listStoredPaths(
  imageStorage: ImageStorage,
  directoryPaths = [IMAGE_DIRECTORY, THUMBNAIL_DIRECTORY, PDF_DIRECTORY],
): Promise<Set<string>> {
  const paths = new Set<string>();
  for (const directoryPath of directoryPaths) {
    for (const fileName of await imageStorage.listFileNames(directoryPath)) paths.add(`${directoryPath}/${fileName}`);
  }
  return paths;
}

/** A page whose image is missing or broken gets no thumbnail, and the list shows a placeholder. */
export async function writeThumbnail(imageStorage: ImageStorage, { imageUri, thumbUri }: Receipt): Promise<void> {
  if (imageUri === null || thumbUri === null || !imageStorage.getByteCount(imageUri)) return;
  try {
    await imageStorage.writeJpeg(imageStorage.resolveUri(imageUri), thumbUri, { getWidth: getThumbnailWidth });
  } catch (error) {
    if (getErrorCode(error) !== 'imageUndecodable') throw error;
  }
}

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
      // A draft names no thumbnail, but has one after a failed save or when it comes from a lost receipt.
      const thumbnailPaths = listPages(record).map(({ imageUri }) => getThumbnailPath(imageUri));
      for (const path of new Set([...thumbnailPaths, ...listRecordFiles(record)])) {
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
