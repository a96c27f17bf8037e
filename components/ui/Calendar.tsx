import { addMonths, parseISO, setDate, startOfMonth } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import { getCalendarDate } from '@/domain/dates';
import type { CalendarDate, Language } from '@/domain/records';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/hooks/useRedux';
import { selectLanguage } from '@/redux/selectors/settings';

import { AppText } from './AppText';
import { CalendarDay } from './CalendarDay';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { MAX_BAR_FONT_SCALE, SPACING } from './theme';

const PICKER_LOCALES: Record<Language, string> = { en: 'en', ja: 'ja', 'zh-Hans': 'zh' };

interface CalendarProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
}

export function Calendar({ value, onChange }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const language = useAppSelector(selectLanguage);
  const [month, setMonth] = useState(() => startOfMonth(value ? parseISO(value) : new Date()));
  const monthStart = getCalendarDate(month);
  const monthText = formatDate(monthStart, 'yearMonth');
  useAnnouncement(monthText);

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
        <AppText
          role="heading"
          variant="rowTitle"
          isCentered
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.month}
        >
          {monthText}
        </AppText>
        <IconButton icon="chevron-right" label={t('dates.nextMonth')} onPress={() => setMonth(addMonths(month, 1))} />
        <IconButton
          icon="chevron-double-right"
          label={t('dates.nextYear')}
          onPress={() => setMonth(addMonths(month, 12))}
        />
      </View>
      {/* `date` only chooses the month that is shown. `CalendarDay` draws the selection. */}
      <DateTimePicker
        key={monthStart}
        mode="single"
        hideHeader
        locale={PICKER_LOCALES[language]}
        date={monthStart}
        onChange={({ date }) => onChange(getCalendarDate(date as Date))}
        containerHeight={290}
        components={{
          Weekday: ({ name }) => (
            <AppText variant="tag" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {name.min}
            </AppText>
          ),
          Day: ({ number, isToday }) => (
            <CalendarDay
              dayOfMonth={number}
              isToday={isToday}
              isSelected={getCalendarDate(setDate(month, number)) === value}
            />
          ),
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
