import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { AppError } from '@/domain/errors';
import { JPEG_QUALITY } from '@/domain/images';
import type { ImageStorage, JpegOptions } from '@/services/imageStorage';

import { deleteIfExists, moveFile } from './files';

export const imageStorage: ImageStorage = {
  async writeJpeg(sourceUri, path, options) {
    const encodedUri = await encodeJpeg(sourceUri, options);
    try {
      // Android ignores a failed Bitmap.compress, and a truncated file must not replace the only copy of an image.
      if (!hasEndOfImageMarker(await new File(encodedUri).bytes())) {
        throw new AppError('storageFull', `The JPEG encoded for path=${path} is truncated`);
      }
      await moveFile(new File(encodedUri), getFile(path));
    } finally {
      deleteIfExists(new File(encodedUri));
    }
  },

  resolveUri(path) {
    return Paths.join(Paths.document, path);
  },

  async readBase64(path) {
    const file = getFile(path);
    return file.exists ? file.base64() : null;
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

/** Returns the URI of a new file in the cache. Decoding applies the EXIF orientation, and encoding drops metadata. */
async function encodeJpeg(sourceUri: string, { getWidth, rotationDegrees }: JpegOptions): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let uprightImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    if (rotationDegrees) context.rotate(rotationDegrees);
    uprightImage = await context.renderAsync().catch((cause: unknown) => {
      throw new AppError('imageUndecodable', `Cannot decode sourceUri=${sourceUri}`, { cause });
    });
    context.resize({ width: getWidth({ width: uprightImage.width, height: uprightImage.height }) });
    resizedImage = await context.renderAsync();
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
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
