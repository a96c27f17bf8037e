/** A piece of evidence for a candidate, or against it when `weight` is negative. */
interface Rule<Candidate, Context> {
  weight: number;
  test: (candidate: Candidate, context: Context) => boolean;
}

export type Rules<Candidate, Context> = Record<string, Rule<Candidate, Context>>;

export type Scored<Candidate, Table> = Candidate & { score: number; matchedRules: Set<keyof Table> };

/** Returns `candidate` with the names of the `rules` that it matches, and the sum of their weights. */
export function applyRules<Candidate, Context, Name extends string>(
  rules: Record<Name, Rule<Candidate, Context>>,
  candidate: Candidate,
  context: Context,
): Scored<Candidate, typeof rules> {
  const names = (Object.keys(rules) as Name[]).filter((name) => rules[name].test(candidate, context));
  return { ...candidate, score: sumValues(names.map((name) => rules[name].weight)), matchedRules: new Set(names) };
}

/** Returns `candidates` by descending score; equal scores keep their order. */
export function rankCandidates<T extends { score: number }>(candidates: T[]): T[] {
  return [...candidates].sort((first, second) => second.score - first.score);
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
