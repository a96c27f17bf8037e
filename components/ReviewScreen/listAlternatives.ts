import type { ParsedField } from '@/domain/parser/types';

/** Returns every candidate of `parsedField` except `currentValue`, or none when the field is confident. */
export function listAlternatives<Value>(parsedField: ParsedField<Value> | null, currentValue: Value | null): Value[] {
  if (!parsedField || parsedField.isConfident) return [];
  return [parsedField.value, ...parsedField.alternatives].filter((value) => value !== currentValue);
}
