import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { ImageManipulator, SaveFormat, type ImageRef, type ImageResult } from 'expo-image-manipulator';

import { AppError } from '@/domain/errors';
import { getCropPixels, JPEG_QUALITY } from '@/domain/images';
import type { ImageStorage, JpegOptions } from '@/services/imageStorage';

import { deleteIfExists, moveFile } from './files';

export const imageStorage: ImageStorage = {
  writeJpeg(sourceUri, path, options) {
    return withEncodedJpeg(sourceUri, options, ({ uri }) => moveFile(new File(uri), getFile(path)));
  },

  async encodeBase64Jpeg(path, options) {
    const file = getFile(path);
    if (!file.exists) return null;
    return withEncodedJpeg(file.uri, options, async ({ uri, width, height }) => {
      return { base64: await new File(uri).base64(), width, height };
    });
  },

  moveFile(sourceUri, path) {
    return moveFile(new File(sourceUri), getFile(path));
  },

  resolveUri(path) {
    return Paths.join(Paths.document, path);
  },

  getByteCount(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    // `list` and `info` block JavaScript while they create an object for each file or read its size.
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  },

  async deleteFile(path) {
    deleteIfExists(getFile(path));
  },
};

function getFile(path: string): File {
  return new File(Paths.document, path);
}

/** Passes `consume` a complete JPEG, and deletes it afterwards. */
async function withEncodedJpeg<T>(
  sourceUri: string,
  options: JpegOptions,
  consume: (jpeg: ImageResult) => Promise<T>,
): Promise<T> {
  const jpeg = await encodeJpeg(sourceUri, options);
  try {
    // Android ignores a failed Bitmap.compress.
    if (!hasEndOfImageMarker(await new File(jpeg.uri).bytes())) {
      throw new AppError('storageFull', `The JPEG encoded from sourceUri=${sourceUri} is truncated`);
    }
    return await consume(jpeg);
  } finally {
    deleteIfExists(new File(jpeg.uri));
  }
}

/** Creates a file in the cache. Decoding applies the EXIF orientation, and encoding drops metadata. */
async function encodeJpeg(sourceUri: string, { getWidth, rotationDegrees, crop }: JpegOptions): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  let uprightImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    if (rotationDegrees) context.rotate(rotationDegrees);
    uprightImage = await context.renderAsync().catch((cause: unknown) => {
      throw new AppError('imageUndecodable', `Cannot decode sourceUri=${sourceUri}`, { cause });
    });
    const uprightSize = { width: uprightImage.width, height: uprightImage.height };
    const cropPixels = crop && getCropPixels(crop, uprightSize);
    if (cropPixels) context.crop(cropPixels);
    context.resize({ width: getWidth(cropPixels ?? uprightSize) });
    resizedImage = await context.renderAsync();
    return await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // An 8000 x 6000 bitmap is 192 MB, too much to leave to garbage collection during a batch.
    resizedImage?.release();
    uprightImage?.release();
    context.release();
  }
}

function hasEndOfImageMarker(jpegBytes: Uint8Array): boolean {
  return jpegBytes.at(-2) === 0xff && jpegBytes.at(-1) === 0xd9;
}
