import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Calendar } from '@/components/ui/Calendar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { SPACING, useColors } from '@/components/ui/theme';
import { getPresetRange, isSameDateRange, type DateRange, type DateRangePreset } from '@/domain/dates';
import type { CalendarDate } from '@/domain/types';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';

const PRESETS: DateRangePreset[] = ['all', 'thisMonth', 'thisYear', 'lastYear'];
const RANGE_ENDS = ['from', 'to'] as const;

interface DateRangePickerProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangePicker({ range, onChange }: DateRangePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormat();
  const today = useToday();
  const [editedEnd, setEditedEnd] = useState<keyof DateRange | null>(null);

  function changeRange(nextRange: DateRange): void {
    setEditedEnd(null);
    onChange(nextRange);
  }

  function changeEnd(end: keyof DateRange, date: CalendarDate): void {
    const { from, to }: DateRange = { ...range, [end]: date };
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
      <Card style={styles.ends}>
        {RANGE_ENDS.map((end) => (
          <HapticPressable
            key={end}
            aria-expanded={editedEnd === end}
            onPress={() => setEditedEnd(editedEnd === end ? null : end)}
            style={[
              styles.end,
              end === 'to' && { borderLeftWidth: 1, borderColor: colors.border },
              editedEnd === end && { backgroundColor: colors.primarySoft },
            ]}
          >
            <AppText variant="tag" color="textSecondary">
              {t(`dates.${end}`)}
            </AppText>
            <AppText variant="value" color={range[end] ? 'text' : 'textSecondary'}>
              {range[end] ? formatDate(range[end], 'date') : t('dates.unbounded')}
            </AppText>
          </HapticPressable>
        ))}
      </Card>
      {editedEnd && (
        <Calendar key={editedEnd} value={range[editedEnd]} onChange={(date) => changeEnd(editedEnd, date)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row' },
  end: { flex: 1, paddingVertical: 10, paddingLeft: SPACING.md },
});
