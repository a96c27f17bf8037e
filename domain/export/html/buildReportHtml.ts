import escapeHtml from 'escape-html';

import { formatDate, getListDate } from '@/domain/dates';
import type { ExportContext } from '@/domain/export/context';
import type { ReceiptFilter } from '@/domain/filter';
import { formatDateRange } from '@/domain/period';
import type { CalendarDate, Receipt } from '@/domain/records';
import { getTagNames } from '@/domain/tags';

import { CONTENT_WIDTH, estimateLineCount, renderDocument, renderPages } from './document';
import { paginateTables, TABLE_STYLE_SHEET } from './paginateTables';
import { buildReportTables } from './reportTables';

interface ReportContents {
  /** Oldest first. */
  receipts: Receipt[];
  /** The filter that selected `receipts`. The heading states its dates and tags. */
  filter: ReceiptFilter;
  today: CalendarDate;
}

// In px. The heading's height excludes its details.
const HEADING_HEIGHT = 58;
const DETAIL_FONT_SIZE = 11;
const DETAIL_LINE_HEIGHT = 17;

const STYLE_SHEET = `${TABLE_STYLE_SHEET}
.detail { font-size: ${DETAIL_FONT_SIZE}px; line-height: ${DETAIL_LINE_HEIGHT}px; color: var(--secondary); }
header ~ table:first-of-type td { font-weight: 700; }`;

function renderHeading(
  { receipts, filter, today }: ReportContents,
  { tags, labels, language }: ExportContext,
): { html: string; height: number } {
  const dates = receipts.map(getListDate);
  const range = { from: filter.dateRange.from ?? dates[0] ?? null, to: filter.dateRange.to ?? dates.at(-1) ?? null };
  const tagNames = [...getTagNames(filter.tagIds, tags), ...(filter.includesUntagged ? [labels.noTag] : [])];
  const details = [
    ...(tagNames.length > 0 ? [`${labels.tags}: ${tagNames.join(' · ')}`] : []),
    `${labels.createdAt}: ${formatDate(today, 'date', language)}`,
  ];
  const detailLineCount = details.reduce(
    (sum, text) => sum + estimateLineCount(text, DETAIL_FONT_SIZE, CONTENT_WIDTH),
    0,
  );
  const html = `<header>
    <p class="kind">${escapeHtml(labels.reportTitle)}</p>
    <h1>${escapeHtml(formatDateRange(range, language))}</h1>
    ${details.map((text) => `<p class="detail">${escapeHtml(text)}</p>`).join('')}
  </header>`;
  return { html, height: HEADING_HEIGHT + detailLineCount * DETAIL_LINE_HEIGHT };
}

export function buildReportHtml(contents: ReportContents, context: ExportContext): string {
  const { labels, language } = context;
  const pageContents = paginateTables(buildReportTables(contents.receipts, context), renderHeading(contents, context));
  const body = renderPages(pageContents, `${labels.recognitionDisclaimer}\n${labels.adviceDisclaimer}`);
  return renderDocument(body, { title: labels.reportTitle, styleSheet: STYLE_SHEET, language });
}
