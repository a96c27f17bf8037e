import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '@/components/ui/theme';

interface PageCounterProps {
  pageIndex: number;
  pageCount: number;
  onShowPage: (pageIndex: number) => void;
}

/** A press shows the next page, for those who cannot swipe. */
export function PageCounter({ pageIndex, pageCount, onShowPage }: PageCounterProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <HapticPressable
      aria-label={t('pages.position', { current: pageIndex + 1, total: pageCount })}
      accessibilityHint={t('pages.next')}
      onPress={() => onShowPage((pageIndex + 1) % pageCount)}
      style={[styles.counter, { backgroundColor: colors.imageControl }]}
    >
      <AppText variant="label" color="onDark" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {`${pageIndex + 1} / ${pageCount}`}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  counter: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
