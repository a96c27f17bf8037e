import { getMedian } from './geometry';
import type { Cell, Row } from './rows';
import { BUSINESS_TYPE_ONLY_KEYWORDS } from './storeNameKeywords';
import { extractStoreName, isCompanyName } from './storeNameText';
import { foldText } from './text';

/** A text that can be the store name, and where it is printed. */
export interface PrintedName {
  name: string;
  source: 'header' | 'joinedRows' | 'label' | 'greeting' | 'footer' | 'website';
  rowIndex: number;
  cells: Cell[];
}

const HEADER_ROW_RATIO = 0.25;
const MIN_HEADER_ROW_COUNT = 8;
const MAX_HEADER_ROW_COUNT = 16;

const NAME_LABEL_PATTERN =
  /(?:^\W?(?:ご利用)?(?:加盟店名?|店舗?名|事業者名|発行者)|(?:商户|商家|门店|店铺|商店|单位|销售方)名称?|收款单位|^(?:MERCHANT(?: NAME)?|STORE NAME|SOLD BY) ?:|\b(?:OWNED|OPERATED|MANAGED) BY|\bDIMILIKI(?: OLEH)?)(?:[ /(]*MERCHANT(?: NAME)?)?[\]】) :]*(.*)/i;
const GREETING_PATTERNS = [
  /WELCOME ?TO ?(?!OUR)([^!]*)/i,
  /THANK.{0,8}FOR ?(?:(?:SHOPPING|DINING|EATING|STAYING) ?(?:AT|WITH)?|CHOOSING|VISITING) ?([^!,.]*)/i,
  /欢迎(?:光临|惠顾)([^!,。]+)/,
  /^(?:本日は|毎度|いつも|この度は)?、?(.+?)(?:を|に|へ)(?:ご利用|ご来店|お越し)(?:いただ|頂|賜|くださり|下さり)/,
];
const PRONOUN_PATTERN = /^(?:US|HERE|TODAY|OUR)\b|^当/i;
const WEBSITE_PATTERN = /(?:WWW\. ?|https?:\/\/(?!www))([A-Z][A-Z\d-]{2,})\. ?(?:COM?|NET|CA|JP|CN)\b/i;
const CONTINUATION_START_PATTERN = /^(?:&|AND\b|(?:\(\w+\) ?|CO\.? ?)*(?:SDN|BHD|S\/B|LTD|LLC|INC)\b)/i;
const CONTINUATION_END_PATTERN = /(?:&|\bAND|^THE|\bOF|\bSDN\.?|^(?:株式|有限)会社)$/i;
const MAX_LOGO_PART_LENGTH = 12;
const MIN_LOGO_HEIGHT_RATIO = 1.25;
// Neighboring cells belong to one name when they are at most this many line heights apart.
const MAX_WORD_GAP = 1.5;

function joinCellTexts(cells: Cell[]): string {
  return cells.map(({ text }) => text).join(' ');
}

function buildPrintedNames(
  text: string,
  source: PrintedName['source'],
  rowIndex: number,
  cells: Cell[],
): PrintedName[] {
  const name = extractStoreName(text);
  if (name === null) return [];
  const foldedName = foldText(name);
  const nameCells = cells.filter(({ text: cellText }) => {
    const foldedText = foldText(cellText);
    return foldedText !== '' && (foldedName.includes(foldedText) || foldedText.includes(foldedName));
  });
  return [{ name, source, rowIndex, cells: nameCells.length > 0 ? nameCells : cells }];
}

export function getTextHeight(cells: Cell[]): number {
  return getMedian(cells.map(({ height }) => height));
}

/** Splits a row where a wide gap separates its cells. */
function splitIntoPhrases({ cells }: Row): Cell[][] {
  const phrases: Cell[][] = [];
  cells.forEach((cell, index) => {
    const previous = cells[index - 1];
    const gap = previous ? cell.centerX - previous.centerX - (cell.width + previous.width) / 2 : Infinity;
    if (gap > MAX_WORD_GAP * cell.height) phrases.push([cell]);
    else phrases.at(-1)?.push(cell);
  });
  return phrases;
}

