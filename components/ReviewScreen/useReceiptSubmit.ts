import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { ReceiptFields } from '@/domain/validation';
import { useDialog } from '@/hooks/useDialog';
import { useTask } from '@/hooks/useTask';
import { openUpgrade } from '@/navigation/upgrade';

import type { ReceiptForm } from './useReceiptForm';

interface ReceiptSubmit {
  submitForm: () => void;
  isSaving: boolean;
  /** Why the last save failed. The form keeps its values. */
  errorCode: ErrorCode | null;
}

function findMissingFields({
  transactionDate,
  totalMinor,
}: ReceiptFields): 'withoutBoth' | 'withoutDate' | 'withoutAmount' | null {
  if (transactionDate === null) return totalMinor === null ? 'withoutBoth' : 'withoutDate';
  return totalMinor === null ? 'withoutAmount' : null;
}

/** Validates `form`, asks about an empty date or amount, and calls `saveFields`. */
export function useReceiptSubmit(
  form: ReceiptForm,
  saveFields: (fields: ReceiptFields) => Promise<void>,
): ReceiptSubmit {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  async function confirmAndSave(fields: ReceiptFields): Promise<void> {
    Keyboard.dismiss();
    const missingFields = findMissingFields(fields);
    if (missingFields) {
      const choice = await showDialog({
        title: t(`review.${missingFields}Title`),
        message: t(`review.${missingFields}Message`),
        confirmLabel: t('review.saveAnyway'),
      });
      if (choice !== 'confirm') return;
    }
    setErrorCode(null);
    await saveFields(fields);
  }

  function handleError(error: unknown): void {
    if (getErrorCode(error) === 'receiptLimitReached') openUpgrade('limit');
    else setErrorCode(getErrorCode(error));
  }

  const [submitForm, isSaving] = useTask(() => form.handleSubmit(confirmAndSave)(), handleError);
  return { submitForm, isSaving, errorCode };
}
