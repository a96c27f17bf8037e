import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import type { Receipt } from '@/domain/records';
import { useAppSelector } from '@/hooks/useRedux';
import { selectReceipt } from '@/redux/selectors/receipts';

/** Renders `screen` for the receipt of the route's `id`, or says that the receipt was deleted. */
export function ReceiptRoute({ screen: ReceiptScreen }: { screen: ComponentType<{ receipt: Receipt }> }): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const receipt = useAppSelector((state) => selectReceipt(state, id));

  if (receipt) return <ReceiptScreen receipt={receipt} />;
  return (
    <StackScreen title={t('detail.title')}>
      <EmptyState
        icon="receipt-text-remove-outline"
        title={t('detail.notFoundTitle')}
        message={t('detail.notFoundMessage')}
      >
        <Button label={t('detail.showList')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </StackScreen>
  );
}
