import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScrollView } from '@/components/ui/TabScrollView';
import { useCapture } from '@/hooks/useCapture';

export function NoReceipts(): ReactNode {
  const { t } = useTranslation();
  const { openCaptureSheet } = useCapture();
  return (
    <TabScrollView>
      <EmptyState icon="chart-box-outline" title={t('reports.emptyTitle')} message={t('reports.emptyMessage')}>
        <Button label={t('reports.addReceipt')} onPress={() => openCaptureSheet('allSources')} />
      </EmptyState>
    </TabScrollView>
  );
}
