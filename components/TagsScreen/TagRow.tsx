import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardSegment, type SegmentPosition } from '@/components/ui/CardSegment';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { NAVIGATION_ROW_INSET } from '@/components/ui/NavigationRow';
import { SPACING, TONES } from '@/components/ui/theme';
import type { TagUsage } from '@/redux/selectors/tags';

interface TagRowProps extends SegmentPosition {
  tag: TagUsage;
  onPress: () => void;
}

export function TagRow({ tag, onPress, ...position }: TagRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CardSegment {...position} separatorInset={NAVIGATION_ROW_INSET}>
      <HapticPressable onPress={onPress} style={styles.row}>
        <Icon name="tag" color={TONES[tag.color].accent} />
        <AppText variant="rowLabel" style={styles.name}>
          {tag.name}
        </AppText>
        <AppText color="textSecondary" style={styles.count}>
          {t('common.receiptCount', { count: tag.receiptCount })}
        </AppText>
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
  name: { flex: 1, marginLeft: SPACING.sm },
  count: { maxWidth: '40%', textAlign: 'right' },
});
