import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, TEXT_STYLES, useColors } from './theme';

export interface AppTextInputProps extends TextInputProps {
  'aria-label': string;
  variant?: 'rowLabel' | 'value' | 'amount';
  ref?: Ref<TextInput>;
}

export function AppTextInput({ variant = 'rowLabel', style, ...props }: AppTextInputProps): ReactNode {
  const colors = useColors();
  // On iOS, `lineHeight` moves the text of a single-line input off centre.
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.brand}
      style={[styles.input, fontStyle, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
