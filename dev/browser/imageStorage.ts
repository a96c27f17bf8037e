import { AppError } from '@/domain/errors';
import { getCropPixels, getRotatedSize, JPEG_QUALITY } from '@/domain/images';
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

async function drawImage(sourceUri: string, options: JpegOptions): Promise<OffscreenCanvas> {
  const { getWidth, rotationDegrees = 0, crop = { x: 0, y: 0, width: 1, height: 1 } } = options;
  const bitmap = await decodeImage(sourceUri);
  const rotatedSize = getRotatedSize(bitmap, rotationDegrees);
  const { originX, originY, width, height } = getCropPixels(crop, rotatedSize);
  const scale = getWidth({ width, height }) / width;
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.max(1, Math.round(height * scale)));
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for width=${canvas.width}, height=${canvas.height}`);

  // JPEG has no alpha channel, and transparent pixels would become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.scale(scale, scale);
  context.translate(rotatedSize.width / 2 - originX, rotatedSize.height / 2 - originY);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  bitmap.close();
  return canvas;
}

export function encodeJpeg(canvas: OffscreenCanvas): Promise<Blob> {
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export function createImageStorage(fileStore: FileStore): ImageStorage {
  return {
    async writeJpeg(sourceUri, path, options) {
      const sampleName = options.rotationDegrees || options.crop ? undefined : findSampleName(sourceUri);
      await fileStore.writeFile(path, sampleName ?? (await encodeJpeg(await drawImage(sourceUri, options))));
    },

    async encodeBase64Jpeg(path, options) {
      if (!fileStore.getBlob(path)) return null;
      const canvas = await drawImage(fileStore.getUri(path), options);
      const bytes = new Uint8Array(await (await encodeJpeg(canvas)).arrayBuffer());
      const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
      return { base64, width: canvas.width, height: canvas.height };
    },

    async moveFile(sourceUri, path) {
      // A copy in memory, since a chosen file's blob becomes unreadable when the file on disk changes.
      const blob = await fetchBlob(sourceUri);
      await fileStore.writeFile(path, new Blob([await blob.arrayBuffer()], { type: blob.type }));
      URL.revokeObjectURL(sourceUri);
    },

    resolveUri: fileStore.getUri,

    getByteCount: (path) => fileStore.getBlob(path)?.size ?? null,

    async listFileNames(directoryPath) {
      const prefix = `${directoryPath}/`;
      return fileStore.listPaths().flatMap((path) => (path.startsWith(prefix) ? path.slice(prefix.length) : []));
    },

    deleteFile: fileStore.deleteFile,
  };
}
