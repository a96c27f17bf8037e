import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { AppError } from '@/domain/errors';
import type { Archiver, ProgressListener, ZipContents } from '@/services/archiver';

import { createDirectory, deleteIfExists, moveFile, writeTextFile } from './files';
import { getTemporaryDirectory, prepareExportFile } from './temporaryFiles';

// Android file providers report any of these for a ZIP.
const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];
// `unzip` uses ERR_UNZIP both for corrupt data and for a full disk, so only the message tells them apart.
const WRITE_FAILURE_PATTERN = /ENOSPC|No space left on device|failed to write extracted file/;

export const archiver: Archiver = {
  async createZip(fileName, contents, onProgress) {
    // `zip` flattens a list of files to their base names, so the ZIP's layout is first built in a directory.
    const sourceDirectory = getTemporaryDirectory('backup');
    deleteIfExists(sourceDirectory);
    const zipFile = prepareExportFile(fileName);
    try {
      await copyContents(contents, sourceDirectory, (fraction) => onProgress(fraction / 2));
      await runWithProgress(
        () => zip(convertToPath(sourceDirectory.uri), convertToPath(zipFile.uri), BEST_SPEED),
        (fraction) => onProgress(0.5 + fraction / 2),
      );
      return { uri: zipFile.uri, fileName, mimeType: 'application/zip' };
    } catch (error) {
      deleteIfExists(zipFile);
      throw error;
    } finally {
      deleteIfExists(sourceDirectory);
    }
  },

  async pickZip() {
    const { assets } = await getDocumentAsync({ type: ZIP_MIME_TYPES, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const zipFile = new File(getTemporaryDirectory('restore'), 'backup.zip');
    await moveFile(new File(asset.uri), zipFile);
    return zipFile.uri;
  },

  async listEntries(zipUri) {
    try {
      const entries = await listContents(convertToPath(zipUri));
      return entries.map(({ path, size }) => ({ path, byteCount: size }));
    } catch (cause) {
      throw new AppError('backupDamaged', `listContents failed for zipUri=${zipUri}`, { cause });
    }
  },

  async extractToStaging(zipUri, onProgress) {
    const stagingDirectory = getStagingDirectory();
    deleteIfExists(stagingDirectory);
    try {
      await runWithProgress(() => unzip(convertToPath(zipUri), convertToPath(stagingDirectory.uri)), onProgress);
    } catch (cause) {
      const code = WRITE_FAILURE_PATTERN.test(String(cause)) ? 'storageFull' : 'backupDamaged';
      throw new AppError(code, `unzip failed for zipUri=${zipUri}`, { cause });
    }
  },

  async readStagedText(stagedPath) {
    return new File(getStagingDirectory(), stagedPath).text();
  },

  async moveStagedFile(stagedPath, path) {
    await moveFile(new File(getStagingDirectory(), stagedPath), new File(Paths.document, path));
  },

  async deleteStaging() {
    deleteIfExists(getTemporaryDirectory('restore'));
  },
};

function getStagingDirectory(): Directory {
  return new Directory(getTemporaryDirectory('restore'), 'staging');
}

/** react-native-zip-archive removes "file://" from `fileUri`, but does not decode it. */
function convertToPath(fileUri: string): string {
  return decodeURIComponent(new URL(fileUri).pathname);
}

async function copyContents(
  { textFiles, imagePaths }: ZipContents,
  outputDirectory: Directory,
  onProgress: ProgressListener,
): Promise<void> {
  for (const { fileName, text } of textFiles) {
    writeTextFile(new File(outputDirectory, fileName), text);
  }
  for (const directoryPath of new Set(imagePaths.map((path) => Paths.dirname(path)))) {
    createDirectory(new Directory(outputDirectory, directoryPath));
  }
  for (const [index, path] of imagePaths.entries()) {
    await new File(Paths.document, path).copy(new File(outputDirectory, path));
    onProgress((index + 1) / imagePaths.length);
  }
}

async function runWithProgress(operation: () => Promise<string>, onProgress: ProgressListener): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}
