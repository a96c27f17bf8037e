import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from 'react-native-zip-archive';

import { AppError, type ErrorCode } from '@/domain/errors';
import { isObject } from '@/domain/guards';
import type { CreateZipOptions, ProgressListener, ZipEntry, ZipOptions } from '@/services/archiver';

// `unzip` uses ERR_UNZIP both for corrupt data and for a full disk, so only the message tells them apart.
const WRITE_FAILURE_PATTERN = /ENOSPC|No space left on device|failed to write extracted file/;

/** The library removes "file://" from `fileUri`, but does not decode it. */
function convertToPath(fileUri: string): string {
  return decodeURIComponent(new URL(fileUri).pathname);
}

async function runWithProgress(operation: () => Promise<string>, onProgress?: ProgressListener): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

function getExtractionErrorCode(error: unknown): ErrorCode {
  if (WRITE_FAILURE_PATTERN.test(String(error))) return 'storageFull';
  return isObject(error) && error.code === 'ERR_WRONG_PASSWORD' ? 'backupWrongPassword' : 'backupDamaged';
}

export function compressDirectory(
  directoryUri: string,
  zipUri: string,
  { password, signal, onProgress }: CreateZipOptions,
): Promise<void> {
  const directoryPath = convertToPath(directoryUri);
  const zipPath = convertToPath(zipUri);
  const options = { compressionLevel: BEST_SPEED, signal };
  // Any other spelling of 'AES-256' selects the weak ZipCrypto on Android.
  const compressFiles = (): Promise<string> =>
    password === undefined
      ? zip(directoryPath, zipPath, options)
      : zipWithPassword(directoryPath, zipPath, password, { ...options, encryptionMethod: 'AES-256' });
  return runWithProgress(compressFiles, onProgress);
}

export async function listEntries(zipUri: string): Promise<ZipEntry[]> {
  try {
    const entries = await listContents(convertToPath(zipUri));
    return entries.map(({ path, size, isEncrypted }) => ({ entryPath: path, byteCount: size, isEncrypted }));
  } catch (cause) {
    throw new AppError('backupDamaged', `listContents failed for zipUri=${zipUri}`, { cause });
  }
}

export async function extractEntries(
  zipUri: string,
  directoryUri: string,
  { password, entryPaths, onProgress }: ZipOptions & { entryPaths?: string[] },
): Promise<void> {
  const zipPath = convertToPath(zipUri);
  const directoryPath = convertToPath(directoryUri);
  const extractEntries = (): Promise<string> =>
    password === undefined
      ? unzip(zipPath, directoryPath, { entries: entryPaths })
      : unzipWithPassword(zipPath, directoryPath, password, { entries: entryPaths });
  try {
    await runWithProgress(extractEntries, onProgress);
  } catch (cause) {
    throw new AppError(getExtractionErrorCode(cause), `unzip failed for zipUri=${zipUri}`, { cause });
  }
}
