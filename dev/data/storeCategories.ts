export type GeneratedCurrency = 'JPY' | 'USD' | 'EUR' | 'CNY';

export interface StoreCategory {
  /** The relative frequency of the category's receipts. */
  weight: number;
  currency: GeneratedCurrency;
  storeNames: string[];
  itemNames: string[];
  maxItemCount: number;
  priceRangeMinor: [number, number];
  tagNames: string[];
  memos: string[];
  hasWarranty?: boolean;
}

export const STORE_CATEGORIES: StoreCategory[] = [
  {
    weight: 36,
    currency: 'JPY',
    storeNames: [
      'みどり青果店',
      'スーパーまるよし',
      'フレッシュ大地',
      '生鮮市場かもめ',
      'ベーカリー麦の穂',
      'ほしぞらマート',
    ],
    itemNames: ['北海道牛乳 1L', 'たまご 10個', 'ほうれん草', '食パン 6枚', 'いちご', '鶏むね肉', '絹ごし豆腐', '緑茶'],
    maxItemCount: 15,
    priceRangeMinor: [88, 498],
    tagNames: ['食費', '家族', 'お弁当'],
    memos: ['週末のまとめ買い', '夕食の材料', '来客用', '町内会の差し入れ'],
  },
  {
    weight: 22,
    currency: 'JPY',
    storeNames: ['喫茶こもれび', 'そば処 松風', 'カフェ・ルポ', '定食 ひなた', '中華 龍門', 'Coffee Stand Nagi'],
    itemNames: ['ブレンド', '厚切りトースト', '日替わりランチ', 'カフェラテ', '季節のサラダ', 'チーズケーキ'],
    maxItemCount: 3,
    priceRangeMinor: [380, 980],
    tagNames: ['経費', '会議費', '外食', '交際費'],
    memos: ['佐藤さんと打ち合わせ', '見積もりの相談', 'チームランチ, 3名', '取材の前に'],
  },
  {
    weight: 16,
    currency: 'JPY',
    storeNames: ['くすりのツバメ', 'さくら薬局', 'ドラッグ青空', 'ホームセンター木楽'],
    itemNames: ['ハンドソープ 詰替', 'マスク 30枚', '目薬', 'ティッシュ 5箱', '歯ブラシ', '洗濯洗剤', 'かぜ薬'],
    maxItemCount: 6,
    priceRangeMinor: [128, 980],
    tagNames: ['日用品', '医療費', '家族'],
    memos: ['医療費控除の対象', '花粉症の薬', '防災用の備蓄'],
  },
  {
    weight: 12,
    currency: 'JPY',
    storeNames: ['あおば書房', '文具のいろは', 'ブックス灯台', '紙屋 しおり'],
    itemNames: ['実用書', '専門書', 'A5 ノート', 'ボールペン 0.5', 'コピー用紙 A4', '封筒 長3'],
    maxItemCount: 4,
    priceRangeMinor: [160, 2400],
    tagNames: ['経費', '書籍', '消耗品費'],
    memos: ['確定申告の参考書', '資料用', '請求書の発送用'],
  },
  {
    weight: 3,
    currency: 'JPY',
    storeNames: ['ヒカリ電器', 'デンキのミナト', 'カメラの朝日堂'],
    itemNames: ['ヘアドライヤー HD-90', 'USB-C 充電器', '電気ケトル', 'ワイヤレスマウス', '外付けSSD 1TB'],
    maxItemCount: 2,
    priceRangeMinor: [1980, 16800],
    tagNames: ['家電', '備品', 'プレゼント'],
    memos: ['保証書は箱の中', '仕事部屋用', '母の誕生日'],
    hasWarranty: true,
  },
  {
    weight: 5,
    currency: 'USD',
    storeNames: ['Maple Hardware', 'Alder Street Market', 'Harbor Books', 'Juniper Pharmacy'],
    itemNames: ['TRAVEL ADAPTER', 'PACKING TAPE', 'AA BATTERY 8PK', 'SPRING WATER', 'NOTEBOOK', 'SUNSCREEN'],
    maxItemCount: 8,
    priceRangeMinor: [149, 1999],
    tagNames: ['Travel', 'Business', '出張'],
    memos: ['Portland trip', 'Supplies for the trade show', 'To be reimbursed'],
  },
  {
    weight: 2,
    currency: 'EUR',
    storeNames: ['Café Lindenhof', 'Quayside Grocer', 'Épicerie du Pont'],
    itemNames: ['ESPRESSO', 'CROISSANT', 'MINERAL WATER', 'SANDWICH', 'DARK CHOCOLATE'],
    maxItemCount: 5,
    priceRangeMinor: [180, 950],
    tagNames: ['Travel', 'お土産'],
    memos: ['Summer holiday', 'Breakfast at the station'],
  },
  {
    weight: 4,
    currency: 'CNY',
    storeNames: ['青禾生活超市', '云间便利店', '江南果园'],
    itemNames: ['纯牛奶 250ml×6', '东北大米 2kg', '红富士苹果', '抽纸 3包', '龙井茶', '矿泉水'],
    maxItemCount: 9,
    priceRangeMinor: [300, 4800],
    tagNames: ['出張', '上海', 'お土産'],
    memos: ['上海出差', '给同事的礼物'],
  },
];
