import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Archiver, CreateZipOptions, ZipSource } from '@/services/archiver';

import { copyToDirectory, hashText, inspectFile, pickDirectory } from './backupFiles';
import { createDirectory, deleteIfExists, moveFile, writeTextFile } from './files';
import { getTemporaryDirectory, prepareExportFile } from './temporaryFiles';
import { compressDirectory, extractEntries, listEntries } from './zipArchive';

// Android file providers report any of these for a ZIP.
const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

export const archiver: Archiver = {
  async createZip(fileName, sources, { password, signal, onProgress }) {
    // The library flattens a list of files to their base names, so the ZIP's layout is first built in a directory.
    const sourceDirectory = getTemporaryDirectory('backup');
    deleteIfExists(sourceDirectory);
    const zipFile = prepareExportFile(fileName);
    try {
      await copySources(sources, sourceDirectory, { signal, onProgress: (fraction) => onProgress?.(fraction / 2) });
      await compressDirectory(sourceDirectory.uri, zipFile.uri, {
        password,
        signal,
        onProgress: (fraction) => onProgress?.(0.5 + fraction / 2),
      });
      return { uri: zipFile.uri, fileName, mimeType: 'application/zip' };
    } catch (error) {
      deleteIfExists(zipFile);
      throw error;
    } finally {
      deleteIfExists(sourceDirectory);
    }
  },

  async deleteZip(zipUri) {
    deleteIfExists(new File(zipUri));
  },

  pickDirectory,
  copyToDirectory,

  async pickZip() {
    // With `copyToCacheDirectory`, Android copies the file on the main thread and iOS copies it twice.
    const { assets } = await getDocumentAsync({ type: ZIP_MIME_TYPES, copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const zipFile = new File(getTemporaryDirectory('restore'), 'backup.zip');
    createDirectory(zipFile.parentDirectory);
    // iOS returns a copy that belongs to the app, and Android the user's original.
    if (Platform.OS === 'ios') await moveFile(new File(asset.uri), zipFile);
    else await new File(asset.uri).copy(zipFile, { overwrite: true });
    return zipFile.uri;
  },

  listEntries,
  extractToStaging: (zipUri, options) => extractEntries(zipUri, getStagingDirectory().uri, options),
  readStagedText: async (entryPath) => getStagedFile(entryPath).text(),
  inspectStagedFile: (entryPath) => inspectFile(getStagedFile(entryPath).uri),
  inspectStoredFile: (storedPath) => inspectFile(Paths.join(Paths.document, storedPath)),
  hashText,
  moveStagedFile: (entryPath, storedPath) => moveFile(getStagedFile(entryPath), new File(Paths.document, storedPath)),

  async deleteStaging() {
    deleteIfExists(getTemporaryDirectory('restore'));
  },
};

/** `new File(directory, entryPath)` leaves "[", "]" and "|" unencoded, and java.net.URI rejects them. */
function getEntryFile(directory: Directory, entryPath: string): File {
  return new File([directory.uri, ...entryPath.split('/').map(encodeURIComponent)].join('/'));
}

function getStagingDirectory(): Directory {
  return new Directory(getTemporaryDirectory('restore'), 'staging');
}

/** Android unpacks a backslash as a separator, and iOS as part of the file name. */
function getStagedFile(entryPath: string): File {
  return getEntryFile(getStagingDirectory(), Platform.OS === 'ios' ? entryPath : entryPath.replaceAll('\\', '/'));
}

async function copySources(
  sources: ZipSource[],
  outputDirectory: Directory,
  { signal, onProgress }: CreateZipOptions,
): Promise<void> {
  for (const [index, source] of sources.entries()) {
    if (signal?.aborted) throw new Error(`signal was aborted at index=${index}`);
    const file = getEntryFile(outputDirectory, source.entryPath);
    createDirectory(file.parentDirectory);
    if ('text' in source) writeTextFile(file, source.text);
    else await new File(Paths.document, source.storedPath).copy(file);
    onProgress?.((index + 1) / sources.length);
  }
}
