import type { CheckedRecords } from './migration';

/** Moves to `damagedRecords` each record whose id repeats an earlier one or does not start with `idPrefix`. */
export function checkIds<T extends { id: string }>(records: CheckedRecords<T>, idPrefix = ''): CheckedRecords<T> {
  const remainingIds = new Set<string>();
  records.validRecords.forEach(({ id }) => id.startsWith(idPrefix) && remainingIds.add(id));
  if (remainingIds.size === records.validRecords.length) return records;

  const result: CheckedRecords<T> = { validRecords: [], damagedRecords: [...records.damagedRecords] };
  for (const record of records.validRecords) {
    if (remainingIds.delete(record.id)) result.validRecords.push(record);
    else result.damagedRecords.push(record);
  }
  return result;
}
