import { IMAGE_DIRECTORY, PDF_DIRECTORY, THUMBNAIL_DIRECTORY } from '@/domain/paths';
import type { ProgressListener } from '@/services/archiver';
import type { ImageStorage } from '@/services/imageStorage';

export async function listStoredPaths(imageStorage: ImageStorage): Promise<Set<string>> {
  const storedPaths = new Set<string>();
  for (const directory of [IMAGE_DIRECTORY, THUMBNAIL_DIRECTORY, PDF_DIRECTORY]) {
    for (const fileName of await imageStorage.listFileNames(directory)) storedPaths.add(`${directory}/${fileName}`);
  }
  return storedPaths;
}

/** Returns a listener for one step, which fills the range from `start` to `end` of `onProgress`. */
export function scaleProgress(onProgress: ProgressListener | undefined, start: number, end: number): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}
