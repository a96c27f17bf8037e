import { useCallback, useState, type ReactNode } from 'react';

import type { ImportProgress } from '@/domain/import';
import type { ImportControls } from '@/redux/thunks/importBatch';

import { ImportProgressDialog } from './ImportProgressDialog';

type ImportRunner = <Result>(startImport: (controls: ImportControls) => Promise<Result>) => Promise<Result>;

/** `progressDialog` is shown from the first progress of an import to its end, and can stop it. */
export function useImportProgress(): { runImport: ImportRunner; progressDialog: ReactNode } {
  const [activeImport, setActiveImport] = useState<{ progress: ImportProgress; controller: AbortController } | null>(
    null,
  );

  const runImport = useCallback<ImportRunner>((startImport) => {
    const controller = new AbortController();
    const onProgress = (progress: ImportProgress): void => setActiveImport({ progress, controller });
    return startImport({ signal: controller.signal, onProgress }).finally(() => {
      // An import that waited for this one can report its progress first.
      setActiveImport((current) => (current?.controller === controller ? null : current));
    });
  }, []);

  const progressDialog = activeImport && (
    <ImportProgressDialog {...activeImport.progress} onStop={() => activeImport.controller.abort()} />
  );
  return { runImport, progressDialog };
}
