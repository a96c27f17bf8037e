// Type guards from which a record's type is inferred. The launch checks every receipt, and a schema library, which
// copies each value that it checks, takes ten times as long as reading them on an engine without a JIT.
export type Guard<T> = (value: unknown) => value is T;

type FieldGuards = Record<string, Guard<unknown>>;

export type InferRecord<Fields extends FieldGuards> = {
  [Name in keyof Fields]: Fields[Name] extends Guard<infer T> ? T : never;
};

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

export function isBoolean(value: unknown): value is boolean {
  return typeof value === 'boolean';
}

export function allowNull<T>(guard: Guard<T>): Guard<T | null> {
  return (value) => value === null || guard(value);
}

/** Skips the test for a repeated text, such as a currency, or an `updatedAt` that equals its `createdAt`. */
export function matchPattern(pattern: RegExp): Guard<string> {
  let lastMatchedText: string | null = null;
  return (value): value is string => {
    if (typeof value !== 'string' || (value !== lastMatchedText && !pattern.test(value))) return false;
    lastMatchedText = value;
    return true;
  };
}

/** Counts code points, of which a text has at most as many as code units. */
export function matchText(maxCharacterCount: number): Guard<string> {
  return (value): value is string =>
    typeof value === 'string' && (value.length <= maxCharacterCount || [...value].length <= maxCharacterCount);
}

export function matchInteger(min: number, max = Number.MAX_SAFE_INTEGER): Guard<number> {
  return (value): value is number => typeof value === 'number' && value % 1 === 0 && value >= min && value <= max;
}

export function matchOneOf<T>(options: readonly T[]): Guard<T> {
  return (value): value is T => options.includes(value as T);
}

export function matchArray<T>(guard: Guard<T>): Guard<T[]> {
  return (value): value is T[] => Array.isArray(value) && (value.length === 0 || value.every(guard));
}

export function matchUniqueArray<T>(guard: Guard<T>, getKey: (element: T) => unknown): Guard<T[]> {
  const isArray = matchArray(guard);
  return (value): value is T[] =>
    isArray(value) && (value.length < 2 || new Set(value.map(getKey)).size === value.length);
}

export function matchRecord<Fields extends FieldGuards>(fields: Fields): Guard<InferRecord<Fields>> {
  const fieldGuards = Object.entries(fields).map(([name, guard]) => ({ name, guard }));
  // The record is passed as `this`, since a closure for each record would add a megabyte of garbage to the launch.
  function isFieldValid(this: Record<string, unknown>, field: (typeof fieldGuards)[number]): boolean {
    return field.guard(this[field.name]);
  }
  return (value): value is InferRecord<Fields> => isObject(value) && fieldGuards.every(isFieldValid, value);
}

export function matchPartialRecord<Fields extends FieldGuards>(fields: Fields): Guard<Partial<InferRecord<Fields>>> {
  return (value): value is Partial<InferRecord<Fields>> =>
    isObject(value) && Object.entries(fields).every(([name, guard]) => value[name] === undefined || guard(value[name]));
}

/** Returns the properties of `value` that pass their guard in `fields`. */
export function pickValidFields<Fields extends FieldGuards>(
  fields: Fields,
  value: unknown,
): Partial<InferRecord<Fields>> {
  if (!isObject(value)) return {};
  const validNames = Object.keys(fields).filter((name) => fields[name]?.(value[name]));
  return Object.fromEntries(validNames.map((name) => [name, value[name]])) as Partial<InferRecord<Fields>>;
}
