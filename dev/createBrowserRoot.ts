import './browser/phoneBehaviour';

import type { ComponentType } from 'react';

import { applyUrlParameters } from './browser/applyUrlParameters';
import { APP_FRAME_NAME, PreviewShell, WIDE_WINDOW_QUERY } from './panel/PreviewShell';

/** A wide window gets the shell, which loads this entry again in an iframe. That frame and a narrow window get the app. */
export async function createBrowserRoot(): Promise<ComponentType> {
  if (window.name !== APP_FRAME_NAME) {
    await applyUrlParameters();
    if (matchMedia(WIDE_WINDOW_QUERY).matches) return PreviewShell;
  }
  // expo-router reads the URL when its module loads, so it loads after the parameters are removed.
  const { createBrowserApp } = await import('./browser/createBrowserApp');
  return createBrowserApp();
}
