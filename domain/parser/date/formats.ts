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

interface DateFormat {
  pattern: RegExp;
  parseFields: (fields: DateFields) => DateParts[];
  isLoose?: boolean;
}

const CENTURY_YEAR_OFFSET = 2000;
const REIWA_YEAR_OFFSET = 2018;
const HEISEI_YEAR_OFFSET = 1988;
const MONTH_NAMES = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];

// The placeholders that `compileFormat` expands. A date ends at a non-digit, or at a time that is joined on.
const FORMAT_PARTS: Record<string, string> = {
  YYYY: '([12]\\d{3})',
  YEAR: "'?(20\\d\\d|\\d\\d)",
  NN: '(\\d\\d?)',
  MONTH: '(JAN|FEB|MAR|APR|MAY|JUN|JU[L1I]|AUG|SEP|[O0]CT|N[O0]V|DEC)(?:UARY|RUARY|CH|IL|E|Y|UST|T|T?EMBER|OBER)?',
  ORDINAL: '(?:ST|ND|RD|TH)?',
  SEP: ' ?[-/.][ -]?',
  GAP: '[-/., ]{0,3}',
  START: '(?<!\\d[-/.]?)',
  END: '(?=[012]\\d:\\d\\d|\\d:\\d\\d|$|[^\\d:]|:\\D)',
  LAST: '(?![-/.]\\d+(?![\\d:]))',
};

function compileFormat(template: string): RegExp {
  return new RegExp(
    template.replace(/<([A-Z]+)>/g, (_, name: string) => FORMAT_PARTS[name] ?? ''),
    'gi',
  );
}

function parseYear(yearText: string): number {
  return Number(yearText) + (yearText.length <= 2 ? CENTURY_YEAR_OFFSET : 0);
}

function parseYearFirst([year, month, day]: DateFields): DateParts[] {
  return [{ year: parseYear(year), month: Number(month), day: Number(day) }];
}

function parseEraDate([eraYear, month, day]: DateFields, yearOffset: number): DateParts[] {
  return parseYearFirst([String(yearOffset + (eraYear === '元' ? 1 : Number(eraYear))), month, day]);
}

function parseNamedMonthDate([year, monthName, day]: DateFields): DateParts[] {
  const correctedName = monthName.toUpperCase().replace('0', 'O').replace(/[1I]/, 'L');
  return parseYearFirst([year, String(MONTH_NAMES.indexOf(correctedName) + 1), day]);
}

function parseUnorderedDate([first, second, third]: DateFields): DateParts[] {
  const fieldsByOrder: [DateOrder, DateFields][] = [
    ['YMD', [first, second, third]],
    ['MDY', [third, first, second]],
    ['DMY', [third, second, first]],
  ];
  return fieldsByOrder
    .filter(([, [year]]) => year.length > 1)
    .flatMap(([order, fields]) => parseYearFirst(fields).map((parts) => ({ ...parts, order })));
}

