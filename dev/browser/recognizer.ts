import type { Recognizer } from '@/services/recognizer';

import { findSampleName, SAMPLES } from '../samples';
import { fetchBlob } from './fileStore';
import { getParameter } from './parameters';
import { recognizeWithTesseract } from './tesseract';

const SLOW_RECOGNITION_MILLISECONDS = 4000;

export const recognizer: Recognizer = {
  async recognizeText(imageUri, script) {
    const mode = getParameter('ocr');
    if (mode === 'fail') throw new Error('Recognition rejected by ocr=fail');
    if (mode === 'hang') return new Promise(() => undefined);
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RECOGNITION_MILLISECONDS));

    const sampleName = findSampleName(imageUri);
    if (!sampleName) return recognizeWithTesseract(await fetchBlob(imageUri), script);
    const { image, lines } = SAMPLES[sampleName];
    return { imageWidth: image.width, imageHeight: image.height, lines };
  },
};
