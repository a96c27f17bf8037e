import { useRef, useState } from 'react';

/** Wraps `task` so that a call is ignored while an earlier one is running, as on a double tap. */
export function useTask<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => Promise<void>,
  onError: (error: unknown) => void,
): [runTask: (...taskArguments: Arguments) => Promise<void>, isRunning: boolean] {
  // `isRunning` changes only at the next render, too late for a second call in the same frame.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(...taskArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task(...taskArguments);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runTask, isRunning];
}
