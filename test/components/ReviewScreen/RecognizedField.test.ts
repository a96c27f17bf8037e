import { screen } from '@testing-library/react-native';

import { buildLines } from '@/test/domain/parser/receiptFixtures';
import { buildReceipt, buildTag } from '@/test/fakes/builders';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { advanceTime, enterText, pressButton } from '@/test/support/events';
import { addDelay } from '@/test/support/faults';
import { getButton, getInput, getTexts } from '@/test/support/queries';
import { renderReview } from '@/test/support/renderReview';

const ROWS_WITHOUT_TOTAL_LINE = ['みどり青果店', '2025年3月4日', 'りんご|¥300', 'いちご|¥980'];

function getHighlightLabels(): string[] {
  return screen.queryAllByText(/^Check the \w+$| not found$/).flatMap(getTexts);
}

function delayRecognition({ recognizer }: FakeServices): void {
  recognizer.recognizeText = addDelay(recognizer.recognizeText, 2000);
}

test('asks for a comparison with the original', async () => {
  await renderReview();

  expect(screen.getByText('Scans can be wrong. Check against the paper original, and keep it.')).toBeOnTheScreen();
});

test('highlights no confident value', async () => {
  await renderReview();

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

test.each([
  { outcome: 'finds no text', error: null },
  { outcome: 'fails', error: new Error('recognizeText rejected') },
])('highlights three empty fields when recognition $outcome', async ({ error }) => {
  await renderReview({ rows: [], configureServices: ({ recognizer }) => (recognizer.error = error) });

  expect(screen.getByText(/^No text was found/)).toBeOnTheScreen();
  expect(getHighlightLabels()).toEqual(['Store not found', 'Date not found', 'Total not found']);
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

  expect(getButton('Date: Mar 10, 2025')).toBeOnTheScreen();
});

test('reads the other script when the first finds no total line', async () => {
  const chineseLines = buildLines(['青禾生活超市', '2025-01-21', '合计|¥86.50']);

  await renderReview({
    rows: ROWS_WITHOUT_TOTAL_LINE,
    configureServices: ({ recognizer }) => (recognizer.linesByScript.chinese = chineseLines),
  });

  expect(getInput('Total')).toHaveDisplayValue('86.50');
  expect(getButton('Currency: CNY')).toBeOnTheScreen();
});

describe('a saved receipt with the same phone number', () => {
  const [commonTag, shopTag] = [buildTag({ name: 'Work' }), buildTag({ name: 'Groceries' })];
  const receipts = [
    buildReceipt({ tagIds: [commonTag.id] }),
    buildReceipt({ tagIds: [commonTag.id] }),
    buildReceipt({ storeName: 'Midori Greens', tagIds: [shopTag.id], ocrRaw: 'みどり青果店\nTEL 03-0000-0141' }),
  ];

  beforeEach(() => renderReview({ receipts, tags: [commonTag, shopTag] }));

  test('prefills the store name', () => {
    expect(getInput('Store')).toHaveDisplayValue('Midori Greens');
  });

  test('has its tags offered first', () => {
    expect(screen.getAllByRole('checkbox', { checked: false }).flatMap(getTexts)).toEqual(['Groceries', 'Work']);
  });
});

test('keeps a value that was typed while the image was being read', async () => {
  await renderReview({ configureServices: delayRecognition });

  await enterText('Store', 'Midori Greens');
  await advanceTime(2000);

  expect(getInput('Store')).toHaveDisplayValue('Midori Greens');
  expect(getInput('Total')).toHaveDisplayValue('1,280');
});

test('reads a rotated image again, and keeps the typed values', async () => {
  const { imageStorage, recognizer } = await renderReview({ rows: [] });
  await enterText('Total', '1380');
  recognizer.lines = buildLines(['みどり青果店', '2025年3月4日', '合計|¥1,280']);

  await pressButton('Rotate and read again');

  expect(imageStorage.writes).toMatchObject([{ rotationDegrees: 90 }]);
  expect(getInput('Store')).toHaveDisplayValue('みどり青果店');
  expect(getButton('Date: Mar 4, 2025')).toBeOnTheScreen();
  expect(getInput('Total')).toHaveDisplayValue('1380');
});

test('keeps the currency of a typed amount when the image is read again', async () => {
  const { recognizer } = await renderReview({ rows: [] });
  await enterText('Total', '5200');
  recognizer.lines = buildLines(['MAPLE HARDWARE', '02/18/2025', 'TOTAL|$34.90']);

  await pressButton('Rotate and read again');

  expect(getButton(/^Currency:/)).toHaveAccessibleName('Currency: JPY');
});
