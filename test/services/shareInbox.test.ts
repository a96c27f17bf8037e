import './mocks/mockDeviceLibraries';

import { File } from 'expo-file-system';

import { shareInbox } from '@/services/device/shareInbox';

import { listFilePaths } from './mocks/fileSystem';
import { receiveShare } from './mocks/shareInbox';

const SHARED_FILE = { fileName: '領収書 3月.pdf', content: 'abcde' };

test('returns null without a share', async () => {
  expect(await shareInbox.getPendingShare()).toBeNull();
});

test('returns a readable copy of a shared file, with its name', async () => {
  receiveShare([SHARED_FILE]);

  const { files } = (await shareInbox.getPendingShare())!;

  expect(files).toEqual([{ uri: expect.stringMatching(/^file:\/\/\/\w/), fileName: '領収書 3月.pdf', byteCount: 5 }]);
  expect(new File(files[0].uri).textSync()).toBe('abcde');
});

test('returns no file for a link, and does not resolve it', async () => {
  receiveShare(['https://store.example/order/1']);

  expect(await shareInbox.getPendingShare()).toMatchObject({ files: [] });
});

test('clear ends the share and deletes its copies', async () => {
  receiveShare([SHARED_FILE]);

  (await shareInbox.getPendingShare())!.clear();

  expect(await shareInbox.getPendingShare()).toBeNull();
  expect(listFilePaths()).toEqual([]);
});

test('clear keeps a share that arrived during the import', async () => {
  receiveShare([SHARED_FILE]);
  const firstShare = await shareInbox.getPendingShare();
  receiveShare([{ fileName: 'second.pdf', content: 'abc' }]);

  firstShare!.clear();

  expect(await shareInbox.getPendingShare()).toMatchObject({ files: [{ fileName: 'second.pdf' }] });
});
