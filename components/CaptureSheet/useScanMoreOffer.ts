import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { selectDraft } from '@/redux/selectors/drafts';
import { selectCanAddReceipt } from '@/redux/selectors/entitlement';
import { selectReceipt } from '@/redux/selectors/receipts';
import type { RootState } from '@/redux/types';
import type { CaptureSource } from '@/services/imageCapture';
import { showActionToast } from '@/utils/toast';

export interface ScannedBatch {
  source: CaptureSource;
  draftIds: string[];
}

/** Offers another scan, once, when Review returns with every draft of `batch` saved or discarded. */
export function useScanMoreOffer(batch: ScannedBatch | null, startCapture: (source: CaptureSource) => void): void {
  const { t } = useTranslation();
  const reduxStore = useStore<RootState>();
  const isFocused = useIsFocused();
  const handledBatchRef = useRef(batch);

  const handleFocus = useEffectEvent(() => {
    if (!batch || batch === handledBatchRef.current) return;
    handledBatchRef.current = batch;

    const { source, draftIds } = batch;
    const state = reduxStore.getState();
    const count = draftIds.filter((id) => selectReceipt(state, id)).length;
    const isFinished = count > 0 && !draftIds.some((id) => selectDraft(state, id));
    if (!isFinished || !selectCanAddReceipt(state)) return;
    const action = { label: t('capture.scanMore'), onPress: () => startCapture(source) };
    showActionToast('success', t('capture.batchSaved', { count }), action);
  });

  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);
}
