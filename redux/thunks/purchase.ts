import { createAction } from '@reduxjs/toolkit';

import { resolveEntitlement, type StoreEntitlement } from '@/domain/entitlement';
import type { Entitlement } from '@/domain/records';
import { createAppThunk } from '@/redux/createAppThunk';
import type { ThunkApi } from '@/redux/types';

import { changeArchive } from './changeArchive';

export const setPurchasePending = createAction<boolean>('entitlement/setPurchasePending');

async function persistBillingResult(
  api: ThunkApi,
  billingResult: StoreEntitlement,
  entitlementBeforeQuery?: Entitlement,
): Promise<void> {
  const { dispatch, getState, extra } = api;
  const isOnline = billingResult.status === 'absent' && (await extra.system.isOnline().catch(() => false));
  await changeArchive(api, async (writer) => {
    const { stored } = getState().entitlement;
    // Closing Android's purchase sheet also starts a query, whose result is stale once the purchase is stored.
    if (entitlementBeforeQuery && entitlementBeforeQuery !== stored) return;

    if (billingResult.status !== 'unknown') dispatch(setPurchasePending(billingResult.status === 'pending'));
    const entitlement = resolveEntitlement(stored, billingResult, { isOnline, now: new Date() });
    if (entitlement === stored) return;
    await writer.writeEntitlement(entitlement);
  });
}

export const applyStoreEntitlement = createAppThunk('entitlement/apply', (billingResult: StoreEntitlement, api) =>
  persistBillingResult(api, billingResult),
);

/** Asks the store without prompting. A failed query changes nothing. */
export const refreshEntitlement = createAppThunk('entitlement/refresh', async (_: void, api) => {
  const entitlementBeforeQuery = api.getState().entitlement.stored;
  await persistBillingResult(api, await api.extra.billing.getEntitlement(), entitlementBeforeQuery);
});

export const loadProduct = createAppThunk('entitlement/loadProduct', (_: void, { extra }) =>
  extra.billing.getProduct(),
);

export const purchasePro = createAppThunk('entitlement/purchase', async (_: void, { dispatch, extra }) => {
  const result = await extra.billing.purchaseProduct();
  if (result.status === 'purchased') {
    await dispatch(applyStoreEntitlement({ status: 'owned', purchaseToken: result.purchaseToken })).unwrap();
  } else if (result.status === 'pending') {
    await dispatch(applyStoreEntitlement(result)).unwrap();
  }
});

export const restorePro = createAppThunk('entitlement/restore', async (_: void, { dispatch, extra }) => {
  const billingResult = await extra.billing.restorePurchases();
  await dispatch(applyStoreEntitlement(billingResult)).unwrap();
  return billingResult.status;
});
