import { screen } from '@testing-library/react-native';

import { buildReceipt, buildTag } from '@/test/fakes/builders';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { enterText, pressButton, pressControl } from '@/test/support/events';
import { fillStorage, STORAGE_FULL_MESSAGE } from '@/test/support/faults';
import { getAnnouncements, getInput, getListedStoreNames, getRowTexts, queryHeading } from '@/test/support/queries';
import { buildReceipts } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';

const tag = buildTag({ name: 'Work' });
const receipt = buildReceipt({ totalMinor: 12_000, tagIds: [tag.id] });

async function renderEdit(receipts = [receipt]): Promise<FakeServices> {
  const services = await renderApp({ receipts, tags: [tag], initialUrl: `/receipt/${receipt.id}` });
  await pressButton('Edit');
  return services;
}

async function addPage(): Promise<void> {
  await pressButton('Add a page');
  await pressButton('Photos');
}

test('shows a saved change on the detail screen and in the list', async () => {
  await renderEdit();

  await enterText('Total', '1380');
  await pressControl('checkbox', 'Work');
  await pressButton('Save');

  expect(screen.getByText(/Edited Mar 10, 2025, 12:00$/)).toBeOnTheScreen();
  await pressButton('Back');
  expect(getRowTexts()).toEqual([['Corner Market', '¥1,380', 'Tue, Mar 4']]);
});

test('saves ¥1,200 after one backspace in ¥12,000', async () => {
  await renderEdit();

  await enterText('Total', getInput('Total').props.value.slice(0, -1));
  await pressButton('Save');

  expect(screen.getByText('¥1,200')).toBeOnTheScreen();
});

test('saves the fields under More', async () => {
  await renderEdit();

  await pressButton('More');
  await pressControl('switch', 'Refund');
  await enterText('Tax included', '1,090');
  await enterText('Registration number', '1-2345-6789-0123');
  await pressButton('Save');

  expect(screen.getByText('−¥12,000')).toBeOnTheScreen();
  expect(screen.getByText('−¥1,090')).toBeOnTheScreen();
  expect(screen.getByText('T1234567890123')).toBeOnTheScreen();
});

test.each(['Back', 'Save'])('leaves an unchanged form on %s without a message or a new Edited time', async (label) => {
  await renderEdit();

  await pressButton(label);

  expect(queryHeading('Receipt')).toBeOnTheScreen();
  expect(screen.queryByText(/Edited Mar 10/)).toBeNull();
  expect(getAnnouncements()).toEqual([]);
});

test('keeps unsaved changes on "Keep editing"', async () => {
  await renderEdit();
  await enterText('Memo', 'Ink');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(getInput('Memo')).toHaveDisplayValue('Ink');
});

test('drops unsaved changes on "Discard" at a second prompt', async () => {
  await renderEdit();
  await enterText('Total', '5');
  await pressButton('Back');
  await pressButton('Keep editing');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByText('¥12,000')).toBeOnTheScreen();
});

test('keeps the form when the storage is full', async () => {
  fillStorage(await renderEdit());
  await enterText('Memo', 'Ink');

  await pressButton('Save');

  expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
  expect(getInput('Memo')).toHaveDisplayValue('Ink');
});

test('saves a change on the free tier with more than 10 receipts', async () => {
  await renderEdit([receipt, ...buildReceipts(10)]);

  await enterText('Memo', 'Ink');
  await pressButton('Save');

  expect(screen.getByText('Ink')).toBeOnTheScreen();
});

test('makes an added page searchable, and changes no field', async () => {
  await renderEdit();

  await addPage();
  await pressButton('Save');

  expect(screen.getByText('¥12,000')).toBeOnTheScreen();
  await pressButton('Back');
  await enterText('Search receipts', 'ほうれん草');
  expect(getListedStoreNames()).toEqual(['Corner Market']);
});

test('asks about an unsaved page, and deletes its file on "Discard"', async () => {
  const { imageStorage } = await renderEdit();
  await addPage();

  await pressButton('Back');
  await pressButton('Discard');

  expect([...imageStorage.files.keys()].sort()).toEqual([receipt.imageUri, receipt.thumbUri]);
});
