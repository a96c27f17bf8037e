import './mocks/mockDeviceLibraries';

import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { getStoredImageWidth } from '@/domain/images';
import { imageStorage } from '@/services/device/imageStorage';

import { deviceState } from './mocks/deviceState';
import { legacyFileSystemMock, listFilePaths, moveContainer, writeContainerFile } from './mocks/fileSystem';
import { decodeImage, encodeImage, type ImageProperties } from './mocks/imageFormat';

const IMAGE_PATH = 'images/a.jpg';

function importImage(content: string | Uint8Array): Promise<void> {
  const sourceUri = writeContainerFile('Caches/source', content);
  return imageStorage.writeJpeg(sourceUri, IMAGE_PATH, { getWidth: getStoredImageWidth });
}

function rotateStoredImage(): Promise<void> {
  const sourceUri = imageStorage.resolveUri(IMAGE_PATH);
  return imageStorage.writeJpeg(sourceUri, IMAGE_PATH, { getWidth: getStoredImageWidth, rotationDegrees: 90 });
}

function readStoredImage(): ImageProperties {
  return decodeImage(new File(imageStorage.resolveUri(IMAGE_PATH)).bytesSync());
}

describe('writeJpeg', () => {
  test.each<[string, Partial<ImageProperties>, number, number]>([
    ['a HEIC photo', { format: 'heic', width: 3000, height: 4000 }, 1600, 2133],
    ['an EXIF-rotated photo', { width: 4000, height: 2000, exifOrientation: 6 }, 1600, 3200],
    ['8000 x 6000 pixels', { width: 8000, height: 6000 }, 2133, 1599],
    ['800 x 8000 pixels', { width: 800, height: 8000 }, 800, 8000],
    ['a 26-megapixel screenshot', { width: 1440, height: 18_300 }, 1254, 15_936],
  ])('stores %s as an upright JPEG of the requested width', async (_description, source, width, height) => {
    await importImage(encodeImage(source));

    expect(readStoredImage()).toEqual({ format: 'jpeg', quality: 0.8, width, height });
  });

  test('rotates an image whose source is also its destination', async () => {
    await importImage(encodeImage({ width: 800, height: 2000 }));

    await rotateStoredImage();

    expect(readStoredImage()).toMatchObject({ width: 2000, height: 800 });
  });

  test('crops the rotated image', async () => {
    const sourceUri = writeContainerFile('Caches/source', encodeImage({ width: 801, height: 2001 }));
    const crop = { x: 0.5, y: 0.5, width: 0.5, height: 0.5 };

    await imageStorage.writeJpeg(sourceUri, IMAGE_PATH, { getWidth: getStoredImageWidth, rotationDegrees: 90, crop });

    expect(readStoredImage()).toMatchObject({ width: 1000, height: 400 });
  });

  test('leaves only the source and the stored image', async () => {
    await importImage(encodeImage());

    expect(listFilePaths()).toEqual(['Caches/source', 'Documents/images/a.jpg']);
  });

  test('rejects with imageUndecodable for a text file', async () => {
    await expect(importImage('not an image')).rejects.toMatchObject({ code: 'imageUndecodable' });
  });

  test.each([
    ['success', encodeImage(), false],
    ['a decoding failure', 'not an image', false],
    ['a write failure', encodeImage(), true],
  ])('releases the native objects after %s', async (_description, content, isDiskFull) => {
    deviceState.isDiskFull = isDiskFull;

    await Promise.allSettled([importImage(content)]);

    expect(deviceState.unreleasedImageObjectCount).toBe(0);
  });

  test('keeps the stored image, and no other file, when a rotation fails on a full disk', async () => {
    writeContainerFile('Documents/images/a.jpg', encodeImage({ width: 800, height: 2000 }));
    deviceState.isDiskFull = true;

    await expect(rotateStoredImage()).rejects.toMatchObject({
      code: Platform.select({ ios: 'ERR_IMAGE_WRITE_FAILED', android: 'storageFull' }),
    });

    expect(readStoredImage()).toMatchObject({ width: 800, height: 2000 });
    expect(listFilePaths()).toEqual(['Documents/images/a.jpg']);
  });
});

test('encodeBase64Jpeg returns a reduced copy, and leaves no file', async () => {
  writeContainerFile('Documents/images/a.jpg', encodeImage({ width: 800, height: 2000 }));

  const { base64, ...size } = (await imageStorage.encodeBase64Jpeg(IMAGE_PATH, { getWidth: () => 400 }))!;

  expect(size).toEqual({ width: 400, height: 1000 });
  expect(decodeImage(Buffer.from(base64, 'base64'))).toMatchObject(size);
  expect(listFilePaths()).toEqual(['Documents/images/a.jpg']);
});

test.each(['info', 'list'] as const)(
  'listFileNames does not block JavaScript with Directory.%s',
  async (methodName) => {
    writeContainerFile('Documents/images/a.jpg', 'abc');
    jest.spyOn(legacyFileSystemMock, 'readDirectoryAsync').mockResolvedValueOnce(['a.jpg']);
    const blockingMethod = jest.spyOn(Directory.prototype, methodName);

    expect(await imageStorage.listFileNames('images')).toEqual(['a.jpg']);
    expect(blockingMethod).not.toHaveBeenCalled();
  },
);

describe.each([
  ['the same documents directory', () => {}],
  ['a documents directory that moved', moveContainer],
])('a stored file in %s', (_description, prepareContainer) => {
  beforeEach(async () => {
    await importImage(encodeImage());
    writeContainerFile('Documents/images/a.jpg', 'abc');
    prepareContainer();
  });

  test('resolves to a readable URI', async () => {
    expect(await new File(imageStorage.resolveUri(IMAGE_PATH)).text()).toBe('abc');
  });

  test('has a byte count', () => {
    expect(imageStorage.getByteCount(IMAGE_PATH)).toBe(3);
  });

  test('is listed by name', async () => {
    expect(await imageStorage.listFileNames('images')).toEqual(['a.jpg']);
  });

  test('can be deleted', async () => {
    await imageStorage.deleteFile(IMAGE_PATH);

    expect(listFilePaths()).toEqual(['Caches/source']);
  });
});

test.each([
  ['encodeBase64Jpeg', null],
  ['getByteCount', null],
  ['listFileNames', []],
  ['deleteFile', undefined],
] as const)('%s returns %j for a missing path', async (methodName, expected) => {
  expect(await imageStorage[methodName]('missing')).toEqual(expected);
});
