import { getErrorCode } from '@/domain/errors';
import type { PrintedReceipt } from '@/domain/export/html/buildReceiptHtml';
import type { EmbeddedImage } from '@/domain/export/html/renderImage';
import { MAX_PDF_IMAGE_BYTE_COUNT } from '@/domain/export/pdfLimits';
import { listPages } from '@/domain/pages';
import type { Receipt } from '@/domain/records';
import type { ImageStorage } from '@/services/imageStorage';

export type CountListener = (completedCount: number, totalCount: number) => void;

// A JPEG shrinks less than its area does.
const SCALE_MARGIN = 0.9;
const MIN_SCALE = 0.02;

function countBytes(image: EmbeddedImage | null): number {
  return image ? (image.base64.length * 3) / 4 : 0;
}

function estimateScale(byteCount: number, maxByteCount: number): number {
  return byteCount <= maxByteCount ? 1 : Math.sqrt(maxByteCount / byteCount) * SCALE_MARGIN;
}

/** Resolves to null for a missing or damaged file. */
async function encodeImage(
  imageStorage: ImageStorage,
  path: string,
  maxByteCount: number,
): Promise<EmbeddedImage | null> {
  let scale = estimateScale(imageStorage.getByteCount(path) ?? 0, maxByteCount);
  while (scale >= MIN_SCALE) {
    const image = await imageStorage
      .encodeBase64Jpeg(path, { getWidth: ({ width }) => Math.ceil(width * scale) })
      .catch((error: unknown) => {
        if (getErrorCode(error) !== 'imageUndecodable') throw error;
        return null;
      });
    if (countBytes(image) <= maxByteCount) return image;
    scale *= estimateScale(countBytes(image), maxByteCount);
  }
  throw new RangeError(`path=${path} exceeds maxByteCount=${maxByteCount} at MIN_SCALE=${MIN_SCALE}`);
}

/** Scales the images of `receipts` to `MAX_PDF_IMAGE_BYTE_COUNT` in all. Each gets an equal share of what remains. */
export async function encodePdfImages(
  imageStorage: ImageStorage,
  receipts: Receipt[],
  onProgress?: CountListener,
): Promise<PrintedReceipt[]> {
  const printedReceipts: PrintedReceipt[] = [];
  let remainingByteCount = MAX_PDF_IMAGE_BYTE_COUNT;
  let remainingImageCount = receipts.flatMap(listPages).length;
  for (const receipt of receipts) {
    const images: PrintedReceipt['images'] = [];
    for (const { imageUri } of listPages(receipt)) {
      const image = await encodeImage(imageStorage, imageUri, remainingByteCount / remainingImageCount);
      images.push(image);
      remainingByteCount -= countBytes(image);
      remainingImageCount -= 1;
    }
    printedReceipts.push({ receipt, images });
    onProgress?.(printedReceipts.length, receipts.length);
  }
  return printedReceipts;
}
