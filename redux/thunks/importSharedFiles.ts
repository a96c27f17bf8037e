import { AppError } from '@/domain/errors';
import { createAppThunk } from '@/redux/createAppThunk';
import type { ThunkApi } from '@/redux/types';
import type { PendingShare } from '@/services/shareInbox';

import { runStorageWrite } from './freeSpace';
import { importDrafts, type DraftImport, type ImportControls } from './importBatch';
import { runFileLoad } from './importFile';

// The second attempt resumes an import that the system ended. Without a limit, a file that crashes the decoder would
// crash every launch.
const MAX_ATTEMPT_COUNT = 2;

export type ShareImport = DraftImport | { status: 'unsupported' };

async function importShare(api: ThunkApi, share: PendingShare, controls: ImportControls): Promise<ShareImport> {
  if (!share.hasFiles) return { status: 'unsupported' };

  const { system } = api.extra;
  const attemptCount = await runStorageWrite(system, async () => share.recordAttempt());
  if (attemptCount > MAX_ATTEMPT_COUNT) {
    throw new AppError(
      'shareInterrupted',
      `attemptCount=${attemptCount} exceeds MAX_ATTEMPT_COUNT=${MAX_ATTEMPT_COUNT}`,
    );
  }
  controls.onProgress?.({ fileIndex: 0, fileCount: 1, pdf: null });
  const files = await runFileLoad(system, share.loadFiles, controls.signal);
  return importDrafts(api, 'share', files, controls);
}

/**
 * Stores the files that another app shared as drafts, also when the free plan is full. Resolves to null when no share
 * is pending, or when `signal` aborts before its files are loaded.
 */
export const importSharedFiles = createAppThunk('drafts/importShared', (controls: ImportControls, api) =>
  api.extra.importLock.runExclusive(async () => {
    const share = api.extra.shareInbox.getPendingShare();
    if (!share) return null;
    try {
      return await importShare(api, share, controls);
    } catch (error) {
      if (controls.signal?.aborted) return null;
      throw error;
    } finally {
      share.clearShare();
    }
  }),
);
