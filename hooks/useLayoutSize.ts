import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { ImageSize } from '@/domain/images';

/** Returns `estimatedSize` until the view that receives `onLayout` is measured. */
export function useLayoutSize(
  estimatedSize: ImageSize,
): [size: ImageSize, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(estimatedSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, handleLayout];
}
