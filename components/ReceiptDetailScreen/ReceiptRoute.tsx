import { router, useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import type { Receipt } from '@/domain/records';
import { useAppSelector } from '@/hooks/useRedux';
import { registerReceiptScreen } from '@/navigation/receipt';
import { selectReceipt } from '@/redux/selectors/receipts';

/** Renders `screen` for the receipt of the route's `id`, and closes when that receipt is deleted. */
export function ReceiptRoute({ screen: ReceiptScreen }: { screen: ComponentType<{ receipt: Receipt }> }): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const isFocused = useIsFocused();
  const storedReceipt = useAppSelector((state) => selectReceipt(state, id));
  // A deleted receipt stays on the screen during the closing transition.
  const [receipt, setReceipt] = useState(storedReceipt);
  if (storedReceipt && storedReceipt !== receipt) setReceipt(storedReceipt);
  const shouldClose = isFocused && receipt !== undefined && storedReceipt === undefined;

  useEffect(() => {
    if (shouldClose) router.back();
  }, [shouldClose]);

  useEffect(() => {
    function getDepth(): number {
      return [...(navigation.getState()?.routes ?? [])].reverse().findIndex(({ key }) => key === routeKey);
    }
    return registerReceiptScreen({ receiptId: id, getDepth });
  }, [id, navigation, routeKey]);

  if (receipt) return <ReceiptScreen receipt={receipt} />;
  return (
    <StackScreen title={t('detail.title')}>
      <EmptyState
        icon="receipt-text-remove-outline"
        title={t('detail.notFoundTitle')}
        message={t('detail.notFoundMessage')}
      >
        <Button label={t('common.showReceipts')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </StackScreen>
  );
}
