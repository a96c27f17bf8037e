import { countDaysUntil, getCalendarDate } from '@/domain/dates';
import type { CalendarDate, Receipt, Settings } from '@/domain/records';

const PROMPT_RECEIPT_COUNT = 20;
const PROMPT_DAY_COUNT = 30;
// The ids are part of the settings, which are one stored value.
const MAX_BACKDATED_RECEIPT_COUNT = 20_000;

export type BackupSettings = Pick<
  Settings,
  'lastBackupAt' | 'isLastBackupConfirmed' | 'backupCutoffAt' | 'backdatedReceiptIds' | 'backupPromptDismissedAt'
>;

/** Returns the settings that say that a full backup of `receipts` exists. */
export function buildBackupSettings(receipts: Receipt[], createdAt: string): BackupSettings {
  return {
    lastBackupAt: createdAt,
    isLastBackupConfirmed: true,
    // A receipt is dated after the backup when the clock was ahead at its last edit.
    backupCutoffAt: receipts.reduce((latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest), createdAt),
    backdatedReceiptIds: [],
    backupPromptDismissedAt: null,
  };
}

export function getLastFullBackupAt({ lastBackupAt, isLastBackupConfirmed }: Settings): string | null {
  return isLastBackupConfirmed ? lastBackupAt : null;
}

/** Without a backup it is the empty string, which precedes every timestamp. */
function getCutoff(settings: Settings): string {
  const lastFullBackupAt = getLastFullBackupAt(settings);
  return lastFullBackupAt === null ? '' : (settings.backupCutoffAt ?? lastFullBackupAt);
}

/** Returns the receipts that are new or changed since the last full backup. */
export function listChangedReceipts(receipts: Receipt[], settings: Settings): Receipt[] {
  const cutoff = getCutoff(settings);
  const backdatedIds = new Set(settings.backdatedReceiptIds);
  return receipts.filter(({ id, updatedAt }) => updatedAt > cutoff || backdatedIds.has(id));
}

/** Adds the `savedReceipts` whose new `updatedAt` would hide the change. Returns `settings` itself for none. */
export function trackBackdatedReceipts(
  settings: Settings,
  savedReceipts: Receipt[],
  findStoredReceipt: (receiptId: string) => Receipt | undefined,
): Settings {
  const cutoff = getCutoff(settings);
  const addedIds = savedReceipts
    .filter(({ id, updatedAt }) => updatedAt <= cutoff && updatedAt !== findStoredReceipt(id)?.updatedAt)
    .map(({ id }) => id);
  if (addedIds.length === 0) return settings;

  const backdatedReceiptIds = [...new Set([...settings.backdatedReceiptIds, ...addedIds])];
  if (backdatedReceiptIds.length <= MAX_BACKDATED_RECEIPT_COUNT) return { ...settings, backdatedReceiptIds };
  // With this cutoff, every receipt counts as changed.
  return { ...settings, backupCutoffAt: new Date(0).toISOString(), backdatedReceiptIds: [] };
}

/** A dismissal restarts both the count and the days. Without a backup, the days count from the first receipt. */
export function isBackupPromptDue(changedReceipts: Receipt[], settings: Settings, today: CalendarDate): boolean {
  if (changedReceipts.length === 0) return false;

  const dismissedAt = settings.backupPromptDismissedAt;
  const recentReceipts = changedReceipts.filter(({ updatedAt }) => dismissedAt === null || updatedAt > dismissedAt);
  if (recentReceipts.length >= PROMPT_RECEIPT_COUNT) return true;

  const startedAt =
    dismissedAt ?? getLastFullBackupAt(settings) ?? changedReceipts.map(({ createdAt }) => createdAt).sort()[0];
  return startedAt !== undefined && countDaysUntil(today, getCalendarDate(new Date(startedAt))) >= PROMPT_DAY_COUNT;
}
