import {
  buildBackupSettings,
  isBackupPromptDue,
  listChangedReceipts,
  trackBackdatedReceipts,
} from '@/domain/backup/status';
import type { Receipt, Settings } from '@/domain/records';
import { createDefaultSettings } from '@/domain/settings';
import { buildReceipt } from '@/test/fakes/builders';

function getTimestamp(dayOfMarch: number): string {
  return new Date(2025, 2, dayOfMarch, 12).toISOString();
}

function buildReceipts(count: number, dayOfMarch: number): Receipt[] {
  return Array.from({ length: count }, () => buildReceipt({ createdAt: getTimestamp(dayOfMarch) }));
}

const NO_BACKUP = createDefaultSettings('JPY');
const BACKUP_ON_MARCH_1: Settings = { ...NO_BACKUP, ...buildBackupSettings([], getTimestamp(1)) };
const DISMISSED_ON_MARCH_5: Settings = { ...BACKUP_ON_MARCH_1, backupPromptDismissedAt: getTimestamp(5) };

test('the unconfirmed date of format 1 covers no receipt', () => {
  const settings = { ...NO_BACKUP, lastBackupAt: getTimestamp(9) };

  expect(listChangedReceipts(buildReceipts(2, 3), settings)).toHaveLength(2);
});

test('a backup covers a receipt that is dated after it', () => {
  const receipts = buildReceipts(1, 20);

  expect(listChangedReceipts(receipts, { ...NO_BACKUP, ...buildBackupSettings(receipts, getTimestamp(1)) })).toEqual(
    [],
  );
});

test('a backup whose date was lost to damage covers no receipt', () => {
  const settings = { ...NO_BACKUP, ...buildBackupSettings([], getTimestamp(9)), lastBackupAt: null };

  expect(listChangedReceipts(buildReceipts(2, 3), settings)).toHaveLength(2);
});

test('60,000 backdated receipts count as changed, and the settings stay small', () => {
  const receipts = buildReceipts(60_000, 0);

  const settings = trackBackdatedReceipts(BACKUP_ON_MARCH_1, receipts, () => undefined);

  expect(listChangedReceipts(receipts, settings).length).toBe(60_000);
  expect(JSON.stringify(settings).length).toBeLessThan(1_000_000);
});

test.each([
  ['19 receipts', buildReceipts(19, 3), BACKUP_ON_MARCH_1, '2025-03-10', false],
  ['20 receipts', buildReceipts(20, 3), BACKUP_ON_MARCH_1, '2025-03-10', true],
  ['one receipt 29 days after the backup', buildReceipts(1, 3), BACKUP_ON_MARCH_1, '2025-03-30', false],
  ['one receipt 30 days after the backup', buildReceipts(1, 3), BACKUP_ON_MARCH_1, '2025-03-31', true],
  ['no receipt a year after the backup', [], BACKUP_ON_MARCH_1, '2026-03-01', false],
  ['no backup 29 days after the first receipt', buildReceipts(1, 3), NO_BACKUP, '2025-04-01', false],
  ['no backup 30 days after the first receipt', buildReceipts(1, 3), NO_BACKUP, '2025-04-02', true],
  ['20 receipts before a dismissal', buildReceipts(20, 3), DISMISSED_ON_MARCH_5, '2025-04-03', false],
  ['20 receipts after a dismissal', buildReceipts(20, 6), DISMISSED_ON_MARCH_5, '2025-03-10', true],
  ['30 days after a dismissal', buildReceipts(1, 3), DISMISSED_ON_MARCH_5, '2025-04-04', true],
])('decides on the prompt for %s', (_description, changedReceipts, settings, today, isDue) => {
  expect(isBackupPromptDue(changedReceipts, settings, today)).toBe(isDue);
});
