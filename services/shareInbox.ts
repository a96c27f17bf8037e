import type { CapturedFile } from './imageCapture';

export interface PendingShare {
  /** False for a share of only links or text. */
  hasFiles: boolean;
  /** Copies or downloads the files if another app holds them. */
  loadFiles(): Promise<CapturedFile[]>;
  /** Returns how often it has been called for this share, including this call and those before a restart. */
  recordAttempt(): number;
  /** Ends this share and deletes its files, unless a newer share has replaced it. */
  clearShare(): void;
}

/** Holds what another app last shared to Hikae. On iOS, a share that was not cleared outlasts a restart. */
export interface ShareInbox {
  getPendingShare(): PendingShare | null;
  /** Calls `listener` when a share may have arrived while the app is running. Returns a function that removes it. */
  addShareListener(listener: () => void): () => void;
}
