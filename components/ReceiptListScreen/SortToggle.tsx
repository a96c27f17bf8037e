import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { updateSettings } from '@/redux/thunks/settings';
import { showErrorToast } from '@/utils/toast';

export function SortToggle({ hasLabel }: { hasLabel: boolean }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sortKey = useAppSelector((state) => state.settings.sortKey);

  function toggleSortKey(): void {
    dispatch(updateSettings({ sortKey: sortKey === 'createdAt' ? 'transactionDate' : 'createdAt' }))
      .unwrap()
      .catch(showErrorToast);
  }

  return (
    <HapticPressable aria-label={t(`list.${sortKey}Sort`)} onPress={toggleSortKey}>
      <Card style={styles.card}>
        <Icon name={sortKey === 'createdAt' ? 'sort-clock-descending-outline' : 'sort-variant'} size={18} />
        {hasLabel && (
          <AppText variant="chip" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t(`list.${sortKey}`)}
          </AppText>
        )}
      </Card>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
  },
});
