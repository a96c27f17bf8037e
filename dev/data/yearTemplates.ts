import type { ReceiptTemplate } from './buildSampleArchive';
import { createRandom } from './random';
import { BOOKS, CAFE, DRUGSTORE, ELECTRONICS, GROCERY, SAMPLE_TEMPLATES, TAG_NAMES } from './receiptTemplates';

const EARLIER_RECEIPT_COUNT = 140;
const EARLIER_AGE_RANGE_DAYS = [12, 380] as const;

const TRAIN_FARE: ReceiptTemplate = {
  sampleNames: [],
  ageDays: 2,
  storeName: { en: 'Aozora Railway', ja: 'あおぞら鉄道', 'zh-Hans': '青空铁路' },
  totalMinor: 490,
  tagNames: [TAG_NAMES.travel],
};

const REFUND: ReceiptTemplate = { ...DRUGSTORE, ageDays: 0, isRefund: true, tagNames: [] };

const ONLINE_ORDER: ReceiptTemplate = {
  sampleNames: ['ja-online-order'],
  ageDays: 1,
  storeName: { en: 'Kotori Online', ja: 'ことり通販', 'zh-Hans': '小鸟网购' },
  totalMinor: 14_960,
  taxMinor: 1360,
  registrationNumber: 'T8000000000001',
  memo: { en: 'Keyboard, paper and ink', ja: 'キーボード、用紙、インク', 'zh-Hans': '键盘、纸张和墨水' },
  tagNames: [TAG_NAMES.business],
};

const RECURRING_TEMPLATES = [GROCERY, GROCERY, GROCERY, GROCERY, CAFE, CAFE, TRAIN_FARE, TRAIN_FARE, DRUGSTORE, BOOKS];

/** Returns twelve months of receipts, starting with a refund, a PDF, a typed entry and a receipt of two pages. */
export function buildYearTemplates(): ReceiptTemplate[] {
  const random = createRandom(1);
  const earlierTemplates = Array.from({ length: EARLIER_RECEIPT_COUNT }, () => ({
    ...random.pickElement(RECURRING_TEMPLATES),
    ageDays: random.getInteger(...EARLIER_AGE_RANGE_DAYS),
  }));
  return [
    REFUND,
    ONLINE_ORDER,
    TRAIN_FARE,
    { ...ELECTRONICS, sampleNames: ['ja-electronics', 'ja-electronics'] },
    ...SAMPLE_TEMPLATES.filter((template) => template !== ELECTRONICS),
    ...earlierTemplates,
  ];
}
