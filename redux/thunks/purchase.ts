import { miniSerializeError } from '@reduxjs/toolkit';

import type { BillingEntitlement } from '@/domain/entitlement';
import { createAppThunk } from '@/redux/createAppThunk';
import {
  finishBillingOperation,
  setPurchaseOutcome,
  startBillingOperation,
  type BillingOperation,
  type PurchaseOutcome,
} from '@/redux/purchaseSlice';
import type { RootState, ThunkApi } from '@/redux/types';
import type { Billing, BillingPromptResult } from '@/services/billing';

import { persistEntitlement } from './persistEntitlement';
import { suspendAppLock } from './suspendAppLock';

const ONLY_WHEN_IDLE = {
  condition: (_: void, { getState }: Pick<ThunkApi, 'getState'>): boolean =>
    getState().purchase.runningOperation === null,
};

/**
 * Offline, Google Play answers 'absent' from a cache that can lose purchases. An app without the INTERNET permission
 * cannot read the network state, so a product query stands for it.
 */
async function assertBillingReachable(billing: Billing): Promise<void> {
  await billing.getProduct();
}

function getUnchangedOutcome({ entitlement }: RootState, { status }: BillingEntitlement): PurchaseOutcome {
  const { stored, unsavedPurchase } = entitlement;
  if (stored.isPro) return { type: 'activated' };
  if (unsavedPurchase) return { type: 'activationFailed', error: unsavedPurchase.error };
  return { type: status === 'pending' || stored.pendingSince !== null ? 'pending' : 'nothingToRestore' };
}

/** Runs an operation that the user started. Unless the user cancels it, it ends with an outcome in the state. */
async function runBillingOperation(
  api: ThunkApi,
  operation: BillingOperation,
  requestEntitlement: () => Promise<BillingPromptResult>,
): Promise<void> {
  const { dispatch, getState } = api;
  dispatch(startBillingOperation(operation));
  try {
    const billingResult = await requestEntitlement().catch((error: unknown) => {
      dispatch(setPurchaseOutcome({ type: `${operation}Failed`, error: miniSerializeError(error) }));
      throw error;
    });
    if (billingResult.status === 'cancelled') return;

    const change = await persistEntitlement(api, billingResult);
    if (!change) dispatch(setPurchaseOutcome(getUnchangedOutcome(getState(), billingResult)));
  } finally {
    dispatch(finishBillingOperation());
  }
}

export const loadProduct = createAppThunk('purchase/loadProduct', (_: void, { extra }) => extra.billing.getProduct());

export const purchasePro = createAppThunk(
  'purchase/purchasePro',
  (_: void, api) =>
    runBillingOperation(api, 'purchase', () => suspendAppLock(api, () => api.extra.billing.purchaseProduct())),
  ONLY_WHEN_IDLE,
);

export const restorePro = createAppThunk(
  'purchase/restorePro',
  (_: void, api) =>
    runBillingOperation(api, 'restore', async () => {
      const billingResult = await api.extra.billing.restorePurchases();
      if (billingResult.status === 'absent') await assertBillingReachable(api.extra.billing);
      return billingResult;
    }),
  ONLY_WHEN_IDLE,
);

/** Writes `unsavedPurchase` again, without asking billing. */
export const activatePro = createAppThunk(
  'purchase/activatePro',
  async (_: void, api) => {
    const purchaseToken = api.getState().entitlement.unsavedPurchase?.purchaseToken;
    if (purchaseToken) await runBillingOperation(api, 'activation', async () => ({ status: 'owned', purchaseToken }));
  },
  ONLY_WHEN_IDLE,
);

/** Asks billing without prompting. A failed query changes nothing. */
export const refreshEntitlement = createAppThunk(
  'entitlement/refresh',
  async (_: void, api) => {
    const stateBeforeQuery = api.getState().entitlement;
    const { stored, unsavedPurchase } = stateBeforeQuery;
    const hasPurchase = stored.isPro || stored.pendingSince !== null || unsavedPurchase !== null;
    const billingResult = await api.extra.billing.getEntitlement();
    if (billingResult.status === 'absent' && hasPurchase) await assertBillingReachable(api.extra.billing);
    await persistEntitlement(api, billingResult, stateBeforeQuery);
  },
  // Closing the purchase sheet brings the app to the foreground, and that query would race the purchase.
  ONLY_WHEN_IDLE,
);

/** Applies a change that billing reported by itself: a refund, or a pending purchase that completed. */
export const applyBillingEntitlement = createAppThunk(
  'entitlement/apply',
  async (billingResult: BillingEntitlement, api) => {
    // 'absent' counts only when billing is reachable, which `refreshEntitlement` checks.
    if (billingResult.status === 'absent') await api.dispatch(refreshEntitlement());
    else await persistEntitlement(api, billingResult);
  },
);
