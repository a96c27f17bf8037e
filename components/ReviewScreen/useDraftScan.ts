import { useEffect, useEffectEvent, useState } from 'react';

import { applyRecognition, mergeRecognitions } from '@/domain/receiptFormRecognition';
import type { Scan } from '@/domain/receiptFormStatus';
import type { Recognition, RecognitionResult } from '@/domain/recognition';
import type { Page } from '@/domain/records';
import { useAppDispatch } from '@/hooks/useRedux';
import { recognizePages } from '@/redux/thunks/recognizePages';

import type { ReceiptForm } from './useReceiptForm';

export interface DraftScan extends Scan {
  retryRecognition: () => void;
}

type FinishedRead = RecognitionResult & { pages: Page[] };

function mergeReads(reads: FinishedRead[]): Recognition | null {
  return mergeRecognitions(reads.map((read) => (read.status === 'recognized' ? read.recognition : null)));
}

/** Reads `pages` into `form` whenever they change. Returns null until there has been a page. */
export function useDraftScan(pages: Page[], form: ReceiptForm): DraftScan | null {
  const dispatch = useAppDispatch();
  const [reads, setReads] = useState<FinishedRead[]>([]);
  const lastRead = reads.at(-1);
  const hasScan = pages.length > 0 || lastRead !== undefined;
  const status = lastRead?.pages === pages ? lastRead.status : 'recognizing';
  const shouldRead = hasScan && status === 'recognizing';

  const finishRead = useEffectEvent((read: FinishedRead) => {
    if (read.pages !== pages) return;
    const recognition = mergeReads([...reads, read]);
    if (recognition) form.fillValues(applyRecognition(form.getValues(), form.typedValues, recognition));
    setReads([...reads, read]);
  });

  useEffect(() => {
    if (!shouldRead) return;
    void dispatch(recognizePages(pages))
      .unwrap()
      .then((result) => finishRead({ ...result, pages }));
  }, [dispatch, shouldRead, pages]);

  function retryRecognition(): void {
    setReads(reads.filter((read) => read.pages !== pages));
  }

  return hasScan ? { status, recognition: mergeReads(reads), retryRecognition } : null;
}
