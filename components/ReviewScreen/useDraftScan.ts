import { useEffect, useEffectEvent, useState } from 'react';

import { formatAmountText } from '@/components/common/formatAmountText';
import type { ReceiptFormValues } from '@/domain/validation';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useServices } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTask';
import { selectDraft } from '@/redux/selectors/drafts';
import { updateDraft } from '@/redux/thunks/drafts';
import { rotatePage } from '@/redux/thunks/pages';
import { recognizeDraft, type Recognition } from '@/redux/thunks/recognizeDraft';
import { showErrorToast } from '@/utils/toast';

import type { ReceiptForm } from './useReceiptForm';

export interface DraftScan {
  imageUri: string;
  /** Increases when a rotation replaces the file at `imageUri`. */
  imageVersion: number;
  isRecognizing: boolean;
  /** Null while reading, and when no text was found. */
  recognition: Recognition | null;
}

function fillUneditedFields(form: ReceiptForm, recognition: Recognition | null): void {
  const { parsed, knownShop } = recognition ?? {};
  const isEdited = (name: keyof ReceiptFormValues): boolean => form.getFieldState(name).isTouched;

  if (!isEdited('storeName')) form.setValue('storeName', knownShop?.storeName ?? parsed?.storeName?.value ?? '');
  if (!isEdited('transactionDate')) form.setValue('transactionDate', parsed?.transactionDate?.value ?? null);
  // A typed amount also fixes the currency that was shown beside it.
  if (isEdited('amountText')) return;

  const currency = parsed?.currency ?? form.getValues('currency');
  form.setValue('amountText', formatAmountText(parsed?.totalMinor?.value, currency));
  if (!isEdited('currency')) form.setValue('currency', currency);
}

/** Reads the draft's image into `form`, at first and after each rotation. */
export function useDraftScan(draftId: string, form: ReceiptForm): { scan: DraftScan; rotateImage: () => void } {
  const dispatch = useAppDispatch();
  const { imageStorage } = useServices();
  const page = useAppSelector((state) => selectDraft(state, draftId)?.pages[0]);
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
    if (!page) return;
    const pages = [await dispatch(rotatePage(page)).unwrap()];
    await dispatch(updateDraft({ draftId, pages })).unwrap();
    setImageVersion((version) => version + 1);
  }, showErrorToast);

  const isRecognizing = isRotating || result?.imageVersion !== imageVersion;
  const imageUri = imageStorage.resolveUri(page?.imageUri ?? '');
  return {
    scan: { imageUri, imageVersion, isRecognizing, recognition: isRecognizing ? null : result.recognition },
    rotateImage,
  };
}
