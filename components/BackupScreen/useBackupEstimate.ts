import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Receipt } from '@/domain/records';
import { useAppDispatch } from '@/hooks/useRedux';
import { estimateBackup, type BackupEstimate } from '@/redux/thunks/estimateBackup';

/** Returns null until the files are listed. It lists them again on focus, since a restore can bring images back. */
export function useBackupEstimate(receipts: Receipt[]): BackupEstimate | null {
  const dispatch = useAppDispatch();
  const [estimate, setEstimate] = useState<BackupEstimate | null>(null);

  useFocusEffect(
    useCallback(() => {
      const request = dispatch(estimateBackup(receipts));
      void request.then((action) => estimateBackup.fulfilled.match(action) && setEstimate(action.payload));
      return () => request.abort();
    }, [dispatch, receipts]),
  );
  return estimate;
}
