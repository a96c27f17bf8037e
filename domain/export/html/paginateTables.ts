// WebKit does not repeat a table's header on later pages, and the two platforms set page margins in different ways, so
// the tables are divided into pages here. All lengths are in px.
import escapeHtml from 'escape-html';

import { CONTENT_HEIGHT, CONTENT_WIDTH, estimateLineCount } from './document';

export interface Column {
  label: string;
  /** The one column without a `width` takes the rest. */
  width?: number;
  isNumeric?: boolean;
}

export interface Table {
  title: string;
  /** Each must fit on one line. */
  notes: string[];
  columns: Column[];
  rows: string[][];
}

const FONT_SIZE = 10;
const LINE_HEIGHT = 14;
const CELL_PADDING = 3;
const ROW_BORDER_WIDTH = 1;
const TITLE_HEIGHT = 42;
// A table of up to this height moves to the next page whole. A longer one starts wherever this much of it fits.
const MAX_UNDIVIDED_HEIGHT = 260;

export const TABLE_STYLE_SHEET = `
h2 { height: ${TITLE_HEIGHT}px; padding-top: 18px; font-size: 14px; line-height: 20px; }
.note, th, td { font-size: ${FONT_SIZE}px; line-height: ${LINE_HEIGHT}px; }
.note { position: relative; top: -4px; color: var(--secondary); }
table { width: 100%; table-layout: fixed; border-spacing: 0; font-variant-numeric: tabular-nums; }
th, td { padding: ${CELL_PADDING}px; border-bottom: var(--rule); text-align: left; vertical-align: top; }
th { background: var(--fill); font-weight: 600; color: var(--secondary); }
.numeric { text-align: right; }`;

function estimateRowHeight(cells: string[], columnWidths: number[]): number {
  const lineCounts = columnWidths.map((width, index) =>
    estimateLineCount(cells[index] ?? '', FONT_SIZE, width - 2 * CELL_PADDING),
  );
  return Math.max(...lineCounts) * LINE_HEIGHT + 2 * CELL_PADDING + ROW_BORDER_WIDTH;
}

function renderClass(column: Column | undefined): string {
  return column?.isNumeric ? ' class="numeric"' : '';
}

function renderTable({ title, notes, columns }: Table, rows: string[][]): string {
  if (rows.length === 0) return '';
  const paragraphs = notes.map((note) => `<p class="note">${escapeHtml(note)}</p>`);
  const headerCells = columns.map(
    (column) =>
      `<th${renderClass(column)} style="width: ${column.width ? `${column.width}px` : 'auto'}">${escapeHtml(column.label)}</th>`,
  );
  const bodyRows = rows.map(
    (cells) =>
      `<tr>${cells.map((cell, index) => `<td${renderClass(columns[index])}>${escapeHtml(cell)}</td>`).join('')}</tr>`,
  );
  return `<h2>${escapeHtml(title)}</h2>${paragraphs.join('')}
    <table><thead><tr>${headerCells.join('')}</tr></thead><tbody>${bodyRows.join('')}</tbody></table>`;
}

/** Returns the content of each page. A table repeats its title and header on every page that it reaches. */
export function paginateTables(tables: Table[], heading: { html: string; height: number }): string[] {
  const pageContents: string[] = [];
  let content = heading.html;
  let freeHeight = CONTENT_HEIGHT - heading.height;

  function startPage(): void {
    pageContents.push(content);
    content = '';
    freeHeight = CONTENT_HEIGHT;
  }

  for (const table of tables) {
    const remainingWidth = table.columns.reduce((rest, { width = 0 }) => rest - width, CONTENT_WIDTH);
    const columnWidths = table.columns.map(({ width = remainingWidth }) => width);
    const headerLabels = table.columns.map(({ label }) => label);
    const headerHeight =
      TITLE_HEIGHT + table.notes.length * LINE_HEIGHT + estimateRowHeight(headerLabels, columnWidths);
    const rowHeights = table.rows.map((row) => estimateRowHeight(row, columnWidths));
    const bodyHeight = rowHeights.reduce((sum, height) => sum + height, 0);
    if (headerHeight + Math.min(bodyHeight, MAX_UNDIVIDED_HEIGHT) > freeHeight) startPage();

    let firstRowIndex = 0;
    freeHeight -= headerHeight;
    for (const [rowIndex, rowHeight] of rowHeights.entries()) {
      if (rowHeight > freeHeight) {
        content += renderTable(table, table.rows.slice(firstRowIndex, rowIndex));
        startPage();
        firstRowIndex = rowIndex;
        freeHeight -= headerHeight;
      }
      freeHeight -= rowHeight;
    }
    content += renderTable(table, table.rows.slice(firstRowIndex));
  }
  return [...pageContents, content];
}
