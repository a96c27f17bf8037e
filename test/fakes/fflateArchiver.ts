import { strFromU8, strToU8, unzipSync, zipSync, type UnzipFileFilter, type Unzipped, type Zippable } from 'fflate';

import { AppError } from '@/domain/errors';
import type { Archiver, ZipEntry } from '@/services/archiver';
import type { ExportedFile } from '@/services/exporter';

const PICKED_ZIP_URI = 'memory:///backup.zip';

/** The I/O that differs between Node and the browser. */
interface ArchiverFileAccess {
  readFile(path: string): Promise<Uint8Array | null>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  createZipFile(fileName: string, bytes: Uint8Array): ExportedFile;
  pickZipBytes(): Promise<Uint8Array | null>;
}

/** Reads and writes real ZIPs in memory. */
export function createFflateArchiver(
  fileAccess: ArchiverFileAccess,
): Archiver & { stagedFiles: Map<string, Uint8Array> } {
  const zipsByUri = new Map<string, Uint8Array>();
  const stagedFiles = new Map<string, Uint8Array>();

  function unzipFile(zipUri: string, filter?: UnzipFileFilter): Unzipped {
    try {
      return unzipSync(zipsByUri.get(zipUri) ?? new Uint8Array(), { filter });
    } catch (cause) {
      throw new AppError('backupDamaged', `unzipSync failed for zipUri=${zipUri}`, { cause });
    }
  }

  function getStagedFile(stagedPath: string): Uint8Array {
    const bytes = stagedFiles.get(stagedPath);
    if (!bytes) throw new Error(`No file at stagedPath=${stagedPath}`);
    return bytes;
  }

  return {
    stagedFiles,

    async createZip(fileName, { textFiles, imagePaths }, onProgress) {
      const entries: Zippable = Object.fromEntries(textFiles.map((file) => [file.fileName, strToU8(file.text)]));
      for (const [index, path] of imagePaths.entries()) {
        onProgress(index / imagePaths.length);
        const bytes = await fileAccess.readFile(path);
        if (!bytes) throw new Error(`No file at path=${path}`);
        entries[path] = [bytes, { level: 0 }];
      }
      const zipBytes = zipSync(entries);
      const file = fileAccess.createZipFile(fileName, zipBytes);
      zipsByUri.set(file.uri, zipBytes);
      onProgress(1);
      return file;
    },

    async pickZip() {
      const bytes = await fileAccess.pickZipBytes();
      if (!bytes) return null;
      zipsByUri.set(PICKED_ZIP_URI, bytes);
      return PICKED_ZIP_URI;
    },

    async listEntries(zipUri) {
      const entries: ZipEntry[] = [];
      unzipFile(zipUri, ({ name, originalSize }) => {
        entries.push({ path: name, byteCount: originalSize });
        return false;
      });
      return entries;
    },

    async extractToStaging(zipUri, onProgress) {
      stagedFiles.clear();
      for (const [path, bytes] of Object.entries(unzipFile(zipUri))) stagedFiles.set(path, bytes);
      onProgress(1);
    },

    readStagedText: async (stagedPath) => strFromU8(getStagedFile(stagedPath)),

    async moveStagedFile(stagedPath, path) {
      await fileAccess.writeFile(path, getStagedFile(stagedPath));
      stagedFiles.delete(stagedPath);
    },

    async deleteStaging() {
      stagedFiles.clear();
      zipsByUri.delete(PICKED_ZIP_URI);
    },
  };
}
