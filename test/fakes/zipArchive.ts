// This build needs neither WebAssembly nor `import.meta`, so it loads in Jest and in Metro.
import {
  configure,
  ERR_INVALID_PASSWORD,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
  type Entry,
} from '@zip.js/zip.js/index-native.cjs';

configure({ useWebWorkers: false, useCompressionStream: false });

type ZipFiles = Record<string, Uint8Array>;

/** Stores `files` uncompressed, and with AES-256 when `password` is given. */
export async function buildZip(files: Record<string, Uint8Array | string>, password?: string): Promise<Uint8Array> {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { level: 0, password });
  for (const [entryPath, contents] of Object.entries(files)) {
    const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
    await writer.add(entryPath, new Uint8ArrayReader(bytes));
  }
  return writer.close();
}

export function listZipEntries(zipBytes: Uint8Array): Promise<Entry[]> {
  return new ZipReader(new Uint8ArrayReader(zipBytes)).getEntries({ filenameValidation: 'tolerant' });
}

/** Rejects when the CRC or the AES authentication code does not match. Returns null for a directory. */
export async function readZipEntry(entry: Entry, password?: string): Promise<Uint8Array | null> {
  return entry.directory ? null : entry.getData(new Uint8ArrayWriter(), { password, checkCrc32: true });
}

export async function readZip(zipBytes: Uint8Array, password?: string): Promise<ZipFiles> {
  const files: ZipFiles = {};
  for (const entry of await listZipEntries(zipBytes)) {
    const bytes = await readZipEntry(entry, password);
    if (bytes) files[entry.filename] = bytes;
  }
  return files;
}

/** Returns a copy with one bit flipped in the last byte of the data of `entryPath`. */
export async function corruptZipEntry(zipBytes: Uint8Array, entryPath: string): Promise<Uint8Array> {
  const { offset, compressedSize } = (await listZipEntries(zipBytes)).find(({ filename }) => filename === entryPath)!;
  const bytes = zipBytes.slice();
  // A local header has 30 bytes, of which the last four give the lengths of the name and of the extra field.
  const header = new DataView(bytes.buffer, offset, 30);
  const dataIndex = offset + header.byteLength + header.getUint16(26, true) + header.getUint16(28, true);
  bytes[dataIndex + compressedSize - 1]! ^= 1;
  return bytes;
}

export function isWrongPasswordError(error: unknown): boolean {
  return String(error).includes(ERR_INVALID_PASSWORD);
}
