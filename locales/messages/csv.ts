import { defineMessages } from '@/locales/defineMessages';

export const csv = defineMessages({
  en: {
    title: 'Export CSV',
    export: 'Export',
  },
  ja: {
    title: 'CSVを書き出す',
    export: '書き出す',
  },
  'zh-Hans': {
    title: '导出 CSV',
    export: '导出',
  },
});
