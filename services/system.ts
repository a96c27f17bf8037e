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
  /** The space that is free now, which explains a failed write. */
  getFreeByteCount(): number;
  /** Also counts the space that iOS purges on demand, which a large write can use. */
  getUsableByteCount(): Promise<number>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Deletes exports, picker and scanner copies, and staged backups. Import an interrupted capture first. */
  deleteTemporaryFiles(): Promise<void>;
}
