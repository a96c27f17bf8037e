import { AppError } from '@/domain/errors';

import { MANIFEST_FILE_NAME } from './manifest';

// An absolute path, a drive letter, a ".." segment or a NUL character. Windows separates with a backslash.
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(?:^|[/\\])\.\.(?:[/\\]|$)|\0/i;
const NESTED_BACKUP_PATTERN = /(?:^|\/)Hikae-backup_[^/]*\.zip$/;

export interface BackupLayout {
  manifestEntryPath: string;
  /** The entry of each file, by its path relative to the manifest. */
  entryPathsByPath: Map<string, string>;
}

function normalizeSeparators(entryPath: string): string {
  return entryPath.replaceAll('\\', '/');
}

function findManifestEntryPath(entryPaths: string[]): string {
  const manifestPaths = entryPaths.filter((path) => `/${normalizeSeparators(path)}`.endsWith(`/${MANIFEST_FILE_NAME}`));
  // Cloud storage puts the ZIPs that are downloaded together into another ZIP.
  const backupCount =
    manifestPaths.length || entryPaths.filter((path) => NESTED_BACKUP_PATTERN.test(normalizeSeparators(path))).length;
  if (backupCount > 1) throw new AppError('backupMultiple', `Expected one backup, found backupCount=${backupCount}`);

  const [manifestPath] = manifestPaths;
  if (manifestPath === undefined) throw new AppError('backupForeign', `entryPaths has no ${MANIFEST_FILE_NAME}`);
  return manifestPath;
}

/** The backup can be in a directory and use either separator, as when it was unzipped and zipped again. */
export function findBackupLayout(entryPaths: string[]): BackupLayout {
  const entryIndex = entryPaths.findIndex((path) => UNSAFE_PATH_PATTERN.test(path));
  if (entryIndex !== -1) {
    throw new AppError('backupUnsafePath', `The path at entryIndex=${entryIndex} leaves the staging directory`);
  }

  const manifestEntryPath = findManifestEntryPath(entryPaths);
  const rootPrefix = normalizeSeparators(manifestEntryPath).slice(0, -MANIFEST_FILE_NAME.length);
  const entryPathsByPath = new Map<string, string>();
  for (const entryPath of entryPaths) {
    const path = normalizeSeparators(entryPath);
    const isBackupFile = path.startsWith(rootPrefix) && !path.endsWith('/');
    if (isBackupFile) entryPathsByPath.set(path.slice(rootPrefix.length), entryPath);
  }
  return { manifestEntryPath, entryPathsByPath };
}