const DATE_FORMATS: DateFormat[] = [
  {
    pattern: compileFormat('([12](?: ?\\d){3}) ?年 ?(\\d ?\\d?) ?月 ?(\\d \\d(?= ?日)|\\d\\d?)'),
    parseFields: parseYearFirst,
  },
  { pattern: compileFormat('(20\\d\\d) ?/ ?<NN> ?/ ?<NN><END>'), parseFields: parseYearFirst },
  { pattern: compileFormat('<START><YYYY><SEP><NN><SEP><NN><END><LAST>'), parseFields: parseYearFirst },
  {
    pattern: compileFormat('(?:令 ?和|(?<![A-Z])R)[ .]?(\\d\\d?|元) ?[-/.年] ?<NN> ?[-/.月] ?<NN><END>'),
    parseFields: (fields) => parseEraDate(fields, REIWA_YEAR_OFFSET),
  },
  {
    pattern: compileFormat('(?:平 ?成|(?<![A-Z])H)[ .]?(\\d\\d) ?[-/.年] ?<NN> ?[-/.月] ?<NN><END>'),
    parseFields: (fields) => parseEraDate(fields, HEISEI_YEAR_OFFSET),
  },
  {
    // A year of one or two digits without an era name is Western, Reiwa or Heisei.
    pattern: compileFormat('(?<!\\d)<NN> ?年 ?<NN> ?月 ?<NN>'),
    parseFields: (fields) =>
      [CENTURY_YEAR_OFFSET, REIWA_YEAR_OFFSET, HEISEI_YEAR_OFFSET].flatMap((offset) => parseEraDate(fields, offset)),
  },
  {
    pattern: compileFormat('<START>(20\\d\\d)[-/. ]<MONTH>[-/. ]<NN><END>(?!,? ?20\\d\\d)'),
    parseFields: parseNamedMonthDate,
  },
  {
    pattern: compileFormat("<MONTH><GAP><NN><ORDINAL>(?:[-/.,' ]{1,3}|(?=20\\d\\d))<YEAR><END>"),
    parseFields: ([month, day, year]) => parseNamedMonthDate([year, month, day]),
  },
  {
    pattern: compileFormat('<NN><ORDINAL><GAP><MONTH><GAP><YEAR><END>'),
    parseFields: ([day, month, year]) => parseNamedMonthDate([year, month, day]),
  },
  { pattern: compileFormat('<START><NN><SEP><NN><SEP>(20\\d\\d)'), parseFields: parseUnorderedDate },
  ...['/', '-', '\\.'].map((separator) => ({
    pattern: compileFormat(`<START><NN> ?${separator} ?<NN> ?${separator} ?<NN><END><LAST>`),
    parseFields: parseUnorderedDate,
  })),
  // Joined to the number before or after it.
  { pattern: compileFormat('(20\\d\\d)[-/]<NN>[-/](\\d\\d)'), parseFields: parseYearFirst, isLoose: true },
  { pattern: compileFormat('([0-3]?\\d)/<NN>/<YEAR>'), parseFields: parseUnorderedDate, isLoose: true },
  // With misread separators.
  {
    pattern: compileFormat('(20\\d\\d)(?=.{0,8}[年月日/])\\D{1,2} ?<NN>[^\\d:]{1,3}<NN>'),
    parseFields: parseYearFirst,
    isLoose: true,
  },
  // Without separators.
  { pattern: compileFormat('(?<!\\d)(20\\d\\d)(\\d\\d)(\\d\\d)'), parseFields: parseYearFirst, isLoose: true },
  {
    pattern: compileFormat('\\b(\\d\\d)[ /]?(\\d\\d)[ /]?(20\\d\\d)<END>'),
    parseFields: parseUnorderedDate,
    isLoose: true,
  },
];

const MISREAD_ZERO_PATTERN = /(?<![A-Z])O(?=[\d/])|(?<=\d)O(?![A-Z])/gi;
// A dot-matrix zero has a slash, and no month or day starts with 8.
const SLASHED_ZERO_PATTERN = /(?<=[年月])[8日](?=\d[月日])/g;
const MISREAD_ONE_PATTERN = /(?<![A-Za-z])[Il](?=[\d/])|(?<=\d)[Il](?![A-Za-z])/g;
const MISREAD_HYPHEN_PATTERN = /(?<=\d)[ー一](?=\d)/g;
const TWO_DIGITS_PATTERN = /\d\D*\d/;

/** Returns the dates in `rowText`. Where two formats overlap, the preferred one is kept. */
export function findDateMatches(rowText: string): DateMatch[] {
  if (!TWO_DIGITS_PATTERN.test(rowText)) return [];
  const text = rowText
    .replace(MISREAD_ZERO_PATTERN, '0')
    .replace(SLASHED_ZERO_PATTERN, '0')
    .replace(MISREAD_ONE_PATTERN, '1')
    .replace(MISREAD_HYPHEN_PATTERN, '-');
  const matches: DateMatch[] = [];
  DATE_FORMATS.forEach(({ pattern, parseFields, isLoose = false }, formatIndex) => {
    for (const match of text.matchAll(pattern)) {
      const [first = '', second = '', third = ''] = match.slice(1).map((field) => field.replaceAll(' ', ''));
      const startIndex = match.index;
      const endIndex = startIndex + match[0].length;
      if (matches.some((other) => other.startIndex < endIndex && other.endIndex > startIndex)) continue;
      const readings = parseFields([first, second, third]).filter(({ month, day }) => month <= 12 && day <= 31);
      if (readings.length === 0) continue;
      matches.push({ readings, formatIndex, isLooseFormat: isLoose, startIndex, endIndex });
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
