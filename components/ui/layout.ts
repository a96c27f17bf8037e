import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from './theme';

export const FLOATING_BAR_HEIGHT = 60;
const MIN_REGULAR_WIDTH = 300;
const MIN_REGULAR_HEIGHT = 700;

/** Returns the distance that bottom bars and buttons keep from the screen's edge. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
}

/** Returns the bottom padding that keeps content clear of the floating bar. */
export function useFloatingBarClearance(): number {
  return useBottomMargin() + FLOATING_BAR_HEIGHT + SPACING.lg;
}

/** True when the text size leaves too little width for two columns. */
export function useIsSingleColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
