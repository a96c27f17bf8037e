import { MAX_UTF8_BYTES_PER_CODE_UNIT } from '@/domain/text';
import type { ThunkExtra } from '@/redux/types';
import type { CreateZipOptions, ZipSource } from '@/services/archiver';
import type { ExportedFile } from '@/services/exporter';

import { assertFreeSpace, runStorageWrite } from './freeSpace';

// `createZip` copies each file before it compresses it, and a JPEG does not get smaller.
const TEMPORARY_COPY_COUNT = 2;

/** Throws 'insufficientSpace' before anything is written. A known `byteCount` spares a synchronous read of the size. */
export async function writeZip(
  { archiver, imageStorage, system, zipLock }: ThunkExtra,
  fileName: string,
  sources: (ZipSource & { byteCount?: number })[],
  options: CreateZipOptions,
): Promise<ExportedFile> {
  let byteCount = 0;
  for (const source of sources) {
    if ('text' in source) byteCount += source.text.length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    else byteCount += source.byteCount ?? imageStorage.getByteCount(source.storedPath) ?? 0;
  }
  return zipLock.runExclusive(async () => {
    await assertFreeSpace(system, byteCount * TEMPORARY_COPY_COUNT);
    return runStorageWrite(system, () => archiver.createZip(fileName, sources, options));
  });
}
