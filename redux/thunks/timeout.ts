import { AppError } from '@/domain/errors';

/**
 * Rejects with 'timedOut' when `work` takes too long, and at once when `signal` aborts. A native call cannot be
 * cancelled, so `work` continues.
 */
export function withTimeout<T>(work: Promise<T>, timeoutMilliseconds: number, signal?: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new AppError('timedOut', `No result within timeoutMilliseconds=${timeoutMilliseconds}`));
    }, timeoutMilliseconds);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));

    function handleAbort(): void {
      clearTimeout(timer);
      reject(new Error('signal aborted before the result'));
    }
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
  });
}
