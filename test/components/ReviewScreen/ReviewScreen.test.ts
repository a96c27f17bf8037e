import { fireEvent, screen } from '@testing-library/react-native';

import { buildDraft, buildReceipt } from '@/test/fakes/builders';
import { advanceTime, doublePressButton, enterText, pressButton, runAnimationsOnClock } from '@/test/support/events';
import { addDelay, fillStorage, STORAGE_FULL_MESSAGE } from '@/test/support/faults';
import {
  getAnnouncements,
  getButton,
  getInput,
  getListedStoreNames,
  getRowTexts,
  queryHeading,
} from '@/test/support/queries';
import { buildReceipts } from '@/test/support/records';
import { relaunchApp, renderApp } from '@/test/support/renderApp';
import { renderReview } from '@/test/support/renderReview';

describe('saving', () => {
  test('saves once for a double tap', async () => {
    await renderReview();

    await doublePressButton('Save');

    expect(getListedStoreNames()).toEqual(['みどり青果店']);
    expect(getAnnouncements()).toEqual(['Receipt saved']);
  });

  test('keeps the form when the storage is full, and saves it once there is space', async () => {
    const services = await renderReview();
    await enterText('Store', 'Midori Greens');
    fillStorage(services);

    await pressButton('Save');
    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(getAnnouncements()).toEqual([STORAGE_FULL_MESSAGE]);

    services.keyValueStorage.writeError = null;
    await pressButton('Save');
    expect(getListedStoreNames()).toEqual(['Midori Greens']);
  });

  test.each(['Close', 'Buy for ¥980'])('keeps the form that the cap refused after "%s" on Upgrade', async (label) => {
    await renderReview({ receipts: buildReceipts(10) });
    await enterText('Memo', 'Party supplies');

    await pressButton('Save');
    expect(screen.getByText(/^You have used all 10 free receipts/)).toBeOnTheScreen();
    await pressButton(label);

    expect(getInput('Memo')).toHaveDisplayValue('Party supplies');
    expect(getButton('Save')).toBeEnabled();
  });

  test('links to a receipt with the same date and total, and still saves', async () => {
    await renderReview({ receipts: [buildReceipt({ totalMinor: 1280, memo: 'First copy' })] });

    await pressButton('View it');
    expect(screen.getByText('First copy')).toBeOnTheScreen();
    await pressButton('Back');
    await pressButton('Save');

    expect(getListedStoreNames()).toEqual(['みどり青果店', 'Corner Market']);
  });

  test('adds the image to the receipt with the same date and total', async () => {
    await renderReview({ receipts: [buildReceipt({ totalMinor: 1280 })] });

    await pressButton('Add as a page');
    await pressButton('Add');

    expect(getListedStoreNames()).toEqual(['Corner Market']);
    await pressButton('Corner Market');
    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });
});

describe('a batch', () => {
  test('starts each draft with a new form', async () => {
    await renderReview({ draftCount: 2, isPro: true });
    await enterText('Memo', 'First page');

    await pressButton('Save and next');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(getInput('Memo')).toHaveDisplayValue('');
  });

  test('deletes a discarded image and shows the next draft', async () => {
    const { imageStorage } = await renderReview({ draftCount: 2, isPro: true });

    await pressButton('Discard');
    expect(queryHeading('Discard this receipt?')).toBeOnTheScreen();
    await pressButton('Discard');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(imageStorage.files.size).toBe(1);
  });

  test('ignores Save and the fields 400 ms after a tap on "Save and next"', async () => {
    await renderReview({ draftCount: 3, isPro: true });
    const animationSpy = runAnimationsOnClock();

    fireEvent.press(getButton('Save and next'));
    for (let milliseconds = 0; milliseconds < 400; milliseconds += 50) await advanceTime(50);
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    expect(getInput('Total')).toHaveDisplayValue('1280');
    fireEvent.press(getButton(/^More/));
    fireEvent.press(getButton(/^Save/));
    await advanceTime(1000);
    animationSpy.mockRestore();

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    expect(getButton(/^More/)).toBeCollapsed();
    expect(getButton('Save and next')).toBeEnabled();
  });

  test('makes one receipt of two images with "Use the next image"', async () => {
    await renderReview({ draftCount: 2, isPro: true });

    await pressButton('Add a page');
    await pressButton('Use the next image');
    await pressButton('Save');

    expect(getListedStoreNames()).toEqual(['みどり青果店']);
    expect(screen.queryByText('Review now')).toBeNull();
  });

  test('resumes with the typed values after the app is killed', async () => {
    const services = await renderReview({ draftCount: 3, isPro: true });
    await pressButton('Save and next');
    await enterText('Total', '1380');

    await relaunchApp(services);
    await pressButton('Review now');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    expect(getInput('Total')).toHaveDisplayValue('1380');
  });
});

