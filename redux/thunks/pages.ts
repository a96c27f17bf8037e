import { getStoredImageWidth, type CropArea, type RotationDegrees } from '@/domain/images';
import { getRevisedImagePath } from '@/domain/paths';
import type { Page } from '@/domain/records';
import { createAppThunk } from '@/redux/createAppThunk';

import { runStorageWrite } from './freeSpace';

interface EditPageRequest {
  page: Page;
  rotationDegrees: RotationDegrees;
  /** An area of the rotated image. */
  crop?: CropArea;
}

/** Stores a rotated and cropped copy of `page`. No record refers to it yet. */
export const editPage = createAppThunk(
  'pages/edit',
  async ({ page, ...edit }: EditPageRequest, { extra: { imageStorage, system } }): Promise<Page> => {
    const sourceUri = imageStorage.resolveUri(page.imageUri);
    const imageUri = getRevisedImagePath(page.imageUri, system.generateId());
    const options = { ...edit, getWidth: getStoredImageWidth };
    await runStorageWrite(system, () => imageStorage.writeJpeg(sourceUri, imageUri, options));
    return { imageUri, pdf: page.pdf && { ...page.pdf, pageIndex: null } };
  },
);
