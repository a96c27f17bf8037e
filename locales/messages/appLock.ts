import { defineMessages } from '@/locales/defineMessages';

export const appLock = defineMessages({
  en: {
    title: 'App lock',
  },
  ja: {
    title: 'アプリロック',
  },
  'zh-Hans': {
    title: '应用锁',
  },
});
