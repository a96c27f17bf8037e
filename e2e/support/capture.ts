import type { Page } from '@playwright/test';

/** Shares `files` to the app, as another app does. A share without files is a link. */
export async function shareFiles(page: Page, files: { name: string; buffer: Buffer }[]) {
  await page.evaluate(
    (sharedFiles) => {
      const capturedFiles = sharedFiles.map(({ fileName, bytes }) => ({
        uri: URL.createObjectURL(new Blob([Uint8Array.from(bytes)])),
        fileName,
        byteCount: bytes.length,
      }));
      window.previewFakes.shareInbox.receiveShare(capturedFiles);
    },
    files.map(({ name, buffer }) => ({ fileName: name, bytes: [...buffer] })),
  );
}
