import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING, TONES, useColors } from '@/components/ui/theme';
import { FREE_RECEIPT_LIMIT } from '@/domain/entitlement';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { openUpgrade } from '@/navigation/upgrade';
import { setSelection } from '@/redux/selectionSlice';
import { selectCanAddReceipt, selectIsPro } from '@/redux/selectors/entitlement';
import { selectReceiptCount } from '@/redux/selectors/receipts';
import { formatPlanUsage } from '@/utils/purchaseText';

export function ListTitle({ canSelect }: { canSelect: boolean }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const isPro = useAppSelector(selectIsPro);
  const receiptCount = useAppSelector(selectReceiptCount);
  const canAddReceipt = useAppSelector(selectCanAddReceipt);
  const { foreground, background } = TONES[canAddReceipt ? 'primary' : 'warning'];
  const selectAction = { label: t('selection.start'), onPress: () => dispatch(setSelection([])) };

  return (
    <ScreenTitle title={t('tabs.receipts')} action={canSelect ? selectAction : undefined}>
      {!isPro && (
        <HapticPressable
          aria-label={formatPlanUsage(t, receiptCount)}
          onPress={() => openUpgrade(canAddReceipt ? 'settings' : 'limit')}
          style={styles.touchTarget}
        >
          <View style={[styles.badge, { backgroundColor: colors[background] }]}>
            <AppText
              variant="label"
              color={foreground}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >{`${receiptCount}/${FREE_RECEIPT_LIMIT}`}</AppText>
          </View>
        </HapticPressable>
      )}
    </ScreenTitle>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  badge: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
