import type * as Pdfjs from 'pdfjs-dist';

import { AppError } from '@/domain/errors';

import { fetchBlob } from './fileStore';

declare global {
  interface Window {
    /** Set by pdf.min.mjs. */
    pdfjsLib: typeof Pdfjs;
  }
}

// metro.config.js copies the library to public/pdfjs.
const DIRECTORY_URL = `${location.origin}/pdfjs`;

let scriptLoad: Promise<unknown> | undefined;

async function loadPdfjs(): Promise<typeof Pdfjs> {
  scriptLoad ??= new Promise((onload, onerror) => {
    const attributes = { type: 'module', src: `${DIRECTORY_URL}/pdf.min.mjs`, onload, onerror };
    document.head.append(Object.assign(document.createElement('script'), attributes));
  });
  await scriptLoad;
  const pdfjs = window.pdfjsLib;
  pdfjs.GlobalWorkerOptions.workerSrc = `${DIRECTORY_URL}/pdf.worker.min.mjs`;
  return pdfjs;
}

let worker: Pdfjs.PDFWorker | undefined;

/** Opens `pdfUri` for the duration of `read`. */
export async function withDocument<T>(pdfUri: string, read: (pdf: Pdfjs.PDFDocumentProxy) => Promise<T>): Promise<T> {
  const pdfjs = await loadPdfjs();
  worker ??= new pdfjs.PDFWorker({ verbosity: pdfjs.VerbosityLevel.ERRORS });
  const task = pdfjs.getDocument({
    data: await (await fetchBlob(pdfUri)).arrayBuffer(),
    worker,
    cMapUrl: `${DIRECTORY_URL}/cmaps/`,
    standardFontDataUrl: `${DIRECTORY_URL}/standard_fonts/`,
    wasmUrl: `${DIRECTORY_URL}/wasm/`,
    isEvalSupported: false,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
  try {
    return await read(await task.promise);
  } catch (cause) {
    const isLocked = cause instanceof Error && cause.name === 'PasswordException';
    throw new AppError(isLocked ? 'pdfPasswordProtected' : 'pdfDamaged', `Cannot read pdfUri=${pdfUri}`, { cause });
  } finally {
    await task.destroy();
  }
}
