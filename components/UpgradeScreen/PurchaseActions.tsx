import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PurchaseBanner } from '@/components/common/PurchaseBanner';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { setPurchaseOutcome, type BillingOperation } from '@/redux/purchaseSlice';
import { selectPersistentOutcome } from '@/redux/selectors/entitlement';
import { activatePro, purchasePro, restorePro } from '@/redux/thunks/purchase';
import type { PurchaseNotice } from '@/utils/purchaseText';

import { usePrice } from './usePrice';

export function PurchaseActions(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runningOperation, outcome } = useAppSelector((state) => state.purchase);
  const persistentOutcome = useAppSelector(selectPersistentOutcome);
  const [price, reloadPrice] = usePrice();

  function getNotice(): PurchaseNotice | null {
    if (outcome && outcome.type !== 'activated') return outcome;
    if (persistentOutcome?.type === 'activationFailed' || price.status !== 'failed') return persistentOutcome;
    return { type: 'priceFailed', error: price.error };
  }

  function getButtonState(operation: BillingOperation): { isBusy: boolean; isDisabled: boolean } {
    return { isBusy: runningOperation === operation, isDisabled: runningOperation !== null };
  }

  function retryPrice(): void {
    dispatch(setPurchaseOutcome(null));
    reloadPrice();
  }

  function renderMainButton(): ReactNode {
    const retryProps = { icon: 'refresh', label: t('common.retry') } as const;
    if (persistentOutcome?.type === 'activationFailed') {
      return <Button {...retryProps} {...getButtonState('activation')} onPress={() => dispatch(activatePro())} />;
    }
    if (price.status === 'failed') return <Button {...retryProps} onPress={retryPrice} />;

    const buyProps =
      price.status === 'loaded'
        ? { label: t('upgrade.buy', { price: price.localizedPrice }), ...getButtonState('purchase') }
        : { label: t('upgrade.loadingPrice'), isBusy: true };
    return <Button {...buyProps} onPress={() => dispatch(purchasePro())} />;
  }

  const notice = getNotice();
  return (
    <>
      {notice ? <PurchaseBanner notice={notice} /> : <Footnote isCentered text={t('upgrade.oneTime')} />}
      {renderMainButton()}
      <Button
        variant="link"
        label={t('upgrade.restore')}
        {...getButtonState('restore')}
        onPress={() => dispatch(restorePro())}
      />
    </>
  );
}
