export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'noPasscode';

export interface AppLock {
  /**
   * True on Android, where a picker or another system screen is an activity that puts the app in the background. On
   * iOS it is part of the app, so the background always means that the user has left.
   */
  isSystemUiExternal: boolean;
  /** True with any screen lock: a passcode, a pattern or biometrics. */
  hasPasscode(): Promise<boolean>;
  /** Shows the system's prompt for Face ID, a fingerprint or the passcode. */
  authenticateUser(prompt: { promptMessage: string; cancelLabel: string }): Promise<AuthenticationResult>;
  /** Hides the app's picture in the app switcher. On Android this also blocks screenshots, until the activity ends. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
