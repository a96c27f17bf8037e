import { parse } from 'csv-parse/sync';

import type { Receipt } from '@/domain/records';
import { buildReceipt } from '@/test/fakes/builders';
import type { FakeExporter } from '@/test/fakes/fakeExporter';

/** The store names are "Store 1" to "Store `receiptCount`". */
export function buildReceipts(receiptCount: number): Receipt[] {
  return Array.from({ length: receiptCount }, (_, index) => buildReceipt({ storeName: `Store ${index + 1}` }));
}

/** Returns one column of the CSV file that was shared last. */
export function readSharedCsvColumn(exporter: FakeExporter, columnName: string): (string | undefined)[] {
  const rows = parse<Record<string, string>>(exporter.sharedFiles.at(-1)?.text ?? '', { bom: true, columns: true });
  return rows.map((row) => row[columnName]);
}
