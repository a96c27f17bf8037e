import { createWorker, OEM, PSM, type Line, type Page, type Worker } from 'tesseract.js';

import type { OcrLine } from '@/domain/parser/types';
import type { RecognizedText, Script } from '@/services/recognizer';

const LANGUAGES_BY_SCRIPT: Record<Script, string> = { japanese: 'jpn', chinese: 'chi_sim' };

const workersByLanguage = new Map<string, Promise<Worker>>();

async function startWorker(language: string): Promise<Worker> {
  // metro.config.js copies these files to public/ocr.
  const directoryUrl = `${location.origin}/ocr`;
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${directoryUrl}/worker.min.js`,
    corePath: `${directoryUrl}/tesseract-core-simd-lstm.wasm.js`,
    langPath: directoryUrl,
    cacheMethod: 'none',
  });
  // Loading the other models logs unknown parameters as console errors, unless debug_file is already set.
  await worker.setParameters({ debug_file: '/dev/null' });
  await worker.reinitialize(language);
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK, preserve_interword_spaces: '1' });
  return worker;
}

async function recognizePage(image: Blob, language: string): Promise<Page> {
  const worker = workersByLanguage.get(language) ?? startWorker(language);
  workersByLanguage.set(language, worker);
  const { data } = await (await worker).recognize(image, {}, { blocks: true });
  return data;
}

function convertLine({ text, confidence, bbox: { x0, y0, x1, y1 } }: Line): OcrLine {
  return {
    // The Japanese model reads the yen sign as a backslash.
    text: text.replace(/\s+/g, ' ').replaceAll('\\', '¥').trim(),
    confidence: confidence / 100,
    cornerPoints: [
      { x: x0, y: y0 },
      { x: x1, y: y0 },
      { x: x1, y: y1 },
      { x: x0, y: y1 },
    ],
  };
}

/** Runs the English model beside the model of `script`, which is weak on Latin text, and keeps the more confident page. */
export async function recognizeWithTesseract(image: Blob, script: Script): Promise<RecognizedText> {
  const [{ width, height }, latinPage, scriptPage] = await Promise.all([
    createImageBitmap(image),
    recognizePage(image, 'eng'),
    recognizePage(image, LANGUAGES_BY_SCRIPT[script]),
  ]);
  const { blocks } = latinPage.confidence >= scriptPage.confidence ? latinPage : scriptPage;
  const lines = (blocks ?? []).flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
  return { imageWidth: width, imageHeight: height, lines: lines.map(convertLine) };
}
