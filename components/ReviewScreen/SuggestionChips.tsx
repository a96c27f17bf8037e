import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';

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
    <ChipGroup>
      <AppText variant="caption" color="textSecondary">
        {title}
      </AppText>
      {values.map((value) => (
        <Chip key={value} label={formatValue(value)} onPress={() => onChoose(value)} />
      ))}
    </ChipGroup>
  );
}
