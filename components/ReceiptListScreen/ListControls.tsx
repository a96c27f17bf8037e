import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FramedInput } from '@/components/ui/FramedInput';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/components/ui/theme';
import { isFilterActive, type ReceiptFilter } from '@/domain/filter';

import { FilterBar } from './FilterBar';
import { SortToggle } from './SortToggle';

interface ListControlsProps {
  query: string;
  onQueryChange: (query: string) => void;
  filter: ReceiptFilter;
  onFilterChange: (filter: ReceiptFilter) => void;
  /** True during a selection, so that no selected receipt can be hidden and then deleted unseen. */
  isDisabled: boolean;
}

export function ListControls({
  query,
  onQueryChange,
  filter,
  onFilterChange,
  isDisabled,
}: ListControlsProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isFilterBarVisible = isExpanded || isFilterActive(filter);

  const inputButtons = (
    <>
      {query !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="textSecondary"
          label={t('list.clearSearch')}
          onPress={() => onQueryChange('')}
        />
      )}
      <IconButton
        icon="tune-variant"
        iconSize={20}
        color={isFilterBarVisible ? 'primary' : 'textSecondary'}
        label={t('filter.title')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );

  return (
    <View aria-hidden={isDisabled} style={[styles.controls, isDisabled && styles.disabled]}>
      <View style={styles.searchRow}>
        <FramedInput
          icon="magnify"
          role="searchbox"
          aria-label={t('list.search')}
          placeholder={t('list.search')}
          value={query}
          onChangeText={onQueryChange}
          readOnly={isDisabled}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          trailing={inputButtons}
          style={styles.input}
        />
        <SortToggle />
      </View>
      {isFilterBarVisible && <FilterBar filter={filter} onChange={onFilterChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  disabled: { opacity: 0.4, pointerEvents: 'none' },
  searchRow: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  input: { flex: 1 },
});
