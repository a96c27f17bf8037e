import { defineMessages } from '@/locales/defineMessages';

export const tabs = defineMessages({
  en: {
    receipts: 'Receipts',
    reports: 'Reports',
    upcoming: 'Upcoming',
    settings: 'Settings',
    add: 'Add a receipt',
  },
  ja: {
    receipts: 'レシート',
    reports: '集計',
    upcoming: '期限',
    settings: '設定',
    add: 'レシートを追加',
  },
  'zh-Hans': {
    receipts: '票据',
    reports: '统计',
    upcoming: '提醒',
    settings: '设置',
    add: '添加票据',
  },
});
