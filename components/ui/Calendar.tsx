import { addDays, isSameMonth, parseISO, startOfMonth, startOfWeek } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCalendarDate, isInDateRange } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { useToday } from '@/hooks/useNow';

import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { Card } from './Card';
import { MIN_TOUCH_SIZE, SPACING } from './theme';

// Every month takes the rows of the longest, so that the header's buttons stay under the finger.
const WEEK_COUNT = 6;

export interface CalendarProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  minDate?: CalendarDate | null;
  maxDate?: CalendarDate | null;
  /** A day of the month that opens while `value` is null. The default is today. */
  initialDate?: CalendarDate | null;
}

function listWeeks(month: Date): Date[][] {
  const firstDay = startOfWeek(month);
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: daysInWeek }, (_day, dayIndex) => addDays(firstDay, weekIndex * daysInWeek + dayIndex)),
  );
}

export function Calendar({ value, onChange, minDate = null, maxDate = null, initialDate }: CalendarProps): ReactNode {
  const today = useToday();

  /** Returns the start of the month nearest to `date` that has an enabled day. */
  function clampMonth(date: Date): Date {
    if (maxDate !== null && date > parseISO(maxDate)) return startOfMonth(parseISO(maxDate));
    if (minDate !== null && date < parseISO(minDate)) return startOfMonth(parseISO(minDate));
    return startOfMonth(date);
  }

  const [month, setMonth] = useState(() => clampMonth(parseISO(value ?? initialDate ?? today)));

  function renderDay(day: Date): ReactNode {
    const date = getCalendarDate(day);
    return (
      <View key={date} style={styles.cell}>
        {isSameMonth(day, month) && (
          <CalendarDay
            date={date}
            isToday={date === today}
            isSelected={date === value}
            isDisabled={!isInDateRange(date, { from: minDate, to: maxDate })}
            onPress={() => onChange(date)}
          />
        )}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <CalendarHeader month={month} clampMonth={clampMonth} onChange={setMonth} />
      {listWeeks(month).map((days, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {days.map(renderDay)}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  week: { flexDirection: 'row' },
  cell: { flex: 1, height: MIN_TOUCH_SIZE },
});
