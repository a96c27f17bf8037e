import { screen } from '@testing-library/react-native';

import { buildDeadline, buildPage, buildPdfPages, buildReceipt, buildTag } from '@/test/fakes/builders';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { emitSystemEvent, enterText, longPressButton, pressButton, pressControl } from '@/test/support/events';
import { fillStorage, STORAGE_FULL_MESSAGE } from '@/test/support/faults';
import {
  getAnnouncements,
  getButton,
  getInput,
  getListedStoreNames,
  getTexts,
  queryHeading,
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

async function renderDetail(shownReceipt = receipt): Promise<FakeServices> {
  const services = await renderApp({ receipts: [shownReceipt], tags: [tag], isPro: true });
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

  test('shows a refund as negative, with its tax and registration number', async () => {
    await renderDetail(buildReceipt({ isRefund: true, taxMinor: 90, registrationNumber: 'T8000000000001' }));

    expect(getTexts(screen.root)).toEqual(expect.arrayContaining(['−¥1,000', 'Refund', '−¥90', 'T8000000000001']));
  });

  test('shows no page and no warning for a typed entry', async () => {
    await renderDetail(buildReceipt({ pages: [] }));

    expect(getTexts(screen.root).slice(0, 3)).toEqual(['Receipt', 'Edit', 'Corner Market']);
    expect(screen.queryByLabelText('Receipt image')).toBeNull();
  });

  test('shares each original PDF under its own name', async () => {
    const pages = [...buildPdfPages(2, 'invoice.pdf'), ...buildPdfPages(1, '保証書.pdf')];
    const { exporter } = await renderDetail(buildReceipt({ pages }));

    await pressButton('invoice.pdf · 2 pages');
    await pressButton('保証書.pdf · 1 page');

    expect(exporter.sharedFiles).toMatchObject([{ fileName: 'invoice.pdf' }, { fileName: '保証書.pdf' }]);
  });

  test('shares a PDF that is named after the receipt', async () => {
    const { exporter } = await renderDetail();

    await pressButton('Share PDF');

    expect(exporter.sharedFiles).toMatchObject([{ fileName: '2025-03-04_Corner-Market_1000JPY.pdf' }]);
  });
});

describe('deletion', () => {
  test.each([
    {
      name: 'images, a PDF and reminders',
      deletedReceipt: buildReceipt({ pages: [buildPage(), ...buildPdfPages(3)], deadlines: receipt.deadlines }),
      expected: '¥1,000 · Corner Market This also deletes 1 image, 1 PDF and 2 reminders. You cannot undo this.',
    },
    {
      name: 'a typed entry',
      deletedReceipt: buildReceipt({ pages: [] }),
      expected: '¥1,000 · Corner Market You cannot undo this.',
    },
  ])('says what it removes for $name', async ({ deletedReceipt, expected }) => {
    await renderDetail(deletedReceipt);

    await pressButton('Delete');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('returns to the list after a success', async () => {
    await renderDetail();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(getAnnouncements()).toEqual(['Receipt deleted']);
    expect(queryHeading('No receipts yet')).toBeOnTheScreen();
  });

  test('keeps the receipt when its deletion is cancelled', async () => {
    await renderDetail();
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(screen.getByText('Printer paper')).toBeOnTheScreen();
  });

  test('stays open and reports a failure', async () => {
    fillStorage(await renderDetail());

    await pressButton('Delete');
    await pressButton('Delete');

    expect(getAnnouncements()).toEqual([`Nothing was deleted ${STORAGE_FULL_MESSAGE}`]);
    expect(queryHeading('Receipt')).toBeOnTheScreen();
  });

  test('reports the real count when the disk fills after the first receipt', async () => {
    const services = await renderApp({ receipts: buildReceipts(2) });
    const { setItem } = services.keyValueStorage;
    jest.spyOn(services.keyValueStorage, 'setItem').mockImplementationOnce(async (key, value) => {
      await setItem(key, value);
      fillStorage(services);
    });
    await longPressButton('Store 1');
    await pressControl('checkbox', 'Store 2');

    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText('Deleted only 1 of 2 receipts')).toBeOnTheScreen();
  });
});

describe('a notification of the open receipt', () => {
  test.each(['Edit', 'Return'])('closes the unchanged form behind "%s"', async (buttonName) => {
    const { notifier } = await renderDetail();
    await pressButton(buttonName);

    await emitSystemEvent(() => notifier.pressNotification(receipt.id));
    await pressButton('Back');

    expect(getListedStoreNames()).toEqual(['Corner Market']);
  });

  test('closes the form also when another receipt covers it', async () => {
    const otherReceipt = buildReceipt({ storeName: 'Bakery', transactionDate: '2025-03-01' });
    const { notifier } = await renderApp({ receipts: [receipt, otherReceipt], initialUrl: `/receipt/${receipt.id}` });
    await pressButton('Edit');
    await emitSystemEvent(() => notifier.pressNotification(otherReceipt.id));

    await emitSystemEvent(() => notifier.pressNotification(receipt.id));
    await pressButton('Back');

    expect(getListedStoreNames()).toEqual(['Corner Market', 'Bakery']);
  });

  test('asks before it closes a form with changes', async () => {
    const { notifier } = await renderDetail();
    await pressButton('Edit');
    await enterText('Memo', 'Ink');

    await emitSystemEvent(() => notifier.pressNotification(receipt.id));
    await pressButton('Keep editing');

    expect(getInput('Memo')).toHaveDisplayValue('Ink');
  });
});
