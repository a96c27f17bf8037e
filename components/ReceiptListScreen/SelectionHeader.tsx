import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { summarizeReceipts } from '@/domain/totals';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { endSelection, setSelection } from '@/redux/selectionSlice';
import { selectListedReceipts, selectSelectedReceipts } from '@/redux/selectors/selection';

export function SelectionHeader(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTotals } = useFormat();
  const listedReceipts = useAppSelector(selectListedReceipts);
  const { receiptCount, totals } = summarizeReceipts(useAppSelector(selectSelectedReceipts));
  useAndroidBack(useIsFocused(), () => dispatch(endSelection()));

  const action =
    receiptCount < listedReceipts.length
      ? { label: t('selection.all'), onPress: () => dispatch(setSelection(listedReceipts.map(({ id }) => id))) }
      : { label: t('selection.none'), onPress: () => dispatch(setSelection([])) };

  return (
    <View style={styles.frame}>
      <NavigationHeader
        title={receiptCount > 0 ? t('selection.title', { count: receiptCount }) : t('selection.emptyTitle')}
        subtitle={totals.length > 0 ? formatTotals(totals) : undefined}
        closeLabel={t('selection.end')}
        onBack={() => dispatch(endSelection())}
        action={listedReceipts.length > 0 ? action : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of the title that this replaces, so that no row moves under the finger when the subtitle appears.
  frame: { height: 56, justifyContent: 'center' },
});
