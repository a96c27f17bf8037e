import { getErrorCode } from '@/domain/errors';
import { chooseReading, isReadingSufficient } from '@/domain/parser/reading';
import { shouldReadPage, stackPages, type PageStack, type PageText } from '@/domain/recognition';
import type { Language, Page } from '@/domain/records';
import type { Services } from '@/services';
import type { RecognizedText, Script } from '@/services/recognizer';

import { withTimeout } from './timeout';

const PAGE_TIMEOUT_MILLISECONDS = 30_000;

interface ReadOptions {
  script: Script;
  /** A PDF page with embedded text then needs no OCR. */
  usesEmbeddedText: boolean;
}

type TextSource = Script | 'embedded';

// A page's image never changes, so adding, removing or moving one page does not read the others again.
const textsByPage = new WeakMap<Page, Partial<Record<TextSource, RecognizedText | null>>>();

async function requestText(services: Services, page: Page, source: TextSource): Promise<RecognizedText | null> {
  const { imageStorage, pdfRenderer, recognizer } = services;
  if (source !== 'embedded') return recognizer.recognizeText(imageStorage.resolveUri(page.imageUri), source);
  if (!page.pdf || page.pdf.pageIndex === null) return null;
  // The page's image can still be read when its PDF is missing.
  return pdfRenderer.readPageText(imageStorage.resolveUri(page.pdf.pdfUri), page.pdf.pageIndex).catch(() => null);
}

async function readText(services: Services, page: Page, source: TextSource): Promise<RecognizedText | null> {
  const text =
    textsByPage.get(page)?.[source] ??
    (await withTimeout(requestText(services, page, source), PAGE_TIMEOUT_MILLISECONDS));
  textsByPage.set(page, { ...textsByPage.get(page), [source]: text });
  return text;
}

async function readStack(services: Services, pages: Page[], options: ReadOptions): Promise<PageStack> {
  const pageTexts: PageText[] = [];
  for (const page of pages) {
    if (!shouldReadPage(page, pages)) continue;
    const embeddedText = options.usesEmbeddedText ? await readText(services, page, 'embedded') : null;
    const text = embeddedText?.lines.length ? embeddedText : await readText(services, page, options.script);
    if (!text) continue;
    const imageSize = { width: text.imageWidth, height: text.imageHeight };
    pageTexts.push({ imageUri: page.imageUri, imageSize, lines: text.lines });
  }
  return stackPages(pageTexts);
}

/** Embedded text can be garbled, or cover only a part of a scanned page, so OCR of the same pages follows it. */
function listAttempts(pages: Page[], language: Language): ReadOptions[] {
  const scripts: Script[] = language === 'zh-Hans' ? ['chinese', 'japanese'] : ['japanese', 'chinese'];
  const embeddedTextOptions = pages.some(({ pdf }) => pdf) ? [true, false] : [false];
  return embeddedTextOptions.flatMap((usesEmbeddedText) => scripts.map((script) => ({ script, usesEmbeddedText })));
}

/** Returns the best reading of `pages`, or null when they have no text. Rejects when a failure left it without one. */
export async function recognizeLines(services: Services, pages: Page[], language: Language): Promise<PageStack | null> {
  const readings: (PageStack & { script: Script })[] = [];
  const errors: unknown[] = [];
  for (const options of listAttempts(pages, language)) {
    try {
      const reading = { ...(await readStack(services, pages, options)), script: options.script };
      if (isReadingSufficient(reading)) return reading;
      readings.push(reading);
    } catch (error) {
      errors.push(error);
      // A further request would wait behind the one that timed out.
      if (getErrorCode(error) === 'timedOut') break;
    }
  }
  const reading = chooseReading(readings);
  if (!reading && errors.length > 0) throw errors[0];
  return reading;
}
