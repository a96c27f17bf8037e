import type { ImageSize } from './images';
import { chooseStoreName, findKnownStore } from './knownStore';
import { parseReceipt } from './parser/parseReceipt';
import { buildReceiptText } from './parser/rows';
import type { BoundingBox, OcrLine, ParseContext, ParsedField, Point } from './parser/types';
import type { CalendarDate, Page, Receipt, Tag } from './records';
import { getTagNames } from './tags';

const MAX_READ_PDF_PAGE_COUNT = 3;

/** The area of a page that a value was read from. */
export interface PageRegion {
  /** The stored path of the page's image. */
  imageUri: string;
  /** Has the aspect ratio of the image, and gives the units of `box`. */
  imageSize: ImageSize;
  box: BoundingBox;
}

export interface RecognizedField<T> extends Omit<ParsedField<T>, 'boundingBox'> {
  /** Null for a store name that is only known from a saved receipt. */
  region: PageRegion | null;
}

export interface Recognition extends Pick<Receipt, 'currency' | 'isRefund' | 'ocrRaw' | 'ocrConfidence'> {
  storeName: RecognizedField<string> | null;
  transactionDate: RecognizedField<CalendarDate> | null;
  totalMinor: RecognizedField<number> | null;
  taxMinor: RecognizedField<number> | null;
  registrationNumber: RecognizedField<string> | null;
  /** The tags of the saved receipt that the store was recognized by. */
  knownTagNames: string[];
}

export type RecognitionResult = { status: 'recognized'; recognition: Recognition } | { status: 'noText' | 'failed' };

export interface PageText extends Omit<PageRegion, 'box'> {
  lines: OcrLine[];
}

/** Pages as the parser takes them: at the width of the first, each below the one before. */
export interface PageStack {
  lines: OcrLine[];
  pages: (Omit<PageRegion, 'box'> & { offsetY: number })[];
}

/** Only the first pages of a PDF are read. Its later pages are usually terms and conditions. */
export function shouldReadPage(page: Page, pages: Page[]): boolean {
  if (!page.pdf) return true;
  return pages.filter(({ pdf }) => pdf?.pdfUri === page.pdf?.pdfUri).indexOf(page) < MAX_READ_PDF_PAGE_COUNT;
}

export function stackPages(pageTexts: PageText[]): PageStack {
  const stack: PageStack = { lines: [], pages: [] };
  let offsetY = 0;
  for (const { lines, imageSize, ...page } of pageTexts) {
    const width = stack.pages[0]?.imageSize.width ?? imageSize.width;
    const scale = width / imageSize.width;
    const movePoint = ({ x, y }: Point): Point => ({ x: x * scale, y: y * scale + offsetY });
    for (const { cornerPoints, ...line } of lines) {
      stack.lines.push({ ...line, cornerPoints: cornerPoints.map(movePoint) as OcrLine['cornerPoints'] });
    }
    stack.pages.push({ ...page, imageSize: { width, height: imageSize.height * scale }, offsetY });
    offsetY += imageSize.height * scale;
  }
  return stack;
}

function locateField<T>({ pages }: PageStack, parsedField: ParsedField<T> | null): RecognizedField<T> | null {
  if (!parsedField) return null;
  const { boundingBox: box, ...field } = parsedField;
  const stackedPage = pages.findLast(({ offsetY }) => offsetY <= box.y + box.height / 2);
  if (!stackedPage) return { ...field, region: null };
  const { offsetY, ...page } = stackedPage;
  return { ...field, region: { ...page, box: { ...box, y: box.y - offsetY } } };
}

export function buildOcrFields(lines: OcrLine[]): Pick<Receipt, 'ocrRaw' | 'ocrConfidence'> {
  const confidenceSum = lines.reduce((sum, line) => sum + line.confidence, 0);
  return { ocrRaw: buildReceiptText(lines), ocrConfidence: lines.length > 0 ? confidenceSum / lines.length : 0 };
}

export function buildRecognition(
  stack: PageStack,
  context: ParseContext,
  receipts: Receipt[],
  tags: Tag[],
): Recognition {
  const parsed = parseReceipt(stack.lines, context);
  const ocrFields = buildOcrFields(stack.lines);
  const printedName = locateField(stack, parsed.storeName);
  const knownStore = findKnownStore(receipts, ocrFields.ocrRaw, printedName?.value);
  return {
    storeName: knownStore
      ? { ...chooseStoreName(printedName, knownStore), region: printedName?.region ?? null }
      : printedName,
    transactionDate: locateField(stack, parsed.transactionDate),
    totalMinor: locateField(stack, parsed.totalMinor),
    taxMinor: locateField(stack, parsed.taxMinor),
    registrationNumber: locateField(stack, parsed.registrationNumber),
    currency: parsed.currency,
    isRefund: parsed.isRefund,
    knownTagNames: getTagNames(knownStore?.receipt.tagIds ?? [], tags),
    ...ocrFields,
  };
}
