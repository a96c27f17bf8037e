import { addMonths, isSameMonth, parseISO, startOfMonth } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import { getCalendarDate } from '@/domain/dates';
import type { CalendarDate, Language } from '@/domain/types';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/hooks/useStore';
import { selectLanguage } from '@/redux/selectors/settings';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { RADIUS, SPACING, TEXT_STYLES, useColors } from './theme';

const PICKER_LOCALES: Record<Language, string> = { en: 'en', ja: 'ja', 'zh-Hans': 'zh' };

interface CalendarProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
}

export function Calendar({ value, onChange }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormat();
  const language = useAppSelector(selectLanguage);
  const [month, setMonth] = useState(() => startOfMonth(value ? parseISO(value) : new Date()));
  const monthStart = getCalendarDate(month);
  const selectedDate = value !== null && isSameMonth(parseISO(value), month) ? value : null;
  const selectionStyles = {
    selected: { backgroundColor: colors.primary },
    selected_label: { color: colors.onPrimary },
  };

  // The picker's own header has English labels and the wrong word order in Japanese and Chinese.
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-double-left"
          label={t('dates.previousYear')}
          onPress={() => setMonth(addMonths(month, -12))}
        />
        <IconButton
          icon="chevron-left"
          label={t('dates.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText role="heading" aria-live="polite" variant="rowTitle" isCentered style={styles.month}>
          {formatDate(monthStart, 'yearMonth')}
        </AppText>
        <IconButton icon="chevron-right" label={t('dates.nextMonth')} onPress={() => setMonth(addMonths(month, 1))} />
        <IconButton
          icon="chevron-double-right"
          label={t('dates.nextYear')}
          onPress={() => setMonth(addMonths(month, 12))}
        />
      </View>
      {/* The picker shows the month of `date`. In a month without the selected date, `date` gets no styling. */}
      <DateTimePicker
        key={monthStart}
        mode="single"
        hideHeader
        locale={PICKER_LOCALES[language]}
        date={selectedDate ?? monthStart}
        onChange={({ date }) => onChange(getCalendarDate(date as Date))}
        containerHeight={290}
        styles={{
          weekday_label: { ...TEXT_STYLES.tag, color: colors.textSecondary },
          day: { borderRadius: RADIUS.input },
          day_label: { ...TEXT_STYLES.rowLabel, color: colors.text },
          today: { backgroundColor: colors.primarySoft },
          today_label: { color: colors.primary, fontWeight: '700' },
          ...(selectedDate !== null && selectionStyles),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
});
