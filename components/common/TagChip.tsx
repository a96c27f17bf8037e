import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';

interface TagChipProps {
  name: string;
  isSelected: boolean;
  onToggle: () => void;
}

export function TagChip({ name, isSelected, onToggle }: TagChipProps): ReactNode {
  return <Chip role="checkbox" label={name} isSelected={isSelected} onPress={onToggle} />;
}
