import { getCalendarDate } from '@/domain/dates';
import { resolveSystemLanguage } from '@/domain/locale';
import { listPages } from '@/domain/pages';
import type { Receipt } from '@/domain/records';

import { buildSampleArchive, type SampleArchive } from '../data/buildSampleArchive';
import { drawSlip } from '../data/drawSlip';
import {
  EDGE_CASE_TEMPLATES,
  FREE_LIMIT_TEMPLATES,
  GROCERY,
  MANY_TAG_TEMPLATES,
  SAMPLE_TEMPLATES,
} from '../data/receiptTemplates';
import { buildYearTemplates } from '../data/yearTemplates';
import { generateArchive } from '../generateArchive';
import { PAPER_SAMPLE_NAMES, SAMPLES, type SampleName } from '../samples';
import { writeRecords } from '../writeRecords';
import { fetchBlob, replaceFiles } from './fileStore';
import { encodeJpeg } from './imageStorage';
import { clearValues, indexedDbStorage } from './keyValueStorage';
import type { ParameterValue } from './parameters';
import { system } from './system';

const TEMPLATES = {
  empty: [],
  1: [GROCERY],
  7: SAMPLE_TEMPLATES,
  10: FREE_LIMIT_TEMPLATES,
  awkward: EDGE_CASE_TEMPLATES,
  manyTags: MANY_TAG_TEMPLATES,
};
const JAPANESE_SAMPLE_NAMES = PAPER_SAMPLE_NAMES.filter((name) => name.startsWith('ja-'));

function pickSampleName({ currency }: Receipt, index: number): SampleName | null {
  if (currency === 'JPY') return JAPANESE_SAMPLE_NAMES[index % JAPANESE_SAMPLE_NAMES.length] ?? null;
  return currency === 'CNY' ? 'zh-supermarket' : 'en-hardware';
}

function buildDataSet(dataSetName: ParameterValue<'data'>): SampleArchive {
  const now = new Date();
  if (dataSetName === '10000') {
    const { receipts, tags } = generateArchive({ receiptCount: 10_000, today: getCalendarDate(now), seed: 1 });
    const pageSourcesByReceiptId = new Map(
      receipts.map((receipt, index) => [receipt.id, [pickSampleName(receipt, index)]]),
    );
    return { receipts, tags, pageSourcesByReceiptId };
  }
  const language = resolveSystemLanguage(system.getLocales().map(({ languageCode }) => languageCode));
  return buildSampleArchive(dataSetName === 'year' ? buildYearTemplates(now) : TEMPLATES[dataSetName], now, language);
}

async function replaceDataSetFiles({ receipts, pageSourcesByReceiptId }: SampleArchive): Promise<void> {
  const sampleNamesByPath = new Map<string, SampleName>();
  const blobsByPath = new Map<string, Blob>();
  const pageTasks = receipts.flatMap((receipt) =>
    listPages(receipt).map(async ({ imageUri, pdf }, pageIndex) => {
      const source = pageSourcesByReceiptId.get(receipt.id)?.[pageIndex];
      const paths = pageIndex === 0 && receipt.thumbUri ? [imageUri, receipt.thumbUri] : [imageUri];
      if (typeof source === 'string') {
        const { pdfUri } = SAMPLES[source];
        for (const path of paths) sampleNamesByPath.set(path, source);
        if (pdf && pdfUri) blobsByPath.set(pdf.pdfUri, await fetchBlob(pdfUri));
      } else if (source) {
        const blob = await encodeJpeg(drawSlip(source));
        for (const path of paths) blobsByPath.set(path, blob);
      }
    }),
  );
  await Promise.all(pageTasks);
  await replaceFiles(sampleNamesByPath, blobsByPath);
}

/** Deletes every stored value and file, and stores the data set. */
export async function replaceArchive(
  dataSetName: ParameterValue<'data'>,
  { hasDeadlines }: { hasDeadlines: boolean },
): Promise<void> {
  const dataSet = buildDataSet(dataSetName);
  const { receipts, tags } = dataSet;
  await replaceDataSetFiles(dataSet);
  await clearValues();
  await writeRecords(indexedDbStorage, {
    receipts: hasDeadlines ? receipts : receipts.map((receipt) => ({ ...receipt, deadlines: [] })),
    tags,
  });
}
