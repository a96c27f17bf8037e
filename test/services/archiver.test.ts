import './mocks/mockDeviceLibraries';

import { File, Paths } from 'expo-file-system';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { ZipContents } from '@/services/archiver';
import { archiver } from '@/services/device/archiver';

import { deviceState } from './mocks/deviceState';
import { listFilePaths, writeContainerFile } from './mocks/fileSystem';

const ZIP_BYTES = zipSync({ 'backup.json': strToU8('"経費"'), 'images/a.jpg': strToU8('new') });

const onProgress = jest.fn();

function readZip(uri: string): Record<string, string> {
  const entries = Object.entries(unzipSync(new File(uri).bytesSync()));
  return Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
}

async function pickZip(content: string | Uint8Array = ZIP_BYTES): Promise<string> {
  deviceState.selectedFiles = [{ fileName: '控え #1.zip', content }];
  return (await archiver.pickZip())!;
}

describe('createZip', () => {
  const contents: ZipContents = {
    textFiles: [{ fileName: 'backup.json', text: '"経費"' }],
    imagePaths: ['images/a.jpg', 'thumbnails/a.jpg'],
  };

  beforeEach(() => {
    writeContainerFile('Documents/images/a.jpg', 'image a');
    writeContainerFile('Documents/images/b.jpg', 'image b');
    writeContainerFile('Documents/thumbnails/a.jpg', 'thumbnail a');
  });

  test('stores the text files and the listed images under their paths', async () => {
    const { uri } = await archiver.createZip('控え #1 100%.zip', contents, onProgress);

    expect(readZip(uri)).toEqual({
      'backup.json': '"経費"',
      'images/a.jpg': 'image a',
      'thumbnails/a.jpg': 'thumbnail a',
    });
  });

  test('adds only the ZIP to the phone', async () => {
    await archiver.createZip('a.zip', contents, onProgress);

    expect(listFilePaths()).toEqual([
      'Caches/Hikae/exports/a.zip',
      'Documents/images/a.jpg',
      'Documents/images/b.jpg',
      'Documents/thumbnails/a.jpg',
    ]);
  });

  test('keeps no entry of an earlier ZIP with the same name', async () => {
    await archiver.createZip('a.zip', contents, onProgress);

    const { uri } = await archiver.createZip('a.zip', { ...contents, imagePaths: [] }, onProgress);

    expect(readZip(uri)).toEqual({ 'backup.json': '"経費"' });
  });

  test('reports the progress of copying and compressing, and none of a later call', async () => {
    await archiver.createZip('a.zip', contents, onProgress);
    await archiver.createZip('b.zip', contents, jest.fn());

    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.5, 1]);
  });

  test.each([
    ['a full disk', true, contents.imagePaths, 'unable to zip'],
    ['a missing image', false, ['images/missing.jpg'], 'does not exist'],
  ])('rejects and leaves no temporary file after %s', async (_description, isDiskFull, imagePaths, message) => {
    deviceState.isDiskFull = isDiskFull;

    await expect(archiver.createZip('a.zip', { ...contents, imagePaths }, onProgress)).rejects.toThrow(message);

    expect(listFilePaths(Paths.cache)).toEqual([]);
  });
});

test('pickZip returns null when the user cancels', async () => {
  deviceState.selectedFiles = null;

  expect(await archiver.pickZip()).toBeNull();
});

test('listEntries returns each path with its uncompressed byte count', async () => {
  expect(await archiver.listEntries(await pickZip())).toEqual([
    { path: 'backup.json', byteCount: 8 },
    { path: 'images/a.jpg', byteCount: 3 },
  ]);
});

describe.each([
  ['a truncated ZIP', ZIP_BYTES.slice(0, 60)],
  ['a text file', 'This text is not a ZIP archive.'],
])('%s', (_description, content) => {
  test.each(['listEntries', 'extractToStaging'] as const)('makes %s reject with backupDamaged', async (methodName) => {
    const zipUri = await pickZip(content);

    await expect(archiver[methodName](zipUri, onProgress)).rejects.toMatchObject({ code: 'backupDamaged' });
  });
});

test('extractToStaging rejects with storageFull on a full disk', async () => {
  const zipUri = await pickZip();
  deviceState.isDiskFull = true;

  await expect(archiver.extractToStaging(zipUri, onProgress)).rejects.toMatchObject({ code: 'storageFull' });
});

describe('after extractToStaging', () => {
  beforeEach(async () => {
    await archiver.extractToStaging(await pickZip(), onProgress);
  });

  test('the progress has reached 1', () => {
    expect(onProgress.mock.calls.flat()).toEqual([0, 1]);
  });

  test('readStagedText decodes UTF-8', async () => {
    expect(await archiver.readStagedText('backup.json')).toBe('"経費"');
  });

  test('a second extraction removes the files of the first', async () => {
    await archiver.extractToStaging(await pickZip(zipSync({ 'other.txt': strToU8('1') })), onProgress);

    await expect(archiver.readStagedText('backup.json')).rejects.toThrow('does not exist');
  });

  test('moveStagedFile creates the destination directory', async () => {
    await archiver.moveStagedFile('images/a.jpg', 'images/a.jpg');

    expect(listFilePaths(Paths.document)).toEqual(['images/a.jpg']);
  });

  test('moveStagedFile replaces an existing file', async () => {
    const uri = writeContainerFile('Documents/images/a.jpg', 'old');

    await archiver.moveStagedFile('images/a.jpg', 'images/a.jpg');

    expect(await new File(uri).text()).toBe('new');
  });

  test('deleteStaging deletes the staged files and the picked copy', async () => {
    await archiver.deleteStaging();

    expect(listFilePaths(Paths.cache)).toEqual([]);
  });
});
