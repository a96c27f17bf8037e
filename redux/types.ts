import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';

import type { Shards } from '@/db/shards';
import type { ErrorCode } from '@/domain/errors';
import type { Entitlement, Language, Settings, Tag } from '@/domain/records';
import type { Services } from '@/services';
import type { NotificationPermission } from '@/services/notifier';

// Declared rather than inferred from the store, since the slices import thunks that are typed with it.
export interface RootState {
  launch: { status: 'loading' | 'ready' | 'failed'; errorCode: ErrorCode | null; hasCorruptValues: boolean };
  system: { language: Language; regionCode: string | null; notificationPermission: NotificationPermission | null };
  receipts: Shards;
  tags: Tag[];
  /** The ids of stored images that have no receipt. */
  drafts: string[];
  settings: Settings;
  entitlement: { stored: Entitlement; isPurchasePending: boolean };
  /** The ids of the receipts that are selected in the list. */
  selection: string[];
}

export interface ThunkExtra extends Services {
  /** Serializes each whole change: read the state, write to storage, dispatch. */
  writeLock: Mutex;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export interface ThunkApi {
  dispatch: AppDispatch;
  getState(): RootState;
  extra: ThunkExtra;
}
