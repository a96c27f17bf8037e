import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { StackScreen } from '@/components/ui/StackScreen';
import { getReceiptFormValues } from '@/domain/receiptForm';
import type { Receipt } from '@/domain/records';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { selectTags } from '@/redux/selectors/tags';
import { updateReceipt } from '@/redux/thunks/receipts';
import { refreshReceiptText } from '@/redux/thunks/recognizePages';
import { showToast } from '@/utils/toast';

import { ReceiptEditor } from './ReceiptEditor';
import { useEditedPages } from './useEditedPages';
import { useReceiptForm } from './useReceiptForm';
import { useReceiptSubmit } from './useReceiptSubmit';

export function EditReceiptScreen({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useReceiptForm(getReceiptFormValues(receipt, useAppSelector(selectTags)));
  const { pages, hasPageChanges, changePages } = useEditedPages(receipt);
  const hasChanges = form.formState.isDirty || hasPageChanges;
  const leaveScreen = useUnsavedChangesGuard(hasChanges);

  const { submitForm, isSaving, errorCode } = useReceiptSubmit(form, async (fields) => {
    // The pages are read afterwards, so that Save does not wait for the recognizer.
    const pageChange = hasPageChanges ? { pages, ocrRaw: receipt.ocrRaw } : undefined;
    const isChanged = await dispatch(updateReceipt({ receiptId: receipt.id, fields, pageChange })).unwrap();
    if (pageChange) void dispatch(refreshReceiptText(receipt.id));
    leaveScreen();
    if (isChanged) showToast('success', t('review.saved'));
  });

  const footer = (
    <>
      {errorCode && <ErrorBanner errorCode={errorCode} />}
      <Button label={t('common.save')} isBusy={isSaving} onPress={submitForm} />
    </>
  );

  return (
    <StackScreen title={t('review.editTitle')} footer={footer}>
      <ReceiptEditor receiptId={receipt.id} form={form} scan={null} pages={pages} onPagesChange={changePages} />
    </StackScreen>
  );
}
