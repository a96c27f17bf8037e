import { defineMessages } from '@/locales/defineMessages';

export const restore = defineMessages({
  en: {
    title: 'Restore',
  },
  ja: {
    title: '復元',
  },
  'zh-Hans': {
    title: '恢复',
  },
});
