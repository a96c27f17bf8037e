import { defineMessages } from '@/locales/defineMessages';

export const damage = defineMessages({
  en: {
    title: 'Some stored data could not be read',
  },
  ja: {
    title: '保存データの一部を読み込めませんでした',
  },
  'zh-Hans': {
    title: '部分已存数据无法读取',
  },
});
