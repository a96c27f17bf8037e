import { getCalendarDate } from '@/domain/dates';
import { resolveSystemLanguage } from '@/domain/locale';
import { listPages } from '@/domain/pages';
import type { Receipt } from '@/domain/records';

import { buildSampleArchive, type SampleArchive } from '../data/buildSampleArchive';
import { EDGE_CASE_TEMPLATES, FREE_LIMIT_TEMPLATES, SAMPLE_TEMPLATES } from '../data/receiptTemplates';
import { buildYearTemplates } from '../data/yearTemplates';
import { generateArchive } from '../generateArchive';
import { PAPER_SAMPLE_NAMES, SAMPLES, type SampleName } from '../samples';
import { writeRecords } from '../writeRecords';
import { fetchBlob, replaceFiles } from './fileStore';
import { clearValues, indexedDbStorage } from './keyValueStorage';
import type { ParameterValue } from './parameters';
import { system } from './system';

const TEMPLATES = {
  empty: [],
  7: SAMPLE_TEMPLATES,
  10: FREE_LIMIT_TEMPLATES,
  year: buildYearTemplates(),
  awkward: EDGE_CASE_TEMPLATES,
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
    const sampleNamesByReceiptId = new Map(
      receipts.map((receipt, index) => [receipt.id, [pickSampleName(receipt, index)]]),
    );
    return { receipts, tags, sampleNamesByReceiptId };
  }
  const language = resolveSystemLanguage(system.getLocales().map(({ languageCode }) => languageCode));
  return buildSampleArchive(TEMPLATES[dataSetName], now, language);
}

/** Deletes every stored value and file, and stores the data set. */
export async function replaceArchive(
  dataSetName: ParameterValue<'data'>,
  { hasDeadlines }: { hasDeadlines: boolean },
): Promise<void> {
  const { receipts, tags, sampleNamesByReceiptId } = buildDataSet(dataSetName);
  const sampleNamesByPath = new Map<string, SampleName>();
  const blobsByPath = new Map<string, Blob>();
  for (const receipt of receipts) {
    const sampleNames = sampleNamesByReceiptId.get(receipt.id) ?? [];
    for (const [pageIndex, { imageUri, pdf }] of listPages(receipt).entries()) {
      const sampleName = sampleNames[pageIndex];
      if (!sampleName) continue;
      sampleNamesByPath.set(imageUri, sampleName);
      const { pdfUri } = SAMPLES[sampleName];
      if (pdf && pdfUri) blobsByPath.set(pdf.pdfUri, await fetchBlob(pdfUri));
    }
    if (receipt.thumbUri && sampleNames[0]) sampleNamesByPath.set(receipt.thumbUri, sampleNames[0]);
  }
  await replaceFiles(sampleNamesByPath, blobsByPath);
  await clearValues();
  await writeRecords(indexedDbStorage, {
    receipts: hasDeadlines ? receipts : receipts.map((receipt) => ({ ...receipt, deadlines: [] })),
    tags,
  });
}
