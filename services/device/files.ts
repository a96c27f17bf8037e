import type { Directory, File } from 'expo-file-system';

export function createDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Creates or replaces `destination`. Afterwards `source.uri` also refers to it. */
export async function moveFile(source: File, destination: File): Promise<void> {
  createDirectory(destination.parentDirectory);
  await source.move(destination, { overwrite: true });
}

/** Encodes `text` in JavaScript, so that a leading byte-order mark does not depend on native string conversion. */
export function writeTextFile(file: File, text: string): void {
  createDirectory(file.parentDirectory);
  file.write(new TextEncoder().encode(text));
}
