import { File, Paths } from 'expo-file-system';
import { addEventListener } from 'expo-linking';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import type { CapturedFile } from '@/services/imageCapture';
import type { ShareInbox } from '@/services/shareInbox';

import { deleteIfExists } from './files';

const ATTEMPT_LOG_FILE_NAME = 'share-attempts.txt';

export const shareInbox: ShareInbox = {
  getPendingShare() {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return null;

    const shareKey = getShareKey();
    const uris = payloads.flatMap(({ shareType, value }) => (shareType === 'url' || shareType === 'text' ? [] : value));
    const attemptLog = new File(Paths.cache, ATTEMPT_LOG_FILE_NAME);
    return {
      hasFiles: uris.length > 0,
      async loadFiles() {
        // Resolving a link makes a network request. An Android share holds either files or a link, never both.
        return Platform.OS === 'android' && uris.length > 0 ? copyProviderFiles() : listAppGroupFiles(uris);
      },
      recordAttempt() {
        const shareKeys = [shareKey, ...(attemptLog.exists ? attemptLog.textSync().split('\n') : [])];
        attemptLog.write(shareKeys.join('\n'));
        return shareKeys.filter((key) => key === shareKey).length;
      },
      clearShare() {
        if (getShareKey() === shareKey) clearSharedPayloads();
        deleteIfExists(attemptLog);
      },
    };
  },

  addShareListener(listener) {
    const subscriptions = [
      addEventListener('url', listener),
      // The iOS extension opens the app by an unofficial call. If that fails, the user opens it.
      AppState.addEventListener('change', (appState) => appState === 'active' && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

function getShareKey(): string {
  return JSON.stringify(getSharedPayloads().map(({ value }) => value));
}

/** The iOS extension lists only the files that it copied, so a missing one was imported before the app stopped. */
function listAppGroupFiles(uris: string[]): CapturedFile[] {
  const files = uris.map((uri) => new File(uri)).filter((file) => file.exists);
  return files.map((file) => ({ uri: file.uri, fileName: file.name, byteCount: file.size }));
}

/** A file whose copy failed is listed too, and `loadCapturedFile` rejects for it. */
async function copyProviderFiles(): Promise<CapturedFile[]> {
  const payloads = await getResolvedSharedPayloadsAsync();
  return payloads.flatMap(({ contentUri, originalName, contentSize }) => {
    if (contentUri === null) return [];
    return {
      uri: contentUri.replace(/^file:\/+/, 'file:///'),
      fileName: originalName ?? '',
      byteCount: contentSize ?? 0,
    };
  });
}
