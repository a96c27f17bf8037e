import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { getInfoAsync, readAsStringAsync } from 'expo-file-system/legacy';

import { MARKER_RANGE_BYTE_COUNT, type FileInfo } from '@/domain/backup/fileChecks';
import { AppError } from '@/domain/errors';
import { isObject } from '@/domain/guards';
import type { ExportedFile } from '@/services/exporter';

const PICKER_CANCELLED_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Uses the legacy functions, since `File.md5` and `FileHandle` read on the JavaScript thread. */
export async function inspectFile(fileUri: string): Promise<FileInfo | null> {
  const info = await getInfoAsync(fileUri, { md5: true });
  if (!info.exists || info.size === 0 || info.md5 === undefined) return null;

  const length = Math.min(info.size, MARKER_RANGE_BYTE_COUNT);
  const readRange = async (position: number): Promise<string> =>
    atob(await readAsStringAsync(fileUri, { encoding: 'base64', position, length }));
  return { byteCount: info.size, md5: info.md5, head: await readRange(0), tail: await readRange(info.size - length) };
}

/** Hashes bytes, so that a leading byte-order mark does not depend on native string conversion. */
export async function hashText(text: string): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.MD5, new TextEncoder().encode(text));
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export async function pickDirectory(): Promise<string | null> {
  try {
    return (await Directory.pickDirectoryAsync()).uri;
  } catch (error) {
    if (isObject(error) && PICKER_CANCELLED_CODES.includes(error.code)) return null;
    throw error;
  }
}

async function writeVerifiedCopy(source: File, directory: Directory): Promise<void> {
  // An Android provider chooses the URI of a new file, which need not contain its name, and `copy` does not return it.
  const earlierUris = new Set(directory.list().map(({ uri }) => uri));
  const listNewFiles = (): File[] =>
    directory.list().filter((entry): entry is File => entry instanceof File && !earlierUris.has(entry.uri));
  try {
    await source.copy(directory);
    if (!listNewFiles().some(({ size }) => size === source.size)) throw new Error(`No copy has size=${source.size}`);
  } catch (error) {
    // Another app may have added a file meanwhile, so only one with the backup's name is deleted.
    listNewFiles()
      .find(({ name }) => name === source.name)
      ?.delete();
    throw error;
  }
}

export async function copyToDirectory({ uri, fileName }: ExportedFile, directoryUri: string): Promise<void> {
  try {
    await writeVerifiedCopy(new File(uri), new Directory(directoryUri));
  } catch (cause) {
    throw new AppError('backupNotSaved', `Cannot copy fileName=${fileName} to directoryUri=${directoryUri}`, { cause });
  }
}
