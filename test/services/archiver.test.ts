import './mocks/mockDeviceLibraries';

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ZipSource } from '@/services/archiver';
import { archiver } from '@/services/device/archiver';
import { buildZip, corruptZipEntry, readZip } from '@/test/fakes/zipArchive';

import { documentPickerMock } from './mocks/capture';
import { deviceState } from './mocks/deviceState';
import { listFilePaths, writeContainerFile } from './mocks/fileSystem';
import { zipArchiveMock } from './mocks/zipArchive';

const ZIP_FILES = { 'backup.json': '"経費"', 'images/a.jpg': 'new' };

const onProgress = jest.fn();

async function readZipTexts(uri: string, password?: string): Promise<Record<string, string>> {
  const files = Object.entries(await readZip(new File(uri).bytesSync(), password));
  return Object.fromEntries(files.map(([entryPath, bytes]) => [entryPath, Buffer.from(bytes).toString()]));
}

async function pickZip(zipBytes = buildZip(ZIP_FILES)): Promise<string> {
  deviceState.selectedFiles = [{ fileName: '控え #1.zip', content: await zipBytes }];
  return (await archiver.pickZip())!;
}

describe('createZip', () => {
  const textSource: ZipSource = { entryPath: '一覧 #1.csv', text: '経費' };
  const sources: ZipSource[] = [textSource, { entryPath: '画像/001_さくら [1].jpg', storedPath: 'images/a.jpg' }];

  beforeEach(() => {
    writeContainerFile('Documents/images/a.jpg', 'image a');
    writeContainerFile('Documents/images/b.jpg', 'image b');
  });

  test('stores each source under its entry path', async () => {
    const { uri } = await archiver.createZip('控え #1 100%.zip', sources, {});

    expect(await readZipTexts(uri)).toEqual({ '一覧 #1.csv': '経費', '画像/001_さくら [1].jpg': 'image a' });
  });

  test('encrypts with AES-256', async () => {
    await archiver.createZip('a.zip', sources, { password: 'かぎ' });

    expect(zipArchiveMock.zipWithPassword.mock.lastCall?.slice(2, 4)).toMatchObject([
      'かぎ',
      { encryptionMethod: 'AES-256' },
    ]);
  });

  test('leaves nothing in the cache after deleteZip', async () => {
    await archiver.deleteZip((await archiver.createZip('a.zip', sources, {})).uri);

    expect(listFilePaths()).toEqual(['Documents/images/a.jpg', 'Documents/images/b.jpg']);
  });

  test('rejects and leaves no temporary file after an abort', async () => {
    const controller = new AbortController();

    const result = archiver.createZip('a.zip', sources, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toThrow('signal was aborted');
    expect(listFilePaths(Paths.cache)).toEqual([]);
  });

  test('keeps no entry of an earlier ZIP with the same name', async () => {
    await archiver.createZip('a.zip', sources, {});

    const { uri } = await archiver.createZip('a.zip', [textSource], {});

    expect(await readZipTexts(uri)).toEqual({ '一覧 #1.csv': '経費' });
  });

  test('reports the progress of copying and compressing, and none of a later call', async () => {
    await archiver.createZip('a.zip', sources, { onProgress });
    await archiver.createZip('b.zip', sources, {});

    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.5, 1]);
  });

  test.each([
    ['a full disk', true, 'images/a.jpg', 'unable to zip'],
    ['a missing image', false, 'images/missing.jpg', 'does not exist'],
  ])('rejects and leaves no temporary file after %s', async (_description, isDiskFull, storedPath, message) => {
    deviceState.isDiskFull = isDiskFull;

    await expect(archiver.createZip('a.zip', [{ entryPath: 'a.jpg', storedPath }], {})).rejects.toThrow(message);

    expect(listFilePaths(Paths.cache)).toEqual([]);
  });
});

describe('pickZip', () => {
  test('returns null when the user cancels', async () => {
    deviceState.selectedFiles = null;

    expect(await archiver.pickZip()).toBeNull();
  });

  test('does not have the picker copy the file on the main thread', async () => {
    await pickZip();

    expect(documentPickerMock.getDocumentAsync.mock.lastCall).toMatchObject([{ copyToCacheDirectory: false }]);
  });

  test('leaves the original on Android, and takes over the copy of iOS', async () => {
    await pickZip();

    const { assets } = await documentPickerMock.getDocumentAsync.mock.results[0]!.value;
    expect(new File(assets[0].uri).exists).toBe(Platform.OS === 'android');
  });
});

test('listEntries reads an encrypted ZIP without its password', async () => {
  expect(await archiver.listEntries(await pickZip(buildZip(ZIP_FILES, 'secret')))).toEqual([
    { entryPath: 'backup.json', byteCount: 8, isEncrypted: true },
    { entryPath: 'images/a.jpg', byteCount: 3, isEncrypted: true },
  ]);
});

test('listEntries rejects a truncated ZIP with backupDamaged', async () => {
  const zipUri = await pickZip(buildZip(ZIP_FILES).then((bytes) => bytes.slice(0, 60)));

  await expect(archiver.listEntries(zipUri)).rejects.toMatchObject({ code: 'backupDamaged' });
});

describe('extractToStaging', () => {
  test.each([undefined, 'かぎ'])('stages UTF-8 text with password=%s', async (password) => {
    await archiver.extractToStaging(await pickZip(buildZip(ZIP_FILES, password)), { password, onProgress });

    expect(await archiver.readStagedText('backup.json')).toBe('"経費"');
    expect(onProgress.mock.calls.flat()).toEqual([0, 1]);
  });

  test.each(['控え [1]/backup.json', 'Backup\\backup.json'])('stages the entry %j', async (entryPath) => {
    await archiver.extractToStaging(await pickZip(buildZip({ [entryPath]: '1' })), {});

    expect(await archiver.readStagedText(entryPath)).toBe('1');
  });

  test('stages only entryPaths', async () => {
    await archiver.extractToStaging(await pickZip(), { entryPaths: ['backup.json'] });

    expect(listFilePaths(Paths.cache)).toEqual(['Hikae/restore/backup.zip', 'Hikae/restore/staging/backup.json']);
  });

  test('rejects a wrong password with backupWrongPassword', async () => {
    const extraction = archiver.extractToStaging(await pickZip(buildZip(ZIP_FILES, 'secret')), { password: 'other' });

    await expect(extraction).rejects.toMatchObject({ code: 'backupWrongPassword' });
  });

  test('rejects a corrupt entry with backupDamaged', async () => {
    const zipUri = await pickZip(corruptZipEntry(await buildZip(ZIP_FILES), 'images/a.jpg'));

    await expect(archiver.extractToStaging(zipUri, {})).rejects.toMatchObject({ code: 'backupDamaged' });
  });

  test('rejects with storageFull on a full disk', async () => {
    const zipUri = await pickZip();
    deviceState.isDiskFull = true;

    await expect(archiver.extractToStaging(zipUri, {})).rejects.toMatchObject({ code: 'storageFull' });
  });
});

describe('with a staged ZIP', () => {
  beforeEach(async () => {
    await archiver.extractToStaging(await pickZip(), {});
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
