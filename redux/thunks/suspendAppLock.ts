import { closeSystemUi, openSystemUi } from '@/redux/appLockSlice';
import type { ThunkApi } from '@/redux/types';

/** Runs a service call that shows a system screen, such as a picker, so that the time in it does not lock the app. */
export async function suspendAppLock<T>({ dispatch, extra }: ThunkApi, showSystemUi: () => Promise<T>): Promise<T> {
  if (!extra.appLock.isSystemUiExternal) return showSystemUi();

  dispatch(openSystemUi());
  try {
    return await showSystemUi();
  } finally {
    dispatch(closeSystemUi());
  }
}
