import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync, zipSync } from 'fflate';
import { Platform } from 'react-native';

import { addListener, createCodedError, deviceState } from './deviceState';
import { listFilePaths } from './fileSystem';

type ProgressEventListener = (event: { progress: number }) => void;

const WRITE_FAILURE_MESSAGE = Platform.select({
  ios: 'failed to write extracted file',
  default: 'java.io.IOException: write failed: ENOSPC (No space left on device)',
});

const progressListeners = new Set<ProgressEventListener>();

function emitProgress(progress: number): void {
  progressListeners.forEach((listener) => listener({ progress }));
}

/** The library removes "file://" and uses the rest as a literal path, without decoding it. */
function convertToUri(path: string): string {
  return Paths.join('file:///', path.replace('file://', ''));
}

function readEntries(zipPath: string): Record<string, Uint8Array> {
  try {
    return unzipSync(new File(convertToUri(zipPath)).bytesSync());
  } catch {
    throw createCodedError(Platform.OS === 'ios' ? 'ERR_FILE_NOT_FOUND' : 'ERR_CORRUPT_ARCHIVE', 'failed to open zip');
  }
}

export const zipArchiveMock = {
  BEST_SPEED: 1,

  subscribe: (listener: ProgressEventListener) => addListener(progressListeners, listener),

  /** Entry names are relative to `sourcePath`. Android adds them to an existing ZIP. */
  async zip(sourcePath: string, zipPath: string) {
    const sourceDirectory = new Directory(convertToUri(sourcePath));
    const zipFile = new File(convertToUri(zipPath));
    const entries = Platform.OS === 'android' && zipFile.exists ? readEntries(zipPath) : {};
    emitProgress(0);
    for (const path of listFilePaths(sourceDirectory)) entries[path] = new File(sourceDirectory, path).bytesSync();
    zipFile.write(deviceState.isDiskFull ? 'PK' : zipSync(entries));
    if (deviceState.isDiskFull) throw createCodedError('ERR_ZIP', 'unable to zip');
    emitProgress(1);
  },

  async listContents(zipPath: string) {
    return Object.entries(readEntries(zipPath)).map(([path, bytes]) => ({ path, size: bytes.length }));
  },

  async unzip(zipPath: string, outputPath: string) {
    emitProgress(0);
    for (const [path, bytes] of Object.entries(readEntries(zipPath))) {
      if (deviceState.isDiskFull) throw createCodedError('ERR_UNZIP', WRITE_FAILURE_MESSAGE);
      const file = new File(convertToUri(outputPath), path);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    }
    emitProgress(1);
  },
};
