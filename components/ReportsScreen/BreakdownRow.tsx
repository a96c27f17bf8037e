import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { useIsSingleColumn } from '@/components/ui/layout';
import { RADIUS, SPACING, TONES, useColors } from '@/components/ui/theme';

import type { BreakdownItem } from './breakdownItems';
import { useFormatTotal } from './useFormatTotal';

const BAR_HEIGHT = 6;

interface BreakdownRowProps {
  item: BreakdownItem;
  currency: string;
  /** Of the longest bar, from 0 to 1. */
  fraction: number;
  onPress: () => void;
}

export function BreakdownRow({ item, currency, fraction, onPress }: BreakdownRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formatTotal = useFormatTotal();
  const isSingleColumn = useIsSingleColumn();
  const countText = t('common.receiptCount', { count: item.receiptCount });
  const totalText = formatTotal(item.totalMinor, currency);

  return (
    <HapticPressable
      testID="breakdown-row"
      aria-label={`${item.label}, ${countText}, ${totalText}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.line}>
        <View style={[styles.texts, !isSingleColumn && styles.columns]}>
          <View style={styles.labels}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.label}>
              {item.label}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {countText}
            </AppText>
          </View>
          <AppText variant="rowAmount">{totalText}</AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" size={20} />
      </View>
      <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
        {fraction > 0 && (
          <View
            style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[TONES[item.tone].accent] }]}
          />
        )}
      </View>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginRight: -SPACING.sm },
  texts: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  labels: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  label: { flexShrink: 1 },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADIUS.pill },
});
