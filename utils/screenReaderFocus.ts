import type { RefObject } from 'react';
import { AccessibilityInfo, type Text, type View } from 'react-native';

export type ViewRef = RefObject<View | null>;

// React Native cannot tell which view has the screen reader's focus. A control has it when it is pressed.
let lastPressedRef: ViewRef = { current: null };

export function setLastPressedRef(viewRef: ViewRef): void {
  lastPressedRef = viewRef;
}

export function getLastPressedRef(): ViewRef {
  return lastPressedRef;
}

/** `view` is null once it is unmounted. */
export function moveScreenReaderFocus(view: View | Text | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
