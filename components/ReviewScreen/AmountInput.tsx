import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { MIN_TOUCH_SIZE, SPACING, TEXT_STYLES, useColors, type ColorName } from '@/components/ui/theme';
import { formatGroupedAmount, parseUnsignedAmount } from '@/domain/money';
import { clampNumber } from '@/domain/numbers';

interface AmountInputProps {
  label: string;
  placeholder: string;
  value: string;
  currency: string;
  onChange: (text: string) => void;
  onBlur: () => void;
  isNegative?: boolean;
  /** Sets the amount in bold, at the largest size that fits this width before the system's font scale. */
  headlineWidth?: number;
  background?: ColorName;
}

// The mean width of bold digits and their separators, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.58;

function getHeadlineStyle(text: string, width: number): TextStyle {
  const { amount, value } = TEXT_STYLES;
  if (text === '') return { fontSize: value.fontSize, fontWeight: value.fontWeight, letterSpacing: 0 };
  const fittingSize = Math.floor(width / (text.length * CHARACTER_WIDTH_RATIO));
  const fontSize = clampNumber(fittingSize, value.fontSize, amount.fontSize);
  return { fontSize, fontWeight: amount.fontWeight, letterSpacing: amount.letterSpacing };
}

/** Edits the text as it was typed, and covers it with the formatted amount while it does not have the focus. */
export function AmountInput(props: AmountInputProps): ReactNode {
  const { label, placeholder, value, currency, onChange, onBlur, isNegative } = props;
  const { headlineWidth, background = 'surface' } = props;
  const colors = useColors();
  // An input that was focused while empty stays so, or typed digits would be appended to an amount read meanwhile.
  const [focusState, setFocusState] = useState<'blurred' | 'awaitingInput' | 'editing'>('blurred');
  const totalMinor = parseUnsignedAmount(value, currency);
  const formattedText =
    totalMinor === null ? value : (isNegative ? '−' : '') + formatGroupedAmount({ totalMinor, currency });
  const isCovered = focusState !== 'editing' && totalMinor !== null;
  const textStyle = headlineWidth !== undefined && getHeadlineStyle(formattedText, headlineWidth);

  function handleChange(text: string): void {
    if (focusState === 'awaitingInput') setFocusState('editing');
    onChange(text);
  }

  function handleBlur(): void {
    setFocusState('blurred');
    onBlur();
  }

  return (
    <View style={styles.frame}>
      <AppTextInput
        aria-label={label}
        placeholder={placeholder}
        // Only Android has a number keypad with a minus key.
        keyboardType={Platform.OS === 'android' ? 'numeric' : 'decimal-pad'}
        value={focusState === 'awaitingInput' ? '' : value}
        onChangeText={handleChange}
        onFocus={() => setFocusState(value === '' ? 'awaitingInput' : 'editing')}
        onBlur={handleBlur}
        // Android selects again at the next layout, so the second typed digit would replace the first.
        selectTextOnFocus={Platform.OS !== 'android'}
        style={[StyleSheet.absoluteFill, textStyle]}
      />
      {/* While invisible, the cover still gives the input its width, which keeps the currency next to the number. */}
      <View aria-hidden style={[styles.cover, isCovered ? { backgroundColor: colors[background] } : styles.invisible]}>
        <AppText variant={textStyle ? 'amount' : 'rowLabel'} numberOfLines={1} style={textStyle}>
          {isCovered ? formattedText : value || placeholder}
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
