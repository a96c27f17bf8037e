import type { ReceiptTemplate } from './buildSampleArchive';

export const TAG_NAMES = {
  business: { en: 'Business', ja: '経費', 'zh-Hans': '报销' },
  meeting: { en: 'Meeting', ja: '会議費', 'zh-Hans': '会议' },
  home: { en: 'Home', ja: '家電', 'zh-Hans': '家电' },
  food: { en: 'Food', ja: '食費', 'zh-Hans': '食品' },
  travel: { en: 'Travel', ja: '出張', 'zh-Hans': '出差' },
  health: { en: 'Health', ja: '医療費', 'zh-Hans': '医药' },
};

export const CAFE: ReceiptTemplate = {
  sampleNames: ['ja-cafe'],
  ageDays: 3,
  storeName: { en: 'Cafe Komorebi', ja: '喫茶こもれび', 'zh-Hans': '叶影咖啡' },
  totalMinor: 1580,
  tagNames: [TAG_NAMES.business, TAG_NAMES.meeting],
};

export const GROCERY: ReceiptTemplate = {
  sampleNames: ['ja-grocery'],
  ageDays: 11,
  storeName: { en: 'Midori Grocers', ja: 'みどり青果店', 'zh-Hans': '绿野果蔬店' },
  totalMinor: 1280,
  taxMinor: 94,
  tagNames: [TAG_NAMES.food],
};

export const DRUGSTORE: ReceiptTemplate = {
  sampleNames: ['ja-drugstore'],
  ageDays: 28,
  storeName: { en: 'Tsubame Pharmacy', ja: 'くすりのツバメ', 'zh-Hans': '燕子药房' },
  totalMinor: 2314,
  tagNames: [TAG_NAMES.health],
};

export const ELECTRONICS: ReceiptTemplate = {
  sampleNames: ['ja-electronics'],
  ageDays: 6,
  storeName: { en: 'Hikari Denki', ja: 'ヒカリ電器', 'zh-Hans': '光明电器' },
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
    { kind: 'warranty', remainingDays: 359, leadDays: [0, 30] },
  ],
};

export const BOOKS: ReceiptTemplate = {
  sampleNames: ['ja-books'],
  ageDays: 19,
  storeName: { en: 'Aoba Books', ja: 'あおば書房', 'zh-Hans': '青叶书店' },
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
    sampleNames: ['en-hardware'],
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
    deadlines: [{ kind: 'return', remainingDays: 5, leadDays: [0] }],
  },
  DRUGSTORE,
  {
    sampleNames: ['zh-supermarket'],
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
const EXTRA_TAG_NAMES = ['Reimbursable customer expenses', '確定申告で使う領収書', '办公用品', 'Q', 'R&D', '🎁 Gift'];

/** All are dated today, so their four currencies share a month on any date. */
export const EDGE_CASE_TEMPLATES: ReceiptTemplate[] = [
  {
    sampleNames: ['ja-electronics'],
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
  { sampleNames: ['ja-cafe'], ageDays: 0, storeName: '', transactionDate: null, totalMinor: null },
  { ...GROCERY, sampleNames: [null], ageDays: 0, deadlines: [{ kind: 'return', remainingDays: -1, leadDays: [1] }] },
  { sampleNames: ['en-hardware'], ageDays: 0, storeName: 'Maple Hardware', totalMinor: 999_999_999, currency: 'USD' },
  { sampleNames: ['zh-supermarket'], ageDays: 0, storeName: '青禾生活超市', totalMinor: 8650, currency: 'CNY' },
  { sampleNames: ['en-hardware'], ageDays: 0, storeName: 'Épicerie du Pont', totalMinor: 123_456, currency: 'EUR' },
  { ...DRUGSTORE, ageDays: 0, totalMinor: 0 },
];
