import './mocks/mockDeviceLibraries';

import { billing } from '@/services/device/billing';

import { deviceState } from './mocks/deviceState';
import { changeStoreEntitlement, inAppPurchaseMock } from './mocks/localModules';

const METHOD_NAMES = ['getProduct', 'purchaseProduct', 'restorePurchases', 'getEntitlement'] as const;
const OWNED_ENTITLEMENT = { status: 'owned', purchaseToken: 'token-1' } as const;

test.each(METHOD_NAMES)('%s asks the store about hikae_pro', async (methodName) => {
  await billing[methodName]();

  expect(inAppPurchaseMock[methodName]).toHaveBeenCalledWith('hikae_pro');
});

test.each(METHOD_NAMES)("%s rejects with the store's failure code", async (methodName) => {
  deviceState.storeFailure = { failureCode: 'storeUnreachable' };

  await expect(billing[methodName]()).rejects.toMatchObject({ name: 'AppError', code: 'storeUnreachable' });
});

test("getProduct returns the store's price", async () => {
  expect(await billing.getProduct()).toEqual({ productId: 'hikae_pro', localizedPrice: '¥980' });
});

test.each([
  [OWNED_ENTITLEMENT, { status: 'purchased', purchaseToken: 'token-1' }],
  [{ status: 'pending' }, { status: 'pending' }],
  [{ failureCode: 'cancelled' }, { status: 'cancelled' }],
] as const)('purchaseProduct maps %j to %j', async (nativeResult, expected) => {
  inAppPurchaseMock.purchaseProduct.mockResolvedValueOnce(nativeResult);

  expect(await billing.purchaseProduct()).toEqual(expected);
});

test.each([
  [{ failureCode: 'storeRefused', localizedMessage: '購入できません' }, '購入できません'],
  [{ failureCode: 'storeRefused' }, ''],
  [{ status: 'unknown' }, ''],
] as const)('purchaseProduct rejects %j with storeRefused and the message %j', async (nativeResult, message) => {
  inAppPurchaseMock.purchaseProduct.mockResolvedValueOnce(nativeResult);

  await expect(billing.purchaseProduct()).rejects.toMatchObject({ code: 'storeRefused', message });
});

test.each(['restorePurchases', 'getEntitlement'] as const)('%s returns an owned purchase', async (methodName) => {
  deviceState.storeEntitlement = OWNED_ENTITLEMENT;

  expect(await billing[methodName]()).toEqual({ status: 'owned', purchaseToken: 'token-1' });
});

test('restorePurchases returns the known entitlement when the user cancels the sign-in', async () => {
  inAppPurchaseMock.restorePurchases.mockResolvedValueOnce({ failureCode: 'cancelled' });

  expect(await billing.restorePurchases()).toEqual({ status: 'unknown' });
});

describe('onEntitlementChange', () => {
  const listener = jest.fn();

  test.each([OWNED_ENTITLEMENT, { status: 'revoked' } as const])('reports %j', async (entitlement) => {
    billing.onEntitlementChange(listener);

    await changeStoreEntitlement(entitlement);

    expect(listener.mock.calls).toEqual([[entitlement]]);
  });

  test('reports nothing when the query fails', async () => {
    billing.onEntitlementChange(listener);
    deviceState.storeFailure = { failureCode: 'storeUnreachable' };

    await changeStoreEntitlement({ status: 'absent' });

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing to a removed listener', async () => {
    const removeListener = billing.onEntitlementChange(listener);

    removeListener();
    await changeStoreEntitlement({ status: 'revoked' });

    expect(listener).not.toHaveBeenCalled();
  });
});
