import { AppError, getErrorCode } from '@/domain/errors';
import type { System } from '@/services/system';

const MIN_FREE_BYTE_COUNT = 20 * 1024 * 1024;

/** Runs `write`. File errors have no code for a full disk, so a failure with little free space becomes 'storageFull'. */
export async function runStorageWrite<T>(system: System, write: () => Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (error) {
    const freeByteCount = system.getFreeByteCount();
    if (getErrorCode(error) !== 'unknown' || freeByteCount >= MIN_FREE_BYTE_COUNT) throw error;
    throw new AppError('storageFull', `Write failed with freeByteCount=${freeByteCount}`, { cause: error });
  }
}

export async function assertFreeSpace(system: System, requiredByteCount: number): Promise<void> {
  const usableByteCount = await system.getUsableByteCount();
  if (requiredByteCount > usableByteCount) {
    throw new AppError(
      'insufficientSpace',
      `requiredByteCount=${requiredByteCount} exceeds usableByteCount=${usableByteCount}`,
    );
  }
}
