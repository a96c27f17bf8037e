import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';

export function Separator({ inset }: { inset: number }): ReactNode {
  const colors = useColors();
  return <View style={{ height: 1, marginLeft: inset, backgroundColor: colors.border }} />;
}
