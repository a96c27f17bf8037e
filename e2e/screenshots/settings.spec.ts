import { defineScene } from './scene';
import { chooseFiles } from '../support/app';

const TEXT_FILE = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from('not a ZIP') };

defineScene('settings-free', '/settings?data=7');
defineScene('settings-pro', '/settings?data=7&plan=pro');
defineScene('settings-export', '/settings?data=awkward', ({ pressControl }) => pressControl('csv.title'));
defineScene('settings-export-empty', '/settings', ({ pressControl }) => pressControl('csv.title'));
defineScene('settings-language', '/settings', ({ pressControl }) => pressControl('settings.language'));
defineScene('settings-privacy', '/privacy');
defineScene('settings-disclaimer', '/disclaimer');

defineScene('tags-empty', '/tags');
defineScene('tags-awkward', '/tags?data=awkward');
defineScene('tags-edit', '/tags?data=7', ({ page }) => page.getByRole('button').last().click());

defineScene('backup', '/backup?data=10000&plan=pro');
defineScene('backup-damaged', '/backup', ({ page, t }) => chooseFiles(page, t('backup.chooseFile'), [TEXT_FILE]));

defineScene('backup-preview', '/backup', async ({ page, t, waitForText }) => {
  await chooseFiles(page, t('backup.chooseFile'), ['test/fixtures/format-1/backup.zip']);
  await waitForText('backup.previewTitle');
});
