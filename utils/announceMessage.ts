import { AccessibilityInfo, Platform } from 'react-native';

let areAnnouncementsMuted = false;

/** The app lock mutes the messages of the screens that it covers. */
export function setAnnouncementsMuted(isMuted: boolean): void {
  areAnnouncementsMuted = isMuted;
}

export function announceMessage(message: string, { isFromAppLock = false } = {}): void {
  if (areAnnouncementsMuted && !isFromAppLock) return;
  // Without `queue`, which only iOS has, a screen change or a second message interrupts VoiceOver.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}
