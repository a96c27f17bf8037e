import type { CapturedFile } from './imageCapture';

interface PendingShare {
  /** Leaves out shared links and text. */
  files: CapturedFile[];
  /** Ends this share and deletes its files, unless a newer share has replaced it. */
  clear(): void;
}

/** Holds what another app last shared to Hikae. */
export interface ShareInbox {
  getPendingShare(): Promise<PendingShare | null>;
  /** Calls `listener` when a share may have arrived while the app is running. Returns a function that removes it. */
  addShareListener(listener: () => void): () => void;
}
