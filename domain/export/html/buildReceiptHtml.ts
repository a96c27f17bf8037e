import escapeHtml from 'escape-html';

import { formatDate } from '@/domain/dates';
import type { ExportContext } from '@/domain/export/context';
import { formatMoney } from '@/domain/money';
import type { Receipt } from '@/domain/records';
import { getTagNames } from '@/domain/tags';
import { getSignedTaxMinor, getSignedTotalMinor } from '@/domain/totals';

import { CONTENT_HEIGHT, CONTENT_WIDTH, renderDocument, renderPages } from './document';
import { fitText, LINE_HEIGHT } from './fitText';
import { renderImage, type EmbeddedImage } from './renderImage';

export interface PrintedReceipt {
  receipt: Receipt;
  /** One for each page of `receipt`. Null when the file is missing. */
  images: (EmbeddedImage | null)[];
}

// In px. The header's height includes one row of fields.
const HEADER_HEIGHT = 130;
const FIGURE_PADDING = 8;
const MAX_TAGS_HEIGHT = 100;
const MAX_MEMO_HEIGHTS = { withImage: 260, withoutImage: 400 };
const MAX_REGULAR_STORE_NAME_LENGTH = 40;

const STYLE_SHEET = `
header { display: flex; align-items: flex-end; justify-content: space-between; }
h1.small { font-size: 14px; line-height: 19px; }
dt { font-size: 11px; line-height: 16px; font-weight: 600; color: var(--secondary); }
dd { font-size: 14px; line-height: ${LINE_HEIGHT}; white-space: pre-wrap; }
header dl { flex: none; margin-left: 24px; text-align: right; }
header dd { font-size: 26px; line-height: 30px; font-weight: 700; }
.fields { display: flex; flex-wrap: wrap; column-gap: 28px; }
.fields div { padding-top: 10px; }
.fields .memo, .entry div { width: 100%; }
.entry div { padding-bottom: 10px; border-bottom: var(--rule); }
.note { margin: 12px 0; font-size: 12px; color: var(--secondary); }
figure { position: relative; flex: 1; min-height: 120px; margin: 12px 0; display: flex; align-items: center;
  justify-content: center; border-radius: 8px; background: var(--fill); font-size: 13px; color: var(--secondary); }
figure > * { position: absolute; top: ${FIGURE_PADDING}px; left: ${FIGURE_PADDING}px; object-fit: contain;
  width: calc(100% - ${2 * FIGURE_PADDING}px); height: calc(100% - ${2 * FIGURE_PADDING}px); }`;

/** An empty `value` is left out. */
function renderField(label: string, value: string | null, { fontSize = 0, className = '' } = {}): string {
  if (!value) return '';
  const style = fontSize ? ` style="font-size: ${fontSize}px"` : '';
  return `<div class="${className}"><dt>${escapeHtml(label)}</dt><dd${style}>${escapeHtml(value)}</dd></div>`;
}

function renderHeader(receipt: Receipt, title: string, { labels, language }: ExportContext): string {
  const { storeName, currency, isRefund } = receipt;
  const totalMinor = getSignedTotalMinor(receipt);
  const totalText = totalMinor === null ? labels.noAmount : formatMoney({ totalMinor, currency }, language);
  const className = storeName.length > MAX_REGULAR_STORE_NAME_LENGTH ? 'small' : '';
  return `<header>
    <div><p class="kind">${escapeHtml(title)}</p><h1 class="${className}">${escapeHtml(storeName || labels.noStoreName)}</h1></div>
    <dl>${renderField(`${isRefund ? labels.refund : labels.total} (${currency})`, totalText)}</dl>
  </header>`;
}

/** `textHeight` is the estimated height of the tags and the memo. */
function renderFields(
  receipt: Receipt,
  maxMemoHeight: number,
  { tags, labels, language }: ExportContext,
): { html: string; textHeight: number } {
  const { transactionDate, currency } = receipt;
  const taxMinor = getSignedTaxMinor(receipt);
  const tagNames = fitText(getTagNames(receipt.tagIds, tags).join(' · '), MAX_TAGS_HEIGHT);
  const memo = fitText(receipt.memo, maxMemoHeight);
  const fields = [
    renderField(labels.date, transactionDate ? formatDate(transactionDate, 'fullDate', language) : labels.noDate),
    renderField(labels.tax, taxMinor === null ? null : formatMoney({ totalMinor: taxMinor, currency }, language)),
    renderField(labels.registrationNumber, receipt.registrationNumber),
    renderField(labels.addedAt, formatDate(receipt.createdAt, 'dateTime', language)),
    renderField(labels.tags, tagNames.text, { fontSize: tagNames.fontSize }),
    renderField(labels.memo, memo.text, { fontSize: memo.fontSize, className: 'memo' }),
  ];
  return { html: fields.join(''), textHeight: tagNames.height + memo.height };
}

function renderEntryWithoutImage(receipt: Receipt, context: ExportContext): string {
  const { labels } = context;
  const content = `${renderHeader(receipt, labels.entryTitle, context)}
    <dl class="fields entry">${renderFields(receipt, MAX_MEMO_HEIGHTS.withoutImage, context).html}</dl>
    <p class="note">${escapeHtml(labels.noImage)}</p>`;
  return renderPages([content], labels.adviceDisclaimer);
}

function renderReceipt({ receipt, images }: PrintedReceipt, context: ExportContext): string {
  if (images.length === 0) return renderEntryWithoutImage(receipt, context);

  const { labels } = context;
  const fields = renderFields(receipt, MAX_MEMO_HEIGHTS.withImage, context);
  const firstHeader = `${renderHeader(receipt, labels.receiptTitle, context)}<dl class="fields">${fields.html}</dl>`;
  const furtherHeader = `<header><p class="kind">${escapeHtml(receipt.storeName || labels.noStoreName)}</p></header>`;
  const pageContents = images.map((image, pageIndex) => {
    const height = CONTENT_HEIGHT - (pageIndex === 0 ? HEADER_HEIGHT + fields.textHeight : 0);
    const box = { width: CONTENT_WIDTH - 2 * FIGURE_PADDING, height };
    const figure = image
      ? renderImage(image, box, `image-${receipt.id}-${pageIndex}`)
      : escapeHtml(labels.missingImage);
    return `${pageIndex === 0 ? firstHeader : furtherHeader}<figure>${figure}</figure>`;
  });
  return renderPages(pageContents, `${labels.recognitionDisclaimer}\n${labels.adviceDisclaimer}`);
}

/** Returns a document that has, for each receipt, one A4 page with its fields and one for each further page. */
export function buildReceiptHtml(printedReceipts: PrintedReceipt[], context: ExportContext): string {
  const body = printedReceipts.map((printedReceipt) => renderReceipt(printedReceipt, context)).join('');
  return renderDocument(body, {
    title: context.labels.receiptTitle,
    styleSheet: STYLE_SHEET,
    language: context.language,
  });
}
