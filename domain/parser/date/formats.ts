export type DateOrder = 'YMD' | 'MDY' | 'DMY';

/** One way to read a printed date. It may not exist in the calendar. */
export interface DateParts {
  year: number;
  month: number;
  day: number;
  /** Set when the format itself does not fix the order. */
  order?: DateOrder;
}

export interface DateMatch {
  readings: DateParts[];
  /** The index of the format in order of preference. */
  formatIndex: number;
  /** True for a format that other numbers also have, or that is damaged. */
  isLooseFormat: boolean;
  startIndex: number;
  endIndex: number;
}

type DateFields = [string, string, string];
type DateFormat = [template: string, parseFields: (fields: DateFields) => DateParts[]];

const CENTURY_YEAR_OFFSET = 2000;
const REIWA_YEAR_OFFSET = 2018;
const HEISEI_YEAR_OFFSET = 1988;
const MONTH_NAMES = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];

// The placeholders of a template. A date ends at a non-digit, or at a time that is joined on.
const FORMAT_PARTS: Record<string, string> = {
  YYYY: '([12]\\d{3})',
  YEAR: "['’´]?((?:19|20)\\d\\d|\\d\\d)",
  NN: '(\\d\\d?)',
  MONTH: '(JAN|FEB|MAR|APR|MAY|JUN|JU[L1I]|AUG|SEP|[O0]CT|N[O0]V|DEC)(?:UARY|RUARY|CH|IL|E|Y|UST|T|T?EMBER|OBER)?',
  ORDINAL: '(?:ST|ND|RD|TH)?',
  SEP: ' ?[-/.ー一][ -]?',
  GAP: '[^\\w:]{0,3}',
  BREAK: "(?:[-/.,' ]{1,3}|(?=20\\d\\d))",
  START: '(?<!\\d[-/.]?)',
  END: '(?=[012]\\d:\\d\\d|\\d:\\d\\d|$|[^\\d:]|:\\D)',
  LAST: '(?![-/.]\\d+(?![\\d:]))',
};

/** A year of two digits from 80 on is in the 20th century. */
function parseYearFirst([year, month, day]: DateFields): DateParts[] {
  const yearOffset = year.length > 2 ? 0 : CENTURY_YEAR_OFFSET - (Number(year) >= 80 ? 100 : 0);
  return [{ year: yearOffset + Number(year), month: Number(month), day: Number(day) }];
}

/** Returns a parser that gives one reading for each era in `yearOffsets`. */
function createEraParser(...yearOffsets: number[]): DateFormat[1] {
  return ([year, month, day]) =>
    yearOffsets.flatMap((offset) => parseYearFirst([String(offset + (year === '元' ? 1 : Number(year))), month, day]));
}

function parseMonthName([year, monthName, day]: DateFields): DateParts[] {
  const correctedName = monthName.toUpperCase().replace('0', 'O').replace(/[1I]/, 'L');
  return parseYearFirst([year, String(MONTH_NAMES.indexOf(correctedName) + 1), day]);
}

function parseUnorderedDate([first, second, third]: DateFields): DateParts[] {
  const parseOrder = (order: DateOrder, year: string, month: string, day: string): DateParts[] =>
    year.length > 1 ? parseYearFirst([year, month, day]).map((parts) => ({ ...parts, order })) : [];
  const yearLastReadings = [...parseOrder('MDY', third, first, second), ...parseOrder('DMY', third, second, first)];
  return [...parseOrder('YMD', first, second, third), ...yearLastReadings];
}

