import { AppError } from '@/domain/errors';
import { FILE_HEADER_BYTE_COUNT } from '@/domain/import';
import type { CapturedFile, CaptureSource, ImageCapture } from '@/services/imageCapture';

import { PAPER_SAMPLE_NAMES, SAMPLES } from '../samples';
import { chooseFiles } from './chooseFiles';
import { fetchBlob } from './fileStore';
import { getParameter } from './parameters';

let scannedPageCount = 0;

async function scanNextSample(): Promise<CapturedFile> {
  const sampleName = PAPER_SAMPLE_NAMES[scannedPageCount % PAPER_SAMPLE_NAMES.length] ?? PAPER_SAMPLE_NAMES[0];
  scannedPageCount += 1;
  const { uri } = SAMPLES[sampleName].image;
  return { uri, fileName: `${sampleName}.jpg`, byteCount: (await fetchBlob(uri)).size };
}

export function buildCapturedFile(file: File): CapturedFile {
  return { uri: URL.createObjectURL(file), fileName: file.name, byteCount: file.size };
}

async function isPermissionGranted(source: CaptureSource): Promise<boolean> {
  return source === 'files' || getParameter(source === 'photos' ? 'photos' : 'camera') !== 'denied';
}

export const imageCapture: ImageCapture = {
  async captureImages(source) {
    if (!(await isPermissionGranted(source))) return { status: 'denied' };

    if (source === 'scanner') {
      if (getParameter('camera') === 'unavailable') {
        throw new AppError('scannerUnavailable', 'Scan rejected by camera=unavailable');
      }
      const pageCount = Number(getParameter('scanCount'));
      return { status: 'captured', files: await Promise.all(Array.from({ length: pageCount }, scanNextSample)) };
    }

    // `maxImageCount` is ignored, as some phone pickers do, so that the app's own batch limit applies.
    const chosenFiles = await chooseFiles({ accept: source === 'files' ? '' : 'image/*', multiple: true });
    const files = chosenFiles.map(buildCapturedFile);
    return files.length > 0 ? { status: 'captured', files } : { status: 'cancelled' };
  },

  async loadCapturedFile(uri) {
    const blob = await fetchBlob(uri);
    const header = blob.slice(0, FILE_HEADER_BYTE_COUNT);
    return { localUri: uri, byteCount: blob.size, headerBytes: new Uint8Array(await header.arrayBuffer()) };
  },

  isPermissionGranted,
  getInterruptedCapture: async () => [],
  deleteCapturedFile: async (uri) => URL.revokeObjectURL(uri),
};
