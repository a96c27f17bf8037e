import { Platform } from 'react-native';

import type { BillingEntitlement } from '@/domain/entitlement';
import type { BillingFailure } from '@/modules/in-app-purchase';

import { addListener } from './deviceState';

function createBillingState() {
  return {
    entitlement: { status: Platform.OS === 'ios' ? 'unknown' : 'absent' } as BillingEntitlement,
    /** When set, the result of every call. */
    failure: null as BillingFailure | null,
    listeners: new Set<() => void>(),
  };
}

export const billingState = createBillingState();

beforeEach(() => void Object.assign(billingState, createBillingState()));

async function getEntitlement(): Promise<BillingEntitlement | BillingFailure> {
  return billingState.failure ?? billingState.entitlement;
}

export const inAppPurchaseMock = {
  getProduct: jest.fn(async (productId: string) => billingState.failure ?? { productId, localizedPrice: '¥980' }),
  purchaseProduct: jest.fn(() => {
    if (!billingState.failure) billingState.entitlement = { status: 'owned', purchaseToken: 'token-1' };
    return getEntitlement();
  }),
  restorePurchases: jest.fn(getEntitlement),
  getEntitlement: jest.fn(getEntitlement),
  addListener: (_eventName: string, listener: () => void) => addListener(billingState.listeners, listener),
};

/** Simulates a refund, or a pending purchase that completes. */
export async function changeBillingEntitlement(entitlement: BillingEntitlement): Promise<void> {
  billingState.entitlement = entitlement;
  await Promise.all([...billingState.listeners].map((listener) => listener()));
}
