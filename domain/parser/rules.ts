/** Named pieces of evidence for a candidate, or against it when `weight` is negative. */
export type Rules<T, Context> = Record<string, { weight: number; test: (candidate: T, context: Context) => boolean }>;
export type Scored<T, Table> = T & { score: number; matchedRules: Set<keyof Table> };

/** Returns `candidate` with the names of the `rules` that it matches, and the sum of their weights. */
export function applyRules<T, Context, Table extends Rules<T, Context>>(
  rules: Table,
  candidate: T,
  context: Context,
): Scored<T, Table> {
  const matches = Object.entries(rules).filter(([, { test }]) => test(candidate, context));
  const matchedRules = new Set(matches.map(([name]) => name));
  return { ...candidate, score: sumValues(matches.map(([, { weight }]) => weight)), matchedRules };
}

export function matchesAnyRule<Name>(scored: { matchedRules: Set<Name> }, names: readonly NoInfer<Name>[]): boolean {
  return names.some((name) => scored.matchedRules.has(name));
}

/** Returns `candidates` by descending score; equal scores keep their order. */
export function rankCandidates<T extends { score: number }>(candidates: T[]): T[] {
  return [...candidates].sort((first, second) => second.score - first.score);
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
