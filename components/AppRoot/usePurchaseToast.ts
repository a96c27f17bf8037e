import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsBehindAppLock } from '@/hooks/useIsBehindAppLock';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { setPurchaseOutcome, type PurchaseOutcome } from '@/redux/purchaseSlice';
import type { RootState } from '@/redux/types';
import { formatPurchaseNotice } from '@/utils/purchaseText';
import { showToast } from '@/utils/toast';

function selectToastOutcome(state: RootState): PurchaseOutcome | null {
  const { outcome, isUpgradeOpen } = state.purchase;
  const isShownByUpgrade = isUpgradeOpen && outcome?.type !== 'activated';
  return isShownByUpgrade ? null : outcome;
}

/** Reports the outcome of a purchase, a restore or a refund on whichever screen is open by then. */
export function usePurchaseToast(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const outcome = useAppSelector(selectToastOutcome);
  const isBehindAppLock = useIsBehindAppLock();

  useEffect(() => {
    if (!outcome || isBehindAppLock) return;
    const { title, message } = formatPurchaseNotice(t, outcome);
    if (outcome.type === 'activated') showToast('success', title);
    else showToast('error' in outcome ? 'error' : 'info', title, message);
    dispatch(setPurchaseOutcome(null));
  }, [dispatch, isBehindAppLock, outcome, t]);
}
