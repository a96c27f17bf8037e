import { countImages } from '@/domain/backup/fileChecks';
import { listRecordFiles } from '@/domain/pages';
import type { Receipt } from '@/domain/records';
import { createAppThunk } from '@/redux/createAppThunk';

import { listStoredPaths } from './files';

// `getByteCount` is synchronous, so the size of a larger archive is extrapolated.
const MAX_SAMPLE_RECEIPT_COUNT = 100;

export interface BackupEstimate {
  byteCount: number;
  missingImageCount: number;
}

export const estimateBackup = createAppThunk(
  'backup/estimate',
  async (receipts: Receipt[], { extra: { imageStorage } }): Promise<BackupEstimate> => {
    const storedPaths = await listStoredPaths(imageStorage);
    const sampleInterval = Math.ceil(receipts.length / MAX_SAMPLE_RECEIPT_COUNT);
    const sample = receipts.filter((_receipt, index) => index % sampleInterval === 0);
    const sampleByteCount = sample
      .flatMap(listRecordFiles)
      .reduce((sum, path) => sum + (imageStorage.getByteCount(path) ?? 0), JSON.stringify(sample).length);
    return {
      byteCount: (sampleByteCount * receipts.length) / Math.max(sample.length, 1),
      missingImageCount: countImages(receipts.flatMap(listRecordFiles).filter((path) => !storedPaths.has(path))),
    };
  },
);
