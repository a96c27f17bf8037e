import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/components/ui/theme';

import { ChipScroller } from './ChipScroller';

interface SuggestionChipsProps<Value> {
  title: string;
  values: Value[];
  formatValue?: (value: Value) => string;
  onChoose: (value: Value) => void;
}

export function SuggestionChips<Value extends string | number>(props: SuggestionChipsProps<Value>): ReactNode {
  const { title, values, formatValue = String, onChoose } = props;
  if (values.length === 0) return null;
  return (
    <ChipScroller style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {title}
      </AppText>
      {values.map((value) => (
        <Chip key={value} label={formatValue(value)} onPress={() => onChoose(value)} />
      ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the card.
  row: { marginHorizontal: -SPACING.lg },
});