test('stores a deleted digit while the write of that digit is in progress', async () => {
  const services = await renderReview({
    drafts: [buildDraft({ typedValues: { amountText: '138', currency: 'JPY' } })],
  });
  const { keyValueStorage } = services;
  keyValueStorage.setItem = addDelay(keyValueStorage.setItem, 1000);

  await enterText('Total', '1380');
  await enterText('Total', '138');
  await advanceTime(2000);

  await relaunchApp(services);
  await pressButton('Review now');
  expect(getInput('Total')).toHaveDisplayValue('138');
});

describe('an entry without a receipt', () => {
  async function openManualEntry(): Promise<void> {
    await renderApp();
    await pressButton('Add a receipt');
    await pressButton('Type it in');
  }

  test('is dated today', async () => {
    await openManualEntry();

    await enterText('Store', 'Aozora Railway');
    await enterText('Total', '490');
    await pressButton('Save');

    expect(getRowTexts()).toEqual([['Aozora Railway', '¥490', 'Mon, Mar 10']]);
  });

  test('closes without a question and leaves no draft while it is untouched', async () => {
    await openManualEntry();

    await pressButton('Close');

    expect(queryHeading('Receipts')).toBeOnTheScreen();
    expect(screen.queryByText('Review now')).toBeNull();
  });
});

describe('closing', () => {
  test('keeps the unsaved images as drafts', async () => {
    await renderReview({ draftCount: 2 });

    await pressButton('Close');
    expect(queryHeading('Keep 2 receipts as drafts?')).toBeOnTheScreen();
    await pressButton('Keep for later');

    expect(getButton('Review now')).toBeOnTheScreen();
  });

  test('discards the unsaved images and keeps the saved receipt', async () => {
    const { imageStorage } = await renderReview({ draftCount: 3 });
    await pressButton('Save and next');

    await pressButton('Close');
    await pressButton('Discard');

    expect(getListedStoreNames()).toEqual(['みどり青果店']);
    expect(screen.queryByText('Review now')).toBeNull();
    expect(imageStorage.files.size).toBe(2);
  });

  test('says so when the typed values could not be stored', async () => {
    fillStorage(await renderReview());
    await enterText('Memo', 'Party supplies');

    await pressButton('Close');

    expect(screen.getByText(/^What you typed last could not be stored.* Storage full/)).toBeOnTheScreen();
  });

  test('stores the typed values when there is space again', async () => {
    const services = await renderReview();
    fillStorage(services);
    await enterText('Memo', 'Party supplies');
    services.keyValueStorage.writeError = null;

    await pressButton('Close');
    await pressButton('Keep for later');
    await pressButton('Review now');

    expect(getInput('Memo')).toHaveDisplayValue('Party supplies');
  });

  test('keeps the typed values when the question is cancelled', async () => {
    await renderReview();
    await enterText('Memo', 'Party supplies');

    await pressButton('Close');
    await pressButton('Cancel');

    expect(getInput('Memo')).toHaveDisplayValue('Party supplies');
  });
});
