import './mocks/mockDeviceLibraries';

import { File } from 'expo-file-system';

import { shareInbox } from '@/services/device/shareInbox';

import { listFilePaths } from './mocks/fileSystem';
import { receiveShare } from './mocks/shareInbox';

const SHARED_FILE = { fileName: '領収書 3月.pdf', content: 'abcde' };

test('returns null without a share', () => {
  expect(shareInbox.getPendingShare()).toBeNull();
});

test('returns a readable copy of a shared file, with its name', async () => {
  receiveShare([SHARED_FILE]);

  const files = await shareInbox.getPendingShare()!.loadFiles();

  expect(files).toEqual([{ uri: expect.stringMatching(/^file:\/\/\/\w/), fileName: '領収書 3月.pdf', byteCount: 5 }]);
  expect(new File(files[0].uri).textSync()).toBe('abcde');
});

test('returns no file for a link, and does not resolve it', async () => {
  receiveShare(['https://store.example/order/1']);

  expect(shareInbox.getPendingShare()!.hasFiles).toBe(false);
  expect(await shareInbox.getPendingShare()!.loadFiles()).toEqual([]);
});

test('clearShare ends the share and deletes its copies', async () => {
  receiveShare([SHARED_FILE]);
  const share = shareInbox.getPendingShare()!;
  share.recordAttempt();
  await share.loadFiles();

  share.clearShare();

  expect(shareInbox.getPendingShare()).toBeNull();
  expect(listFilePaths()).toEqual([]);
});

test('clearShare keeps a share that arrived during the import', async () => {
  receiveShare([SHARED_FILE]);
  const firstShare = shareInbox.getPendingShare();
  receiveShare([{ fileName: 'second.pdf', content: 'abc' }]);

  firstShare!.clearShare();

  expect(await shareInbox.getPendingShare()!.loadFiles()).toMatchObject([{ fileName: 'second.pdf' }]);
});

test('recordAttempt counts the attempts of each share', () => {
  const recordAttempt = (): number => shareInbox.getPendingShare()!.recordAttempt();

  receiveShare([SHARED_FILE]);
  expect([recordAttempt(), recordAttempt()]).toEqual([1, 2]);

  receiveShare([{ fileName: 'second.pdf', content: 'abc' }]);
  expect(recordAttempt()).toBe(1);
});
