import type { Entry } from '@zip.js/zip.js/index-native.cjs';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { buildZip, isWrongPasswordError, listZipEntries, readZip, readZipEntry } from '@/test/fakes/zipArchive';

import { addListener, createCodedError, deviceState } from './deviceState';
import { listFilePaths } from './fileSystem';

type ProgressEventListener = (event: { progress: number }) => void;

const IS_IOS = Platform.OS === 'ios';
const WRITE_FAILURE_MESSAGE = IS_IOS
  ? 'failed to write extracted file'
  : 'java.io.IOException: write failed: ENOSPC (No space left on device)';

const progressListeners = new Set<ProgressEventListener>();

function emitProgress(progress: number): void {
  progressListeners.forEach((listener) => listener({ progress }));
}

/** The library removes "file://" and uses the rest as a literal path, without decoding it. */
function convertToUri(path: string): string {
  return Paths.join('file:///', path.replace('file://', '')).replace(/[[\]|]/g, encodeURIComponent);
}

async function readEntries(zipPath: string): Promise<Entry[]> {
  try {
    return await listZipEntries(new File(convertToUri(zipPath)).bytesSync());
  } catch {
    throw createCodedError(IS_IOS ? 'ERR_FILE_NOT_FOUND' : 'ERR_CORRUPT_ARCHIVE', 'failed to open zip');
  }
}

/** Entry names are relative to `sourcePath`. Android adds them to an existing ZIP. */
async function compressDirectory(sourcePath: string, zipPath: string, password?: string): Promise<void> {
  const zipFile = new File(convertToUri(zipPath));
  const files = !IS_IOS && zipFile.exists ? await readZip(zipFile.bytesSync()) : {};
  emitProgress(0);
  for (const path of listFilePaths(new Directory(convertToUri(sourcePath)))) {
    files[path] = new File(convertToUri(`${sourcePath}/${path}`)).bytesSync();
  }
  zipFile.write(deviceState.isDiskFull ? 'PK' : await buildZip(files, password));
  if (deviceState.isDiskFull) throw createCodedError('ERR_ZIP', 'unable to zip');
  emitProgress(1);
}

/** Android unpacks a backslash as a separator. iOS reports any unreadable encrypted entry as a wrong password. */
async function extractEntries(zipPath: string, outputPath: string, entryPaths?: string[], password?: string) {
  emitProgress(0);
  for (const entry of await readEntries(zipPath)) {
    if (entryPaths?.includes(entry.filename) === false) continue;
    if (deviceState.isDiskFull) throw createCodedError('ERR_UNZIP', WRITE_FAILURE_MESSAGE);
    const bytes = await readZipEntry(entry, password).catch((error: unknown) => {
      const isWrongPassword = IS_IOS ? password !== undefined : isWrongPasswordError(error);
      throw createCodedError(isWrongPassword ? 'ERR_WRONG_PASSWORD' : 'ERR_UNZIP', 'failed to read zip entry');
    });
    if (!bytes) continue;
    const path = IS_IOS ? entry.filename : entry.filename.replaceAll('\\', '/');
    const file = new File(convertToUri(`${outputPath}/${path}`));
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  }
  emitProgress(1);
}

export const zipArchiveMock = {
  BEST_SPEED: 1,

  subscribe: (listener: ProgressEventListener) => addListener(progressListeners, listener),

  zip: (sourcePath: string, zipPath: string) => compressDirectory(sourcePath, zipPath),

  zipWithPassword: jest.fn((sourcePath: string, zipPath: string, password: string, _options: object) =>
    compressDirectory(sourcePath, zipPath, password),
  ),

  async listContents(zipPath: string) {
    const entries = await readEntries(zipPath);
    return entries.map((entry) => ({
      path: entry.filename,
      size: entry.uncompressedSize,
      isEncrypted: entry.encrypted,
    }));
  },

  unzip: (zipPath: string, outputPath: string, { entries }: { entries?: string[] }) =>
    extractEntries(zipPath, outputPath, entries),

  unzipWithPassword: (zipPath: string, outputPath: string, password: string, { entries }: { entries?: string[] }) =>
    extractEntries(zipPath, outputPath, entries, password),
};
