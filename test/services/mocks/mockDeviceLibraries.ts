// Import this module before any module that imports services/device. Tests control the mocks through `deviceState`.
import { Image } from 'expo-image';
import { createHash, randomUUID } from 'node:crypto';

import { localAuthenticationMock, screenCaptureMock } from './appLock';
import { asyncStorageMock } from './asyncStorage';
import { documentPickerMock, documentScannerMock, imagePickerMock } from './capture';
import { deviceState, resetDeviceState } from './deviceState';
import { printMock, sharingMock } from './export';
import { legacyFileSystemMock, resetFileSystem } from './fileSystem';
import { imageManipulatorMock } from './imageManipulator';
import { inAppPurchaseMock } from './inAppPurchase';
import { textRecognizerMock } from './localModules';
import { notificationsMock } from './notifications';
import { pdfRendererMock } from './pdfRenderer';
import { shareInboxMock } from './shareInbox';
import { zipArchiveMock } from './zipArchive';

jest.doMock('@/modules/in-app-purchase', () => ({ InAppPurchase: inAppPurchaseMock }));
jest.doMock('@/modules/pdf-renderer', () => ({ PdfRendererModule: pdfRendererMock }));
jest.doMock('@/modules/text-recognizer', () => ({ TextRecognizer: textRecognizerMock }));
jest.doMock('@react-native-async-storage/async-storage', () => asyncStorageMock);
jest.doMock('expo-crypto', () => ({
  randomUUID,
  CryptoDigestAlgorithm: { MD5: 'MD5' },
  digest: async (algorithm: string, bytes: Uint8Array) =>
    Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
}));
jest.doMock('expo-document-picker', () => documentPickerMock);
jest.doMock('expo-file-system/legacy', () => legacyFileSystemMock);
jest.doMock('expo-image-manipulator', () => imageManipulatorMock);
jest.doMock('expo-image-picker', () => imagePickerMock);
jest.doMock('expo-local-authentication', () => localAuthenticationMock);
jest.doMock('expo-localization', () => ({ getLocales: () => deviceState.locales }));
jest.doMock('expo-notifications', () => notificationsMock);
jest.doMock('expo-print', () => printMock);
jest.doMock('expo-screen-capture', () => screenCaptureMock);
jest.doMock('expo-sharing', () => ({ ...sharingMock, ...shareInboxMock }));
jest.doMock('react-native-document-scanner-plugin', () => documentScannerMock);
jest.doMock('react-native-zip-archive', () => zipArchiveMock);

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  resetDeviceState();
  resetFileSystem();
});
