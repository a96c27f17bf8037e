import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING, TONES, useColors } from '@/components/ui/theme';

export const DAYS_LEFT_TILE_WIDTH = 48;
const URGENT_DAY_COUNT = 7;

export function DaysLeftTile({ dayCount }: { dayCount: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isLastDay = dayCount === 0;
  const isUrgent = dayCount <= URGENT_DAY_COUNT;
  const { foreground, background } = TONES[isUrgent ? 'danger' : 'neutral'];

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <AppText
        variant={isLastDay ? 'rowTitle' : 'heading'}
        color={isUrgent ? foreground : 'text'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {isLastDay ? t('upcoming.lastDayTop') : dayCount}
      </AppText>
      <AppText variant="tag" color={foreground} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.unit}>
        {isLastDay ? t('upcoming.lastDayBottom') : t('upcoming.dayUnit', { count: dayCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: DAYS_LEFT_TILE_WIDTH,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.input,
  },
  unit: { textTransform: 'uppercase' },
});
