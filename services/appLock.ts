export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'noPasscode';

export interface AppLock {
  /** True with any screen lock: a passcode, a pattern or biometrics. */
  hasPasscode(): Promise<boolean>;
  /** Shows the system's prompt for Face ID, a fingerprint or the passcode. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's picture in the app switcher. On Android this also blocks screenshots, until the activity ends. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
