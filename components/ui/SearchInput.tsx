import type { ComponentProps, ReactNode } from 'react';

import { FramedInput } from './FramedInput';

interface SearchInputProps extends Omit<ComponentProps<typeof FramedInput>, 'aria-label' | 'placeholder'> {
  label: string;
}

export function SearchInput({ label, ...inputProps }: SearchInputProps): ReactNode {
  return (
    <FramedInput
      icon="magnify"
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      {...inputProps}
    />
  );
}
