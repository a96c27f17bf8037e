import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImagePanel } from '@/components/common/ImagePanel';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footnote } from '@/components/ui/Footnote';
import { StackScreen } from '@/components/ui/StackScreen';
import type { Receipt } from '@/domain/records';
import { useDeleteReceipts } from '@/hooks/useDeleteReceipts';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch } from '@/hooks/useRedux';
import { useServices } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTask';
import { createPdfExport, shareFile } from '@/redux/thunks/exportFiles';
import { showErrorToast } from '@/utils/toast';

import { DeadlinesCard } from './DeadlinesCard';
import { FieldsCard } from './FieldsCard';

export function ReceiptDetailScreen({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate } = useFormat();
  const { imageStorage } = useServices();

  const [confirmAndDelete, isDeleting] = useDeleteReceipts([receipt], router.back);
  const [sharePdf, isSharing] = useTask(async () => {
    const file = await dispatch(createPdfExport({ receipts: [receipt] })).unwrap();
    await dispatch(shareFile(file)).unwrap();
  }, showErrorToast);

  const addedText = t('receipt.added', { date: formatDate(receipt.createdAt, 'dateTime') });
  const editedText = t('receipt.edited', { date: formatDate(receipt.updatedAt, 'dateTime') });

  const footer = (
    <ButtonRow
      secondary={
        <Button
          variant="secondaryDanger"
          icon="trash-can-outline"
          label={t('common.delete')}
          isBusy={isDeleting}
          onPress={confirmAndDelete}
        />
      }
      primary={<Button icon="export-variant" label={t('detail.sharePdf')} isBusy={isSharing} onPress={sharePdf} />}
    />
  );

  return (
    <StackScreen
      title={t('detail.title')}
      action={{ label: t('common.edit'), onPress: () => router.navigate(`/receipt/${receipt.id}/edit`) }}
      footer={footer}
    >
      {receipt.imageUri && <ImagePanel uri={imageStorage.resolveUri(receipt.imageUri)} />}
      <FieldsCard receipt={receipt} />
      <DeadlinesCard receipt={receipt} />
      <Footnote isCentered text={`${addedText}\n${editedText}`} />
    </StackScreen>
  );
}
