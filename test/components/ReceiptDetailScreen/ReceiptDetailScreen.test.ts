import { fireEvent, screen } from '@testing-library/react-native';

import { buildDeadline, buildReceipt, buildTag } from '@/test/fakes/builders';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { enterText, pressButton, pressControl } from '@/test/support/events';
import { fillStorage, STORAGE_FULL_MESSAGE } from '@/test/support/faults';
import {
  getActiveQueries,
  getAnnouncements,
  getButton,
  getInput,
  getListedStoreNames,
  getRowTexts,
  getTexts,
  queryHeading,
  queryModal,
} from '@/test/support/queries';
import { buildReceipts } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';

const tag = buildTag({ name: 'Work' });
const receipt = buildReceipt({
  memo: 'Printer paper',
  tagIds: [tag.id],
  createdAt: new Date(2025, 2, 5, 8, 30).toISOString(),
  updatedAt: new Date(2025, 2, 6, 19, 5).toISOString(),
  deadlines: [buildDeadline({ date: '2025-03-18', leadDays: [1, 7] })],
});

async function renderDetail(): Promise<FakeServices> {
  const services = await renderApp({ receipts: [receipt], tags: [tag], isPro: true });
  await pressButton('Corner Market');
  return services;
}

describe('detail', () => {
  test('shows every field and both timestamps', async () => {
    await renderDetail();

    expect(getTexts(screen.root)).toEqual(
      expect.arrayContaining([
        'Corner Market',
        'Tuesday, March 4, 2025',
        '¥1,000',
        'Printer paper',
        'Work',
        'Added Mar 5, 2025, 08:30\nEdited Mar 6, 2025, 19:05',
      ]),
    );
  });

  test('shows both kinds of deadline, set or not', async () => {
    await renderDetail();

    expect(getTexts(getButton('Return'))).toEqual(['Return', 'Mar 18, 2025', 'In 8 days']);
    expect(getTexts(getButton('Warranty'))).toEqual(['Warranty', 'Not set']);
  });

  test('opens the image full screen', async () => {
    await renderDetail();

    await pressButton('View full screen');

    expect(queryModal()).toBeOnTheScreen();
    expect(getActiveQueries().getByLabelText('Receipt image')).toBeOnTheScreen();
  });

  test('shows a placeholder when the image does not load', async () => {
    await renderDetail();

    fireEvent(screen.getByLabelText('Receipt image'), 'error', { nativeEvent: { error: 'ENOENT' } });

    expect(screen.getByText('The image is missing')).toBeOnTheScreen();
  });

  test('shares a PDF that is named after the receipt', async () => {
    const { exporter } = await renderDetail();

    await pressButton('Share PDF');

    expect(exporter.sharedFiles).toMatchObject([{ fileName: '2025-03-04_Corner-Market_1000JPY.pdf' }]);
  });

  test('says what a deletion removes', async () => {
    await renderDetail();

    await pressButton('Delete');

    expect(screen.getByText(/^Corner Market, ¥1,000\. Its image and 2 reminders are deleted too/)).toBeOnTheScreen();
  });

  test('keeps the receipt when its deletion is cancelled', async () => {
    await renderDetail();
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(screen.getByText('Printer paper')).toBeOnTheScreen();
  });

  test('reports a failed deletion and keeps the receipt', async () => {
    fillStorage(await renderDetail());

    await pressButton('Delete');
    await pressButton('Delete');

    expect(getAnnouncements()).toEqual([STORAGE_FULL_MESSAGE]);
    expect(getListedStoreNames()).toEqual(['Corner Market']);
  });
});

describe('editing', () => {
  test('shows a saved change on the detail screen and in the list', async () => {
    await renderDetail();
    await pressButton('Edit');

    await enterText('Total', '1380');
    await pressControl('checkbox', 'Work');
    await pressButton('Save');

    expect(screen.getByText('¥1,380')).toBeOnTheScreen();
    expect(screen.getByText(/Edited Mar 10, 2025, 12:00$/)).toBeOnTheScreen();
    await pressButton('Back');
    expect(getRowTexts()).toEqual([['Corner Market', '¥1,380', 'Tue, Mar 4', 'Return: 8 days left']]);
  });

  test('leaves an unchanged form without asking', async () => {
    await renderDetail();
    await pressButton('Edit');

    await pressButton('Back');

    expect(queryHeading('Receipt')).toBeOnTheScreen();
  });

  test('keeps unsaved changes on "Keep editing"', async () => {
    await renderDetail();
    await pressButton('Edit');
    await enterText('Memo', 'Ink');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(getInput('Memo')).toHaveDisplayValue('Ink');
  });

  test('drops unsaved changes on "Discard" at a second prompt', async () => {
    await renderDetail();
    await pressButton('Edit');
    await enterText('Memo', 'Ink');
    await pressButton('Back');
    await pressButton('Keep editing');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('Printer paper')).toBeOnTheScreen();
  });

  test('keeps the form when the storage is full', async () => {
    fillStorage(await renderDetail());
    await pressButton('Edit');
    await enterText('Memo', 'Ink');

    await pressButton('Save');

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(getInput('Memo')).toHaveDisplayValue('Ink');
  });

  test('saves a change on the free tier with more than 10 receipts', async () => {
    await renderApp({ receipts: [receipt, ...buildReceipts(10)], initialUrl: `/receipt/${receipt.id}` });
    await pressButton('Edit');

    await enterText('Memo', 'Ink');
    await pressButton('Save');

    expect(screen.getByText('Ink')).toBeOnTheScreen();
  });
});
