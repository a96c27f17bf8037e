import type { BackupLayout } from '@/domain/backup/entries';
import { countImages, isBrokenLocalFile, isPdfPath, isUsableFile } from '@/domain/backup/fileChecks';
import { parseManifest, type Manifest } from '@/domain/backup/manifest';
import type { ArchiveContents } from '@/domain/backup/planRestore';
import { getErrorCode } from '@/domain/errors';
import { getThumbnailWidth } from '@/domain/images';
import { listRecordFiles } from '@/domain/pages';
import type { Services } from '@/services';
import type { Archiver, ProgressListener, ZipOptions } from '@/services/archiver';
import type { ImageStorage } from '@/services/imageStorage';

import { scaleProgress } from './backupProgress';
import { listStoredPaths } from './files';

const EXTRACTION_PROGRESS_END = 0.6;
// Both engines compare every entry with every one of `entryPaths`.
const RECOVERY_BATCH_SIZE = 50;

export interface PickedBackup extends BackupLayout {
  zipUri: string;
  isEncrypted: boolean;
}

interface CheckedFiles {
  /** The entry of each file that is intact in the backup. */
  entryPathsByPath: Map<string, string>;
  /** The hash of each local file that is broken, or undefined for an empty one. */
  brokenLocalFiles: Map<string, string | undefined>;
}

export interface StagedBackup extends Omit<Manifest, 'md5ByPath'>, ArchiveContents, CheckedFiles {
  damagedRecordCount: number;
  /** Pages and PDFs that are absent or damaged in the backup. */
  missingImageCount: number;
}

/** Resolves to false when an entry is corrupt. The manifest has already proved the password. */
async function tryExtraction(extraction: Promise<void>): Promise<boolean> {
  try {
    await extraction;
    return true;
  } catch (error) {
    if (['backupDamaged', 'backupWrongPassword'].includes(getErrorCode(error))) return false;
    throw error;
  }
}

/** Returns the corrupt entries. An extraction stops at the first one, so the ZIP is then extracted in parts. */
async function extractIntactEntries(
  archiver: Archiver,
  { zipUri, entryPathsByPath }: PickedBackup,
  { password, onProgress }: ZipOptions,
): Promise<Set<string>> {
  const corruptEntryPaths = new Set<string>();
  if (await tryExtraction(archiver.extractToStaging(zipUri, { password, onProgress }))) return corruptEntryPaths;

  const tryEntries = (entryPaths: string[]): Promise<boolean> =>
    tryExtraction(archiver.extractToStaging(zipUri, { password, entryPaths }));
  const entryPaths = [...entryPathsByPath.values()];
  for (let index = 0; index < entryPaths.length; index += RECOVERY_BATCH_SIZE) {
    onProgress?.(index / entryPaths.length);
    const batch = entryPaths.slice(index, index + RECOVERY_BATCH_SIZE);
    if (await tryEntries(batch)) continue;
    for (const entryPath of batch) if (!(await tryEntries([entryPath]))) corruptEntryPaths.add(entryPath);
  }
  return corruptEntryPaths;
}

async function isUndecodable(imageStorage: ImageStorage, path: string): Promise<boolean> {
  if (isPdfPath(path)) return false;
  try {
    await imageStorage.encodeBase64Jpeg(path, { getWidth: getThumbnailWidth });
    return false;
  } catch (error) {
    return getErrorCode(error) === 'imageUndecodable';
  }
}

async function checkFiles(
  { archiver, imageStorage }: Services,
  files: { path: string; entryPath: string | undefined; md5: string | undefined }[],
  onProgress: ProgressListener,
): Promise<CheckedFiles> {
  const storedPaths = await listStoredPaths(imageStorage);
  const result: CheckedFiles = { entryPathsByPath: new Map(), brokenLocalFiles: new Map() };
  for (const [index, { path, entryPath, md5 }] of files.entries()) {
    onProgress(index / files.length);
    const backupFile = entryPath === undefined ? null : await archiver.inspectStagedFile(entryPath);
    const isIntact = isUsableFile(path, backupFile) && (md5 === undefined || md5 === backupFile.md5);
    if (isIntact && entryPath !== undefined) result.entryPathsByPath.set(path, entryPath);
    if (!storedPaths.has(path)) continue;

    const localFile = await archiver.inspectStoredFile(path);
    const isReplaceable = isIntact && localFile?.md5 !== backupFile.md5;
    if (
      isBrokenLocalFile(path, localFile, backupFile) ||
      (isReplaceable && (await isUndecodable(imageStorage, path)))
    ) {
      result.brokenLocalFiles.set(path, localFile?.md5);
    }
  }
  return result;
}

/** Unpacks the backup and checks its records and files. It does not change the archive. */
export async function stageBackup(
  services: Services,
  pickedBackup: PickedBackup,
  { password, onProgress }: ZipOptions,
): Promise<StagedBackup> {
  const { archiver } = services;
  const { zipUri, manifestEntryPath } = pickedBackup;
  await archiver.extractToStaging(zipUri, { password, entryPaths: [manifestEntryPath] });
  const { md5ByPath, ...manifest } = parseManifest(await archiver.readStagedText(manifestEntryPath));
  const corruptEntryPaths = await extractIntactEntries(archiver, pickedBackup, {
    password,
    onProgress: scaleProgress(onProgress, 0, EXTRACTION_PROGRESS_END),
  });
  await archiver.deleteZip(zipUri);

  const paths = [...new Set(manifest.receipts.flatMap(listRecordFiles))];
  const files = paths.map((path) => {
    const entryPath = pickedBackup.entryPathsByPath.get(path);
    return { path, entryPath: corruptEntryPaths.has(entryPath ?? '') ? undefined : entryPath, md5: md5ByPath[path] };
  });
  const checkedFiles = await checkFiles(services, files, scaleProgress(onProgress, EXTRACTION_PROGRESS_END, 1));
  const filePaths = new Set(checkedFiles.entryPathsByPath.keys());
  const missingImageCount = countImages(paths.filter((path) => !filePaths.has(path)));
  return { ...manifest, ...checkedFiles, filePaths, missingImageCount };
}
