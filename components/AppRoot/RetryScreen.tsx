import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabScrollView } from '@/components/ui/TabScrollView';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface RetryScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function RetryScreen({ title, message, onRetry }: RetryScreenProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <Screen>
      <TabScrollView>
        <EmptyState icon="alert-circle-outline" title={title} message={message}>
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </TabScrollView>
    </Screen>
  );
}
