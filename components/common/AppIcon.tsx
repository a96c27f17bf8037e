import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export function AppIcon({ size }: { size: number }): ReactNode {
  return (
    <Image
      source={require('@/assets/icon.png')}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: size * 0.225 }}
    />
  );
}
