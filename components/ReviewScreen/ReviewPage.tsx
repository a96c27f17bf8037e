import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDialog } from '@/hooks/useDialog';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { discardDrafts } from '@/redux/thunks/drafts';
import { saveDraft } from '@/redux/thunks/receipts';
import { showErrorToast } from '@/utils/toast';

import { DraftImage } from './DraftImage';
import { ReceiptFormFields } from './ReceiptFormFields';
import { ReviewBanner } from './ReviewBanner';
import { useDraftScan } from './useDraftScan';
import { useReceiptForm } from './useReceiptForm';
import { useReceiptSubmit } from './useReceiptSubmit';

interface ReviewPageProps {
  draftId: string;
  pageIndex: number;
  pageCount: number;
  /** Called after the draft is saved or discarded. */
  onFinish: () => void;
}

export function ReviewPage({ draftId, pageIndex, pageCount, onFinish }: ReviewPageProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const currency = useAppSelector((state) => state.settings.defaultCurrency);
  const form = useReceiptForm({
    storeName: '',
    transactionDate: null,
    amountText: '',
    currency,
    isRefund: false,
    taxText: '',
    registrationNumber: '',
    memo: '',
    tagNames: [],
  });
  const { scan, rotateImage } = useDraftScan(draftId, form);

  const { submitForm, isSaving, errorCode } = useReceiptSubmit(form, async (fields) => {
    const { ocrRaw = '', ocrConfidence = 0 } = scan.recognition ?? {};
    await dispatch(saveDraft({ draftId, fields, ocrRaw, ocrConfidence })).unwrap();
    onFinish();
  });

  const [confirmAndDiscard] = useTask(async () => {
    const choice = await showDialog({
      title: t('review.discardTitle'),
      message: t('review.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (choice !== 'confirm') return;
    await dispatch(discardDrafts([draftId])).unwrap();
    onFinish();
  }, showErrorToast);

  const saveLabel = t(pageIndex + 1 < pageCount ? 'review.saveAndNext' : 'common.save');
  const footer = (
    <>
      {errorCode && <ErrorBanner errorCode={errorCode} />}
      <ButtonRow
        secondary={
          <Button variant="secondary" label={t('common.discard')} isDisabled={isSaving} onPress={confirmAndDiscard} />
        }
        primary={<Button label={saveLabel} isDisabled={scan.isRecognizing} isBusy={isSaving} onPress={submitForm} />}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <StackScreen
        title={t('review.title')}
        subtitle={pageCount > 1 ? t('common.progress', { current: pageIndex + 1, total: pageCount }) : undefined}
        closeLabel={t('common.close')}
        footer={footer}
      >
        <DraftImage scan={scan} onRotate={rotateImage} />
        <ReviewBanner scan={scan} />
        <ReceiptFormFields receiptId={draftId} scan={scan} />
      </StackScreen>
    </FormProvider>
  );
}
