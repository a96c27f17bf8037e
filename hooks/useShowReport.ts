import { router } from 'expo-router';

import type { Period } from '@/domain/period';
import { changeReport } from '@/redux/reportSlice';

import { useAppDispatch } from './useRedux';

/** Returns a function that opens the Reports tab on `period`, in its most used currency. */
export function useShowReport(): (period: Period) => void {
  const dispatch = useAppDispatch();
  return (period) => {
    dispatch(changeReport({ period, currency: null, chartEndMonth: null }));
    router.navigate('/reports');
  };
}
