import { addDays, subDays, subSeconds } from 'date-fns';

import { getCalendarDate } from '@/domain/dates';
import { buildReceiptText } from '@/domain/parser/rows';
import type { DeadlineKind, Language, Page, Receipt } from '@/domain/records';
import { getTagColor } from '@/domain/tags';
import { buildDeadline, buildPage, buildPdfPages, buildReceipt, buildTag } from '@/test/fakes/builders';

import { SAMPLES, type SampleName } from '../samples';
import type { ArchiveRecords } from '../writeRecords';

type LocalizedText = string | Record<Language, string>;

type OptionalFields = Partial<
  Pick<Receipt, 'currency' | 'transactionDate' | 'isRefund' | 'taxMinor' | 'registrationNumber'>
>;

export interface ReceiptTemplate extends OptionalFields {
  /** One for each page. Null is a page whose file is missing. */
  sampleNames: (SampleName | null)[];
  ageDays: number;
  storeName: LocalizedText;
  totalMinor: number | null;
  memo?: LocalizedText;
  tagNames?: LocalizedText[];
  deadlines?: { kind: DeadlineKind; remainingDays: number; leadDays: number[] }[];
}

export interface SampleArchive extends ArchiveRecords {
  sampleNamesByReceiptId: Map<string, ReceiptTemplate['sampleNames']>;
}

/** The ids are fixed so that a URL can name a receipt. Each is in its own shard. */
function getReceiptId(index: number): string {
  return `${(index + 1).toString(16).padStart(2, '0')}000000-0000-4000-8000-000000000000`;
}

function buildPages(receiptId: string, sampleNames: ReceiptTemplate['sampleNames']): Page[] {
  return sampleNames.flatMap((sampleName, pageIndex) => {
    if (sampleName && SAMPLES[sampleName].pdfUri) return buildPdfPages(1, `${sampleName}.pdf`);
    return pageIndex === 0 ? buildPage(receiptId) : buildPage();
  });
}

export function buildSampleArchive(templates: ReceiptTemplate[], now: Date, language: Language): SampleArchive {
  const localizeText = (text: LocalizedText): string => (typeof text === 'string' ? text : text[language]);
  const allTagNames = templates.flatMap(({ tagNames = [] }) => tagNames.map(localizeText));
  const tagsByName = new Map(
    [...new Set(allTagNames)].map((name, index) => [name, buildTag({ name, color: getTagColor(index) })]),
  );

  const receipts = templates.map((template, index) => {
    const { sampleNames, ageDays, storeName, memo = '', tagNames = [], deadlines = [], ...fields } = template;
    const purchaseDate = subDays(now, ageDays);
    const id = getReceiptId(index);
    const [sampleName] = sampleNames;
    return buildReceipt({
      id,
      pages: buildPages(id, sampleNames),
      storeName: localizeText(storeName),
      transactionDate: getCalendarDate(purchaseDate),
      memo: localizeText(memo),
      tagIds: tagNames.flatMap((name) => tagsByName.get(localizeText(name))?.id ?? []),
      ocrRaw: sampleName ? buildReceiptText(SAMPLES[sampleName].lines) : '',
      ocrConfidence: sampleName ? 1 : 0,
      // Subtracting `index` keeps the receipts of one day in the order of `templates`.
      createdAt: subSeconds(purchaseDate, index).toISOString(),
      deadlines: deadlines.map(({ remainingDays, ...deadline }) =>
        buildDeadline({ ...deadline, date: getCalendarDate(addDays(now, remainingDays)) }),
      ),
      ...fields,
    });
  });

  return {
    receipts,
    tags: [...tagsByName.values()],
    sampleNamesByReceiptId: new Map(templates.map(({ sampleNames }, index) => [getReceiptId(index), sampleNames])),
  };
}
