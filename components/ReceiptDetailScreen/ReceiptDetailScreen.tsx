import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagePanel } from '@/components/common/pages/PagePanel';
import { ReminderFailureBanner } from '@/components/common/ReminderFailureBanner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { NAVIGATION_ROW_INSET } from '@/components/ui/NavigationRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { listOriginalPdfs, listPages } from '@/domain/pages';
import type { Receipt } from '@/domain/records';
import { useDeleteReceipts } from '@/hooks/useDeleteReceipts';
import { useFormat } from '@/hooks/useFormat';
import { useShare } from '@/hooks/useShare';
import { createPdfExport } from '@/redux/thunks/exportFiles';

import { DeadlinesCard } from './DeadlinesCard';
import { FieldsCard } from './FieldsCard';
import { OriginalPdfRow } from './OriginalPdfRow';

const PANEL_HEIGHT_FRACTION = 0.36;

export function ReceiptDetailScreen({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [confirmAndDelete, isDeleting] = useDeleteReceipts([receipt]);
  const [share, isSharing] = useShare();
  const pages = listPages(receipt);
  const originalPdfs = listOriginalPdfs(pages);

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
      primary={
        <Button
          icon="export-variant"
          label={t('detail.sharePdf')}
          isBusy={isSharing}
          onPress={() => share(createPdfExport({ receipts: [receipt] }))}
        />
      }
    />
  );

  return (
    <StackScreen
      title={t('detail.title')}
      action={{ label: t('common.edit'), onPress: () => router.navigate(`/receipt/${receipt.id}/edit`) }}
      footer={footer}
    >
      <ReminderFailureBanner deadlines={receipt.deadlines} />
      {pages.length > 0 && <PagePanel pages={pages} heightFraction={PANEL_HEIGHT_FRACTION} />}
      <FieldsCard receipt={receipt} />
      {originalPdfs.length > 0 && (
        <Card separatorInset={NAVIGATION_ROW_INSET}>
          {originalPdfs.map((pdf) => (
            <OriginalPdfRow key={pdf.pdfUri} pdf={pdf} />
          ))}
        </Card>
      )}
      <DeadlinesCard receipt={receipt} />
      <Footnote isCentered text={`${addedText}\n${editedText}`} />
    </StackScreen>
  );
}
