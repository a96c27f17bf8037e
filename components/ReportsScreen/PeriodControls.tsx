import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/components/ui/theme';
import { formatDate } from '@/domain/dates';
import {
  convertPeriod,
  formatPeriod,
  getPeriod,
  getPeriodUnit,
  shiftPeriod,
  type Period,
  type PeriodUnit,
} from '@/domain/period';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { changeReport } from '@/redux/reportSlice';
import { selectReceiptMonths } from '@/redux/selectors/report';
import { selectLanguage } from '@/redux/selectors/settings';
import { announceMessage } from '@/utils/announceMessage';

const UNITS: PeriodUnit[] = ['month', 'year'];

export function PeriodControls({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const language = useAppSelector(selectLanguage);
  const receiptMonths = useAppSelector(selectReceiptMonths);
  const unit = getPeriodUnit(period);
  const isYear = unit === 'year';
  const reachablePeriods = [...receiptMonths, today].map((isoText) => getPeriod(isoText, unit));

  function showPeriod(nextPeriod: Period): void {
    dispatch(changeReport({ period: nextPeriod }));
    announceMessage(formatPeriod(nextPeriod, language));
  }

  return (
    <View style={styles.row}>
      <SegmentedControl
        label={t('reports.period')}
        options={UNITS.map((value) => ({ value, label: t(`reports.${value}`) }))}
        value={unit}
        onChange={(nextUnit) => showPeriod(convertPeriod(period, nextUnit, receiptMonths))}
      />
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label={t(isYear ? 'dates.previousYear' : 'dates.previousMonth')}
          isDisabled={reachablePeriods.every((candidate) => candidate >= period)}
          onPress={() => showPeriod(shiftPeriod(period, -1))}
        />
        <AppText role="heading" variant="rowTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatDate(period, isYear ? 'year' : 'shortYearMonth', language)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t(isYear ? 'dates.nextYear' : 'dates.nextMonth')}
          isDisabled={reachablePeriods.every((candidate) => candidate <= period)}
          onPress={() => showPeriod(shiftPeriod(period, 1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
});
