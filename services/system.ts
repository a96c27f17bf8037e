export interface SystemLocale {
  /** ISO 639 code: "ja", "zh", "en". */
  languageCode: string | null;
  regionCode: string | null;
  currencyCode: string | null;
}

export interface System {
  /** Returns a random, lower-case UUID. */
  generateId(): string;
  /** Returns the user's locales, most preferred first. */
  getLocales(): SystemLocale[];
  getAppVersion(): string;
  getFreeByteCount(): number;
  isOnline(): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Deletes exports, picker and scanner copies, and staged backups. Import an interrupted capture first. */
  deleteTemporaryFiles(): Promise<void>;
}
