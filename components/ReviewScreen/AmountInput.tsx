import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput, type AppTextInputProps } from '@/components/ui/AppTextInput';
import { MIN_TOUCH_SIZE, SPACING, useColors, type ColorName } from '@/components/ui/theme';
import { formatGroupedAmount, parseUnsignedAmount } from '@/domain/money';

interface AmountInputProps {
  label: string;
  placeholder: string;
  value: string;
  currency: string;
  onChange: (text: string) => void;
  onBlur: () => void;
  isNegative?: boolean;
  variant?: AppTextInputProps['variant'];
  background?: ColorName;
}

/** Edits the text as it was typed, and covers it with the formatted amount while it does not have the focus. */
export function AmountInput(props: AmountInputProps): ReactNode {
  const { label, placeholder, value, currency, onChange, onBlur, isNegative } = props;
  const { variant = 'rowLabel', background = 'surface' } = props;
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const totalMinor = isFocused ? null : parseUnsignedAmount(value, currency);
  const formattedText =
    totalMinor === null ? null : (isNegative ? '−' : '') + formatGroupedAmount({ totalMinor, currency });

  function handleBlur(): void {
    setIsFocused(false);
    onBlur();
  }

  return (
    <View style={styles.frame}>
      <AppTextInput
        variant={variant}
        aria-label={label}
        placeholder={placeholder}
        // Only Android has a number keypad with a minus key.
        keyboardType={Platform.OS === 'android' ? 'numeric' : 'decimal-pad'}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        // Android selects again at the next layout, so the second typed digit would replace the first.
        selectTextOnFocus={Platform.OS !== 'android'}
        style={StyleSheet.absoluteFill}
      />
      {/* While invisible, the cover still gives the input its width, which keeps the currency next to the number. */}
      <View
        aria-hidden
        style={[styles.cover, formattedText ? { backgroundColor: colors[background] } : styles.invisible]}
      >
        <AppText variant={variant} numberOfLines={1}>
          {formattedText ?? (value || placeholder)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minWidth: MIN_TOUCH_SIZE, maxWidth: '100%' },
  // The padding leaves room for the next digit, which the input shows before React widens it.
  cover: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingRight: SPACING.lg, pointerEvents: 'none' },
  invisible: { opacity: 0 },
});
