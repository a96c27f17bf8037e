import { AppError } from '@/domain/errors';
import {
  getImagePath,
  getStoredImageWidth,
  getThumbnailPath,
  IMAGE_DIRECTORY,
  MAX_IMAGE_BYTE_COUNT,
  parseImageFileName,
} from '@/domain/images';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectReceipt, selectReceipts } from '@/redux/selectors/receipts';
import type { ThunkApi } from '@/redux/types';
import type { CapturedFile } from '@/services/imageCapture';
import type { ImageStorage } from '@/services/imageStorage';

import { detectFullStorage } from './detectFullStorage';

/** Deletes the thumbnail first, so that an interruption leaves a visible draft and no orphaned file. */
export async function deleteImageFiles(imageStorage: ImageStorage, receiptId: string): Promise<void> {
  await imageStorage.deleteFile(getThumbnailPath(receiptId));
  await imageStorage.deleteFile(getImagePath(receiptId));
}

/** Finds the stored images that have no receipt. */
export const refreshDrafts = createAppThunk('drafts/refresh', async (_: void, { getState, extra }) => {
  const fileNames = await extra.imageStorage.listFileNames(IMAGE_DIRECTORY);
  const receiptIds = new Set(selectReceipts(getState()).map((receipt) => receipt.id));
  return fileNames.flatMap((fileName) => parseImageFileName(fileName) ?? []).filter((id) => !receiptIds.has(id));
});

/** Stores `file` as the image of a new draft, and returns the draft's id. */
export const createDraft = createAppThunk('drafts/create', async ({ uri, byteCount }: CapturedFile, { extra }) => {
  if (byteCount > MAX_IMAGE_BYTE_COUNT) {
    throw new AppError('imageTooLarge', `byteCount=${byteCount} exceeds MAX_IMAGE_BYTE_COUNT=${MAX_IMAGE_BYTE_COUNT}`);
  }
  const draftId = extra.system.generateId();
  await detectFullStorage(extra.system, () =>
    extra.imageStorage.writeJpeg(uri, getImagePath(draftId), { getWidth: getStoredImageWidth }),
  );
  return draftId;
});

/** Skips `change` when a save or a restore that held `writeLock` first has given the image a receipt. */
function changeDraft({ getState, extra }: ThunkApi, draftId: string, change: () => Promise<void>): Promise<void> {
  return extra.writeLock.runExclusive(async () => {
    if (!selectReceipt(getState(), draftId)) await detectFullStorage(extra.system, change);
  });
}

export const rotateDraft = createAppThunk('drafts/rotate', (draftId: string, api) => {
  const { imageStorage } = api.extra;
  const path = getImagePath(draftId);
  return changeDraft(api, draftId, () =>
    imageStorage.writeJpeg(imageStorage.resolveUri(path), path, { getWidth: getStoredImageWidth, rotationDegrees: 90 }),
  );
});

export const discardDraft = createAppThunk('drafts/discard', (draftId: string, api) =>
  changeDraft(api, draftId, () => deleteImageFiles(api.extra.imageStorage, draftId)),
);
