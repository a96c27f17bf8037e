import type { ParsedField } from '@/domain/parser/types';

/** Returns the other candidates of a field that is not confident. The parser's own choice returns once replaced. */
export function listAlternatives<Value>(parsedField: ParsedField<Value> | null, currentValue: Value | null): Value[] {
  if (!parsedField || parsedField.isConfident) return [];
  return [parsedField.value, ...parsedField.alternatives].filter((value) => value !== currentValue);
}
