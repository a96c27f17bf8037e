import type { ExportedFile } from './exporter';

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface ZipContents {
  /** Stored as UTF-8 at the root of the ZIP. */
  textFiles: { fileName: string; text: string }[];
  /** Existing files, relative to the documents directory. Each has the same path in the ZIP. */
  imagePaths: string[];
}

export interface ZipEntry {
  /** As stored in the ZIP, not normalized. A directory ends in "/". */
  path: string;
  /** Uncompressed. */
  byteCount: number;
}

export interface Archiver {
  /** Writes a temporary ZIP without holding the images in memory. Needs free space for two copies of them. */
  createZip(fileName: string, contents: ZipContents, onProgress: ProgressListener): Promise<ExportedFile>;
  /** Opens the file picker. Returns the URI of a temporary copy, or null when the user cancels. */
  pickZip(): Promise<string | null>;
  /** Rejects with 'backupDamaged' when `zipUri` is truncated or not a ZIP. */
  listEntries(zipUri: string): Promise<ZipEntry[]>;
  /** Replaces the staging directory with the contents of `zipUri`. Rejects with 'backupDamaged' for corrupt data. */
  extractToStaging(zipUri: string, onProgress: ProgressListener): Promise<void>;
  readStagedText(stagedPath: string): Promise<string>;
  /** Moves a staged file to `path` in the documents directory, replacing an existing file. */
  moveStagedFile(stagedPath: string, path: string): Promise<void>;
  /** Deletes the staging directory and the copy that `pickZip` made. */
  deleteStaging(): Promise<void>;
}
