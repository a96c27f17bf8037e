import { defineMessages } from '@/locales/defineMessages';

export const reports = defineMessages({
  en: {
    title: 'Reports',
  },
  ja: {
    title: '集計',
  },
  'zh-Hans': {
    title: '统计',
  },
});
