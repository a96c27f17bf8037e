import type { ThunkApi } from '@/redux/types';

import { detectFullStorage } from './detectFullStorage';
import { syncReminders } from './syncReminders';

/** Runs `change` under `writeLock`, then syncs the reminders, also after a change that failed halfway. */
export async function changeArchive<T>({ dispatch, extra }: ThunkApi, change: () => Promise<T>): Promise<T> {
  try {
    return await extra.writeLock.runExclusive(() => detectFullStorage(extra.system, change));
  } finally {
    await dispatch(syncReminders());
  }
}
