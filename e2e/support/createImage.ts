import type { Page } from '@playwright/test';

// An APP1 segment with one big-endian EXIF entry: Orientation (0x0112) = 6, which means "rotate 90° clockwise".
const ROTATION_SEGMENT = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');
const START_OF_IMAGE_BYTE_COUNT = 2;

export async function createJpegFile(page: Page, size: { width: number; height: number }) {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    context.fillStyle = '#e8e4d8';
    context.fillRect(0, 0, width, height);
    return canvas.toDataURL('image/jpeg');
  }, size);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

export function addExifRotation({ buffer, ...file }) {
  const parts = [
    buffer.subarray(0, START_OF_IMAGE_BYTE_COUNT),
    ROTATION_SEGMENT,
    buffer.subarray(START_OF_IMAGE_BYTE_COUNT),
  ];
  return { ...file, buffer: Buffer.concat(parts) };
}