function isLogoPart({ text, cells }: Row, bodyHeight: number): boolean {
  return (
    text.length <= MAX_LOGO_PART_LENGTH &&
    /^[A-Z][A-Za-z' ]+$/.test(text) &&
    getTextHeight(cells) >= bodyHeight * MIN_LOGO_HEIGHT_RATIO
  );
}

function isNameContinued(row: Row, nextRow: Row, bodyHeight: number): boolean {
  return (
    CONTINUATION_END_PATTERN.test(row.text) ||
    CONTINUATION_START_PATTERN.test(nextRow.text) ||
    (/^[A-Z]/i.test(nextRow.text) && BUSINESS_TYPE_ONLY_KEYWORDS.test(foldText(nextRow.text))) ||
    (isLogoPart(row, bodyHeight) &&
      isLogoPart(nextRow, bodyHeight) &&
      extractStoreName(nextRow.text) !== null &&
      !foldText(nextRow.text).includes(foldText(row.text)))
  );
}

function findHeaderNames(rows: Row[], bodyHeight: number): PrintedName[] {
  const rowCount = Math.min(Math.max(rows.length * HEADER_ROW_RATIO, MIN_HEADER_ROW_COUNT), MAX_HEADER_ROW_COUNT);
  return rows.slice(0, rowCount).flatMap((row) => {
    if (CONTINUATION_START_PATTERN.test(row.text)) return [];
    const names = splitIntoPhrases(row).flatMap((cells) =>
      buildPrintedNames(joinCellTexts(cells), 'header', row.index, cells),
    );
    const nextRow = rows[row.index + 1];
    if (!nextRow || !isNameContinued(row, nextRow, bodyHeight)) return names;
    const cells = [...row.cells, ...nextRow.cells];
    return [...buildPrintedNames(joinCellTexts(cells), 'joinedRows', row.index, cells), ...names];
  });
}

/** Returns the name that `row` introduces: `capturedText`, or the next row when that is empty. */
function findIntroducedNames(
  capturedText: string,
  source: PrintedName['source'],
  row: Row,
  nextRow: Row | undefined,
): PrintedName[] {
  const nameRow = capturedText === '' && nextRow ? nextRow : row;
  const text = nameRow === row ? capturedText : nameRow.text;
  return PRONOUN_PATTERN.test(text) ? [] : buildPrintedNames(text, source, nameRow.index, nameRow.cells);
}

function findMarkedNames(row: Row, nextRow: Row | undefined): PrintedName[] {
  const labelledText = NAME_LABEL_PATTERN.exec(row.text)?.[1];
  if (labelledText !== undefined) return findIntroducedNames(labelledText, 'label', row, nextRow);
  const greetedText = GREETING_PATTERNS.map((pattern) => pattern.exec(row.text)).find(Boolean)?.[1];
  if (greetedText !== undefined) return findIntroducedNames(greetedText, 'greeting', row, nextRow);
  const domainName = WEBSITE_PATTERN.exec(row.text)?.[1];
  if (domainName) return buildPrintedNames(domainName, 'website', row.index, row.cells);
  return [];
}

/** Returns the header's rows, and the names elsewhere that a label, greeting, website, legal form or contact row marks. */
export function findPrintedNames(rows: Row[], contactRowIndexes: Set<number>, bodyHeight: number): PrintedName[] {
  const headerNames = findHeaderNames(rows, bodyHeight);
  const lastHeaderRowIndex = headerNames.at(-1)?.rowIndex ?? -1;
  const footerNames = rows
    .slice(lastHeaderRowIndex + 1)
    .filter(({ text }) => !CONTINUATION_START_PATTERN.test(text))
    .filter(
      ({ text, index }) => isCompanyName(text) || contactRowIndexes.has(index + 1) || contactRowIndexes.has(index - 1),
    )
    .flatMap((row) =>
      splitIntoPhrases(row).flatMap((cells) => buildPrintedNames(joinCellTexts(cells), 'footer', row.index, cells)),
    );
  return [...headerNames, ...rows.flatMap((row) => findMarkedNames(row, rows[row.index + 1])), ...footerNames];
}
