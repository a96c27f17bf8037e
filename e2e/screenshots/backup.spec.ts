import { buildManifest, MANIFEST_FILE_NAME } from '@/domain/backup/manifest';
import { buildReceipt } from '@/test/fakes/builders';
import { buildZip, readZip } from '@/test/fakes/zipArchive';

import { defineScene } from './scene';
import { chooseFiles, downloadFile } from '../support/app';

type Actions = Parameters<NonNullable<Parameters<typeof defineScene>[2]>>[0];

function chooseZip({ page, t }: Actions, zipBytes: Uint8Array) {
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(zipBytes) };
  return chooseFiles(page, t('restore.chooseFile'), [file]);
}

async function previewFixture({ page, t, waitForText }: Actions) {
  await chooseFiles(page, t('restore.chooseFile'), ['test/fixtures/format-2/backup.zip']);
  await waitForText('restore.addedReceiptCount');
}

/** Previews a backup of the archive in which three receipts differ, one is new and one is damaged. */
async function previewChangedBackup(actions: Actions) {
  const { page, t, pressControl, waitForText } = actions;
  const files = await readZip(Uint8Array.from((await downloadFile(page, t('backup.share'))).buffer));
  await pressControl('backup.confirmNotSaved');
  const manifest = JSON.parse(Buffer.from(files[MANIFEST_FILE_NAME]!).toString());
  const [first, second, third, fourth, fifth] = manifest.receipts.toReversed();
  Object.assign(first, { totalMinor: 12800, memo: 'Replacement filter for the kitchen, paid by card' });
  Object.assign(second, { tagIds: [], deadlines: [] });
  Object.assign(third, { storeName: 'Maple Hardware and Garden Supply', transactionDate: null });
  Object.assign(fourth, { id: 'ff000000-0000-4000-8000-000000000000' });
  Object.assign(fifth, { currency: null });
  await pressControl('restore.open');
  await chooseZip(actions, await buildZip({ ...files, [MANIFEST_FILE_NAME]: JSON.stringify(manifest) }));
  await waitForText('restore.conflictsHint');
}

defineScene('backup', '/backup?data=year&plan=pro');
defineScene('backup-prompt', '/?data=year&plan=pro');
defineScene('backup-empty', '/backup');
defineScene('backup-awkward', '/backup?data=awkward', ({ page }) => page.getByRole('radio').last().click());

defineScene('backup-password', '/backup?data=7', async ({ pressControl, fillInput }) => {
  await pressControl('backup.protect', 'switch');
  await fillInput('backup.password', 'correct horse');
  await pressControl('backup.setPassword');
});

defineScene('backup-progress', '/backup?data=10000&plan=pro', async ({ page, pressControl }) => {
  await pressControl('backup.save');
  await page.getByText(/^[1-9]\d?%$/).waitFor();
});

defineScene('backup-saved', '/backup?data=7', async ({ pressControl, waitForText }) => {
  await pressControl('backup.save');
  await waitForText('backup.upToDate');
});

defineScene('backup-failed', '/backup?data=7&storage=full', async ({ pressControl, waitForText }) => {
  await pressControl('backup.save');
  await waitForText('backup.failed');
});

defineScene('backup-shared', '/backup?data=7', async ({ pressControl, waitForText }) => {
  await pressControl('backup.share');
  await waitForText('backup.confirmTitle');
});

defineScene('restore', '/restore');
defineScene('restore-refused', '/restore', (actions) => chooseZip(actions, Buffer.from('not a ZIP')));

defineScene('restore-password', '/restore', async (actions) => {
  await chooseZip(actions, await buildZip({ [MANIFEST_FILE_NAME]: '{}' }, 'secret'));
  await actions.fillInput('backup.password', 'other');
  await actions.pressControl('restore.unlock');
  await actions.waitForText('errors.backupWrongPassword');
});

defineScene('restore-preview', '/restore', previewFixture);

defineScene('restore-interrupted', '/restore', async (actions) => {
  await previewFixture(actions);
  await actions.page.evaluate(() => sessionStorage.setItem('storage', 'full'));
  await actions.pressControl('restore.apply');
  await actions.waitForText('restore.interrupted');
});

defineScene('restore-progress', '/restore', async (actions) => {
  const manifestText = buildManifest({ tags: [], receipts: [], createdAt: null, isFull: true, md5ByPath: {} });
  // Each encrypted entry needs its own key derivation, which makes the check slow enough to capture.
  const files = Object.fromEntries(Array.from({ length: 600 }, (_, index) => [`${index}.txt`, 'text']));
  await chooseZip(actions, await buildZip({ ...files, [MANIFEST_FILE_NAME]: manifestText }, 'secret'));
  await actions.fillInput('backup.password', 'secret');
  await actions.pressControl('restore.unlock');
  await actions.waitForText('restore.checking');
});

defineScene('restore-conflicts', '/backup?data=7&plan=pro', previewChangedBackup);

defineScene('restore-conflicts-chosen', '/backup?data=7&plan=pro', async (actions) => {
  await previewChangedBackup(actions);
  const options = actions.page.getByRole('radiogroup').first();
  await options.getByRole('radio').last().click();
  await options.evaluate((element) => element.parentElement?.scrollIntoView());
});

defineScene('restore-conflicts-3000', '/restore', async (actions) => {
  const receipts = Array.from({ length: 3000 }, (_, index) => buildReceipt({ totalMinor: index, pages: [] }));
  async function chooseBackup(memo: string) {
    const records = { tags: [], receipts: receipts.map((receipt) => ({ ...receipt, memo })) };
    const manifestText = buildManifest({ ...records, createdAt: null, isFull: true, md5ByPath: {} });
    await chooseZip(actions, await buildZip({ [MANIFEST_FILE_NAME]: manifestText }));
  }
  await chooseBackup('');
  await actions.waitForText('restore.addedReceiptCount');
  await actions.pressControl('restore.apply');
  await actions.waitForText('restore.restored');
  await actions.page.reload();
  await chooseBackup('Checked');
  await actions.pressControl('restore.replaceAll', 'radio');
});

defineScene('restore-result', '/backup?data=7&plan=pro&notifications=denied', async (actions) => {
  await previewChangedBackup(actions);
  await actions.pressControl('restore.replaceAll', 'radio');
  await actions.pressControl('restore.apply');
  await actions.waitForText('restore.partlyRestored');
});
