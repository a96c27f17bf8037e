import './mocks/mockDeviceLibraries';

import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { archiver } from '@/services/device/archiver';

import { createCodedError } from './mocks/deviceState';
import { listFilePaths, writeContainerFile } from './mocks/fileSystem';

test('inspectStoredFile returns the size, the hash and both ends of a file', async () => {
  writeContainerFile('Documents/images/a.jpg', 'abc');

  expect(await archiver.inspectStoredFile('images/a.jpg')).toEqual({
    byteCount: 3,
    md5: '900150983cd24fb0d6963f7d28e17f72',
    head: 'abc',
    tail: 'abc',
  });
});

test('inspectStoredFile reads only the ends of a large file', async () => {
  writeContainerFile('Documents/images/a.jpg', new Uint8Array(5000).fill(0xd8, 0, 1024).fill(0xd9, -1024));

  const file = await archiver.inspectStoredFile('images/a.jpg');

  expect(file).toMatchObject({ head: '\xd8'.repeat(1024), tail: '\xd9'.repeat(1024) });
});

test.each(['images/missing.jpg', 'images/empty.jpg'])('inspectStoredFile returns null for %s', async (path) => {
  writeContainerFile('Documents/images/empty.jpg', '');

  expect(await archiver.inspectStoredFile(path)).toBeNull();
});

test('hashText includes the byte-order mark', async () => {
  expect(await archiver.hashText('\uFEFF')).toBe('ecaa88f7fa0bf610a5a26cf545dcd3aa');
});

test('pickDirectory returns null when the user cancels', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce(createCodedError(code, 'cancelled'));

  expect(await archiver.pickDirectory()).toBeNull();
});

describe('copyToDirectory', () => {
  let directory: Directory;

  beforeEach(() => {
    directory = new File(writeContainerFile('Drive/earlier.zip', 'old ZIP')).parentDirectory;
  });

  async function saveCopy(fileName: string, contents: string | Uint8Array = 'new ZIP'): Promise<void> {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(directory);
    const uri = writeContainerFile(`Caches/${fileName}`, contents);
    await archiver.copyToDirectory({ uri, fileName, mimeType: 'application/zip' }, (await archiver.pickDirectory())!);
  }

  test('adds a copy to the picked directory', async () => {
    await saveCopy('new.zip');

    expect(await new File(directory, 'new.zip').text()).toBe('new ZIP');
    expect(listFilePaths(Paths.cache)).toEqual(['new.zip']);
  });

  test('rejects and keeps a file that has the same name', async () => {
    await expect(saveCopy('earlier.zip')).rejects.toMatchObject({ code: 'backupNotSaved' });

    expect(await new File(directory, 'earlier.zip').text()).toBe('old ZIP');
  });

  test('rejects a copy of the same size whose last byte differs', async () => {
    const zipBytes = new Uint8Array(4_000_000);
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async () => {
      writeContainerFile('Drive/new.zip', zipBytes.slice().fill(1, -1));
    });

    await expect(saveCopy('new.zip', zipBytes)).rejects.toMatchObject({ code: 'backupNotSaved' });
  });

  test('rejects a truncated copy and deletes only that file', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async () => {
      writeContainerFile('Drive/download.pdf', 'PDF');
      writeContainerFile('Drive/new.zip', 'new');
    });

    await expect(saveCopy('new.zip')).rejects.toMatchObject({ code: 'backupNotSaved' });

    expect(listFilePaths(directory)).toEqual(['download.pdf', 'earlier.zip']);
  });
});
