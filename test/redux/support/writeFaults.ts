import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { FakeServices } from '@/test/fakes/createFakeServices';

export const FAULT_KINDS = ['failOnce', 'diskFull', 'stopBefore', 'stopAfter'] as const;

export interface WriteFault {
  /** 'diskFull' also fails each later write. After a stop the write never settles, as when the app is killed. */
  kind: (typeof FAULT_KINDS)[number];
  /** Counts value writes, image writes, moves and deletions from 0. */
  writeIndex: number;
}

export interface FaultResult {
  outcome: 'confirmed' | 'stopped' | ErrorCode;
  writeCount: number;
}

export async function runWithFault(
  { keyValueStorage, imageStorage, archiver, system }: FakeServices,
  { kind, writeIndex }: WriteFault,
  operation: () => Promise<unknown>,
): Promise<FaultResult> {
  const { freeByteCount } = system;
  const restoreFunctions: (() => void)[] = [];
  let writeCount = 0;

  const outcome = await new Promise<FaultResult['outcome']>((resolve) => {
    async function runWrite(write: () => Promise<void>): Promise<void> {
      const isFaulty = writeCount === writeIndex || (kind === 'diskFull' && writeCount > writeIndex);
      writeCount += 1;
      if (!isFaulty) return write();
      if (kind === 'diskFull') system.freeByteCount = 0;
      if (kind === 'diskFull' || kind === 'failOnce') throw new Error(`Injected fault with kind=${kind}`);
      if (kind === 'stopAfter') await write();
      return new Promise(() => resolve('stopped'));
    }

    function interceptWrites<Name extends string>(
      service: Record<Name, (...parameters: never[]) => Promise<void>>,
      methodName: Name,
    ): void {
      const method = service[methodName];
      service[methodName] = (...parameters) => runWrite(() => method(...parameters));
      restoreFunctions.push(() => (service[methodName] = method));
    }

    interceptWrites(keyValueStorage, 'setItem');
    interceptWrites(imageStorage, 'writeJpeg');
    // Deleting a file needs no free space.
    if (kind !== 'diskFull') interceptWrites(imageStorage, 'deleteFile');
    interceptWrites(archiver, 'moveStagedFile');
    void operation()
      .then(() => 'confirmed' as const, getErrorCode)
      .then(resolve);
  });

  restoreFunctions.forEach((restoreMethod) => restoreMethod());
  system.freeByteCount = freeByteCount;
  return { outcome, writeCount };
}
