import { File } from 'expo-file-system';

import type { StoreEntitlement } from '@/domain/entitlement';
import type { StoreFailure } from '@/modules/in-app-purchase';

import { addListener, deviceState } from './deviceState';
import { decodeImage } from './imageFormat';

export const textRecognizerMock = {
  recognizeText: jest.fn(async (imageUri: string) => {
    const { width, height } = decodeImage(new File(imageUri).bytesSync());
    return { imageWidth: width, imageHeight: height, lines: deviceState.recognizedLines };
  }),
};

async function getEntitlement(): Promise<StoreEntitlement | StoreFailure> {
  return deviceState.storeFailure ?? deviceState.storeEntitlement;
}

export const inAppPurchaseMock = {
  getProduct: jest.fn(async (productId: string) => deviceState.storeFailure ?? { productId, localizedPrice: '¥980' }),
  purchaseProduct: jest.fn(() => {
    if (!deviceState.storeFailure) deviceState.storeEntitlement = { status: 'owned', purchaseToken: 'token-1' };
    return getEntitlement();
  }),
  restorePurchases: jest.fn(getEntitlement),
  getEntitlement: jest.fn(getEntitlement),
  addListener: (_eventName: string, listener: () => void) => addListener(deviceState.purchaseListeners, listener),
};

/** Simulates a refund, or a pending purchase that completes. */
export async function changeStoreEntitlement(entitlement: StoreEntitlement): Promise<void> {
  deviceState.storeEntitlement = entitlement;
  await Promise.all([...deviceState.purchaseListeners].map((listener) => listener()));
}
