import { useEffect, useEffectEvent, useState } from 'react';

import { applyRecognition } from '@/domain/receiptForm';
import type { Recognition, RecognitionResult } from '@/domain/recognition';
import type { Page } from '@/domain/records';
import { useAppDispatch } from '@/hooks/useRedux';
import { recognizePages } from '@/redux/thunks/recognizePages';

import type { ReceiptForm } from './useReceiptForm';

export interface DraftScan {
  status: 'recognizing' | RecognitionResult['status'];
  /** Null unless `status` is 'recognized'. */
  recognition: Recognition | null;
  retryRecognition: () => void;
}

/** Reads `pages` into `form` whenever they change. Returns null without pages. */
export function useDraftScan(pages: Page[], form: ReceiptForm): DraftScan | null {
  const dispatch = useAppDispatch();
  const [lastRead, setLastRead] = useState<{ pages: Page[]; result: RecognitionResult } | null>(null);
  const result = lastRead?.pages === pages ? lastRead.result : null;
  const isRecognizing = pages.length > 0 && result === null;

  const applyResult = useEffectEvent((readPages: Page[], readResult: RecognitionResult) => {
    if (readPages !== pages) return;
    if (readResult.status === 'recognized') {
      form.setValues(applyRecognition(form.getValues(), form.typedValues, readResult.recognition));
    }
    setLastRead({ pages, result: readResult });
  });

  useEffect(() => {
    if (!isRecognizing) return;
    void dispatch(recognizePages(pages))
      .unwrap()
      .then((readResult) => applyResult(pages, readResult));
  }, [dispatch, isRecognizing, pages]);

  if (pages.length === 0) return null;
  return {
    status: result?.status ?? 'recognizing',
    recognition: result?.status === 'recognized' ? result.recognition : null,
    retryRecognition: () => setLastRead(null),
  };
}
