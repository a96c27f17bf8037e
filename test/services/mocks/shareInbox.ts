// The receiving half of expo-sharing.
import { Directory, File, Paths } from 'expo-file-system';
import type { SharePayload } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { writeProviderFile } from './capture';
import type { SelectedFile } from './deviceState';
import { writeContainerFile } from './fileSystem';

const COPY_DIRECTORY_NAME = 'shared';

let sharedItems: { payload: SharePayload; file?: SelectedFile }[] = [];

function writeCopy({ fileName, content }: SelectedFile): string {
  return writeContainerFile(`Caches/${COPY_DIRECTORY_NAME}/${randomUUID()}/${fileName}`, content);
}

/** Replaces the pending share. A string is a link. The iOS extension copies a file, and Android passes its URI. */
export function receiveShare(items: (SelectedFile | string)[]): void {
  sharedItems = items.map((item) => {
    if (typeof item === 'string') return { payload: { shareType: 'url', value: item } };
    const value = Platform.OS === 'ios' ? writeCopy(item) : writeProviderFile(item);
    return { payload: { shareType: 'file', value }, file: item };
  });
}

export const shareInboxMock = {
  getSharedPayloads: () => sharedItems.map(({ payload }) => payload),

  getResolvedSharedPayloadsAsync: async () =>
    sharedItems.map(({ payload, file }) => {
      if (!file) throw new Error(`Resolving value=${payload.value} makes a network request`);
      const { uri, size } = new File(writeCopy(file));
      return {
        ...payload,
        contentUri: uri.replace('file:///', 'file:/'),
        originalName: file.fileName,
        contentSize: size,
      };
    }),

  clearSharedPayloads() {
    sharedItems = [];
    new Directory(Paths.cache, COPY_DIRECTORY_NAME).create({ overwrite: true });
  },
};

beforeEach(() => {
  sharedItems = [];
});
