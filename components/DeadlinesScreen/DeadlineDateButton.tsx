import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Footnote } from '@/components/ui/Footnote';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACING, useColors } from '@/components/ui/theme';
import type { CalendarDate } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { formatTimeUntil } from '@/utils/deadlineText';

export function DeadlineDateButton({ date, onPress }: { date: CalendarDate | null; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormat();
  const today = useToday();
  return (
    <HapticPressable onPress={onPress} style={[styles.button, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name="calendar-outline" color="textSecondary" />
      <AppText variant="value" color={date ? 'text' : 'textSecondary'} style={styles.date}>
        {date ? formatDate(date, 'date') : t('dates.choose')}
      </AppText>
      {date !== null && <Footnote text={formatTimeUntil(t, date, today)} />}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: SPACING.md,
    columnGap: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  date: { flexGrow: 1 },
});
