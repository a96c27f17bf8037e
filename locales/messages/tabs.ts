import { defineMessages } from '@/locales/defineMessages';

export const tabs = defineMessages({
  en: {
    receipts: 'Receipts',
    upcoming: 'Upcoming',
    settings: 'Settings',
    add: 'Add a receipt',
  },
  ja: {
    receipts: 'レシート',
    upcoming: '予定',
    settings: '設定',
    add: 'レシートを追加',
  },
  'zh-Hans': {
    receipts: '小票',
    upcoming: '提醒',
    settings: '设置',
    add: '添加小票',
  },
});
