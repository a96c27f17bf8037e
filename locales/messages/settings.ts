import { defineMessages } from '@/locales/defineMessages';

export const settings = defineMessages({
  en: {
    receiptsSection: 'Your receipts',
    preferencesSection: 'Preferences',
    aboutSection: 'About',
    language: 'Language',
    systemLanguage: 'Same as the phone',
    defaultCurrency: 'Default currency',
    version: 'Hikae version {{version}}',
  },
  ja: {
    receiptsSection: 'レシートの管理',
    preferencesSection: '一般',
    aboutSection: 'このアプリについて',
    language: '言語',
    systemLanguage: '端末の設定に合わせる',
    defaultCurrency: '既定の通貨',
    version: 'Hikae バージョン {{version}}',
  },
  'zh-Hans': {
    receiptsSection: '票据管理',
    preferencesSection: '通用',
    aboutSection: '关于',
    language: '语言',
    systemLanguage: '跟随系统',
    defaultCurrency: '默认币种',
    version: 'Hikae 版本 {{version}}',
  },
});