const STRICT_FORMATS: DateFormat[] = [
  ['([12](?: ?\\d){3}) ?年 ?(\\d ?\\d?) ?月 ?(\\d \\d(?= ?日)|\\d\\d?)', parseYearFirst],
  ['(20\\d\\d) ?/ ?<NN> ?/ ?<NN><END>', parseYearFirst],
  ['<START><YYYY><SEP><NN><SEP><NN><END><LAST>', parseYearFirst],
  ['(?:令 ?和|(?<![A-Z])R)[ .]?(\\d\\d?|元) ?[-/.年] ?<NN> ?[-/.月] ?<NN><END>', createEraParser(REIWA_YEAR_OFFSET)],
  ['(?:平 ?成|(?<![A-Z])H)[ .]?(\\d\\d) ?[-/.年] ?<NN> ?[-/.月] ?<NN><END>', createEraParser(HEISEI_YEAR_OFFSET)],
  ['(?<!\\d)<NN> ?年 ?<NN> ?月 ?<NN>', createEraParser(CENTURY_YEAR_OFFSET, REIWA_YEAR_OFFSET, HEISEI_YEAR_OFFSET)],
  ['<START>(20\\d\\d)[-/. ]<MONTH>[-/. ]<NN><END>(?!,? ?20\\d\\d)', parseMonthName],
  ['<MONTH><GAP><NN><ORDINAL><BREAK><YEAR><END><LAST>', ([month, day, year]) => parseMonthName([year, month, day])],
  ['<NN><ORDINAL><GAP><MONTH><GAP><YEAR><END>', ([day, month, year]) => parseMonthName([year, month, day])],
  ['<START><NN><SEP><NN><SEP>(20\\d\\d)', parseUnorderedDate],
  ['<START><NN> ?/ ?<NN> ?/ ?<NN><END><LAST>', parseUnorderedDate],
  ['<START><NN> ?[-ー一] ?<NN> ?[-ー一] ?<NN><END><LAST>', parseUnorderedDate],
  ['<START><NN> ?\\. ?<NN> ?\\. ?<NN><END><LAST>', parseUnorderedDate],
];
// Joined to the number before or after it, with misread separators, or without any.
const LOOSE_FORMATS: DateFormat[] = [
  ['(20\\d\\d)[-/]<NN>[-/](\\d\\d)', parseYearFirst],
  ['([0-3]?\\d)/<NN>/<YEAR>', parseUnorderedDate],
  ['(20\\d\\d)(?=.{0,8}[年月日/])\\D{1,2} ?<NN>[^\\d:]{1,3}<NN>', parseYearFirst],
  ['(?<!\\d)(20\\d\\d) ?(\\d\\d) ?(\\d\\d)', parseYearFirst],
  ['\\b(\\d\\d)[ /]?(\\d\\d)[ /]?(20\\d\\d)<END>', parseUnorderedDate],
];
const DATE_FORMATS = [...STRICT_FORMATS, ...LOOSE_FORMATS].map(([template, parseFields], index) => {
  const source = template.replace(/<([A-Z]+)>/g, (_, name: string) => FORMAT_PARTS[name] ?? '');
  return { pattern: new RegExp(source, 'gi'), parseFields, isLooseFormat: index >= STRICT_FORMATS.length };
});

// The letter O, or the 8 or 日 that a slashed dot-matrix zero gives at the start of a month or day.
const MISREAD_ZERO_PATTERN = /(?<![A-Z])O(?=[\d/])|(?<=\d)O(?![A-Z])|(?<=[年月])[8日](?=\d[月日])/gi;
const MISREAD_ONE_PATTERN = /(?<![A-Za-z])[Il](?=[\d/])|(?<=\d)[Il](?![A-Za-z])/g;
const TWO_DIGITS_PATTERN = /\d\D*\d/;

/** Returns the dates in `rowText`. Where two formats overlap, the preferred one is kept. */
export function findDateMatches(rowText: string): DateMatch[] {
  if (!TWO_DIGITS_PATTERN.test(rowText)) return [];
  const text = rowText.replace(MISREAD_ZERO_PATTERN, '0').replace(MISREAD_ONE_PATTERN, '1');
  const matches: DateMatch[] = [];
  DATE_FORMATS.forEach(({ pattern, parseFields, isLooseFormat }, formatIndex) => {
    for (const match of text.matchAll(pattern)) {
      const [first = '', second = '', third = ''] = match.slice(1).map((field) => field.replaceAll(' ', ''));
      const startIndex = match.index;
      const endIndex = startIndex + match[0].length;
      if (matches.some((other) => other.startIndex < endIndex && other.endIndex > startIndex)) continue;
      const readings = parseFields([first, second, third]).filter(({ month, day }) => month <= 12 && day <= 31);
      if (readings.length === 0) continue;
      matches.push({ readings, formatIndex, isLooseFormat, startIndex, endIndex });
    }
  });
  return matches;
}

/** Japanese bank slips and tickets print a Reiwa year without its era name, as in 07-03-04. */
export function addReiwaReading<T extends DateMatch>(match: T): T {
  const reiwaReadings = match.readings
    .filter(({ order, year }) => order === 'YMD' && year < REIWA_YEAR_OFFSET)
    .map((parts) => ({ ...parts, year: parts.year - CENTURY_YEAR_OFFSET + REIWA_YEAR_OFFSET }));
  return { ...match, readings: [...match.readings, ...reiwaReadings] };
}
