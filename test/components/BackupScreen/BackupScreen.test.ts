import { screen } from '@testing-library/react-native';

import { buildDraft, buildReceipt } from '@/test/fakes/builders';
import { readZip } from '@/test/fakes/zipArchive';
import { enterText, pressButton, pressControl } from '@/test/support/events';
import { addDelay } from '@/test/support/faults';
import { queryHeading, queryModal } from '@/test/support/queries';
import { buildReceipts } from '@/test/support/records';
import { relaunchApp, renderApp } from '@/test/support/renderApp';

const initialUrl = '/backup';
const olderReceipt = buildReceipt({ transactionDate: '2024-12-24' });
const receipts = [buildReceipt(), olderReceipt];

test('offers only a restore without receipts', async () => {
  await renderApp({ initialUrl });

  expect(screen.queryByRole('button', { name: 'Save to a folder' })).toBeNull();
  await pressButton('Restore from a backup');
  expect(queryHeading('Restore from a backup')).toBeOnTheScreen();
});

test('says that everything is backed up after saving to a folder', async () => {
  await renderApp({ receipts, initialUrl });

  await pressButton('Save to a folder');

  expect(screen.getByText('Backup of 2 receipts saved')).toBeOnTheScreen();
  expect(queryHeading('All receipts are backed up')).toBeOnTheScreen();
  expect(screen.getByText('Your last full backup was on Mar 10.')).toBeOnTheScreen();
});

test('says that no backup was saved when the copy fails', async () => {
  const { archiver } = await renderApp({ receipts, initialUrl });
  archiver.directoryChoice = 'full';

  await pressButton('Save to a folder');

  expect(screen.getByText(/^The backup could not be copied to that folder/)).toBeOnTheScreen();
  expect(queryHeading('2 receipts are not backed up')).toBeOnTheScreen();
});

test.each([
  ['It was saved', 'All receipts are backed up'],
  ['Not saved', '2 receipts are not backed up'],
])('after the share sheet, "%s" gives "%s"', async (answer, heading) => {
  await renderApp({ receipts, initialUrl });

  await pressButton('Send with another app');
  await pressButton(answer);

  expect(queryHeading(heading)).toBeOnTheScreen();
});

test('shares one year without asking to record it', async () => {
  const { exporter } = await renderApp({ receipts, initialUrl });

  await pressControl('radio', '2024');
  await pressButton('Send with another app');

  expect(exporter.sharedFiles).toMatchObject([{ fileName: expect.stringMatching(/^Hikae-backup_2024_2025-03-10_/) }]);
  expect(queryModal()).toBeUndefined();
});

test('names the drafts and the missing images that it leaves out', async () => {
  await renderApp({
    receipts,
    drafts: [buildDraft()],
    initialUrl,
    configureServices: ({ imageStorage }) => imageStorage.files.delete(olderReceipt.imageUri!),
  });

  expect(screen.getByText('1 draft is left out until you save it.')).toBeOnTheScreen();
  expect(screen.getByText('1 image is missing or damaged, and is left out.')).toBeOnTheScreen();
});

test('uses a password once it is typed twice alike', async () => {
  const { archiver } = await renderApp({ receipts, initialUrl });
  await pressControl('switch', 'Protect with a password');
  await enterText('Password', 'secret');

  await pressButton('Use this password');
  expect(screen.getByText('The two passwords differ.')).toBeOnTheScreen();
  await enterText('Password again', 'secret');
  await pressButton('Use this password');
  await pressButton('Save to a folder');
  await screen.findByText('Backup of 2 receipts saved');

  const [zipBytes] = archiver.savedZips.values();
  await expect(readZip(zipBytes!, 'other')).rejects.toThrow('Invalid password');
  expect(Object.keys(await readZip(zipBytes!, 'secret'))).toHaveLength(6);
});

test('shows its progress and stays open while it runs', async () => {
  const { archiver } = await renderApp({ receipts, initialUrl });
  archiver.createZip = addDelay(archiver.createZip, 5000);
  await pressButton('Save to a folder');

  await pressButton('Back');

  expect(screen.getByRole('progressbar', { name: 'Creating the backup…' })).toBeOnTheScreen();
  expect(screen.getByText('Please wait until this finishes.')).toBeOnTheScreen();
});

describe('the prompt in the list', () => {
  test('opens Backup', async () => {
    await renderApp({ receipts: buildReceipts(20), isPro: true });

    await pressButton(/20 receipts are not backed up/);

    expect(queryHeading('Backup')).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const services = await renderApp({ receipts: buildReceipts(20), isPro: true });

    await pressButton('Remind me later');
    await relaunchApp(services);

    expect(screen.queryByText('20 receipts are not backed up')).toBeNull();
  });
});
