import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { ICON_SIZE, useColors, type ColorName } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color = 'text', size = ICON_SIZE }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
