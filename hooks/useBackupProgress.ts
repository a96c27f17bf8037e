import { useState } from 'react';

import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { ProgressListener } from '@/services/archiver';

interface BackupProgress {
  /** Null until the work has started, as while a picker is open. */
  percentage: number | null;
  errorCode: ErrorCode | null;
  resetProgress: () => void;
  onProgress: ProgressListener;
  onError: (error: unknown) => void;
}

/** The state of one backup or restore step. A whole percentage keeps thousands of reports from causing a render each. */
export function useBackupProgress(): BackupProgress {
  const [percentage, setPercentage] = useState<number | null>(null);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  return {
    percentage,
    errorCode,
    resetProgress() {
      setPercentage(null);
      setErrorCode(null);
    },
    onProgress: (fraction) => setPercentage(Math.round(fraction * 100)),
    onError: (error) => setErrorCode(getErrorCode(error)),
  };
}
