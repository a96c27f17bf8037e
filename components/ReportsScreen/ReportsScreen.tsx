import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '@/components/common/export/ExportSheet';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { getPeriodRange } from '@/domain/period';
import { useModal } from '@/hooks/useModal';
import { useAppSelector } from '@/hooks/useRedux';
import { selectReport } from '@/redux/selectors/report';

import { NoReceipts } from './NoReceipts';
import { ReportList } from './ReportList';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const exportModal = useModal();
  const report = useAppSelector(selectReport);

  if (!report) {
    return (
      <Screen>
        <ScreenTitle title={t('reports.title')} />
        <NoReceipts />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenTitle
        title={t('reports.title')}
        action={{ label: t('exportSheet.title'), icon: 'export-variant', onPress: exportModal.openModal }}
      />
      <ReportList report={report} />
      <ExportSheet modal={exportModal} initialRange={getPeriodRange(report.period)} initialFormat="zip" />
    </Screen>
  );
}
