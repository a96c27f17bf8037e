import './mocks/mockDeviceLibraries';

import { billing } from '@/services/device/billing';

import { billingState, changeBillingEntitlement, inAppPurchaseMock } from './mocks/inAppPurchase';

const METHOD_NAMES = ['getProduct', 'purchaseProduct', 'restorePurchases', 'getEntitlement'] as const;
const OWNED_ENTITLEMENT = { status: 'owned', purchaseToken: 'token-1' } as const;

test.each(METHOD_NAMES)('%s passes the product id hikae_pro', async (methodName) => {
  await billing[methodName]();

  expect(inAppPurchaseMock[methodName]).toHaveBeenCalledWith('hikae_pro');
});

test.each(METHOD_NAMES)('%s rejects with the failure code of the module', async (methodName) => {
  billingState.failure = { failureCode: 'billingUnreachable' };

  await expect(billing[methodName]()).rejects.toMatchObject({ name: 'AppError', code: 'billingUnreachable' });
});

test('getProduct returns the localized price', async () => {
  expect(await billing.getProduct()).toEqual({ productId: 'hikae_pro', localizedPrice: '¥980' });
});

test.each([
  [OWNED_ENTITLEMENT, { status: 'owned', purchaseToken: 'token-1' }],
  [{ status: 'pending' }, { status: 'pending' }],
  [{ failureCode: 'cancelled' }, { status: 'cancelled' }],
] as const)('purchaseProduct maps %j to %j', async (nativeResult, expected) => {
  inAppPurchaseMock.purchaseProduct.mockResolvedValueOnce(nativeResult);

  expect(await billing.purchaseProduct()).toEqual(expected);
});

test.each([
  [{ failureCode: 'billingRefused', localizedMessage: '購入できません' }, '購入できません'],
  [{ failureCode: 'billingRefused' }, ''],
  [{ status: 'unknown' }, ''],
] as const)('purchaseProduct rejects %j with billingRefused and the message %j', async (nativeResult, message) => {
  inAppPurchaseMock.purchaseProduct.mockResolvedValueOnce(nativeResult);

  await expect(billing.purchaseProduct()).rejects.toMatchObject({ code: 'billingRefused', message });
});

test.each(['restorePurchases', 'getEntitlement'] as const)('%s returns an owned purchase', async (methodName) => {
  billingState.entitlement = OWNED_ENTITLEMENT;

  expect(await billing[methodName]()).toEqual({ status: 'owned', purchaseToken: 'token-1' });
});

test('restorePurchases reports a cancelled sign-in', async () => {
  inAppPurchaseMock.restorePurchases.mockResolvedValueOnce({ failureCode: 'cancelled' });

  expect(await billing.restorePurchases()).toEqual({ status: 'cancelled' });
});

describe('onEntitlementChange', () => {
  const listener = jest.fn();

  test.each([OWNED_ENTITLEMENT, { status: 'revoked' } as const])('reports %j', async (entitlement) => {
    billing.onEntitlementChange(listener);

    await changeBillingEntitlement(entitlement);

    expect(listener.mock.calls).toEqual([[entitlement]]);
  });

  test('reports nothing when the query fails', async () => {
    billing.onEntitlementChange(listener);
    billingState.failure = { failureCode: 'billingUnreachable' };

    await changeBillingEntitlement({ status: 'absent' });

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing to a removed listener', async () => {
    const removeListener = billing.onEntitlementChange(listener);

    removeListener();
    await changeBillingEntitlement({ status: 'revoked' });

    expect(listener).not.toHaveBeenCalled();
  });
});
