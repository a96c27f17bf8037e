import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatAmountText } from '@/components/common/formatAmountText';
import { ImagePanel } from '@/components/common/ImagePanel';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { StackScreen } from '@/components/ui/StackScreen';
import type { Receipt } from '@/domain/records';
import { getTagNames } from '@/domain/tags';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useServices } from '@/hooks/useServices';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { selectTags } from '@/redux/selectors/tags';
import { updateReceipt } from '@/redux/thunks/receipts';

import { ReceiptFormFields } from './ReceiptFormFields';
import { ReviewBanner } from './ReviewBanner';
import { useReceiptForm } from './useReceiptForm';
import { useReceiptSubmit } from './useReceiptSubmit';

export function EditReceiptScreen({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { imageStorage } = useServices();
  const tags = useAppSelector(selectTags);
  const form = useReceiptForm({
    storeName: receipt.storeName,
    transactionDate: receipt.transactionDate,
    amountText: formatAmountText(receipt.totalMinor, receipt.currency),
    currency: receipt.currency,
    isRefund: receipt.isRefund,
    taxText: formatAmountText(receipt.taxMinor, receipt.currency),
    registrationNumber: receipt.registrationNumber ?? '',
    memo: receipt.memo,
    tagNames: getTagNames(receipt.tagIds, tags),
  });
  const leaveScreen = useUnsavedChangesGuard(useFormState({ control: form.control }).isDirty);

  const { submitForm, isSaving, errorCode } = useReceiptSubmit(form, async (fields) => {
    await dispatch(updateReceipt({ receiptId: receipt.id, fields })).unwrap();
    leaveScreen();
  });

  const footer = (
    <>
      {errorCode && <ErrorBanner errorCode={errorCode} />}
      <Button label={t('common.save')} isBusy={isSaving} onPress={submitForm} />
    </>
  );

  return (
    <FormProvider {...form}>
      <StackScreen title={t('review.editTitle')} footer={footer}>
        {receipt.imageUri && <ImagePanel uri={imageStorage.resolveUri(receipt.imageUri)} />}
        <ReviewBanner scan={null} />
        <ReceiptFormFields receiptId={receipt.id} scan={null} />
      </StackScreen>
    </FormProvider>
  );
}
