import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput, type AppTextInputProps } from '@/components/ui/AppTextInput';
import { MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '@/components/ui/theme';

interface WrappingInputProps extends Omit<AppTextInputProps, 'style'> {
  /** Longer text scrolls inside the input. */
  maxLineCount?: number;
}

/** An input that is as tall as its text. */
export function WrappingInput({ variant = 'rowLabel', maxLineCount, ...inputProps }: WrappingInputProps): ReactNode {
  const { lineHeight } = TEXT_STYLES[variant];
  const padding = (MIN_TOUCH_SIZE - lineHeight) / 2;
  const textStyle = { lineHeight, paddingTop: padding, paddingBottom: padding };
  return (
    <View>
      {/* An invisible copy gives the input its height. The zero-width space keeps an empty last line. */}
      <AppText aria-hidden variant={variant} numberOfLines={maxLineCount} style={[textStyle, styles.heightSample]}>
        {`${inputProps.value || inputProps.placeholder}\u200B`}
      </AppText>
      <AppTextInput
        multiline
        variant={variant}
        style={[StyleSheet.absoluteFill, textStyle, styles.input]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The copy is narrower, so it never wraps later than the input.
  heightSample: { opacity: 0, paddingRight: SPACING.xs },
  input: { textAlignVertical: 'top' },
});
