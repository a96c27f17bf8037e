import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { getInfoAsync, readAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { MARKER_RANGE_BYTE_COUNT, type FileInfo } from '@/domain/backup/fileChecks';
import { AppError } from '@/domain/errors';
import { isObject } from '@/domain/guards';
import type { ExportedFile } from '@/services/exporter';

const PICKER_CANCELLED_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
const COMPARISON_CHUNK_BYTE_COUNT = 3 * 1024 * 1024;

function readBase64Range(fileUri: string, position: number, length: number): Promise<string> {
  return readAsStringAsync(fileUri, { encoding: 'base64', position, length });
}

/** Uses the legacy functions, since `File.md5` and `FileHandle` read on the JavaScript thread. */
export async function inspectFile(fileUri: string): Promise<FileInfo | null> {
  const info = await getInfoAsync(fileUri, { md5: true });
  if (!info.exists || info.size === 0 || info.md5 === undefined) return null;

  const length = Math.min(info.size, MARKER_RANGE_BYTE_COUNT);
  const head = atob(await readBase64Range(fileUri, 0, length));
  const tail = atob(await readBase64Range(fileUri, info.size - length, length));
  return { byteCount: info.size, md5: info.md5, head, tail };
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

/** iOS loads a whole file into memory to hash it, and Android reads no range of a cloud provider's file. */
async function hasSameContents(source: File, copy: File): Promise<boolean> {
  if (Platform.OS === 'android') {
    const [sourceInfo, copyInfo] = await Promise.all([
      getInfoAsync(source.uri, { md5: true }),
      getInfoAsync(copy.uri, { md5: true }),
    ]);
    return sourceInfo.exists && copyInfo.exists && sourceInfo.md5 === copyInfo.md5;
  }
  const byteCount = source.size;
  if (copy.size !== byteCount) return false;
  for (let position = 0; position < byteCount; position += COMPARISON_CHUNK_BYTE_COUNT) {
    const [sourceChunk, copyChunk] = await Promise.all(
      [source, copy].map(({ uri }) => readBase64Range(uri, position, COMPARISON_CHUNK_BYTE_COUNT)),
    );
    if (sourceChunk !== copyChunk) return false;
  }
  return true;
}

async function writeVerifiedCopy(source: File, directory: Directory): Promise<void> {
  // An Android provider chooses the URI of a new file, which need not contain its name, and `copy` does not return it.
  const earlierUris = new Set(directory.list().map(({ uri }) => uri));
  const listNewFiles = (): File[] =>
    directory.list().filter((entry): entry is File => entry instanceof File && !earlierUris.has(entry.uri));
  try {
    await source.copy(directory);
    for (const file of listNewFiles()) if (await hasSameContents(source, file)) return;
    throw new Error(`No new file has the contents of uri=${source.uri}`);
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
