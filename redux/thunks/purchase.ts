import { resolveEntitlement, type StoreEntitlement } from '@/domain/entitlement';
import { createAppThunk } from '@/redux/createAppThunk';

import { detectFullStorage } from './detectFullStorage';
import { persistEntitlement } from './persist';

export const applyStoreEntitlement = createAppThunk(
  'entitlement/apply',
  async (answer: StoreEntitlement, { dispatch, getState, extra }) => {
    const isOnline = await extra.system.isOnline().catch(() => false);
    await extra.writeLock.runExclusive(async () => {
      const { stored } = getState().entitlement;
      const entitlement = resolveEntitlement(stored, answer, { isOnline, now: new Date() });
      if (entitlement === stored) return;
      await detectFullStorage(extra.system, () => dispatch(persistEntitlement(entitlement)).unwrap());
    });
  },
);

/** Asks the store without prompting. A failed query changes nothing. */
export const refreshEntitlement = createAppThunk(
  'entitlement/refresh',
  async (_: void, { dispatch, getState, extra }) => {
    const entitlementBeforeQuery = getState().entitlement.stored;
    const answer = await extra.billing.getEntitlement();
    // A purchase that completed during the query makes its answer stale.
    if (getState().entitlement.stored === entitlementBeforeQuery) await dispatch(applyStoreEntitlement(answer));
  },
);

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
