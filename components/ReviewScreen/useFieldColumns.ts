import { useWindowDimensions } from 'react-native';

import { useIsSingleColumn } from '@/components/ui/layout';
import { SPACING } from '@/components/ui/theme';

const CROP_WIDTH_FRACTION = 0.42;
// The screen's margin and the row's padding, on both sides.
const HORIZONTAL_INSETS = 4 * SPACING.lg;

/** Returns the widths of a field's input and of its crop, which is under the input with large text. */
export function useFieldColumns(): { inputWidth: number; cropWidth: number } {
  const rowWidth = useWindowDimensions().width - HORIZONTAL_INSETS;
  if (useIsSingleColumn()) return { inputWidth: rowWidth, cropWidth: rowWidth };
  const cropWidth = Math.round(rowWidth * CROP_WIDTH_FRACTION);
  return { inputWidth: rowWidth - cropWidth - SPACING.sm, cropWidth };
}
