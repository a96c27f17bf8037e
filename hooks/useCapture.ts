import { createContext, use } from 'react';

import type { CaptureSource } from '@/services/imageCapture';

export type CaptureSheetView = 'allSources' | 'importSources';

interface CaptureActions {
  /** Opens Upgrade instead at the free tier's limit. */
  openCaptureSheet: (view: CaptureSheetView) => void;
  startCapture: (source: CaptureSource) => void;
}

export const CaptureContext = createContext<CaptureActions | null>(null);

export function useCapture(): CaptureActions {
  const actions = use(CaptureContext);
  if (!actions) throw new Error('useCapture requires a CaptureProvider');
  return actions;
}
