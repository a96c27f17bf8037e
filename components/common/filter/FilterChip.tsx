import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';

interface FilterChipProps {
  name: string;
  /** Null while the filter is not set. */
  description: string | null;
  onPress: () => void;
}

export function FilterChip({ name, description, onPress }: FilterChipProps): ReactNode {
  return (
    <Chip
      label={description ?? name}
      accessibleName={description === null ? name : `${name}: ${description}`}
      isSelected={description !== null}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}
