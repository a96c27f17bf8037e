import { subDays } from 'date-fns';

import type { ReceiptTemplate } from './buildSampleArchive';
import { STORE_NAMES, TAG_NAMES } from './localizedNames';
import { createRandom, type Random } from './random';
import { ELECTRONICS, SAMPLE_TEMPLATES } from './receiptTemplates';
import { buildReceiptSlip, buildWarrantySlip, type SlipItem } from './slips';
import { YEAR_STORES, type YearStore } from './yearStores';

const MIN_AGE_DAYS = 12;
const MAX_AGE_DAYS = 365;
const TRAIN_RIDE_COUNT = 20;
const TRAIN_FARES = [320, 490, 640, 980, 1340, 2860];

const TRAIN_FARE: ReceiptTemplate = {
  pageSources: [],
  ageDays: 2,
  storeName: { en: 'Aozora Railway', ja: 'あおぞら鉄道', 'zh-Hans': '青空铁路' },
  totalMinor: 490,
  tagNames: [TAG_NAMES.travel],
};

const ONLINE_ORDER: ReceiptTemplate = {
  pageSources: ['ja-online-order'],
  ageDays: 1,
  storeName: { en: 'Kotori Online', ja: 'ことり通販', 'zh-Hans': '小鸟网购' },
  totalMinor: 14_960,
  taxMinor: 1360,
  registrationNumber: 'T8000000000001',
  memo: { en: 'Keyboard, paper and ink', ja: 'キーボード、用紙、インク', 'zh-Hans': '键盘、纸张和墨水' },
  tagNames: [TAG_NAMES.supplies],
};

interface Visit extends Pick<YearStore, 'storeName' | 'tagNames' | 'taxPercentage'> {
  ageDays: number;
  items: SlipItem[];
  isRefund?: boolean;
}

const REFUND: Visit = { storeName: STORE_NAMES.drugstore, ageDays: 0, items: [['目薬', 880]], isRefund: true };

function buildVisitTemplate(visit: Visit, now: Date): ReceiptTemplate {
  const { storeName, tagNames, taxPercentage = 10, ageDays, items, isRefund = false } = visit;
  const totalMinor = items.reduce((sum, [, price]) => sum + price, 0);
  const amounts = { totalMinor, taxMinor: Math.floor((totalMinor * taxPercentage) / (100 + taxPercentage)), isRefund };
  const slip = buildReceiptSlip({ printedName: storeName.ja, date: subDays(now, ageDays), items }, amounts);
  return { pageSources: [slip], ageDays, storeName, tagNames, ...amounts };
}

/** Returns one age in each of `count` equal parts of the year. */
function generateAges(random: Random, count: number): number[] {
  const intervalDays = (MAX_AGE_DAYS - MIN_AGE_DAYS) / count;
  return Array.from({ length: count }, (_, index) =>
    Math.floor(MIN_AGE_DAYS + index * intervalDays + random.getInteger(0, Math.floor(intervalDays) - 1)),
  );
}

function generateVisits(random: Random, store: YearStore): Visit[] {
  const items = Object.entries(store.pricesByItem);
  return generateAges(random, store.visitCount).map((ageDays) => {
    const startIndex = random.getInteger(0, items.length - 1);
    const endIndex = startIndex + random.getInteger(...store.itemCountRange);
    return { ...store, ageDays, items: [...items, ...items].slice(startIndex, endIndex) };
  });
}

/** Returns twelve months of receipts, starting with a refund, a PDF, a typed entry and a receipt of two pages. */
export function buildYearTemplates(now: Date): ReceiptTemplate[] {
  const random = createRandom(1);
  const warrantySlip = buildWarrantySlip({
    printedName: STORE_NAMES.electronics.ja,
    date: subDays(now, ELECTRONICS.ageDays),
    items: [['ヘアドライヤー HD-90', 16_800]],
  });
  return [
    buildVisitTemplate(REFUND, now),
    ONLINE_ORDER,
    TRAIN_FARE,
    { ...ELECTRONICS, pageSources: [...ELECTRONICS.pageSources, warrantySlip] },
    ...SAMPLE_TEMPLATES.filter((template) => template !== ELECTRONICS),
    ...YEAR_STORES.flatMap((store) => generateVisits(random, store)).map((visit) => buildVisitTemplate(visit, now)),
    ...generateAges(random, TRAIN_RIDE_COUNT).map((ageDays) => {
      return { ...TRAIN_FARE, ageDays, totalMinor: random.pickElement(TRAIN_FARES) };
    }),
  ];
}
