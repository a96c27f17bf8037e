import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';

import { usePurchase } from './usePurchase';

export function PurchaseActions(): ReactNode {
  const { t } = useTranslation();
  const { price, notice, isBuying, isRestoring, retryPrice, buyPro, restorePurchase } = usePurchase();

  return (
    <>
      {notice ? <Banner {...notice} /> : <Footnote isCentered text={t('upgrade.oneTime')} />}
      {price.status === 'failed' ? (
        <Button icon="refresh" label={t('common.retry')} onPress={retryPrice} />
      ) : (
        <Button
          label={
            price.status === 'loaded' ? t('upgrade.buy', { price: price.localizedPrice }) : t('upgrade.loadingPrice')
          }
          isBusy={price.status === 'loading' || isBuying}
          isDisabled={isRestoring}
          onPress={buyPro}
        />
      )}
      <Button
        variant="link"
        label={t('upgrade.restore')}
        isBusy={isRestoring}
        isDisabled={isBuying}
        onPress={restorePurchase}
      />
    </>
  );
}
