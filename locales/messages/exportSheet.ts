import { defineMessages } from '@/locales/defineMessages';

export const exportSheet = defineMessages({
  en: {
    title: 'Export',
  },
  ja: {
    title: '書き出す',
  },
  'zh-Hans': {
    title: '导出',
  },
});
