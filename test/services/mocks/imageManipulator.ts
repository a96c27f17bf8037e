import { File } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import type { ImageSize } from '@/domain/images';

import { createCodedError, deviceState } from './deviceState';
import { writeContainerFile } from './fileSystem';
import { decodeImage, encodeImage } from './imageFormat';

function createSharedObject<T>(members: T) {
  deviceState.unreleasedImageObjectCount += 1;
  return {
    ...members,
    release() {
      deviceState.unreleasedImageObjectCount -= 1;
    },
  };
}

function swapDimensions({ width, height }: ImageSize): ImageSize {
  return { width: height, height: width };
}

function loadUprightSize(sourceUri: string): ImageSize {
  const { width, height, exifOrientation } = decodeImage(new File(sourceUri).bytesSync());
  return exifOrientation === 6 ? swapDimensions({ width, height }) : { width, height };
}

function createImageRef(size: ImageSize) {
  return createSharedObject({
    ...size,
    /** On a full disk, iOS rejects with localized text and Android resolves to a truncated file. */
    async saveAsync({ format, compress }: { format: 'jpeg'; compress: number }) {
      if (deviceState.isDiskFull && Platform.OS === 'ios') {
        throw createCodedError('ERR_IMAGE_WRITE_FAILED', '空き領域が不足しています。');
      }
      const bytes = encodeImage({ ...size, format, quality: compress });
      const writtenBytes = deviceState.isDiskFull ? bytes.slice(0, 10) : bytes;
      return { ...size, uri: writeContainerFile(`Caches/ImageManipulator/${randomUUID()}.jpg`, writtenBytes) };
    },
  });
}

function createContext(sourceUri: string) {
  const transforms: ((size: ImageSize) => ImageSize)[] = [];
  return createSharedObject({
    rotate(degrees: number) {
      if (degrees % 180 !== 0) transforms.push(swapDimensions);
    },
    crop({ originX, originY, width, height }: ImageSize & { originX: number; originY: number }) {
      transforms.push((size) => {
        // Android's Bitmap.createBitmap throws for such an area.
        if (originX + width > size.width || originY + height > size.height) throw new Error('Crop exceeds the bitmap');
        return { width, height };
      });
    },
    resize({ width }: { width: number }) {
      transforms.push((size) => ({ width, height: Math.floor((width * size.height) / size.width) }));
    },
    async renderAsync() {
      return createImageRef(transforms.reduce((size, transform) => transform(size), loadUprightSize(sourceUri)));
    },
  });
}

export const imageManipulatorMock = { ImageManipulator: { manipulate: createContext }, SaveFormat: { JPEG: 'jpeg' } };
