import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useIsSingleColumn } from '@/components/ui/layout';
import { SearchInput } from '@/components/ui/SearchInput';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { setQuery } from '@/redux/listSlice';

import { FilterBar } from './FilterBar';
import { SortToggle } from './SortToggle';

interface ListControlsProps {
  /** True during a selection, so that no selected receipt can be hidden and then deleted unseen. */
  isDisabled: boolean;
}

export function ListControls({ isDisabled }: ListControlsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useAppSelector((state) => state.list.query);
  const isSingleColumn = useIsSingleColumn();
  const [isExpanded, setIsExpanded] = useState(false);

  const inputButtons = (
    <>
      {query !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="textSecondary"
          label={t('list.clearSearch')}
          onPress={() => dispatch(setQuery(''))}
        />
      )}
      <IconButton
        icon="tune-variant"
        iconSize={20}
        color={isExpanded ? 'primary' : 'textSecondary'}
        label={t(isExpanded ? 'filter.hide' : 'filter.title')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );

  return (
    <View aria-hidden={isDisabled} style={isDisabled && styles.disabled}>
      <View style={styles.searchRow}>
        <SearchInput
          role="searchbox"
          label={t('list.search')}
          value={query}
          onChangeText={(text) => dispatch(setQuery(text))}
          readOnly={isDisabled}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          trailing={inputButtons}
          style={styles.input}
        />
        <SortToggle hasLabel={query === '' && !isSingleColumn} />
      </View>
      <FilterBar isExpanded={isExpanded} />
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4, pointerEvents: 'none' },
  searchRow: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  input: { flex: 1 },
});
