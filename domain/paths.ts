// The names of all files that come from one imported file start with the same `fileId`, a UUID, so that they can be
// grouped again when their record is lost.
export const IMAGE_DIRECTORY = 'images';
export const THUMBNAIL_DIRECTORY = 'thumbnails';
export const PDF_DIRECTORY = 'pdfs';

const IMAGE_PATH_PATTERN =
  /^images\/(?<fileId>[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:_p(?<pageNumber>\d+))?(?<revision>_r\w+)?\.jpg$/;
const REVISION_DIGIT_COUNT = 12;

export function getImagePath(fileId: string): string {
  return `${IMAGE_DIRECTORY}/${fileId}.jpg`;
}

export function getPdfPath(fileId: string): string {
  return `${PDF_DIRECTORY}/${fileId}.pdf`;
}

export function getPdfPagePath(fileId: string, pageIndex: number): string {
  return getImagePath(`${fileId}_p${String(pageIndex + 1).padStart(2, '0')}`);
}

/** Returns the path for a changed copy of `imageUri`. A new name keeps caches from showing the old image. */
export function getRevisedImagePath(imageUri: string, revisionId: string): string {
  return imageUri.replace(/(_r\w+)?\.jpg$/, `_r${revisionId.slice(-REVISION_DIGIT_COUNT)}.jpg`);
}

export function getThumbnailPath(imageUri: string): string {
  return THUMBNAIL_DIRECTORY + imageUri.slice(IMAGE_DIRECTORY.length);
}

/** Returns null for a file that the app did not name. `pageIndex` is that of an unchanged PDF page. */
export function parseImagePath(imageUri: string): { fileId: string; pageIndex: number | null } | null {
  const { fileId, pageNumber, revision } = IMAGE_PATH_PATTERN.exec(imageUri)?.groups ?? {};
  if (!fileId) return null;
  return { fileId, pageIndex: pageNumber && !revision ? Number(pageNumber) - 1 : null };
}
