import type { SerializedError } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/hooks/useRedux';
import { loadProduct } from '@/redux/thunks/purchase';

type Price =
  { status: 'loading' } | { status: 'loaded'; localizedPrice: string } | { status: 'failed'; error: SerializedError };

export function usePrice(): [price: Price, reloadPrice: () => void] {
  const dispatch = useAppDispatch();
  const [price, setPrice] = useState<Price>({ status: 'loading' });

  useEffect(() => {
    if (price.status !== 'loading') return;
    dispatch(loadProduct())
      .unwrap()
      .then(({ localizedPrice }) => setPrice({ status: 'loaded', localizedPrice }))
      .catch((error: SerializedError) => setPrice({ status: 'failed', error }));
  }, [dispatch, price.status]);

  return [price, () => setPrice({ status: 'loading' })];
}
