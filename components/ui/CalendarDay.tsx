import { parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CalendarDate } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';

import { AppText } from './AppText';
import { HapticPressable } from './HapticPressable';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, useColors } from './theme';

interface CalendarDayProps {
  date: CalendarDate;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({ date, isToday, isSelected, isDisabled, onPress }: CalendarDayProps): ReactNode {
  const colors = useColors();
  const { formatDate } = useFormat();
  const unselectedColor = isDisabled ? 'textSecondary' : 'text';
  return (
    <HapticPressable
      aria-label={formatDate(date, 'fullDate')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.day,
        isToday && { backgroundColor: colors.primarySoft },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <AppText
        variant={isToday || isSelected ? 'rowTitle' : 'rowLabel'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {parseISO(date).getDate()}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  day: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.input },
});
