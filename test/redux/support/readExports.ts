import { parse } from 'csv-parse/sync';
import { unzipSync, type Unzipped } from 'fflate';

import { EMPTY_FILTER } from '@/domain/filter';
import { selectReceipts } from '@/redux/selectors/receipts';
import { createPdfExport, createReportExport, createZipExport } from '@/redux/thunks/exportFiles';

import type { TestApp } from './launchTestApp';

interface ReportTable {
  title: string;
  headers: string[];
  rows: string[][];
}

export function parseCsv(bytes: Uint8Array | undefined): string[][] {
  return parse(Buffer.from(bytes!), { bom: true });
}

/** Exports the whole archive, and reads the ZIP with fflate, which did not write it. */
export async function exportZip(app: TestApp): Promise<Unzipped> {
  await app.dispatch(createZipExport({ receipts: selectReceipts(app.getState()) })).unwrap();
  return unzipSync(app.exporter.createdFiles.at(-1)!.bytes);
}

export async function exportReportHtml(app: TestApp, filter = EMPTY_FILTER): Promise<string> {
  await app.dispatch(createReportExport({ receipts: selectReceipts(app.getState()), filter })).unwrap();
  return app.exporter.createdFiles.at(-1)!.text;
}

export async function exportReceiptHtml(app: TestApp): Promise<string> {
  await app.dispatch(createPdfExport({ receipts: selectReceipts(app.getState()) })).unwrap();
  return app.exporter.createdFiles.at(-1)!.text;
}

/** Returns the inner HTML of each `tagName` element. They must not be nested. */
export function listElements(html: string, tagName: string): string[] {
  return html
    .split(new RegExp(`<${tagName}(?: [^>]*)?>`))
    .slice(1)
    .map((rest) => rest.slice(0, rest.indexOf(`</${tagName}>`)));
}

/** A table that spans several pages is returned once for each of them. */
export function listReportTables(html: string): ReportTable[] {
  const titles = listElements(html, 'h2');
  return listElements(html, 'table').map((table, tableIndex) => ({
    title: titles[tableIndex]!,
    headers: listElements(table, 'th'),
    rows: listElements(table, 'tr')
      .slice(1)
      .map((row) => listElements(row, 'td')),
  }));
}
