import { z } from 'zod';

import { DEFAULT_LEAD_DAYS, findDeadline, type DeadlineFields } from '@/domain/deadlines';
import { DEADLINE_KINDS, type DeadlineKind, type Receipt } from '@/domain/records';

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
export function getInitialEntry(receipt: Receipt, kind: DeadlineKind): DeadlineEntry {
  const deadline = findDeadline(receipt, kind);
  if (!deadline) return { isEnabled: false, date: null, leadDays: DEFAULT_LEAD_DAYS[kind] };
  return { isEnabled: true, date: deadline.date, leadDays: deadline.leadDays };
}
