import { useEffect, useEffectEvent, useState } from 'react';

import { formatAmountText } from '@/components/common/formatAmountText';
import { showErrorToast } from '@/components/ui/toast';
import { getImagePath } from '@/domain/images';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { useTask } from '@/hooks/useTask';
import { rotateDraft } from '@/redux/thunks/drafts';
import { recognizeDraft, type Recognition } from '@/redux/thunks/recognizeDraft';

import type { ReceiptForm } from './useReceiptForm';

const RECOGNIZED_FIELD_NAMES = ['storeName', 'transactionDate', 'amountText', 'currency'] as const;

export interface DraftScan {
  imageUri: string;
  /** Increases when a rotation replaces the file at `imageUri`. */
  imageVersion: number;
  isReading: boolean;
  /** Null while reading, and when no text was found. */
  recognition: Recognition | null;
}

function fillUneditedFields(form: ReceiptForm, recognition: Recognition | null): void {
  const { parsed, knownShop } = recognition ?? {};
  const currency = parsed?.currency ?? form.getValues('currency');
  const values = {
    storeName: knownShop?.storeName ?? parsed?.storeName?.value ?? '',
    transactionDate: parsed?.transactionDate?.value ?? null,
    amountText: formatAmountText(parsed?.totalMinor?.value, currency),
    currency,
  };
  for (const name of RECOGNIZED_FIELD_NAMES) {
    if (!form.getFieldState(name).isTouched) form.setValue(name, values[name]);
  }
}

/** Reads the draft's image into `form`, at first and after each rotation. */
export function useDraftScan(draftId: string, form: ReceiptForm): { scan: DraftScan; rotateImage: () => void } {
  const dispatch = useAppDispatch();
  const { imageStorage } = useServices();
  const [imageVersion, setImageVersion] = useState(0);
  const [result, setResult] = useState<{ imageVersion: number; recognition: Recognition | null } | null>(null);

  const applyRecognition = useEffectEvent((recognizedVersion: number, recognition: Recognition | null) => {
    if (recognizedVersion !== imageVersion) return;
    fillUneditedFields(form, recognition);
    setResult({ imageVersion, recognition });
  });

  useEffect(() => {
    void dispatch(recognizeDraft(draftId))
      .unwrap()
      .catch(() => null)
      .then((recognition) => applyRecognition(imageVersion, recognition));
  }, [dispatch, draftId, imageVersion]);

  const [rotateImage, isRotating] = useTask(async () => {
    await dispatch(rotateDraft(draftId)).unwrap();
    setImageVersion((version) => version + 1);
  }, showErrorToast);

  const isReading = isRotating || result?.imageVersion !== imageVersion;
  const imageUri = imageStorage.resolveUri(getImagePath(draftId));
  return {
    scan: { imageUri, imageVersion, isReading, recognition: isReading ? null : result.recognition },
    rotateImage,
  };
}
