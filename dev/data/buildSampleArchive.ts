import { addDays, subDays, subSeconds } from 'date-fns';

import { getCalendarDate } from '@/domain/dates';
import { buildReceiptText } from '@/domain/parser/rows';
import type { DeadlineKind, Language, Page, Receipt } from '@/domain/records';
import { getTagColor } from '@/domain/tags';
import { buildDeadline, buildPage, buildPdfPages, buildReceipt, buildTag } from '@/test/fakes/builders';

import { TAG_NAMES } from './localizedNames';
import { getSlipText, type Slip } from './slips';
import { SAMPLES, type SampleName } from '../samples';
import type { ArchiveRecords } from '../writeRecords';

type LocalizedText = string | Record<Language, string>;

type OptionalFields = Partial<
  Pick<Receipt, 'currency' | 'transactionDate' | 'isRefund' | 'taxMinor' | 'registrationNumber'>
>;

/** Null is a page whose file is missing. */
type PageSource = SampleName | Slip | null;

export interface ReceiptTemplate extends OptionalFields {
  pageSources: PageSource[];
  ageDays: number;
  storeName: LocalizedText;
  totalMinor: number | null;
  memo?: LocalizedText;
  tagNames?: LocalizedText[];
  deadlines?: { kind: DeadlineKind; remainingDays: number; leadDays: number[] }[];
}

export interface SampleArchive extends ArchiveRecords {
  pageSourcesByReceiptId: Map<string, PageSource[]>;
}

/** The ids are fixed so that a URL can name a receipt. Each is in its own shard. */
function getReceiptId(index: number): string {
  return `${(index + 1).toString(16).padStart(2, '0')}000000-0000-4000-8000-000000000000`;
}

function buildPages(receiptId: string, pageSources: PageSource[]): Page[] {
  return pageSources.flatMap((source, pageIndex) => {
    if (typeof source === 'string' && SAMPLES[source].pdfUri) return buildPdfPages(1, `${source}.pdf`);
    return pageIndex === 0 ? buildPage(receiptId) : buildPage();
  });
}

function getPageText(source: PageSource): string {
  return typeof source === 'string' ? buildReceiptText(SAMPLES[source].lines) : getSlipText(source ?? []);
}

export function buildSampleArchive(templates: ReceiptTemplate[], now: Date, language: Language): SampleArchive {
  const localizeText = (text: LocalizedText): string => (typeof text === 'string' ? text : text[language]);
  const allTagNames = templates.flatMap(({ tagNames = [] }) => tagNames.map(localizeText));
  const namesInColorOrder = [...new Set([...Object.values(TAG_NAMES).map(localizeText), ...allTagNames])];
  const tagsByName = new Map(
    [...new Set(allTagNames)].map((name) => [
      name,
      buildTag({ name, color: getTagColor(namesInColorOrder.indexOf(name)) }),
    ]),
  );

  const receipts = templates.map((template, index) => {
    const { pageSources, ageDays, storeName, memo = '', tagNames = [], deadlines = [], ...fields } = template;
    const purchaseDate = subDays(now, ageDays);
    const id = getReceiptId(index);
    const ocrRaw = pageSources.map(getPageText).join('\n');
    return buildReceipt({
      id,
      pages: buildPages(id, pageSources),
      storeName: localizeText(storeName),
      transactionDate: getCalendarDate(purchaseDate),
      memo: localizeText(memo),
      tagIds: tagNames.flatMap((name) => tagsByName.get(localizeText(name))?.id ?? []),
      ocrRaw,
      ocrConfidence: ocrRaw ? 1 : 0,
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
    pageSourcesByReceiptId: new Map(templates.map(({ pageSources }, index) => [getReceiptId(index), pageSources])),
  };
}
