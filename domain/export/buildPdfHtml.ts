import escapeHtml from 'escape-html';

import type { Language } from '@/domain/records';

import { PDF_STYLE_SHEET } from './pdfStyleSheet';

// The HTML embeds each image as base64, about 1 MB a receipt, and the printing web view decodes all of them.
export const MAX_PDF_RECEIPT_COUNT = 30;

// Past these limits, the memo and the tags are set in smaller type and without line breaks, to fit the page.
const MAX_REGULAR_CHARACTER_COUNT = 300;
const MAX_MEMO_LINE_COUNT = 12;

/** The formatted values of one receipt. An empty value is left out. */
export interface PdfPage {
  storeName: string;
  date: string;
  total: string;
  currency: string;
  tags: string;
  memo: string;
  addedAt: string;
  imageBase64: string | null;
}

type PdfLabels = Record<
  'title' | 'date' | 'total' | 'tags' | 'memo' | 'addedAt' | 'missingImage' | 'disclaimer',
  string
>;

function renderField(label: string, value: string, className = ''): string {
  return value === '' ? '' : `<dt>${escapeHtml(label)}</dt><dd class="${className}">${escapeHtml(value)}</dd>`;
}

function renderPage(page: PdfPage, labels: PdfLabels): string {
  const sizeClass = page.memo.length + page.tags.length > MAX_REGULAR_CHARACTER_COUNT ? 'compact' : '';
  const lineBreakClass = page.memo.split('\n').length > MAX_MEMO_LINE_COUNT ? '' : 'multiline';
  const image = page.imageBase64
    ? `<img src="data:image/jpeg;base64,${page.imageBase64}" alt="">`
    : escapeHtml(labels.missingImage);

  return `<section>
    <header><p>${escapeHtml(labels.title)}</p><h1>${escapeHtml(page.storeName)}</h1></header>
    <main>
      <figure>${image}</figure>
      <dl>
        ${renderField(`${labels.total} (${page.currency})`, page.total, 'total')}
        ${renderField(labels.date, page.date)}
        ${renderField(labels.addedAt, page.addedAt)}
        ${renderField(labels.memo, page.memo, `${sizeClass} ${lineBreakClass}`)}
        ${renderField(labels.tags, page.tags, sizeClass)}
      </dl>
    </main>
    <footer>${escapeHtml(labels.disclaimer)}</footer>
  </section>`;
}

/** Returns a document that prints as exactly one A4 page for each of `pages`. */
export function buildPdfHtml(pages: PdfPage[], labels: PdfLabels, language: Language): string {
  return `<!DOCTYPE html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${escapeHtml(labels.title)}</title><style>${PDF_STYLE_SHEET}</style></head>
<body>${pages.map((page) => renderPage(page, labels)).join('')}</body>
</html>`;
}
