// Each code has a user-facing message under `errors` in locales/.
const ERROR_CODES = [
  'storageFull',
  'archiveTooNew',
  'receiptLimitReached',
  'proRequired',
  'receiptNotFound',
  'scannerUnavailable',
  'fileUnreadable',
  'imageUndecodable',
  'imageTooLarge',
  'pdfPasswordProtected',
  'pdfDamaged',
  'timedOut',
  'shareInterrupted',
  'pageLimitExceeded',
  'nothingToExport',
  'pdfLimitExceeded',
  'billingUnreachable',
  'billingUnavailable',
  'productUnavailable',
  'billingRefused',
  'backupNotSaved',
  'backupDamaged',
  'backupForeign',
  'backupMultiple',
  'backupWrongPassword',
  'backupTooNew',
  'backupUnsafePath',
  'insufficientSpace',
  'unknown',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** A failure that the user can act on. Redux Toolkit keeps `code` and `message` when it serializes the error. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Returns the code of an `AppError` or of its serialized form, and 'unknown' for any other value. */
export function getErrorCode(error: unknown): ErrorCode {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return ERROR_CODES.find((knownCode) => knownCode === code) ?? 'unknown';
}
