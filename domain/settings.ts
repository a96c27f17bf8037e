import type { Settings } from './records';

const FALLBACK_CURRENCY = 'JPY';

export function createDefaultSettings(regionCurrency: string | null): Settings {
  return {
    language: null,
    defaultCurrency: regionCurrency ?? FALLBACK_CURRENCY,
    sortKey: 'transactionDate',
    isAppLockEnabled: false,
    lastBackupAt: null,
    isLastBackupConfirmed: false,
    backupCutoffAt: null,
    backdatedReceiptIds: [],
    backupPromptDismissedAt: null,
  };
}
