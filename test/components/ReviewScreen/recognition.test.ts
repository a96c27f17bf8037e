import { fireEvent, screen } from '@testing-library/react-native';

import { buildLines } from '@/test/domain/parser/receiptFixtures';
import { buildDraft, buildPdfPages, buildReceipt, buildTag } from '@/test/fakes/builders';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { advanceTime, enterText, pressButton } from '@/test/support/events';
import { addDelay } from '@/test/support/faults';
import { getButton, getInput, getRowTexts, getTexts } from '@/test/support/queries';
import { renderReview } from '@/test/support/renderReview';

const ROWS_WITHOUT_TOTAL_LINE = ['みどり青果店', '2025年3月4日', 'りんご|¥300', 'いちご|¥980'];

const DOLLAR_ROWS = ['MAPLE HARDWARE', '02/18/2025', 'TOTAL|$20.00'];

function getHighlightLabels(): string[] {
  return screen.queryAllByText(/^Check the \w+$| not found$/).flatMap(getTexts);
}

function delayRecognition({ recognizer }: FakeServices): void {
  recognizer.recognizeText = addDelay(recognizer.recognizeText, 2000);
}

test('names a PDF, and says how many of its pages are shown', async () => {
  await renderReview({ drafts: [buildDraft({ pages: buildPdfPages(500, 'order.pdf').slice(0, 20) })] });

  expect(screen.getByText('order.pdf')).toBeOnTheScreen();
  expect(screen.getByText('Check these against the original PDF.')).toBeOnTheScreen();
  expect(screen.getByText('Showing 20 of 500 pages. The whole PDF is kept.')).toBeOnTheScreen();
});

test('only asks for a comparison with the original when every value is confident', async () => {
  await renderReview();

  expect(screen.getByText('Scans can be wrong. Check against the paper original, and keep it.')).toBeOnTheScreen();
  expect(getHighlightLabels()).toEqual([]);
});

test('shows a crop and an outline for each of the three fields', async () => {
  await renderReview();

  expect(screen.getByRole('img', { name: 'Store as printed on the receipt' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Date as printed on the receipt' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Total as printed on the receipt' })).toBeOnTheScreen();
  expect(screen.getAllByTestId(/-outline$/)).toHaveLength(3);
});

test('disables Save until the image is read', async () => {
  await renderReview({ configureServices: delayRecognition });
  expect(screen.getByText('Reading the receipt on this phone…')).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();

  await advanceTime(2000);

  expect(getButton('Save')).toBeEnabled();
});

test('does not append typed digits to a total that was read while its input had the focus', async () => {
  await renderReview({ configureServices: delayRecognition });
  fireEvent(getInput('Total'), 'focus');
  await advanceTime(2000);

  await enterText('Total', `${getInput('Total').props.value}5`);

  expect(getInput('Total')).toHaveDisplayValue('5');
});

test('saves typed values while the recognizer does not answer', async () => {
  await renderReview({
    drafts: [buildDraft({ typedValues: { storeName: 'Kiosk', transactionDate: '2025-03-04' } })],
    configureServices: ({ recognizer }) => (recognizer.recognizeText = () => new Promise(() => undefined)),
  });

  await enterText('Total', '500');
  await pressButton('Save');

  expect(getRowTexts()).toEqual([['Kiosk', '¥500', 'Tue, Mar 4']]);
});

test.each([
  { message: /^No text was found/, error: null },
  { message: /^The receipt could not be read/, error: new Error('recognizeText rejected') },
])('highlights three empty fields under $message', async ({ message, error }) => {
  await renderReview({ rows: [], configureServices: ({ recognizer }) => (recognizer.error = error) });

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getHighlightLabels()).toEqual(['Store not found', 'Date not found', 'Total not found']);
});

test('reads again on Retry', async () => {
  const { recognizer } = await renderReview({
    configureServices: (services) => (services.recognizer.error = new Error('recognizeText rejected')),
  });
  recognizer.error = null;

  await pressButton('Retry');

  expect(getInput('Total')).toHaveDisplayValue('1280');
});

test('highlights a total that is not confident, and fills it from an alternative', async () => {
  await renderReview({ rows: ROWS_WITHOUT_TOTAL_LINE });
  expect(getInput('Total')).toHaveDisplayValue('980');
  expect(getHighlightLabels()).toContain('Check the total');

  await pressButton('¥300');

  expect(getInput('Total')).toHaveDisplayValue('300');
  expect(getHighlightLabels()).not.toContain('Check the total');
});

test('offers Today for an empty date', async () => {
  await renderReview({ rows: ['みどり青果店', '合計|¥500'] });

  await pressButton('Today');

  expect(getButton('Date: Today, Mar 10')).toBeOnTheScreen();
});

describe('a saved receipt with the same phone number', () => {
  const [commonTag, storeTag] = [buildTag({ name: 'Work' }), buildTag({ name: 'Groceries' })];
  const receipts = [
    buildReceipt({ tagIds: [commonTag.id] }),
    buildReceipt({ tagIds: [commonTag.id] }),
    buildReceipt({ storeName: 'Midori Greens', tagIds: [storeTag.id], ocrRaw: 'みどり青果店\nTEL 03-0000-0141' }),
  ];

  beforeEach(() => renderReview({ receipts, tags: [commonTag, storeTag] }));

  test('prefills the store name', () => {
    expect(getInput('Store')).toHaveDisplayValue('Midori Greens');
  });

  test('has its tags offered first', () => {
    expect(screen.getAllByRole('checkbox', { checked: false }).flatMap(getTexts)).toEqual(['Groceries', 'Work']);
  });
});

test('takes the printed currency for a total typed during the read, which clears its error', async () => {
  await renderReview({ rows: ['MAPLE HARDWARE', 'TOTAL|$20.50'], configureServices: delayRecognition });
  await enterText('Total', '20.50');
  await pressButton('Save');
  expect(screen.getByText(/has no decimals/)).toBeOnTheScreen();

  await advanceTime(2000);

  expect(getButton('Currency: USD')).toBeOnTheScreen();
  expect(screen.queryByText(/has no decimals/)).toBeNull();
});

test('highlights the currency of another typed amount until one is chosen', async () => {
  await renderReview({ rows: DOLLAR_ROWS, configureServices: delayRecognition });
  await enterText('Total', '3000');
  await advanceTime(2000);
  expect(getHighlightLabels()).toContain('Check the currency');

  await pressButton(/^USD$/);

  expect(getHighlightLabels()).not.toContain('Check the currency');
  expect(getButton('Currency: USD')).toBeOnTheScreen();
});

test('reads an added page, and keeps the typed values', async () => {
  const { recognizer } = await renderReview({ rows: [] });
  await enterText('Total', '1380');
  recognizer.lines = buildLines(['みどり青果店', '2025年3月4日', '合計|¥1,280']);

  await pressButton('Add a page');
  await pressButton('Photos');

  expect(getInput('Store')).toHaveDisplayValue('みどり青果店');
  expect(getInput('Total')).toHaveDisplayValue('1380');
});

test('keeps and highlights the values that the read of a rotated page does not confirm', async () => {
  const { recognizer } = await renderReview();
  recognizer.lines = buildLines(ROWS_WITHOUT_TOTAL_LINE);

  await pressButton('Crop and rotate');
  await pressButton(/^Rotate/);
  await pressButton('Done');
  await pressButton(/^Check/);

  expect(getInput('Total')).toHaveDisplayValue('1280');
  expect(getHighlightLabels()).toEqual(['Check the total', 'Check the tax', 'Check the number']);
});
