import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { MAX_BAR_FONT_SCALE, RADIUS, useColors } from './theme';

interface CalendarDayProps {
  dayOfMonth: number;
  isToday: boolean;
  isSelected: boolean;
}

export function CalendarDay({ dayOfMonth, isToday, isSelected }: CalendarDayProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.day,
        isToday && { backgroundColor: colors.primarySoft },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <AppText
        variant={isToday || isSelected ? 'rowTitle' : 'rowLabel'}
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {dayOfMonth}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.input },
});
