import { fireEvent, screen } from '@testing-library/react-native';

import type { Page } from '@/domain/records';
import { buildPage, buildPdfPages, buildReceipt } from '@/test/fakes/builders';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { emitSystemEvent, pressButton } from '@/test/support/events';
import { fillStorage, STORAGE_FULL_MESSAGE } from '@/test/support/faults';
import { getTexts, queryHeading, queryModal } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

const firstPage = buildPage();
const secondPage = buildPage();

function renderEdit(pages: Page[]): Promise<FakeServices> {
  const receipt = buildReceipt({ pages });
  return renderApp({ receipts: [receipt], initialUrl: `/receipt/${receipt.id}/edit` });
}

function getShownImagePath(): string {
  return screen.getByLabelText('Receipt image').props.source[0].uri.replace('file:///documents/', '');
}

describe('the panel', () => {
  test('opens the viewer on the page that it shows', async () => {
    await renderEdit([firstPage, secondPage]);

    await pressButton('Page 1 of 2');
    await pressButton('View full screen');

    expect(queryHeading('Page 2 of 2')).toBeOnTheScreen();
  });

  test('shows a placeholder for a missing page, and still shows the next', async () => {
    await renderEdit([firstPage, secondPage]);

    fireEvent(screen.getByLabelText('Receipt image'), 'error', { nativeEvent: { error: 'ENOENT' } });
    expect(screen.getByText('The image is missing')).toBeOnTheScreen();

    await pressButton('Page 1 of 2');
    expect(getShownImagePath()).toBe(secondPage.imageUri);
  });
});

describe('adding', () => {
  test('gives a typed entry its first page', async () => {
    await renderEdit([]);

    await pressButton('Add a photo or PDF');
    await pressButton('Photos');

    expect(screen.getByLabelText('Receipt image')).toBeOnTheScreen();
  });

  test('offers no source at 20 pages', async () => {
    await renderEdit(buildPdfPages(20));

    await pressButton('Add a page');

    expect(getTexts(queryModal()!)).toEqual([
      'Add a page',
      'A receipt holds up to 20 pages.',
      'Reorder or remove pages',
    ]);
  });
});

describe('the page list', () => {
  test('moves a page', async () => {
    await renderEdit([firstPage, secondPage]);
    await pressButton('Reorder or remove pages');

    await pressButton('Move page 2 up');
    await pressButton('Done');

    expect(getShownImagePath()).toBe(secondPage.imageUri);
  });

  test('removes a page after a confirmation above the sheet', async () => {
    await renderEdit([firstPage, secondPage]);
    await pressButton('Reorder or remove pages');

    await pressButton('Remove page 1');
    await pressButton('Remove');
    await pressButton('Done');

    expect(getShownImagePath()).toBe(secondPage.imageUri);
  });

  test('says that an original PDF is removed with its last page', async () => {
    await renderEdit([firstPage, ...buildPdfPages(1)]);
    await pressButton('Reorder or remove pages');

    await pressButton('Remove page 2');

    expect(screen.getByText('The original PDF, invoice.pdf, is removed with it.')).toBeOnTheScreen();
  });
});

describe('crop and rotate', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderEdit([firstPage]);
    services.imageStorage.sourceSize = { width: 600, height: 1000 };
    await pressButton('Crop and rotate');
    await pressButton('Rotate');
  });

  test("replaces the page with the area that a screen reader's user chose", async () => {
    const event = { nativeEvent: { actionName: 'decrement' } };
    await emitSystemEvent(() => fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', event));

    await pressButton('Done');

    expect(services.imageStorage.writes).toMatchObject([{ path: getShownImagePath(), width: 950, height: 570 }]);
  });

  test('writes nothing after Reset', async () => {
    await pressButton('Reset');
    await pressButton('Done');

    expect(services.imageStorage.writes).toEqual([]);
    expect(queryModal()).toBeUndefined();
  });

  test('stays open when the disk is full', async () => {
    fillStorage(services);
    services.imageStorage.writeError = new Error('ENOSPC');

    await pressButton('Done');

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(queryHeading('Crop and rotate')).toBeOnTheScreen();
  });
});

test('a missing thumbnail loads again when the list is shown again, as after a restore', async () => {
  await renderApp({ receipts: [buildReceipt()] });
  const queryThumbnail = () => screen.queryByTestId('thumbnail-image', { includeHiddenElements: true });
  fireEvent(queryThumbnail()!, 'error', { nativeEvent: { error: 'ENOENT' } });
  expect(queryThumbnail()).toBeNull();

  await pressButton('Corner Market');
  await pressButton('Back');

  expect(queryThumbnail()).not.toBeNull();
});
