import { AccessibilityInfo } from 'react-native';

// react-native-web does not implement this method. The keyboard focus stands in for the screen reader's.
AccessibilityInfo.sendAccessibilityEvent = (view) => {
  if (!(view instanceof HTMLElement) || document.activeElement instanceof HTMLInputElement) return;
  view.tabIndex = -1;
  view.style.outline = 'none';
  view.focus({ preventScroll: true });
};
