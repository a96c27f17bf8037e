import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_BAR_WIDTH = 360;

/** True when four tabs and the Add button fit only with smaller margins and labels. */
export function useIsNarrowBar(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_BAR_WIDTH;
}
