import { z } from 'zod';

import { DEADLINE_KINDS, type Deadline, type DeadlineKind } from '@/domain/records';
import type { DeadlineFields } from '@/domain/reminders';

const DEFAULT_LEAD_DAYS = [1];

const entrySchema = z
  .object({ isEnabled: z.boolean(), date: z.string().nullable(), leadDays: z.array(z.number()) })
  .refine(({ isEnabled, date }) => !isEnabled || date !== null, 'dateRequired');

export const deadlinesFormSchema = z.object({ return: entrySchema, warranty: entrySchema }).transform((entries) =>
  DEADLINE_KINDS.flatMap((kind): DeadlineFields[] => {
    const { isEnabled, date, leadDays } = entries[kind];
    return isEnabled && date !== null ? [{ kind, date, leadDays }] : [];
  }),
);

export type DeadlineEntry = z.infer<typeof entrySchema>;

/** A new entry has no date, because the app never suggests one. */
export function getInitialEntry(deadlines: Deadline[], kind: DeadlineKind): DeadlineEntry {
  const deadline = deadlines.find((candidate) => candidate.kind === kind);
  if (!deadline) return { isEnabled: false, date: null, leadDays: DEFAULT_LEAD_DAYS };
  return { isEnabled: true, date: deadline.date, leadDays: deadline.leadDays };
}
