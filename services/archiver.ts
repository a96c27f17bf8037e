import type { FileInfo } from '@/domain/backup/fileChecks';

import type { ExportedFile } from './exporter';

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** One entry of a new ZIP: `text` as UTF-8, or the existing file at `storedPath` in the documents directory. */
export type ZipSource = { entryPath: string; text: string } | { entryPath: string; storedPath: string };

export interface ZipOptions {
  /** For AES-256. It must not be empty. */
  password?: string;
  onProgress?: ProgressListener;
}

export interface CreateZipOptions extends ZipOptions {
  /** An abort rejects the call, and leaves no file. */
  signal?: AbortSignal;
}

export interface ZipEntry {
  /** As stored in the ZIP, not normalized. A directory ends in a separator. */
  entryPath: string;
  /** Uncompressed. */
  byteCount: number;
  isEncrypted: boolean;
}

export interface Archiver {
  /** Writes a temporary ZIP without holding the stored files in memory. Needs free space for two copies of them. */
  createZip(fileName: string, sources: ZipSource[], options: CreateZipOptions): Promise<ExportedFile>;
  /** Deletes a file that `createZip` or `pickZip` returned. */
  deleteZip(zipUri: string): Promise<void>;
  /** Opens the directory picker. Returns a URI that is valid until the app exits, or null when the user cancels. */
  pickDirectory(): Promise<string | null>;
  /** Replaces no file. Rejects with 'backupNotSaved' unless the copy reads back equal to `file`. */
  copyToDirectory(file: ExportedFile, directoryUri: string): Promise<void>;
  /** Opens the file picker. Returns the URI of a temporary copy, or null when the user cancels. */
  pickZip(): Promise<string | null>;
  /** Needs no password. Rejects with 'backupDamaged' when `zipUri` is truncated or not a ZIP. */
  listEntries(zipUri: string): Promise<ZipEntry[]>;
  /**
   * Adds the entries at `entryPaths`, or all entries, to the staging directory. It stops at the first corrupt one with
   * 'backupDamaged'. iOS reports a corrupt encrypted entry like a wrong password, with 'backupWrongPassword'.
   */
  extractToStaging(zipUri: string, options: ZipOptions & { entryPaths?: string[] }): Promise<void>;
  readStagedText(entryPath: string): Promise<string>;
  /** Returns null for a missing or empty file. */
  inspectStagedFile(entryPath: string): Promise<FileInfo | null>;
  /** `storedPath` is relative to the documents directory. Returns null for a missing or empty file. */
  inspectStoredFile(storedPath: string): Promise<FileInfo | null>;
  /** Returns the MD5 of the file that `createZip` makes of `text`. */
  hashText(text: string): Promise<string>;
  /** Replaces an existing file at `storedPath`. */
  moveStagedFile(entryPath: string, storedPath: string): Promise<void>;
  /** Deletes the staging directory and the copy that `pickZip` made. */
  deleteStaging(): Promise<void>;
}
