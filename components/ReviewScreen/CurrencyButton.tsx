import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CurrencyListProps } from '@/components/common/CurrencyList';
import { CurrencySheet } from '@/components/common/CurrencySheet';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '@/components/ui/theme';
import { useModal } from '@/hooks/useModal';

export function CurrencyButton({ value, onChange }: CurrencyListProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const modal = useModal();
  return (
    <>
      <HapticPressable
        aria-label={`${t('receipt.currency')}: ${value}`}
        onPress={modal.openModal}
        style={styles.touchTarget}
      >
        <View style={[styles.pill, { backgroundColor: colors.surfaceMuted }]}>
          <AppText variant="label">{value}</AppText>
          <Icon name="chevron-down" size={16} />
        </View>
      </HapticPressable>
      <CurrencySheet modal={modal} title={t('receipt.currency')} value={value} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
