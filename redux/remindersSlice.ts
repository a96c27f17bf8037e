import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/services/notifier';

export interface ReminderSyncResult {
  /** Null before the first sync, and when the notifier failed to report it. */
  permission: NotificationPermission | null;
  /** The reminders that the system refused to schedule. */
  failedNotificationIds: string[];
  /** A notification may still arrive for a deadline that was changed or deleted. */
  hasFailedCancellation: boolean;
}

const initialState: ReminderSyncResult = { permission: null, failedNotificationIds: [], hasFailedCancellation: false };

/** Holds the result of the latest sync. */
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    setReminderSyncResult: (_state, { payload }: PayloadAction<ReminderSyncResult>) => payload,
  },
});

export const { setReminderSyncResult } = remindersSlice.actions;
