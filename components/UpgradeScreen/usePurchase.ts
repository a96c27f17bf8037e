import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/domain/errors';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { loadProduct, purchasePro, restorePro } from '@/redux/thunks/purchase';

import { buildErrorNotice, buildStatusNotice, type StoreNotice } from './storeNotices';

type PriceState = { status: 'loading' | 'failed' } | { status: 'loaded'; localizedPrice: string };

interface Purchase {
  price: PriceState;
  notice: StoreNotice | null;
  isBuying: boolean;
  isRestoring: boolean;
  retryPrice: () => void;
  buyPro: () => void;
  restorePurchase: () => void;
}

export function usePurchase(): Purchase {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPending = useAppSelector((state) => state.entitlement.isPurchasePending);
  const [price, setPrice] = useState<PriceState>({ status: 'loading' });
  const [notice, setNotice] = useState<StoreNotice | null>(null);

  const handlePriceError = useEffectEvent((error: unknown) => {
    setPrice({ status: 'failed' });
    setNotice(buildErrorNotice(t, 'priceFailed', error));
  });

  useEffect(() => {
    if (price.status !== 'loading') return;
    dispatch(loadProduct())
      .unwrap()
      .then(({ localizedPrice }) => setPrice({ status: 'loaded', localizedPrice }))
      .catch((error: unknown) => handlePriceError(error));
  }, [dispatch, price.status]);

  function retryPrice(): void {
    setNotice(null);
    setPrice({ status: 'loading' });
  }

  const [buyPro, isBuying] = useTask(
    async () => {
      setNotice(null);
      await dispatch(purchasePro()).unwrap();
    },
    (error) => {
      // Storage is written only after the store has charged the user.
      const failure = getErrorCode(error) === 'storageFull' ? 'purchaseUnsaved' : 'purchaseFailed';
      setNotice(buildErrorNotice(t, failure, error));
    },
  );

  const [restorePurchase, isRestoring] = useTask(
    async () => {
      setNotice(null);
      const status = await dispatch(restorePro()).unwrap();
      if (status !== 'owned' && status !== 'pending') setNotice(buildStatusNotice(t, 'nothingToRestore'));
    },
    (error) => setNotice(buildErrorNotice(t, 'restoreFailed', error)),
  );

  const shownNotice = notice ?? (isPending ? buildStatusNotice(t, 'pending') : null);
  return { price, notice: shownNotice, isBuying, isRestoring, retryPrice, buyPro, restorePurchase };
}
