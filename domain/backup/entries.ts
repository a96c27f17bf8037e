import { AppError } from '@/domain/errors';

import { MANIFEST_FILE_NAME } from './manifest';

// An absolute path, a drive letter, a ".." segment or a NUL character. Windows separates with a backslash.
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(?:^|[/\\])\.\.(?:[/\\]|$)|\0/i;

export function assertSafeEntryPaths(entryPaths: string[]): void {
  const entryIndex = entryPaths.findIndex((path) => UNSAFE_PATH_PATTERN.test(path));
  if (entryIndex !== -1) {
    throw new AppError('backupUnsafePath', `The path at entryIndex=${entryIndex} leaves the staging directory`);
  }
}

/** Returns the path prefix of the manifest: empty, or a directory when the backup was unzipped and zipped again. */
export function findRootPrefix(entryPaths: string[]): string {
  // The ZIP format requires "/", and iOS unpacks a backslash as part of the file name, which would hide the images.
  if (entryPaths.some((path) => path.includes('\\'))) {
    throw new AppError('backupForeign', 'entryPaths uses a backslash as its separator');
  }

  const manifestPaths = entryPaths.filter((path) => `/${path}`.endsWith(`/${MANIFEST_FILE_NAME}`));
  const [manifestPath] = manifestPaths;
  if (manifestPath === undefined || manifestPaths.length > 1) {
    throw new AppError('backupForeign', `Expected one ${MANIFEST_FILE_NAME}, found ${manifestPaths.length}`);
  }
  return manifestPath.slice(0, -MANIFEST_FILE_NAME.length);
}
