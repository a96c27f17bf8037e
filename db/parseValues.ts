// Turns the text of one stored value into its valid part and its damaged part.
import { AppError } from '@/domain/errors';
import { isObject } from '@/domain/guards';
import type { CheckedRecords } from '@/domain/migration';
import { CURRENT_SCHEMA_VERSION } from '@/domain/records';

// Each record starts with its id, and so does a deadline inside a receipt. A quotation mark in a text is escaped.
const RECORD_START_PATTERN = /(?=\{"id":"[^"]*","(?!receiptId"|kind"))/;

export interface ParsedValue<T> {
  value: T;
  /** `records` is null when the text was not a readable list. */
  damage: { text: string; records: unknown[] | null } | null;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** In format 1, only the settings state their version. */
function getSchemaVersion(storedValue: Record<string, unknown>): number {
  const schemaVersion = typeof storedValue.schemaVersion === 'number' ? storedValue.schemaVersion : 1;
  if (schemaVersion > CURRENT_SCHEMA_VERSION) {
    throw new AppError(
      'archiveTooNew',
      `Stored schemaVersion=${schemaVersion} is newer than CURRENT_SCHEMA_VERSION=${CURRENT_SCHEMA_VERSION}`,
    );
  }
  return schemaVersion;
}

export function hasCurrentSchemaVersion(text: string | null): boolean {
  const storedValue = parseJson(text ?? '');
  return isObject(storedValue) && getSchemaVersion(storedValue) === CURRENT_SCHEMA_VERSION;
}

/** One end of a damaged bare array is enough to recognize it. */
function hasArrayBracket(text: string): boolean {
  return text.startsWith('[{') || (text.endsWith('}]') && !text.startsWith('{'));
}

/** Parses the object that `text` starts with, and ignores what follows it. */
function parseLeadingObject(text: string): unknown {
  for (let endIndex = text.indexOf('}'); endIndex !== -1; endIndex = text.indexOf('}', endIndex + 1)) {
    const value = parseJson(text.slice(0, endIndex + 1));
    if (value !== undefined) return value;
  }
  return undefined;
}

/** Reads `{ schemaVersion, records }`, or the bare array of format 1. */
export function parseList<T>(
  text: string | null,
  parseRecords: (records: unknown[], schemaVersion: number) => CheckedRecords<T>,
): ParsedValue<T[]> {
  if (text === null) return { value: [], damage: null };

  const storedValue = parseJson(text);
  const storedList = isObject(storedValue) ? storedValue : {};
  const isBareArray = Array.isArray(storedValue) || hasArrayBracket(text);
  // A list that has lost its `schemaVersion` must not be migrated again, which would reset the newer fields.
  const schemaVersion = isBareArray ? 1 : Math.max(2, getSchemaVersion(storedList));
  const records = isBareArray ? storedValue : storedList.records;
  if (!Array.isArray(records)) {
    // Each record is parsed alone, so that a damaged character costs only its own record.
    const readableRecords = text.split(RECORD_START_PATTERN).map(parseLeadingObject);
    return { value: parseRecords(readableRecords, schemaVersion).validRecords, damage: { text, records: null } };
  }

  const { validRecords, damagedRecords } = parseRecords(records, schemaVersion);
  const damage = damagedRecords.length > 0 ? { text: JSON.stringify(damagedRecords), records: damagedRecords } : null;
  return { value: validRecords, damage };
}

/** Reads a single record. A field that `parseFields` leaves out as invalid takes its value from `defaultRecord`. */
export function parseRecord<T extends object>(
  text: string | null,
  defaultRecord: T,
  parseFields: (storedValue: object, schemaVersion: number) => Partial<T>,
): ParsedValue<T> {
  if (text === null) return { value: defaultRecord, damage: null };

  const storedValue = parseJson(text);
  const validFields = isObject(storedValue) ? parseFields(storedValue, getSchemaVersion(storedValue)) : {};
  const isComplete = Object.keys(defaultRecord).every((name) => name in validFields);
  return { value: { ...defaultRecord, ...validFields }, damage: isComplete ? null : { text, records: null } };
}
