import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';

import type { Shards } from '@/db/shards';
import type { Draft, Settings, Tag } from '@/domain/records';
import type { Services } from '@/services';

import type { AppLockState } from './appLockSlice';
import type { DamageState } from './damageSlice';
import type { EntitlementState } from './entitlementSlice';
import type { LaunchState } from './launchSlice';
import type { ListState } from './listSlice';
import type { PurchaseState } from './purchaseSlice';
import type { ReminderSyncResult } from './remindersSlice';
import type { ReportState } from './reportSlice';
import type { SelectionState } from './selectionSlice';
import type { SystemState } from './systemSlice';

// Declared rather than inferred from the store, since the slices import thunks that are typed with it.
export interface RootState {
  launch: LaunchState;
  damage: DamageState;
  system: SystemState;
  receipts: Shards;
  list: ListState;
  appLock: AppLockState;
  reminders: ReminderSyncResult;
  purchase: PurchaseState;
  report: ReportState;
  tags: Tag[];
  /** In the order in which they were added. */
  drafts: Draft[];
  settings: Settings;
  entitlement: EntitlementState;
  selection: SelectionState;
}

export interface ThunkExtra extends Services {
  /** Serializes each whole change: read the state, write to storage, dispatch. */
  writeLock: Mutex;
  /** Serializes reminder syncs, which wait for the notifier without `writeLock`. */
  reminderLock: Mutex;
  /** Serializes imports, and keeps the cleanup at launch from deleting the temporary files of one. */
  importLock: Mutex;
  /** Serializes `createZip` calls, which share one staging directory. */
  zipLock: Mutex;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export interface ThunkApi {
  dispatch: AppDispatch;
  getState(): RootState;
  extra: ThunkExtra;
}
