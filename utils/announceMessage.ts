import { AccessibilityInfo, Platform } from 'react-native';

export function announceMessage(message: string): void {
  // Without `queue`, which only iOS has, a screen change or a second message interrupts VoiceOver.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}
