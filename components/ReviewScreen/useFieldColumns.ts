import { useWindowDimensions } from 'react-native';

import { useIsSingleColumn } from '@/components/ui/layout';
import { MAX_FONT_SCALE, SPACING } from '@/components/ui/theme';

const CROP_WIDTH_FRACTION = 0.42;
// The screen's margin and the row's padding, on both sides.
const HORIZONTAL_INSETS = 4 * SPACING.lg;

interface FieldColumns {
  rowWidth: number;
  /** Beside a crop. With large text the crop is under the input, and both have the row's width. */
  inputWidth: number;
  cropWidth: number;
  fontScale: number;
}

export function useFieldColumns(): FieldColumns {
  const windowSize = useWindowDimensions();
  const fontScale = Math.min(windowSize.fontScale, MAX_FONT_SCALE);
  const rowWidth = windowSize.width - HORIZONTAL_INSETS;
  if (useIsSingleColumn()) return { rowWidth, inputWidth: rowWidth, cropWidth: rowWidth, fontScale };
  const cropWidth = Math.round(rowWidth * CROP_WIDTH_FRACTION);
  return { rowWidth, inputWidth: rowWidth - cropWidth - SPACING.sm, cropWidth, fontScale };
}
