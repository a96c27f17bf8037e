import escapeHtml from 'escape-html';

import type { Language } from '@/domain/records';

// iOS lays A4 out at about 744 × 1052 px and Android at 794 × 1123 px, so a page has a fluid size, and these are the
// least that its content gets.
export const CONTENT_WIDTH = 664;
export const CONTENT_HEIGHT = 920;

const BASE_STYLE_SHEET = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; }
:root { --primary: #437319; --secondary: #5e6858; --fill: #f1f3ec; --rule: 1px solid #dfe3da; }
body { font-family: -apple-system, Roboto, sans-serif; color: #1f261b; overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
section { width: 100%; min-height: 1000px; aspect-ratio: 210 / 288; padding: 40px 40px 0; display: flex;
  flex-direction: column; }
section + section { page-break-before: always; }
header { padding-bottom: 10px; border-bottom: 2px solid var(--primary); }
h1 { font-size: 22px; line-height: 28px; }
.kind { font-size: 12px; line-height: 18px; font-weight: 600; color: var(--primary); }
footer { margin-top: auto; padding-top: 8px; border-top: var(--rule); display: flex; justify-content: space-between;
  font-size: 10px; line-height: 15px; white-space: pre-line; color: var(--secondary); }
footer span { margin-left: 24px; white-space: nowrap; }`;

// Upper estimates of a character's width in em, which include the space that word wrapping leaves unused.
const NARROW_CHARACTER_WIDTH = 0.62;
const CAPITAL_LETTER_WIDTH = 0.76;

/** Estimates the lines that `text` wraps to, without a line break of its own. `fontSize` and `width` are in px. */
export function estimateLineCount(text: string, fontSize: number, width: number): number {
  const emCountPerLine = Math.floor(width / fontSize);
  if (text.length <= emCountPerLine) return 1;

  const narrowCount = text.replace(/[^ -~·]/g, '').length;
  const capitalCount = text.replace(/[^A-Z]/g, '').length;
  const emCount =
    text.length -
    narrowCount +
    capitalCount * CAPITAL_LETTER_WIDTH +
    (narrowCount - capitalCount) * NARROW_CHARACTER_WIDTH;
  return Math.ceil(emCount / emCountPerLine);
}

/** Wraps each of `pageContents` in one A4 page. Several pages are numbered. */
export function renderPages(pageContents: string[], footerText: string): string {
  const pages = pageContents.map((content, pageIndex) => {
    const pageNumber = pageContents.length > 1 ? `<span>${pageIndex + 1} / ${pageContents.length}</span>` : '';
    return `<section>${content}<footer>${escapeHtml(footerText)}${pageNumber}</footer></section>`;
  });
  return pages.join('');
}

export function renderDocument(body: string, head: { title: string; styleSheet: string; language: Language }): string {
  return `<!DOCTYPE html>
<html lang="${head.language}">
<head><meta charset="utf-8"><title>${escapeHtml(head.title)}</title><style>${BASE_STYLE_SHEET}${head.styleSheet}</style></head>
<body>${body}</body>
</html>`;
}
