import './mocks/mockDeviceLibraries';

import { Image } from 'expo-image';

import { createDeviceServices } from '@/services/device/createDeviceServices';
import { buildZip } from '@/test/fakes/zipArchive';

import { deviceState } from './mocks/deviceState';
import { listFilePaths, moveContainer, writeContainerFile } from './mocks/fileSystem';
import { encodeImage } from './mocks/imageFormat';

const PERSISTENT_PATHS = [
  'Caches/ExponentAsset-1.ttf',
  'Documents/images/a.jpg',
  'Documents/thumbnails/a.jpg',
  'tmp/WebKit/state',
];

const { archiver, exporter, imageCapture, system } = createDeviceServices();

async function stageBackup(): Promise<void> {
  deviceState.selectedFiles = [{ fileName: 'backup.zip', content: await buildZip({ 'images/b.jpg': encodeImage() }) }];
  await archiver.extractToStaging((await archiver.pickZip())!, {});
}

async function loadPickedFile(): Promise<void> {
  const result = await imageCapture.captureImages('files', 1);
  if (result.status === 'captured') await imageCapture.loadCapturedFile(result.files[0].uri);
}

test.each<[string, () => unknown]>([
  ['a CSV export', () => exporter.createCsvFile('経費 #1.csv', 'id')],
  ['a PDF export', () => exporter.createPdfFile('100%.pdf', '<p>1</p>')],
  ['a backup', () => archiver.createZip('a.zip', [{ entryPath: 'a.jpg', storedPath: 'images/a.jpg' }], {})],
  ['a staged backup', stageBackup],
  ['a scanned page', () => imageCapture.captureImages('scanner', 1)],
  ['a camera photo', () => imageCapture.captureImages('camera', 1)],
  ['a picked photo', () => imageCapture.captureImages('photos', 1)],
  ['a picked file', loadPickedFile],
  ['the output of an interrupted print', () => writeContainerFile('Caches/Print/1.pdf', 'pdf')],
  ['the output of an interrupted resize', () => writeContainerFile('Caches/ImageManipulator/1.jpg', 'jpeg')],
])('deleteTemporaryFiles deletes %s, and keeps stored images', async (_description, createTemporaryFile) => {
  for (const path of PERSISTENT_PATHS) writeContainerFile(path, 'content');
  await createTemporaryFile();
  expect(listFilePaths()).not.toEqual(PERSISTENT_PATHS);

  await system.deleteTemporaryFiles();

  expect(listFilePaths()).toEqual(PERSISTENT_PATHS);
});

test('deleteTemporaryFiles finds a scanned page after the container moved', async () => {
  await imageCapture.captureImages('scanner', 1);
  moveContainer();

  await system.deleteTemporaryFiles();

  expect(listFilePaths()).toEqual([]);
});

test("deleteTemporaryFiles clears the image view's disk cache", async () => {
  await system.deleteTemporaryFiles();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
