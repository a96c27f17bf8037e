import { miniSerializeError } from '@reduxjs/toolkit';

import {
  getEntitlementChange,
  resolveEntitlement,
  type BillingEntitlement,
  type EntitlementChange,
} from '@/domain/entitlement';
import { setUnsavedPurchase, type EntitlementState } from '@/redux/entitlementSlice';
import { setPurchaseOutcome } from '@/redux/purchaseSlice';
import { selectIsPro } from '@/redux/selectors/entitlement';
import type { ThunkApi } from '@/redux/types';

import { changeArchive } from './changeArchive';

/**
 * Stores what billing reported, unless the entitlement has changed since `stateBeforeQuery`, and reports the change.
 * It rejects only when a paid purchase could not be stored. After any other failure, the next query repeats the write.
 */
export async function persistEntitlement(
  api: ThunkApi,
  billingResult: BillingEntitlement,
  stateBeforeQuery?: EntitlementState,
): Promise<EntitlementChange | null> {
  const { dispatch, getState } = api;
  try {
    return await changeArchive(api, async (writer) => {
      if (stateBeforeQuery && stateBeforeQuery !== getState().entitlement) return null;
      if (billingResult.status === 'revoked' || billingResult.status === 'absent') dispatch(setUnsavedPurchase(null));

      const { stored } = getState().entitlement;
      const entitlement = resolveEntitlement(stored, billingResult, new Date());
      if (entitlement !== stored) await writer.writeEntitlement(entitlement);
      const change = getEntitlementChange(stored, entitlement);
      if (change) dispatch(setPurchaseOutcome({ type: change }));
      return change;
    });
  } catch (writeError) {
    if (billingResult.status !== 'owned' || selectIsPro(getState())) return null;

    const error = miniSerializeError(writeError);
    dispatch(setUnsavedPurchase({ purchaseToken: billingResult.purchaseToken, error }));
    dispatch(setPurchaseOutcome({ type: 'activationFailed', error }));
    throw writeError;
  }
}
