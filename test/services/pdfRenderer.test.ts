import './mocks/mockDeviceLibraries';

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { importFile } from '@/redux/thunks/importFile';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { pdfRenderer } from '@/services/device/pdfRenderer';
import { buildLines } from '@/test/domain/parser/receiptFixtures';

import { writeProviderFile } from './mocks/capture';
import { deviceState } from './mocks/deviceState';
import { listFilePaths, writeContainerFile } from './mocks/fileSystem';
import { decodeImage } from './mocks/imageFormat';
import { encodePdf } from './mocks/pdfRenderer';

const IMAGE_SIZE = { width: 1600, height: 2264 };

function writePdf(content = encodePdf()): string {
  return writeContainerFile('Caches/a.pdf', content);
}

test('renderPage writes a JPEG of the requested size', async () => {
  const imageUri = await pdfRenderer.renderPage(writePdf(), 0, IMAGE_SIZE);

  expect(decodeImage(new File(imageUri).bytesSync())).toEqual({ format: 'jpeg', quality: 0.8, ...IMAGE_SIZE });
});

test('renderPage leaves no partial file on a full disk', async () => {
  deviceState.isDiskFull = true;

  await expect(pdfRenderer.renderPage(writePdf(), 0, IMAGE_SIZE)).rejects.toThrow('No space left on device');

  expect(listFilePaths()).toEqual(['Caches/a.pdf']);
});

test.each([
  ['pdfPasswordProtected', encodePdf({ isLocked: true })],
  ['pdfDamaged', encodePdf().slice(0, 20)],
])('getPdfInfo rejects with %s', async (code, content) => {
  await expect(pdfRenderer.getPdfInfo(writePdf(content), 20)).rejects.toMatchObject({ code });
});

test('readPageText returns the embedded lines on iOS only', async () => {
  const lines = buildLines(['TOTAL 5.00']);

  const text = await pdfRenderer.readPageText(writePdf(encodePdf({ linesByPage: [[], lines] })), 1);

  expect(text).toEqual(Platform.select({ ios: { imageWidth: 595, imageHeight: 842, lines }, android: null }));
});

test("an import stores a provider's PDF unchanged, and leaves no temporary file", async () => {
  const content = encodePdf({ linesByPage: [[], []] });
  const file = { uri: writeProviderFile({ fileName: 'a.pdf', content }), fileName: 'a.pdf', byteCount: 0 };

  const [page] = await importFile(createDeviceServices(), file, { maxPageCount: 20, onPage: jest.fn() });

  expect(new File(Paths.document, page.pdf.pdfUri).textSync()).toBe(content);
  expect(listFilePaths(Paths.cache)).toEqual([]);
});
