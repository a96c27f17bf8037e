import { createAction } from '@reduxjs/toolkit';

import { resolveEntitlement, type StoreEntitlement } from '@/domain/entitlement';
import type { Entitlement } from '@/domain/types';
import { createAppThunk } from '@/redux/createAppThunk';
import type { ThunkApi } from '@/redux/types';

import { detectFullStorage } from './detectFullStorage';
import { persistEntitlement } from './persist';

export const setPurchasePending = createAction<boolean>('entitlement/setPurchasePending');

async function storeAnswer(
  { dispatch, getState, extra }: ThunkApi,
  answer: StoreEntitlement,
  entitlementBeforeQuery?: Entitlement,
): Promise<void> {
  const isOnline = answer.status === 'absent' && (await extra.system.isOnline().catch(() => false));
  await extra.writeLock.runExclusive(async () => {
    const { stored } = getState().entitlement;
    // Closing Android's purchase sheet also starts a query, whose answer is stale once the purchase is stored.
    if (entitlementBeforeQuery && entitlementBeforeQuery !== stored) return;

    if (answer.status !== 'unknown') dispatch(setPurchasePending(answer.status === 'pending'));
    const entitlement = resolveEntitlement(stored, answer, { isOnline, now: new Date() });
    if (entitlement === stored) return;
    await detectFullStorage(extra.system, () => dispatch(persistEntitlement(entitlement)).unwrap());
  });
}

export const applyStoreEntitlement = createAppThunk('entitlement/apply', (answer: StoreEntitlement, api) =>
  storeAnswer(api, answer),
);

/** Asks the store without prompting. A failed query changes nothing. */
export const refreshEntitlement = createAppThunk('entitlement/refresh', async (_: void, api) => {
  const entitlementBeforeQuery = api.getState().entitlement.stored;
  await storeAnswer(api, await api.extra.billing.getEntitlement(), entitlementBeforeQuery);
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
  const answer = await extra.billing.restorePurchases();
  await dispatch(applyStoreEntitlement(answer)).unwrap();
  return answer.status;
});
