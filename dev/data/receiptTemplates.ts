import type { ReceiptTemplate } from './buildSampleArchive';
import { STORE_NAMES, TAG_NAMES } from './localizedNames';

const CAFE: ReceiptTemplate = {
  pageSources: ['ja-cafe'],
  ageDays: 3,
  storeName: STORE_NAMES.cafe,
  totalMinor: 1580,
  tagNames: [TAG_NAMES.business, TAG_NAMES.meeting],
};

export const GROCERY: ReceiptTemplate = {
  pageSources: ['ja-grocery'],
  ageDays: 11,
  storeName: STORE_NAMES.grocery,
  totalMinor: 1280,
  taxMinor: 94,
  tagNames: [TAG_NAMES.food],
};

const DRUGSTORE: ReceiptTemplate = {
  pageSources: ['ja-drugstore'],
  ageDays: 28,
  storeName: STORE_NAMES.drugstore,
  totalMinor: 2314,
  tagNames: [TAG_NAMES.health],
};

export const ELECTRONICS: ReceiptTemplate = {
  pageSources: ['ja-electronics'],
  ageDays: 6,
  storeName: STORE_NAMES.electronics,
  totalMinor: 18760,
  taxMinor: 1705,
  registrationNumber: 'T0000000000002',
  memo: {
    en: 'Hair dryer. The warranty card is in the box.',
    ja: 'ドライヤー。保証書は箱の中。',
    'zh-Hans': '吹风机。保修卡在盒子里。',
  },
  tagNames: [TAG_NAMES.home],
  deadlines: [
    { kind: 'return', remainingDays: 8, leadDays: [1, 7] },
    { kind: 'warranty', remainingDays: 359, leadDays: [30] },
  ],
};

const BOOKS: ReceiptTemplate = {
  pageSources: ['ja-books'],
  ageDays: 19,
  storeName: STORE_NAMES.books,
  totalMinor: 4730,
  memo: { en: 'Reference books', ja: '仕事の参考書', 'zh-Hans': '工作参考书' },
  tagNames: [TAG_NAMES.business],
};

export const SAMPLE_TEMPLATES: ReceiptTemplate[] = [
  { ...CAFE, memo: { en: 'Project meeting with Ms. Sato', ja: '佐藤さんと打ち合わせ', 'zh-Hans': '与佐藤女士开会' } },
  ELECTRONICS,
  GROCERY,
  BOOKS,
  {
    pageSources: ['en-hardware'],
    ageDays: 25,
    storeName: 'Maple Hardware',
    totalMinor: 3490,
    currency: 'USD',
    memo: {
      en: 'Travel adapter, Portland trip',
      ja: 'ポートランド出張の変換プラグ',
      'zh-Hans': '波特兰出差用的转换插头',
    },
    tagNames: [TAG_NAMES.travel],
    deadlines: [{ kind: 'return', remainingDays: 1, leadDays: [7] }],
  },
  DRUGSTORE,
  {
    pageSources: ['zh-supermarket'],
    ageDays: 53,
    storeName: { en: 'Qinghe Market', ja: '青禾生活超市', 'zh-Hans': '青禾生活超市' },
    totalMinor: 8650,
    currency: 'CNY',
    tagNames: [TAG_NAMES.food, TAG_NAMES.travel],
  },
];

export const FREE_LIMIT_TEMPLATES: ReceiptTemplate[] = [
  ...SAMPLE_TEMPLATES,
  { ...GROCERY, ageDays: 67 },
  { ...CAFE, ageDays: 88 },
  { ...DRUGSTORE, ageDays: 121 },
];

const LONG_STORE_NAME =
  'The Original Riverside Farmers Cooperative Market and Delicatessen 東京駅八重洲地下街中央通り店 '
    .repeat(2)
    .slice(0, 100);
const LONG_MEMO = 'Bought for the office move, "urgent", paid in cash. 領収書の原本は青いファイルに保管。\n'
  .repeat(20)
  .slice(0, 1000);
const EXTRA_TAG_NAMES = ['Reimbursable customer expenses', '確定申告で使う領収書', 'Q', 'R&D', '🎁 Gift'];

/** All are dated today, so their four currencies share a month on any date. */
export const EDGE_CASE_TEMPLATES: ReceiptTemplate[] = [
  {
    pageSources: ['ja-electronics'],
    ageDays: 0,
    storeName: LONG_STORE_NAME,
    totalMinor: 999_999_999,
    memo: LONG_MEMO,
    tagNames: [...EXTRA_TAG_NAMES, ...Object.values(TAG_NAMES)],
    deadlines: [
      { kind: 'return', remainingDays: 1, leadDays: [0, 1, 7, 30] },
      { kind: 'warranty', remainingDays: 3650, leadDays: [0, 1, 7, 30] },
    ],
  },
  { pageSources: ['ja-cafe'], ageDays: 0, storeName: '', transactionDate: null, totalMinor: null },
  { ...GROCERY, pageSources: [null], ageDays: 0, deadlines: [{ kind: 'return', remainingDays: -1, leadDays: [1] }] },
  { pageSources: ['en-hardware'], ageDays: 0, storeName: 'Maple Hardware', totalMinor: 999_999_999, currency: 'USD' },
  { pageSources: ['zh-supermarket'], ageDays: 0, storeName: '青禾生活超市', totalMinor: 8650, currency: 'CNY' },
  { pageSources: ['en-hardware'], ageDays: 0, storeName: 'Épicerie du Pont', totalMinor: 123_456, currency: 'EUR' },
  { ...DRUGSTORE, ageDays: 0, totalMinor: 0 },
];

/** 200 tags in the newest month, after a month whose only receipt is a refund. */
export const MANY_TAG_TEMPLATES: ReceiptTemplate[] = [
  ...Array.from({ length: 200 }, (_, index) => {
    return { ...CAFE, ageDays: 0, totalMinor: Math.round(6000 / (index + 1)), tagNames: [`Project ${index + 1}`] };
  }),
  { ...BOOKS, ageDays: 31, totalMinor: 14_300, isRefund: true, tagNames: [] },
  { ...BOOKS, ageDays: 62, totalMinor: 22_000, tagNames: [] },
];
