import { strFromU8 } from 'fflate';

import { AppError } from '@/domain/errors';
import { JPEG_QUALITY } from '@/domain/images';
import type { ImageStorage, JpegOptions } from '@/services/imageStorage';

import { findSampleName } from '../samples';
import { fetchBlob, type FileStore } from './fileStore';

async function decodeImage(sourceUri: string): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(await fetchBlob(sourceUri), { imageOrientation: 'from-image' });
  } catch (cause) {
    throw new AppError('imageUndecodable', `Cannot decode sourceUri=${sourceUri}`, { cause });
  }
}

async function encodeJpeg(sourceUri: string, { getWidth, rotationDegrees }: JpegOptions): Promise<Blob> {
  const bitmap = await decodeImage(sourceUri);
  const [width, height] = rotationDegrees ? [bitmap.height, bitmap.width] : [bitmap.width, bitmap.height];
  const scale = getWidth({ width, height }) / width;
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.max(1, Math.round(height * scale)));
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for width=${canvas.width}, height=${canvas.height}`);

  // JPEG has no alpha channel, and transparent pixels would become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(((rotationDegrees ?? 0) * Math.PI) / 180);
  context.scale(scale, scale);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export function createImageStorage(fileStore: FileStore): ImageStorage {
  return {
    async writeJpeg(sourceUri, path, options) {
      const sampleName = options.rotationDegrees ? undefined : findSampleName(sourceUri);
      await fileStore.writeFile(path, sampleName ?? (await encodeJpeg(sourceUri, options)));
    },

    resolveUri: fileStore.getUri,

    async readBase64(path) {
      const blob = fileStore.getBlob(path);
      return blob ? btoa(strFromU8(new Uint8Array(await blob.arrayBuffer()), true)) : null;
    },

    getByteCount: (path) => fileStore.getBlob(path)?.size ?? null,

    async listFileNames(directoryPath) {
      const prefix = `${directoryPath}/`;
      return fileStore.listPaths().flatMap((path) => (path.startsWith(prefix) ? path.slice(prefix.length) : []));
    },

    deleteFile: fileStore.deleteFile,
  };
}
