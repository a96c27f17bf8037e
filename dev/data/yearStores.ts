import type { Language } from '@/domain/records';

import type { ReceiptTemplate } from './buildSampleArchive';
import { STORE_NAMES, TAG_NAMES } from './localizedNames';

export interface YearStore extends Pick<ReceiptTemplate, 'tagNames'> {
  /** The Japanese name is printed. */
  storeName: Record<Language, string>;
  visitCount: number;
  itemCountRange: [min: number, max: number];
  taxPercentage?: number;
  pricesByItem: Record<string, number>;
}

export const YEAR_STORES: YearStore[] = [
  {
    storeName: STORE_NAMES.grocery,
    tagNames: [TAG_NAMES.food],
    visitCount: 36,
    itemCountRange: [4, 7],
    taxPercentage: 8,
    pricesByItem: { お米: 2480, 牛乳: 268, たまご: 298, いちご: 598, 鶏もも肉: 846, 生鮭: 724, 緑茶: 537 },
  },
  {
    storeName: STORE_NAMES.cafe,
    tagNames: [TAG_NAMES.business, TAG_NAMES.meeting],
    visitCount: 18,
    itemCountRange: [2, 4],
    pricesByItem: { ブレンド: 550, カフェラテ: 620, 厚切りトースト: 480, ナポリタン: 980, プリン: 520 },
  },
  {
    storeName: STORE_NAMES.drugstore,
    tagNames: [TAG_NAMES.health],
    visitCount: 8,
    itemCountRange: [2, 4],
    pricesByItem: { マスク: 598, 目薬: 880, かぜ薬: 1628, 湿布: 1078, のど飴: 286 },
  },
  {
    storeName: STORE_NAMES.books,
    tagNames: [TAG_NAMES.business],
    visitCount: 10,
    itemCountRange: [2, 4],
    pricesByItem: { 実用書: 1980, 専門書: 3520, デザイン誌: 1650, 図録: 2860, ノート: 330 },
  },
  {
    storeName: { en: 'Shiori Stationery', ja: 'しおり文具店', 'zh-Hans': '书签文具店' },
    tagNames: [TAG_NAMES.supplies],
    visitCount: 9,
    itemCountRange: [2, 4],
    pricesByItem: { コピー用紙: 748, インク: 4290, 封筒: 462, ファイル: 880, 万年筆: 3300 },
  },
  {
    storeName: { en: 'Hotel Nagisa', ja: 'ホテルなぎさ', 'zh-Hans': '海渚酒店' },
    tagNames: [TAG_NAMES.travel],
    visitCount: 6,
    itemCountRange: [1, 2],
    pricesByItem: { '宿泊 平日': 9800, '宿泊 週末': 13_200, '宿泊 朝食付き': 11_550 },
  },
  {
    storeName: STORE_NAMES.electronics,
    tagNames: [TAG_NAMES.home],
    visitCount: 4,
    itemCountRange: [1, 2],
    pricesByItem: { 電気ケトル: 5980, デスクライト: 8778, 扇風機: 12_800, 加湿器: 9680 },
  },
  {
    storeName: { en: 'Hinata Diner', ja: 'ひなた食堂', 'zh-Hans': '向阳食堂' },
    visitCount: 12,
    itemCountRange: [2, 3],
    pricesByItem: { 焼魚定食: 1180, 唐揚げ定食: 1080, 天ぷらそば: 1250, だし巻き卵: 520 },
  },
];
