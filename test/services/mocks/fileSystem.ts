// expo-file-system runs its real JavaScript on the in-memory native module that it ships for jest-expo.
import { Directory, File, Paths } from 'expo-file-system';
import { createHash } from 'node:crypto';

import { deviceState } from './deviceState';

// The space exposes a missing or repeated URI encoding.
const ROOT_URI = 'file:///phone/app%20data';
const FREE_BYTE_COUNT = 8_000_000_000;
const PURGEABLE_BYTE_COUNT = 3_000_000_000;

let containerName = 'first';

export const legacyFileSystemMock = {
  getFreeDiskStorageAsync: async () => (deviceState.isDiskFull ? 0 : FREE_BYTE_COUNT + PURGEABLE_BYTE_COUNT),
  readDirectoryAsync: async (uri: string) => new Directory(uri).list().map(({ name }) => name),
  readAsStringAsync: async (uri: string, { position, length }: { position: number; length: number }) =>
    Buffer.from(new File(uri).bytesSync().slice(position, position + length)).toString('base64'),

  async getInfoAsync(uri: string) {
    const file = new File(uri);
    if (!file.exists) return { exists: false };
    return { exists: true, size: file.size, md5: createHash('md5').update(file.bytesSync()).digest('hex') };
  },
};

function getContainerDirectory(): Directory {
  return new Directory(ROOT_URI, containerName);
}

export function resetFileSystem(): void {
  containerName = 'first';
  jest.spyOn(Paths, 'document', 'get').mockImplementation(() => new Directory(getContainerDirectory(), 'Documents'));
  jest.spyOn(Paths, 'cache', 'get').mockImplementation(() => new Directory(getContainerDirectory(), 'Caches'));
  jest
    .spyOn(Paths, 'availableDiskSpace', 'get')
    .mockImplementation(() => (deviceState.isDiskFull ? 0 : FREE_BYTE_COUNT));
  new Directory(ROOT_URI).create({ intermediates: true, overwrite: true });
  Paths.document.create({ intermediates: true });
  Paths.cache.create();
}

/** Changes the path of the app's container, as an update does on iOS. */
export function moveContainer(): void {
  getContainerDirectory().rename('second');
  containerName = 'second';
}

/** `path` is relative to the container. Returns the file's URI. */
export function writeContainerFile(path: string, content: string | Uint8Array): string {
  const file = new File(getContainerDirectory(), path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

/** Returns the sorted paths of all files under `directory`, relative to it. */
export function listFilePaths(directory = getContainerDirectory()): string[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof File ? entry.name : listFilePaths(entry).map((path) => `${entry.name}/${path}`),
    )
    .sort();
}
