import type { Settings } from '@/domain/records';
import { createAppThunk } from '@/redux/createAppThunk';

import { changeArchive } from './changeArchive';
import { syncReminders } from './syncReminders';

export const updateSettings = createAppThunk('settings/update', async (changes: Partial<Settings>, api) => {
  await changeArchive(api, (writer) => writer.writeSettings({ ...api.getState().settings, ...changes }));
  // The text of a pending notification is fixed when it is scheduled.
  if ('language' in changes) await api.dispatch(syncReminders());
});
