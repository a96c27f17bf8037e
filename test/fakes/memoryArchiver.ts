import { md5 } from 'js-md5';

import { MARKER_RANGE_BYTE_COUNT, type FileInfo } from '@/domain/backup/fileChecks';
import { AppError } from '@/domain/errors';
import type { Archiver } from '@/services/archiver';
import type { ExportedFile } from '@/services/exporter';

import { buildZip, isWrongPasswordError, listZipEntries, readZipEntry } from './zipArchive';

const PICKED_ZIP_URI = 'memory:///backup.zip';

/** The I/O that differs between Node and the browser. */
interface ArchiverFileAccess extends Pick<Archiver, 'pickDirectory'> {
  readFile(path: string): Promise<Uint8Array | undefined>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  createZipFile(fileName: string, bytes: Uint8Array): ExportedFile;
  saveZipFile(file: ExportedFile, bytes: Uint8Array): Promise<void>;
  pickZipBytes(): Promise<Uint8Array | undefined>;
}

export interface MemoryArchiver extends Archiver {
  /** The created and the picked ZIPs that have not been deleted. */
  zipsByUri: Map<string, Uint8Array>;
  stagedFiles: Map<string, Uint8Array>;
}

function inspectBytes(bytes: Uint8Array | undefined): FileInfo | null {
  if (!bytes?.length) return null;
  return {
    byteCount: bytes.length,
    md5: md5(bytes),
    head: String.fromCharCode(...bytes.subarray(0, MARKER_RANGE_BYTE_COUNT)),
    tail: String.fromCharCode(...bytes.subarray(-MARKER_RANGE_BYTE_COUNT)),
  };
}

function requireBytes(bytes: Uint8Array | undefined, path: string): Uint8Array {
  if (!bytes) throw new Error(`No file at path=${path}`);
  return bytes;
}

function throwReadError(cause: unknown): never {
  const code = isWrongPasswordError(cause) ? 'backupWrongPassword' : 'backupDamaged';
  throw new AppError(code, 'Cannot read the ZIP', { cause });
}

/** Reads and writes real ZIPs in memory. */
export function createMemoryArchiver(fileAccess: ArchiverFileAccess): MemoryArchiver {
  const zipsByUri = new Map<string, Uint8Array>();
  const stagedFiles = new Map<string, Uint8Array>();
  const getZipBytes = (zipUri: string): Uint8Array => requireBytes(zipsByUri.get(zipUri), zipUri);
  const getStagedBytes = (entryPath: string): Uint8Array => requireBytes(stagedFiles.get(entryPath), entryPath);

  return {
    zipsByUri,
    stagedFiles,

    async createZip(fileName, sources, { password, signal, onProgress }) {
      const files: Record<string, Uint8Array | string> = {};
      for (const [index, source] of sources.entries()) {
        if (signal?.aborted) throw new Error(`signal was aborted at index=${index}`);
        onProgress?.(index / sources.length);
        files[source.entryPath] =
          'text' in source
            ? source.text
            : requireBytes(await fileAccess.readFile(source.storedPath), source.storedPath);
      }
      const zipBytes = await buildZip(files, password);
      const file = fileAccess.createZipFile(fileName, zipBytes);
      zipsByUri.set(file.uri, zipBytes);
      onProgress?.(1);
      return file;
    },

    async deleteZip(zipUri) {
      zipsByUri.delete(zipUri);
    },

    pickDirectory: fileAccess.pickDirectory,

    async copyToDirectory(file) {
      await fileAccess.saveZipFile(file, getZipBytes(file.uri)).catch((cause: unknown) => {
        throw new AppError('backupNotSaved', `Cannot copy fileName=${file.fileName}`, { cause });
      });
    },

    async pickZip() {
      const bytes = await fileAccess.pickZipBytes();
      if (!bytes) return null;
      zipsByUri.set(PICKED_ZIP_URI, bytes);
      return PICKED_ZIP_URI;
    },

    async listEntries(zipUri) {
      const entries = await listZipEntries(getZipBytes(zipUri)).catch(throwReadError);
      return entries.map(({ filename, uncompressedSize, encrypted }) => ({
        entryPath: filename,
        byteCount: uncompressedSize,
        isEncrypted: encrypted,
      }));
    },

    async extractToStaging(zipUri, { password, entryPaths, onProgress }) {
      const entries = await listZipEntries(getZipBytes(zipUri)).catch(throwReadError);
      const selectedEntries = entries.filter(({ filename }) => entryPaths?.includes(filename) ?? true);
      for (const [index, entry] of selectedEntries.entries()) {
        const bytes = await readZipEntry(entry, password).catch(throwReadError);
        if (bytes) stagedFiles.set(entry.filename, bytes);
        onProgress?.((index + 1) / selectedEntries.length);
      }
    },

    readStagedText: async (entryPath) => new TextDecoder().decode(getStagedBytes(entryPath)),
    inspectStagedFile: async (entryPath) => inspectBytes(stagedFiles.get(entryPath)),
    inspectStoredFile: async (storedPath) => inspectBytes(await fileAccess.readFile(storedPath)),
    hashText: async (text) => md5(text),

    async moveStagedFile(entryPath, storedPath) {
      await fileAccess.writeFile(storedPath, getStagedBytes(entryPath));
      stagedFiles.delete(entryPath);
    },

    async deleteStaging() {
      stagedFiles.clear();
      zipsByUri.delete(PICKED_ZIP_URI);
    },
  };
}
