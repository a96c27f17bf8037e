import './mocks/mockDeviceLibraries';

import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { imageCapture } from '@/services/device/imageCapture';
import type { CapturedFile, CaptureSource } from '@/services/imageCapture';

import { documentScannerMock, imagePickerMock, writeProviderFile } from './mocks/capture';
import { createCodedError, deviceState } from './mocks/deviceState';
import { listFilePaths, writeContainerFile } from './mocks/fileSystem';

const SOURCES: CaptureSource[] = ['scanner', 'camera', 'photos', 'files'];

function selectFiles(fileCount: number): void {
  deviceState.selectedFiles = Array.from({ length: fileCount }, (_, index) => ({
    fileName: `領収書 #${index}.heic`,
    content: 'abcde',
  }));
}

async function captureFiles(source: CaptureSource, maxImageCount: number): Promise<CapturedFile[]> {
  const result = await imageCapture.captureImages(source, maxImageCount);
  return result.status === 'captured' ? result.files : [];
}

test.each(SOURCES)('%s returns a file with its byte count', async (source) => {
  selectFiles(1);

  expect(await captureFiles(source, 1)).toMatchObject([{ byteCount: 5 }]);
});

test.each([
  ['photos', '領収書 #0.heic'],
  ['files', '領収書 #0.heic'],
  ['scanner', Platform.select({ ios: 'DOCUMENT_SCAN_0.jpg', android: '0.jpg' })],
] as const)('%s names its file %s', async (source, fileName) => {
  selectFiles(1);

  expect(await captureFiles(source, 1)).toMatchObject([{ fileName }]);
});

test.each(SOURCES)('%s reports a cancellation', async (source) => {
  deviceState.selectedFiles = null;

  expect(await imageCapture.captureImages(source, 1)).toEqual({ status: 'cancelled' });
});

test.each([
  ['photos', 1],
  ['files', 1],
  ['scanner', Platform.select({ ios: 6, default: 1 })],
] as const)('%s returns %i of 6 files for maxImageCount=1', async (source, expectedFileCount) => {
  selectFiles(6);

  expect(await captureFiles(source, 1)).toHaveLength(expectedFileCount);
});

test.each(['scanner', 'photos', 'files'] as const)('%s returns a sixth file for maxImageCount=5', async (source) => {
  selectFiles(6);

  expect(await captureFiles(source, 5)).toHaveLength(6);
});

test.each(['scanner', 'camera'] as const)('%s reports a denied camera permission', async (source) => {
  deviceState.isCameraGranted = false;

  expect(await imageCapture.captureImages(source, 1)).toEqual({ status: 'denied' });
});

test.each(['photos', 'files'] as const)('%s requests no camera permission', async (source) => {
  await imageCapture.captureImages(source, 1);

  expect(imagePickerMock.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['scanner', false],
  ['photos', true],
] as const)('without camera access, isPermissionGranted for %s is %s', async (source, expected) => {
  deviceState.isCameraGranted = false;

  expect(await imageCapture.isPermissionGranted(source)).toBe(expected);
});

test("files leaves Android's copy, which the picker makes on the main thread, to loadCapturedFile", async () => {
  selectFiles(1);

  const [file] = await captureFiles('files', 1);

  expect(file.uri).toMatch(Platform.select({ android: /^content:/, default: /^file:/ }));
});

test("loadCapturedFile copies a provider's file and returns its first 1,024 bytes", async () => {
  const uri = writeProviderFile({ fileName: 'a.pdf', content: 'x'.repeat(2000) });

  const { localUri, byteCount, headerBytes } = await imageCapture.loadCapturedFile(uri);

  expect([localUri.slice(0, 5), byteCount, headerBytes.length]).toEqual(['file:', 2000, 1024]);
});

test("deleteCapturedFile keeps a provider's file, which is the user's original", async () => {
  const uri = writeProviderFile({ fileName: 'a.pdf', content: 'abc' });

  await imageCapture.deleteCapturedFile(uri);

  expect(new File(uri).exists).toBe(true);
});

test('camera reports the storage permission that Android 9 denied', async () => {
  const error = createCodedError('ERR_USER_REJECTED_PERMISSIONS', 'User rejected permissions');
  imagePickerMock.launchCameraAsync.mockRejectedValueOnce(error);

  expect(await imageCapture.captureImages('camera', 1)).toEqual({ status: 'denied' });
});

test('camera rethrows any other error', async () => {
  const error = createCodedError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'No camera app');
  imagePickerMock.launchCameraAsync.mockRejectedValueOnce(error);

  await expect(imageCapture.captureImages('camera', 1)).rejects.toBe(error);
});

test('scanner rejects with scannerUnavailable when it fails to start', async () => {
  documentScannerMock.scanDocument.mockRejectedValueOnce(createCodedError('document scan error', 'No Play services'));

  await expect(imageCapture.captureImages('scanner', 1)).rejects.toMatchObject({ code: 'scannerUnavailable' });
});

test('scanner rejects with scannerUnavailable when it succeeds without a page', async () => {
  selectFiles(0);

  await expect(imageCapture.captureImages('scanner', 1)).rejects.toMatchObject({ code: 'scannerUnavailable' });
});

test('getInterruptedCapture returns the pending result of the image picker', async () => {
  const uri = writeContainerFile('Caches/ImagePicker/photo.jpeg', 'abc');
  imagePickerMock.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, fileName: null }] });

  expect(await imageCapture.getInterruptedCapture()).toEqual([{ uri, fileName: 'photo.jpeg', byteCount: 3 }]);
});

test.each([null, { canceled: true, assets: null }, { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }])(
  'getInterruptedCapture returns no file for the pending result %j',
  async (pendingResult) => {
    imagePickerMock.getPendingResultAsync.mockResolvedValueOnce(pendingResult);

    expect(await imageCapture.getInterruptedCapture()).toEqual([]);
  },
);

test('deleteCapturedFile deletes a file, and accepts a second call', async () => {
  const uri = writeContainerFile('Caches/ImagePicker/photo.jpeg', 'abc');

  await imageCapture.deleteCapturedFile(uri);
  await imageCapture.deleteCapturedFile(uri);

  expect(listFilePaths()).toEqual([]);
});
