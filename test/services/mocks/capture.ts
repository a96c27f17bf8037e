import type { DocumentPickerOptions } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { ImagePickerOptions } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { ScanDocumentOptions } from 'react-native-document-scanner-plugin';

import { createCodedError, deviceState, type SelectedFile } from './deviceState';
import { writeContainerFile } from './fileSystem';

const CANCELLED_RESULT = { canceled: true, assets: null };

let copyCount = 0;

function copyToCache(directoryName: string, { content }: SelectedFile): string {
  copyCount += 1;
  return writeContainerFile(`Caches/${directoryName}/${copyCount}`, content);
}

/** Returns the URI of the user's original in an Android document provider. */
export function writeProviderFile({ content }: SelectedFile): string {
  copyCount += 1;
  const file = new File(`content://provider/document/${copyCount}`);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

export const imagePickerMock = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: deviceState.isCameraGranted })),

  getCameraPermissionsAsync: jest.fn(async () => ({ granted: deviceState.isCameraGranted })),

  getPendingResultAsync: jest.fn(async (): Promise<object | null> => null),

  launchCameraAsync: jest.fn(async () => {
    if (!deviceState.isCameraGranted) throw createCodedError('ERR_MISSING_CAMERA_PERMISSION', 'No camera permission');
    const file = deviceState.selectedFiles?.[0];
    if (!file) return CANCELLED_RESULT;
    return { canceled: false, assets: [{ uri: copyToCache('ImagePicker', file), fileName: null }] };
  }),

  launchImageLibraryAsync: jest.fn(async ({ allowsMultipleSelection, selectionLimit }: ImagePickerOptions) => {
    if (!deviceState.selectedFiles) return CANCELLED_RESULT;
    const maxFileCount = allowsMultipleSelection ? selectionLimit || Infinity : 1;
    const assets = deviceState.selectedFiles
      .slice(0, maxFileCount)
      .map((file) => ({ uri: copyToCache('ImagePicker', file), fileName: file.fileName }));
    return { canceled: false, assets };
  }),
};

export const documentPickerMock = {
  /** iOS always asks the system for a copy in tmp/. */
  getDocumentAsync: jest.fn(async ({ multiple, copyToCacheDirectory = true }: DocumentPickerOptions) => {
    if (!deviceState.selectedFiles) return CANCELLED_RESULT;
    const assets = deviceState.selectedFiles.slice(0, multiple ? Infinity : 1).map((file) => {
      const inboxPath = `tmp/app.hikae.receipts-Inbox/${file.fileName}`;
      const pickedUri = Platform.OS === 'ios' ? writeContainerFile(inboxPath, file.content) : writeProviderFile(file);
      const uri = copyToCacheDirectory ? copyToCache('DocumentPicker', file) : pickedUri;
      return { uri, name: file.fileName, size: new File(uri).size };
    });
    return { canceled: false, assets };
  }),
};

export const documentScannerMock = {
  ScanDocumentResponseStatus: { Success: 'success', Cancel: 'cancel' },

  /** iOS ignores `maxNumDocuments`, and writes the pages to the documents directory. */
  scanDocument: jest.fn(async ({ maxNumDocuments }: ScanDocumentOptions) => {
    if (!deviceState.selectedFiles) return { status: 'cancel' };
    const isIos = Platform.OS === 'ios';
    const pathPrefix = isIos ? 'Documents/DOCUMENT_SCAN_' : 'Caches/mlkit_docscan_ui_client/';
    const scannedImages = deviceState.selectedFiles
      .slice(0, isIos ? Infinity : maxNumDocuments)
      .map(({ content }, index) => writeContainerFile(`${pathPrefix}${index}.jpg`, content));
    return { status: 'success', scannedImages };
  }),
};
