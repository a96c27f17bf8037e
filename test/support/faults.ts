import type { FakeServices } from '@/test/fakes/createFakeServices';

export const STORAGE_FULL_MESSAGE = 'Storage full. Free up space on this phone and try again.';

/** Makes the next record writes fail as they do on a full disk. */
export function fillStorage({ keyValueStorage, system }: FakeServices): void {
  keyValueStorage.writeError = new Error('SQLITE_FULL');
  system.freeByteCount = 0;
}

/** Returns a function that calls `method` after `milliseconds` on the fake clock. */
export function addDelay<Arguments extends unknown[], Result>(
  method: (...methodArguments: Arguments) => Promise<Result>,
  milliseconds: number,
): (...methodArguments: Arguments) => Promise<Result> {
  return async (...methodArguments) => {
    await new Promise((resolve) => setTimeout(resolve, milliseconds));
    return method(...methodArguments);
  };
}
