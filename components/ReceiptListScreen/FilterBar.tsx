import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { DateFilter } from '@/components/common/filter/DateFilter';
import { TagFilter } from '@/components/common/filter/TagFilter';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useIsSingleColumn } from '@/components/ui/layout';
import { SPACING } from '@/components/ui/theme';
import { EMPTY_FILTER, isFilterActive, type ReceiptFilter } from '@/domain/filter';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { changeFilter } from '@/redux/listSlice';

import { AmountFilter } from './AmountFilter';
import { StoreFilter } from './StoreFilter';

/** Shows every condition while `isExpanded`, and otherwise only the active ones. */
export function FilterBar({ isExpanded }: { isExpanded: boolean }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSingleColumn = useIsSingleColumn();
  const filter = useAppSelector((state) => state.list.filter);
  const { dateRange, tagIds, includesUntagged, storeName, amountRange, currency, missingField } = filter;

  function applyConditions(conditions: Partial<ReceiptFilter>): void {
    dispatch(changeFilter(conditions));
  }

  // A hidden chip stays mounted, so that its sheet stays open when the user clears the condition there.
  function getChipStyle(conditions: Partial<ReceiptFilter>): ViewStyle {
    return isExpanded || isFilterActive({ ...EMPTY_FILTER, ...conditions }) ? styles.visibleChip : styles.hiddenChip;
  }

  const chips = (
    <View style={styles.bar}>
      <ChipGroup>
        <View style={getChipStyle({ dateRange })}>
          <DateFilter range={dateRange} onChange={(range) => applyConditions({ dateRange: range })} />
        </View>
        <View style={getChipStyle({ tagIds, includesUntagged })}>
          <TagFilter value={filter} onChange={applyConditions} />
        </View>
        <View style={getChipStyle({ amountRange })}>
          <AmountFilter range={amountRange} onChange={(range) => applyConditions({ amountRange: range })} />
        </View>
        <View style={getChipStyle({ storeName })}>
          <StoreFilter storeName={storeName} onChange={(name) => applyConditions({ storeName: name })} />
        </View>
        <View style={getChipStyle({ missingField })}>
          <Chip
            role="checkbox"
            label={t(missingField === 'date' ? 'receipt.noDate' : 'filter.incomplete')}
            isSelected={missingField !== null}
            onPress={() => applyConditions({ missingField: missingField ? null : 'dateOrAmount' })}
          />
        </View>
        {currency !== null && (
          <Chip
            label={currency}
            accessibleName={t('filter.removeCurrency', { currency })}
            isSelected
            trailingIcon="close"
            onPress={() => applyConditions({ currency: null })}
          />
        )}
        {isFilterActive(filter) && (
          <Chip
            label={t('common.clear')}
            accessibleName={t('list.clearFilters')}
            onPress={() => applyConditions(EMPTY_FILTER)}
          />
        )}
      </ChipGroup>
    </View>
  );
  if (!isSingleColumn) return chips;

  // In large text, wrapped chips would leave no room for the list.
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  visibleChip: { maxWidth: '100%' },
  hiddenChip: { display: 'none' },
});
