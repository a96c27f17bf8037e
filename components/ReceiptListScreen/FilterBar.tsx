import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { DateFilter } from '@/components/common/filter/DateFilter';
import { TagFilter } from '@/components/common/filter/TagFilter';
import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/components/ui/theme';
import { EMPTY_FILTER, isFilterActive, type ReceiptFilter } from '@/domain/filter';

import { AmountFilter } from './AmountFilter';

interface FilterBarProps {
  filter: ReceiptFilter;
  onChange: (filter: ReceiptFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {isFilterActive(filter) && (
        <Chip
          leadingIcon="close"
          label={t('common.clear')}
          accessibleName={t('list.clearFilters')}
          onPress={() => onChange(EMPTY_FILTER)}
        />
      )}
      <DateFilter range={filter.dateRange} onChange={(dateRange) => onChange({ ...filter, dateRange })} />
      <TagFilter value={filter} onChange={(condition) => onChange({ ...filter, ...condition })} />
      <AmountFilter range={filter.amountRange} onChange={(amountRange) => onChange({ ...filter, amountRange })} />
      <Chip
        role="checkbox"
        label={t('filter.incomplete')}
        isSelected={filter.isIncompleteOnly}
        onPress={() => onChange({ ...filter, isIncompleteOnly: !filter.isIncompleteOnly })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6, paddingHorizontal: SPACING.lg },
});
