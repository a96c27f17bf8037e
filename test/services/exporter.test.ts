import './mocks/mockDeviceLibraries';

import { File } from 'expo-file-system';

import { exporter } from '@/services/device/exporter';

import { printMock, sharingMock } from './mocks/export';
import { listFilePaths, writeContainerFile } from './mocks/fileSystem';

const EXPORT_DIRECTORY_URI = 'file:///phone/app%20data/first/Caches/Hikae/exports';

test('writes a CSV as UTF-8 with its byte-order mark', async () => {
  const { uri } = await exporter.createCsvFile('a.csv', '\uFEFF円\r\n');

  expect(Buffer.from(await new File(uri).bytes()).toString('hex')).toBe('efbbbfe586860d0a');
});

test('prints a PDF on A4, without the system font scale', async () => {
  await exporter.createPdfFile('a.pdf', '<p>1</p>');

  expect(printMock.printToFileAsync).toHaveBeenCalledWith({ html: '<p>1</p>', width: 595, height: 842, textZoom: 100 });
});

test('copies a stored PDF under another name, and keeps the stored file', async () => {
  const sourceUri = writeContainerFile('Documents/pdfs/1.pdf', '%PDF-1.7');

  const { uri } = await exporter.copyPdfFile('請求書.pdf', sourceUri);

  expect(await new File(uri).text()).toBe('%PDF-1.7');
  expect(listFilePaths()).toEqual(['Caches/Hikae/exports/請求書.pdf', 'Documents/pdfs/1.pdf']);
});

describe.each([
  ['createCsvFile', 'text/csv'],
  ['createPdfFile', 'application/pdf'],
] as const)('%s', (methodName, mimeType) => {
  test.each([
    ['書店 3', '%E6%9B%B8%E5%BA%97%203'],
    ['A&W #12?', 'A%26W%20%2312%3F'],
    ['100% %20', '100%25%20%2520'],
    ['[A|B]', '%5BA%7CB%5D'],
  ])('creates only the file "%s", with an encoded URI', async (fileName, expectedUriSegment) => {
    const file = await exporter[methodName](fileName, 'content');

    expect(file).toEqual({ uri: `${EXPORT_DIRECTORY_URI}/${expectedUriSegment}`, fileName, mimeType });
    expect(listFilePaths()).toEqual([`Caches/Hikae/exports/${fileName}`]);
  });

  test('replaces an earlier export with the same name', async () => {
    await exporter[methodName]('export', 'first');

    const { uri } = await exporter[methodName]('export', 'second');

    expect(await new File(uri).text()).toBe('second');
  });

  test('returns a file that is shared with its MIME type', async () => {
    await exporter.shareFile(await exporter[methodName]('export', 'content'));

    expect(sharingMock.shareAsync).toHaveBeenCalledWith(`${EXPORT_DIRECTORY_URI}/export`, { mimeType });
  });
});
