import { File } from 'expo-file-system';
import type { FilePrintOptions } from 'expo-print';
import { randomUUID } from 'node:crypto';

import { getPrintedHtml } from '@/test/fakes/fakeExporter';

import { writeContainerFile } from './fileSystem';

export const printMock = {
  /** The mock PDF holds `html`. */
  printToFileAsync: jest.fn(async ({ html = '' }: FilePrintOptions) => ({
    uri: writeContainerFile(`Caches/Print/${randomUUID()}.pdf`, getPrintedHtml(html)),
  })),
};

export const sharingMock = {
  shareAsync: jest.fn(async (uri: string) => {
    if (!new File(uri).exists) throw new Error(`No file at uri=${uri}`);
  }),
};
