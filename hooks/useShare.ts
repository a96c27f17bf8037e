import type { Store, ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';

import { isObject } from '@/domain/guards';
import { selectAppLockStatus } from '@/redux/selectors/appLock';
import { shareFile } from '@/redux/thunks/exportFiles';
import type { RootState, ThunkExtra } from '@/redux/types';
import type { ExportedFile } from '@/services/exporter';
import { showErrorToast } from '@/utils/toast';

import { useAppDispatch } from './useRedux';
import { useTask } from './useTask';

interface PendingFile<File> {
  unwrap(): Promise<File>;
  abort(): void;
}

type CreateFileAction<File> = ThunkAction<PendingFile<File>, RootState, ThunkExtra, UnknownAction>;

interface ShareOptions<File> {
  /** Called when the share sheet has closed, whether the user shared `file` or cancelled. */
  onClose?: (file: File) => void;
  onError?: (error: unknown) => void;
}

function waitUntilUnlocked(reduxStore: Store<RootState>): Promise<void> {
  return new Promise((resolve) => {
    function checkStatus(): void {
      if (selectAppLockStatus(reduxStore.getState()) !== 'open') return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = reduxStore.subscribe(checkStatus);
    checkStatus();
  });
}

/**
 * `createAndShare` dispatches a thunk that creates a file, and opens the share sheet on it. It ignores a call
 * while it runs. Unmounting the caller aborts that thunk.
 */
export function useShare<File extends ExportedFile = ExportedFile>({
  onClose,
  onError = showErrorToast,
}: ShareOptions<File> = {}): [
  createAndShare: (createFile: CreateFileAction<File>) => Promise<void>,
  isSharing: boolean,
] {
  const dispatch = useAppDispatch();
  const reduxStore = useStore<RootState>();
  const pendingFileRef = useRef<PendingFile<File>>(null);
  useEffect(() => () => pendingFileRef.current?.abort(), []);

  function reportError(error: unknown): void {
    const isAborted = isObject(error) && error.name === 'AbortError';
    if (!isAborted) onError(error);
  }

  return useTask(async (createFile: CreateFileAction<File>) => {
    pendingFileRef.current = dispatch(createFile);
    const file = await pendingFileRef.current.unwrap();
    // A large file can be ready after the app has locked, and the share sheet would open above the lock screen.
    await waitUntilUnlocked(reduxStore);
    await dispatch(shareFile(file)).unwrap();
    onClose?.(file);
  }, reportError);
}
