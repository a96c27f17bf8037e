import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import DocumentScanner, { ScanDocumentResponseStatus } from 'react-native-document-scanner-plugin';

import { AppError } from '@/domain/errors';
import { FILE_HEADER_BYTE_COUNT } from '@/domain/import';
import type { CapturedFile, CaptureResult, ImageCapture } from '@/services/imageCapture';

import { deleteIfExists } from './files';
import { writeTemporaryFile } from './temporaryFiles';

interface Asset {
  uri: string;
  fileName?: string | null;
}

// The caller can report its limit only when the user can exceed it. Every selected image is copied, so a bound remains.
const MULTIPLE_SELECTION_LIMIT = 20;

export const imageCapture: ImageCapture = {
  async captureImages(source, maxImageCount) {
    const selectionLimit = maxImageCount === 1 ? 1 : MULTIPLE_SELECTION_LIMIT;
    if (source === 'photos') return pickPhotos(selectionLimit);
    if (source === 'files') return pickFiles(selectionLimit);

    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return source === 'scanner' ? scanPages(selectionLimit) : takePhoto();
  },

  async isPermissionGranted(source) {
    return source === 'photos' || source === 'files' || (await ImagePicker.getCameraPermissionsAsync()).granted;
  },

  async getInterruptedCapture() {
    const result = await ImagePicker.getPendingResultAsync();
    const assets = result && 'assets' in result ? result.assets : null;
    return assets?.map(buildCapturedFile) ?? [];
  },

  async loadCapturedFile(uri) {
    const file = isProviderUri(uri) ? await writeTemporaryFile((copy) => new File(uri).copy(copy)) : new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return { localUri: file.uri, byteCount: file.size, headerBytes: handle.readBytes(FILE_HEADER_BYTE_COUNT) };
    } finally {
      handle.close();
    }
  },

  async deleteCapturedFile(uri) {
    if (!isProviderUri(uri)) deleteIfExists(new File(uri));
  },
};

/** The URI of an Android document provider is the user's original. */
function isProviderUri(uri: string): boolean {
  return uri.startsWith('content:');
}

async function pickPhotos(selectionLimit: number): Promise<CaptureResult> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: selectionLimit > 1,
    selectionLimit,
  });
  return buildCaptureResult(assets);
}

async function pickFiles(selectionLimit: number): Promise<CaptureResult> {
  const { assets } = await getDocumentAsync({
    type: ['application/pdf', 'image/*'],
    multiple: selectionLimit > 1,
    // Android would copy on the main thread. iOS can delete its own copy in tmp/ before a batch reaches it.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  if (!assets) return { status: 'cancelled' };
  const files = assets.map(({ uri, name, size }) => ({ uri, fileName: name, byteCount: size ?? 0 }));
  return { status: 'captured', files };
}

async function scanPages(selectionLimit: number): Promise<CaptureResult> {
  const response = await DocumentScanner.scanDocument({ maxNumDocuments: selectionLimit }).catch((cause: unknown) => {
    throw new AppError('scannerUnavailable', 'scanDocument rejected', { cause });
  });
  if (response.status === ScanDocumentResponseStatus.Cancel) return { status: 'cancelled' };
  if (!response.scannedImages?.length) {
    throw new AppError('scannerUnavailable', 'scanDocument resolved with status=success and no scannedImages');
  }
  return buildCaptureResult(response.scannedImages.map((uri) => ({ uri })));
}

async function takePhoto(): Promise<CaptureResult> {
  try {
    const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
    return buildCaptureResult(assets);
  } catch (error) {
    // On Android 9 and earlier, launchCameraAsync also requests WRITE_EXTERNAL_STORAGE.
    const isDenied = error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
    if (isDenied) return { status: 'denied' };
    throw error;
  }
}

/** The pickers return `assets: null` when the user cancels. */
function buildCaptureResult(assets: Asset[] | null): CaptureResult {
  return assets ? { status: 'captured', files: assets.map(buildCapturedFile) } : { status: 'cancelled' };
}

function buildCapturedFile({ uri, fileName }: Asset): CapturedFile {
  const file = new File(uri);
  return { uri, fileName: fileName ?? file.name, byteCount: file.size };
}
