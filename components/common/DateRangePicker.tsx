import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Calendar } from '@/components/ui/Calendar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { useIsSingleColumn } from '@/components/ui/layout';
import { SPACING, useColors } from '@/components/ui/theme';
import { getPresetRange, isSameDateRange, type DateRange, type DateRangePreset } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';

const PRESETS: DateRangePreset[] = ['all', 'thisMonth', 'thisYear', 'lastYear'];
const RANGE_BOUNDS = ['from', 'to'] as const;

interface DateRangePickerProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangePicker({ range, onChange }: DateRangePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormat();
  const isSingleColumn = useIsSingleColumn();
  const today = useToday();
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);

  function changeRange(nextRange: DateRange): void {
    setEditedBound(null);
    onChange(nextRange);
  }

  function changeBound(bound: keyof DateRange, date: CalendarDate): void {
    const { from, to }: DateRange = { ...range, [bound]: date };
    const isReversed = from !== null && to !== null && from > to;
    changeRange(isReversed ? { from: date, to: date } : { from, to });
  }

  return (
    <>
      <ChipGroup>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`dates.${preset}`)}
            isSelected={isSameDateRange(range, getPresetRange(preset, today))}
            onPress={() => changeRange(getPresetRange(preset, today))}
          />
        ))}
      </ChipGroup>
      <Card style={!isSingleColumn && styles.columns}>
        {RANGE_BOUNDS.map((bound) => (
          <HapticPressable
            key={bound}
            aria-expanded={editedBound === bound}
            onPress={() => setEditedBound(editedBound === bound ? null : bound)}
            style={[
              styles.bound,
              { borderColor: colors.border },
              !isSingleColumn && styles.column,
              bound === 'to' && (isSingleColumn ? styles.topSeparator : styles.leftSeparator),
              editedBound === bound && { backgroundColor: colors.primarySoft },
            ]}
          >
            <AppText variant="tag" color="textSecondary">
              {t(`dates.${bound}`)}
            </AppText>
            <AppText variant="rowLabel" color={range[bound] ? 'text' : 'textSecondary'}>
              {range[bound] ? formatDate(range[bound], 'date') : t('dates.unbounded')}
            </AppText>
          </HapticPressable>
        ))}
      </Card>
      {editedBound && (
        <Calendar
          key={editedBound}
          value={range[editedBound]}
          initialDate={range.from ?? range.to}
          onChange={(date) => changeBound(editedBound, date)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  topSeparator: { borderTopWidth: 1 },
  leftSeparator: { borderLeftWidth: 1 },
  bound: { paddingVertical: SPACING.md, paddingLeft: SPACING.md },
});
