import { fireEvent, screen } from '@testing-library/react-native';

import { buildReceipt, buildTag } from '@/test/fakes/builders';
import {
  advanceTime,
  enterText,
  flushUpdates,
  longPressButton,
  pressButton,
  pressControl,
} from '@/test/support/events';
import { addDelay } from '@/test/support/faults';
import { getAnnouncements, getButton, getListedStoreNames, queryHeading } from '@/test/support/queries';
import { buildReceipts, readSharedCsvColumn } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';

async function selectStores1And2(): Promise<void> {
  await longPressButton('Store 1');
  await pressControl('checkbox', 'Store 2');
}

test('replaces the tabs from a long press until it is ended', async () => {
  await renderApp({ receipts: buildReceipts(3) });

  await selectStores1And2();
  expect(queryHeading('2 selected')).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toHaveLength(0);

  await pressButton('End selection');
  expect(screen.queryAllByRole('tab')).toHaveLength(4);
});

test('selects only the receipts that the search shows with All', async () => {
  await renderApp({ receipts: [...buildReceipts(3), buildReceipt()] });
  await enterText('Search receipts', 'store');
  await longPressButton('Store 1');

  await pressButton('All');

  expect(queryHeading('3 selected')).toBeOnTheScreen();
});

test('starts empty from the Select button, with its actions disabled', async () => {
  await renderApp({ receipts: buildReceipts(1) });

  await pressButton('Select');

  expect(screen.getByRole('checkbox', { name: 'Store 1' })).not.toBeChecked();
  for (const name of ['Tag', 'Export', 'PDF', 'Delete']) expect(getButton(name)).toBeDisabled();
});

test.each([
  { chipName: 'Work', expectedMessage: 'Tagged 2 receipts “Work”', expectedBadgeCount: 3 },
  { chipName: 'Remove Work', expectedMessage: 'Removed “Work” from 1 receipt', expectedBadgeCount: 0 },
])('$chipName reports the receipts that it changed', async ({ chipName, expectedMessage, expectedBadgeCount }) => {
  const tag = buildTag({ name: 'Work' });
  await renderApp({ receipts: [...buildReceipts(2), buildReceipt({ tagIds: [tag.id] })], tags: [tag] });
  for (const name of ['Select', 'All', 'Tag']) await pressButton(name);

  fireEvent.press(screen.getByLabelText(chipName));
  await flushUpdates();

  expect(getAnnouncements()).toEqual([expectedMessage]);
  expect(screen.queryAllByText('Work')).toHaveLength(expectedBadgeCount);
});

test('exports the selected receipts as CSV', async () => {
  const { exporter } = await renderApp({ receipts: buildReceipts(3) });
  await selectStores1And2();

  await pressButton('Export');
  await pressButton('Export');

  expect(readSharedCsvColumn(exporter, 'store').sort()).toEqual(['Store 1', 'Store 2']);
});

test('shares the selected receipts as one PDF and counts its pages meanwhile', async () => {
  const { exporter, imageStorage } = await renderApp({ receipts: buildReceipts(3) });
  imageStorage.encodeBase64Jpeg = addDelay(imageStorage.encodeBase64Jpeg, 1000);
  await selectStores1And2();

  await pressButton('PDF');
  await advanceTime(1000);
  expect(getButton('1 of 2')).toBeBusy();
  await advanceTime(1000);

  expect(exporter.sharedFiles).toMatchObject([{ fileName: 'Hikae_2025-03-04.pdf' }]);
  expect(new Set(exporter.sharedFiles[0]?.text.match(/Store \d/g))).toEqual(new Set(['Store 1', 'Store 2']));
});

test('states the limit of a PDF', async () => {
  await renderApp({ receipts: buildReceipts(31), isPro: true });
  await pressButton('Select');
  await pressButton('All');

  await pressButton('PDF');

  expect(screen.getByText(/^A PDF holds up to 30 receipts/)).toBeOnTheScreen();
});

test('deletes the selected receipts after a confirmation', async () => {
  await renderApp({ receipts: buildReceipts(3) });
  await selectStores1And2();

  await pressButton('Delete');
  expect(queryHeading('Delete 2 receipts?')).toBeOnTheScreen();
  await pressButton('Delete');

  expect(getListedStoreNames()).toEqual(['Store 3']);
  expect(queryHeading('Receipts')).toBeOnTheScreen();
});
