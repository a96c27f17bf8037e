import { defineMessages } from '@/locales/defineMessages';

export const pages = defineMessages({
  en: {
    title: 'Pages',
  },
  ja: {
    title: 'ページ',
  },
  'zh-Hans': {
    title: '页面',
  },
});
