import type { DocumentPickerOptions } from 'expo-document-picker';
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

export const imagePickerMock = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: deviceState.isCameraGranted })),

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
  getDocumentAsync: jest.fn(async ({ multiple }: DocumentPickerOptions) => {
    if (!deviceState.selectedFiles) return CANCELLED_RESULT;
    const assets = deviceState.selectedFiles.slice(0, multiple ? Infinity : 1).map((file) => {
      if (Platform.OS === 'ios') writeContainerFile(`tmp/app.hikae.receipts-Inbox/${file.fileName}`, file.content);
      return { uri: copyToCache('DocumentPicker', file), name: file.fileName };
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
