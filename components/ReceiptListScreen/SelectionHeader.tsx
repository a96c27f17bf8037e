import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { NavigationHeader } from '@/components/ui/NavigationHeader';
import type { Receipt } from '@/domain/records';
import { summarizeReceipts } from '@/domain/totals';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { clearSelection, setSelection } from '@/redux/selectionSlice';
import { selectSelectedReceipts } from '@/redux/selectors/list';

export function SelectionHeader({ shownReceipts }: { shownReceipts: Receipt[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTotals } = useFormat();
  const { receiptCount, totals } = summarizeReceipts(useAppSelector(selectSelectedReceipts));

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        dispatch(clearSelection());
        return true;
      });
      return () => subscription.remove();
    }, [dispatch]),
  );

  return (
    <NavigationHeader
      title={t('selection.title', { count: receiptCount })}
      subtitle={formatTotals(totals)}
      closeLabel={t('selection.end')}
      onBack={() => dispatch(clearSelection())}
      action={{
        label: t('selection.all'),
        onPress: () => dispatch(setSelection(shownReceipts.map((receipt) => receipt.id))),
      }}
    />
  );
}
