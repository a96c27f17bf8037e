import { screen } from '@testing-library/react-native';

import { buildReceipt } from '@/test/fakes/builders';
import { doublePressButton, enterText, pressButton } from '@/test/support/events';
import { fillStorage, STORAGE_FULL_MESSAGE } from '@/test/support/faults';
import { getAnnouncements, getButton, getInput, getListedStoreNames, queryHeading } from '@/test/support/queries';
import { buildReceipts } from '@/test/support/records';
import { relaunchApp } from '@/test/support/renderApp';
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

    await pressButton('A saved receipt has the same date and total.');
    expect(screen.getByText('First copy')).toBeOnTheScreen();
    await pressButton('Back');
    await pressButton('Save');

    expect(getListedStoreNames()).toEqual(['みどり青果店', 'Corner Market']);
  });
});

describe('a batch', () => {
  test('starts each page with a new form', async () => {
    await renderReview({ draftCount: 2, isPro: true });
    await enterText('Memo', 'First page');

    await pressButton('Save and next');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(getInput('Memo')).toHaveDisplayValue('');
  });

  test('deletes a discarded image and shows the next page', async () => {
    const { imageStorage } = await renderReview({ draftCount: 2, isPro: true });

    await pressButton('Discard');
    expect(queryHeading('Discard this image?')).toBeOnTheScreen();
    await pressButton('Discard');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(imageStorage.files.size).toBe(1);
  });

  test('offers the unsaved images on the list after the app is killed', async () => {
    const services = await renderReview({ draftCount: 3, isPro: true });
    await pressButton('Save and next');

    await relaunchApp(services);
    await pressButton('2 images are not saved as receipts yet.');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  test('keeps the unsaved images as drafts', async () => {
    await renderReview({ draftCount: 2 });

    await pressButton('Close');
    expect(queryHeading('Keep 2 images as drafts?')).toBeOnTheScreen();
    await pressButton('Keep for later');

    expect(getButton('2 images are not saved as receipts yet.')).toBeOnTheScreen();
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

  test('keeps the typed values when the question is cancelled', async () => {
    await renderReview();
    await enterText('Memo', 'Party supplies');

    await pressButton('Close');
    await pressButton('Cancel');

    expect(getInput('Memo')).toHaveDisplayValue('Party supplies');
  });
});
