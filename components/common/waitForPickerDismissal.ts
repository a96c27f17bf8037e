import { Platform } from 'react-native';

const DISMISSAL_MILLISECONDS = 600;

/** iOS pickers return their result while they are still closing, and a modal presented during that time never shows. */
export async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, DISMISSAL_MILLISECONDS));
}
