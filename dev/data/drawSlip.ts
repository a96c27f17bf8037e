import type { Slip } from './slips';

const WIDTH = 580;
const MARGIN = 36;
const BARCODE_HEIGHT = 60;
const BARCODE_INSET = 90;
const BAR_WIDTHS = [2, 4, 2, 6, 2, 2, 4, 6, 4, 2, 2];
const PAPER_COLOR = '#FAF9F4';
const INK_COLOR = '#29292B';
const FONT_FAMILY = '"Noto Sans Mono CJK JP", monospace';

const ROW_STYLES = {
  logo: { font: 'bold 44px', height: 96 },
  heading: { font: '29px', height: 64 },
  body: { font: '23px', height: 38 },
  caption: { font: '19px', height: 34 },
  total: { font: 'bold 35px', height: 58 },
  rule: { font: '19px', height: 28 },
};

export function drawSlip(slip: Slip): OffscreenCanvas {
  const rowsHeight = slip.reduce((sum, { style }) => sum + ROW_STYLES[style].height, 0);
  const canvas = new OffscreenCanvas(WIDTH, rowsHeight + BARCODE_HEIGHT + 3 * MARGIN);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for height=${canvas.height}`);

  context.fillStyle = PAPER_COLOR;
  context.fillRect(0, 0, WIDTH, canvas.height);
  context.fillStyle = INK_COLOR;
  context.textBaseline = 'middle';

  let top = MARGIN;
  for (const { style, text, value } of slip) {
    const { font, height } = ROW_STYLES[style];
    const y = top + height / 2;
    context.font = `${font} ${FONT_FAMILY}`;
    if (style === 'rule') for (let x = MARGIN; x < WIDTH - MARGIN; x += 7) context.fillRect(x, y, 4, 1);
    context.textAlign = value ? 'left' : 'center';
    context.fillText(text, value ? MARGIN : WIDTH / 2, y);
    context.textAlign = 'right';
    context.fillText(value ?? '', WIDTH - MARGIN, y);
    top += height;
  }

  for (let barIndex = 0, x = BARCODE_INSET; x < WIDTH - BARCODE_INSET; barIndex += 1) {
    const barWidth = BAR_WIDTHS[barIndex % BAR_WIDTHS.length] ?? 0;
    context.fillRect(x, top + MARGIN / 2, barWidth, BARCODE_HEIGHT);
    x += barWidth + 2 + (barIndex % 3);
  }
  return canvas;
}
