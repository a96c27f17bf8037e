/** In the order of `TAG_COLORS`. */
export const TAG_NAMES = {
  food: { en: 'Food', ja: '食費', 'zh-Hans': '食品' },
  business: { en: 'Business', ja: '経費', 'zh-Hans': '报销' },
  home: { en: 'Home', ja: '家電', 'zh-Hans': '家电' },
  travel: { en: 'Travel', ja: '出張', 'zh-Hans': '出差' },
  meeting: { en: 'Meeting', ja: '会議費', 'zh-Hans': '会议' },
  supplies: { en: 'Supplies', ja: '消耗品費', 'zh-Hans': '办公用品' },
  health: { en: 'Health', ja: '医療費', 'zh-Hans': '医药' },
};

export const STORE_NAMES = {
  books: { en: 'Aoba Books', ja: 'あおば書房', 'zh-Hans': '青叶书店' },
  cafe: { en: 'Cafe Komorebi', ja: '喫茶こもれび', 'zh-Hans': '叶影咖啡' },
  drugstore: { en: 'Tsubame Pharmacy', ja: 'くすりのツバメ', 'zh-Hans': '燕子药房' },
  electronics: { en: 'Hikari Denki', ja: 'ヒカリ電器', 'zh-Hans': '光明电器' },
  grocery: { en: 'Midori Grocers', ja: 'みどり青果店', 'zh-Hans': '绿野果蔬店' },
};
