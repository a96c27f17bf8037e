import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, useColors, type ColorName, type TextVariant } from './theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  ref?: Ref<Text>;
}

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
