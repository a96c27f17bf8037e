import { AppError } from '@/domain/errors';
import { getStoredImageWidth } from '@/domain/images';
import { MAX_IMPORT_BYTE_COUNT } from '@/domain/import';
import { getImagePath, getRevisedImagePath } from '@/domain/paths';
import type { Page } from '@/domain/records';
import { createAppThunk } from '@/redux/createAppThunk';
import type { Services } from '@/services';
import type { CapturedFile } from '@/services/imageCapture';

import { runStorageWrite } from './freeSpace';

/** Stores the pages of `file`. No record refers to them yet. */
export async function importPages(
  { imageStorage, system }: Services,
  { uri, byteCount }: CapturedFile,
): Promise<Page[]> {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new AppError('imageTooLarge', `byteCount=${byteCount} exceeds MAX_IMPORT_BYTE_COUNT=${MAX_IMPORT_BYTE_COUNT}`);
  }
  const imageUri = getImagePath(system.generateId());
  await runStorageWrite(system, () => imageStorage.writeJpeg(uri, imageUri, { getWidth: getStoredImageWidth }));
  return [{ imageUri, pdf: null }];
}

/** Stores a rotated copy of `page`. No record refers to it yet. */
export const rotatePage = createAppThunk('pages/rotate', async (page: Page, { extra }): Promise<Page> => {
  const { imageStorage, system } = extra;
  const imageUri = getRevisedImagePath(page.imageUri, system.generateId());
  const options = { getWidth: getStoredImageWidth, rotationDegrees: 90 } as const;
  await runStorageWrite(system, () =>
    imageStorage.writeJpeg(imageStorage.resolveUri(page.imageUri), imageUri, options),
  );
  return { imageUri, pdf: page.pdf && { ...page.pdf, pageIndex: null } };
});
