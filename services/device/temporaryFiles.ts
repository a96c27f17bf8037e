import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { createDirectory, deleteIfExists } from './files';

const APP_CACHE_DIRECTORY = 'Hikae';
const LIBRARY_CACHE_DIRECTORIES = [
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
  'mlkit_docscan_ui_client',
];

// iOS writes these outside the cache: scanned pages to Documents, and picked files to tmp/<bundle id>-Inbox.
const SCANNED_PAGE_PATTERN = /^DOCUMENT_SCAN_/;
const PICKER_INBOX_PATTERN = /-Inbox$/;

export function getTemporaryDirectory(name: 'imports' | 'exports' | 'backup' | 'restore'): Directory {
  return new Directory(Paths.cache, APP_CACHE_DIRECTORY, name);
}

/** Passes `write` a file that does not exist yet, and returns it. Deletes what a failed `write` left. */
export async function writeTemporaryFile(write: (file: File) => Promise<void>): Promise<File> {
  const file = new File(getTemporaryDirectory('imports'), randomUUID());
  createDirectory(file.parentDirectory);
  try {
    await write(file);
    return file;
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}

/** Creates the exports directory, deletes an earlier export named `fileName`, and returns that file. */
export function prepareExportFile(fileName: string): File {
  const directory = getTemporaryDirectory('exports');
  createDirectory(directory);
  // `new File(directory, fileName)` leaves "[", "]" and "|" unencoded, and java.net.URI rejects them.
  const file = new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
  deleteIfExists(file);
  return file;
}

/** Leaves the rest of the cache directory, where expo-asset keeps fonts that may be loading. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [APP_CACHE_DIRECTORY, ...LIBRARY_CACHE_DIRECTORIES]) {
    deleteIfExists(new Directory(Paths.cache, name));
  }
  deleteMatchingEntries(Paths.document, SCANNED_PAGE_PATTERN);
  deleteMatchingEntries(new Directory(Paths.document.parentDirectory, 'tmp'), PICKER_INBOX_PATTERN);
  await Image.clearDiskCache();
}

function deleteMatchingEntries(directory: Directory, namePattern: RegExp): void {
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    if (namePattern.test(entry.name)) entry.delete();
  }
}
