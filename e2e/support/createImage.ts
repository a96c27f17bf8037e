import type { Page } from '@playwright/test';
import { PDFDocument, PDFHexString } from 'pdf-lib';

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

export async function createPdfFile(name: string, { pageCount = 1, sidePoints = 600, isLocked = false } = {}) {
  const pdf = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.addPage([sidePoints, sidePoints]).drawText('TOTAL $12.50', { x: 50, y: sidePoints / 2, size: sidePoints / 20 });
  }
  if (isLocked) {
    // An encryption dictionary whose user key does not match the empty password.
    const key = PDFHexString.of('ab'.repeat(32));
    pdf.context.trailerInfo.Encrypt = pdf.context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: key, U: key });
  }
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save({ useObjectStreams: false })) };
}
