import type { CapturedFile } from '@/services/imageCapture';
import type { ShareInbox } from '@/services/shareInbox';

export interface FakeShareInbox extends ShareInbox {
  /** Replaces the pending share, as a new share does on a phone. A shared link has no `files`. */
  receiveShare(files: CapturedFile[]): void;
}

export function createFakeShareInbox(): FakeShareInbox {
  const listeners = new Set<() => void>();
  let pendingFiles: CapturedFile[] | null = null;

  return {
    receiveShare(files) {
      pendingFiles = files;
      for (const listener of listeners) listener();
    },

    async getPendingShare() {
      const files = pendingFiles;
      if (!files) return null;
      return {
        files,
        clear() {
          if (pendingFiles === files) pendingFiles = null;
        },
      };
    },

    addShareListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
