import { addMonths, isSameMonth } from 'date-fns';
import { monthsInYear } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCalendarDate } from '@/domain/dates';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { MAX_BAR_FONT_SCALE, SPACING } from './theme';

interface CalendarHeaderProps {
  month: Date;
  clampMonth: (month: Date) => Date;
  onChange: (month: Date) => void;
}

export function CalendarHeader({ month, clampMonth, onChange }: CalendarHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const monthText = formatDate(getCalendarDate(month), 'yearMonth');
  const textProps = { isCentered: true, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE, style: styles.text };
  useAnnouncement(monthText);

  function renderStepButton(icon: IconName, label: string, monthOffset: number): ReactNode {
    const targetMonth = clampMonth(addMonths(month, monthOffset));
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={isSameMonth(targetMonth, month)}
        onPress={() => onChange(targetMonth)}
      />
    );
  }

  return (
    <>
      <View style={styles.row}>
        {renderStepButton('chevron-double-left', t('dates.previousYear'), -monthsInYear)}
        {renderStepButton('chevron-left', t('dates.previousMonth'), -1)}
        <AppText role="heading" variant="rowTitle" {...textProps}>
          {monthText}
        </AppText>
        {renderStepButton('chevron-right', t('dates.nextMonth'), 1)}
        {renderStepButton('chevron-double-right', t('dates.nextYear'), monthsInYear)}
      </View>
      {/* The label of each day names its weekday. */}
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {t('reviewFields.weekdays')
          .split(' ')
          .map((weekday) => (
            <AppText key={weekday} variant="tag" color="textSecondary" {...textProps}>
              {weekday}
            </AppText>
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: SPACING.xs },
  text: { flex: 1 },
});
