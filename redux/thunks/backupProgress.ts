import type { ProgressListener } from '@/services/archiver';

/** Returns a listener for one step, which fills the range from `start` to `end` of `onProgress`. */
export function scaleProgress(onProgress: ProgressListener | undefined, start: number, end: number): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}
