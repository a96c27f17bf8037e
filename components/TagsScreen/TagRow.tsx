import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardSegment, type SegmentPosition } from '@/components/ui/CardSegment';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { useIsSingleColumn } from '@/components/ui/layout';
import { NAVIGATION_ROW_INSET } from '@/components/ui/NavigationRow';
import { SPACING, TONES } from '@/components/ui/theme';
import type { TagUsage } from '@/redux/selectors/tags';

interface TagRowProps extends SegmentPosition {
  tag: TagUsage;
  onPress: () => void;
}

export function TagRow({ tag, onPress, ...position }: TagRowProps): ReactNode {
  const { t } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  return (
    <CardSegment {...position} separatorInset={NAVIGATION_ROW_INSET}>
      <HapticPressable onPress={onPress} style={styles.row}>
        <Icon name="tag" color={TONES[tag.color].accent} />
        <View style={[styles.texts, !isSingleColumn && styles.columns]}>
          <AppText variant="rowLabel" style={!isSingleColumn && styles.nameColumn}>
            {tag.name}
          </AppText>
          <AppText color="textSecondary">{t('common.receiptCount', { count: tag.receiptCount })}</AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" size={20} />
      </HapticPressable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  texts: { flex: 1, marginLeft: SPACING.sm },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  nameColumn: { flex: 1 },
});
