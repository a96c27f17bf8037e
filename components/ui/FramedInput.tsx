import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACING, useColors } from './theme';

interface FramedInputProps extends Omit<AppTextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  icon?: IconName;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function FramedInput({ icon, trailing, style, ...inputProps }: FramedInputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.brand : colors.border;
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }, style]}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <AppTextInput
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  input: { flex: 1, marginHorizontal: SPACING.sm },
});
