import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { LEAD_DAY_OPTIONS } from '@/domain/records';
import { toggleItem } from '@/utils/toggleItem';

interface LeadDayChipsProps {
  value: number[];
  onChange: (leadDays: number[]) => void;
}

export function LeadDayChips({ value, onChange }: LeadDayChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {LEAD_DAY_OPTIONS.map((count) => (
        <View key={count} style={styles.cell}>
          <Chip
            role="checkbox"
            label={count === 0 ? t('deadlines.onTheDay') : t('deadlines.leadDays', { count })}
            isSelected={value.includes(count)}
            onPress={() => onChange(toggleItem(value, count).sort((first, second) => first - second))}
          />
        </View>
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  // Two columns, so that a check does not move the next chip to another row.
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
