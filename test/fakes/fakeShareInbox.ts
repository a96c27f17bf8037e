import type { CapturedFile } from '@/services/imageCapture';
import type { ShareInbox } from '@/services/shareInbox';

export interface FakeShareInbox extends ShareInbox {
  /** The earlier attempts to import the pending share. */
  attemptCount: number;
  /** While set, `loadFiles` rejects with it. */
  loadError: Error | null;
  /** Replaces the pending share, as a new share does on a phone. A shared link has no `files`. */
  receiveShare(files: CapturedFile[]): void;
}

export function createFakeShareInbox(): FakeShareInbox {
  const listeners = new Set<() => void>();
  let pendingFiles: CapturedFile[] | null = null;

  const shareInbox: FakeShareInbox = {
    attemptCount: 0,
    loadError: null,

    receiveShare(files) {
      pendingFiles = files;
      shareInbox.attemptCount = 0;
      for (const listener of listeners) listener();
    },

    getPendingShare() {
      const files = pendingFiles;
      if (!files) return null;
      return {
        hasFiles: files.length > 0,
        async loadFiles() {
          if (shareInbox.loadError) throw shareInbox.loadError;
          return files;
        },
        recordAttempt: () => (shareInbox.attemptCount += 1),
        clearShare() {
          if (pendingFiles === files) pendingFiles = null;
        },
      };
    },

    addShareListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return shareInbox;
}
