import { createAppThunk } from '@/redux/createAppThunk';
import { selectIsArchiveLoaded } from '@/redux/selectors/launch';
import { setSystemLocales } from '@/redux/systemSlice';

import { importInterruptedCapture } from './capture';
import { refreshDrafts } from './drafts';
import { loadArchive } from './loadArchive';
import { refreshEntitlement } from './purchase';
import { updateSettings } from './settings';
import { syncReminders } from './syncReminders';

/** Loads what the first screen needs. */
export const launchApp = createAppThunk('launch/launchApp', async (_: void, { dispatch, getState, extra }) => {
  dispatch(setSystemLocales(extra.system.getLocales()));
  // A second read could overlap a write, and put an outdated shard in the state.
  if (selectIsArchiveLoaded(getState())) return;

  const { isFirstLaunch, damagedValues } = await dispatch(loadArchive()).unwrap();
  // This write fixes the default currency and quarantines the damaged values. If it fails, the launch goes on.
  if (isFirstLaunch || damagedValues.length > 0) await dispatch(updateSettings({}));
});

/** Runs the launch work that can wait for the first screen. A failed step does not stop the others. */
export const finishLaunch = createAppThunk('launch/finishLaunch', async (_: void, { dispatch, getState, extra }) => {
  // Without the records, every stored image would count as a draft.
  if (!selectIsArchiveLoaded(getState())) return;

  await dispatch(refreshDrafts());
  // The files of an interrupted capture are temporary, so they are imported before the cleanup.
  await dispatch(importInterruptedCapture());
  await Promise.allSettled([
    extra.importLock.runExclusive(() => extra.system.deleteTemporaryFiles()),
    dispatch(syncReminders({ shouldRescheduleAll: true })),
    dispatch(refreshEntitlement()),
  ]);
});

/** Refreshes the locale, the reminders and the entitlement, which can change while the app is in the background. */
export const resumeApp = createAppThunk('launch/resumeApp', async (_: void, { dispatch, extra }) => {
  dispatch(setSystemLocales(extra.system.getLocales()));
  await Promise.all([dispatch(syncReminders()), dispatch(refreshEntitlement())]);
});
