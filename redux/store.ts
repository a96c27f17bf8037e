import { configureStore, type Store } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import type { Services } from '@/services';

import { appLockSlice } from './appLockSlice';
import { damageSlice } from './damageSlice';
import { draftsSlice } from './draftsSlice';
import { entitlementSlice } from './entitlementSlice';
import { launchSlice } from './launchSlice';
import { listSlice } from './listSlice';
import { purchaseSlice } from './purchaseSlice';
import { receiptsSlice } from './receiptsSlice';
import { remindersSlice } from './remindersSlice';
import { reportSlice } from './reportSlice';
import { selectionSlice } from './selectionSlice';
import { settingsSlice } from './settingsSlice';
import { systemSlice } from './systemSlice';
import { tagsSlice } from './tagsSlice';
import type { AppDispatch, RootState, ThunkExtra } from './types';

export type ReduxStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): ReduxStore {
  const extraArgument: ThunkExtra = {
    ...services,
    writeLock: new Mutex(),
    reminderLock: new Mutex(),
    importLock: new Mutex(),
    zipLock: new Mutex(),
  };
  return configureStore({
    reducer: {
      launch: launchSlice.reducer,
      damage: damageSlice.reducer,
      system: systemSlice.reducer,
      receipts: receiptsSlice.reducer,
      list: listSlice.reducer,
      appLock: appLockSlice.reducer,
      reminders: remindersSlice.reducer,
      purchase: purchaseSlice.reducer,
      report: reportSlice.reducer,
      tags: tagsSlice.reducer,
      drafts: draftsSlice.reducer,
      settings: settingsSlice.reducer,
      entitlement: entitlementSlice.reducer,
      selection: selectionSlice.reducer,
    },
    // Both development checks traverse every receipt on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
}
