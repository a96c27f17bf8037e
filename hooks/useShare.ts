import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { shareFile } from '@/redux/thunks/exportFiles';
import type { RootState, ThunkExtra } from '@/redux/types';
import type { ExportedFile } from '@/services/exporter';
import { showErrorToast } from '@/utils/toast';

import { useAppDispatch } from './useRedux';
import { useTask } from './useTask';

type CreateFileAction<File> = ThunkAction<{ unwrap(): Promise<File> }, RootState, ThunkExtra, UnknownAction>;

interface ShareOptions<File> {
  /** Called when the share sheet has closed, whether the user shared `file` or cancelled. */
  onClose?: (file: File) => void;
  onError?: (error: unknown) => void;
}

/** `share` dispatches a thunk that creates a file, and opens the share sheet on it. It ignores a call while it runs. */
export function useShare<File extends ExportedFile = ExportedFile>({
  onClose,
  onError = showErrorToast,
}: ShareOptions<File> = {}): [share: (createFile: CreateFileAction<File>) => Promise<void>, isSharing: boolean] {
  const dispatch = useAppDispatch();
  return useTask(async (createFile: CreateFileAction<File>) => {
    const file = await dispatch(createFile).unwrap();
    await dispatch(shareFile(file)).unwrap();
    onClose?.(file);
  }, onError);
}
